import { noteGroupActions } from '@porchlight/domain/notes/actions';
import type { NoteGroup } from '@porchlight/domain/notes/note';
import type { ReactNode } from 'react';
import { Field } from '../../components/Field';
import { FormSheet } from '../../components/FormSheet';
import type { SheetProps } from '../../components/Sheet';
import { go } from '../../navigation/go';
import { useSubmit } from '../../state/actions';
import { useForm } from '../../state/useForm';

/** Renames a group or, without one, adds a group and opens it. */
export function GroupSheet({
  group,
  ...sheet
}: { group?: NoteGroup } & Pick<SheetProps, 'onClose' | 'footer'>): ReactNode {
  const submit = useSubmit();
  const form = useForm({ name: group?.name ?? '' }, async (values, changes) => {
    if (group) return submit(noteGroupActions.edit, group.id, changes);
    const added = await submit(noteGroupActions.create, values);
    return added && go('NoteGroup', { id: added.id });
  });
  return (
    <FormSheet title={group ? 'Edit group' : 'New group'} form={form} {...sheet}>
      <Field label="Name" placeholder="Such as Holidays" autoFocus={!group} {...form.bind('name')} />
    </FormSheet>
  );
}
