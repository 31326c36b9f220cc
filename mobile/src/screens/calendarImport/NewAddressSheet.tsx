import type { ReactNode } from 'react';
import { FormSheet } from '../../components/FormSheet';
import { toast } from '../../components/toast';
import { useForm } from '../../state/useForm';
import { AddressField } from './AddressField';
import { useImports } from './useImports';

export function NewAddressSheet({ feedId, onClose }: { feedId: string; onClose(): void }): ReactNode {
  const imports = useImports();
  const form = useForm({ url: '' }, ({ url }) =>
    imports.refresh(feedId, url).then(() => toast('The new address works')),
  );
  return (
    <FormSheet title="Paste a new address" form={form} saveLabel="Use this address" onClose={onClose}>
      <AddressField {...form.bind('url')} />
    </FormSheet>
  );
}
