import type { ReactNode } from 'react';
import { Button } from '../../components/Button';
import { Callout } from '../../components/Callout';
import { Sheet, type SheetProps } from '../../components/Sheet';
import type { FormStatus } from '../../state/useForm';

/** A form that can't be undone. Enter doesn't submit it, and backing out asks nothing. */
export function DeletionSheet({ form, label, ...sheet }: SheetProps & { form: FormStatus; label: string }): ReactNode {
  const footer = (
    <>
      <Callout kind="danger" text={form.problem} />
      <Button kind="destructive" label={label} isBusy={form.isSaving} onPress={form.submit} />
    </>
  );
  return <Sheet {...sheet} footer={footer} />;
}
