import type { Action } from '@porchlight/domain/core/action';
import type { Row } from '@porchlight/domain/core/collection';
import { capitalised } from '@porchlight/domain/core/text';
import type { ReactNode } from 'react';
import type { z } from 'zod';
import { Button } from '../../components/Button';
import { toast } from '../../components/toast';
import { useAct } from '../../state/actions';

interface Props<R extends Row> {
  actions: { create: Action<R, z.ZodType, 'list'>; delete: Action<R, z.ZodType, 'record'> };
  entry: R;
  onDone(): void;
}

/** Takes a vaccine or a weight out of a pet's history, and offers Undo. */
export function DeleteEntry<R extends Row>({ actions, entry, onDone }: Props<R>): ReactNode {
  const act = useAct();
  const { noun } = actions.delete.collection;
  async function remove(): Promise<void> {
    const { id, ...fields } = entry;
    onDone();
    if ((await act(actions.delete, id)) === null)
      toast(`${capitalised(noun)} deleted`, { label: 'Undo', onPress: () => act(actions.create, fields) });
  }
  return <Button kind="danger" label={`Delete ${noun}`} onPress={remove} />;
}
