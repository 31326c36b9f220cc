import { byName } from '@porchlight/domain/core/text';
import { noteGroups } from '@porchlight/domain/notes/note';
import type { ReactNode } from 'react';
import { ChipPicker } from '../../components/ChipPicker';
import { useRecords } from '../../state/records';
import type { FieldBinding } from '../../state/useForm';

/** Nothing, until there is a choice to make. */
export function GroupPicker(binding: FieldBinding<string | undefined>): ReactNode {
  const groups = [...useRecords(noteGroups)].sort(byName).map(({ id, name }) => ({ value: id, label: name }));
  return groups.length > 1 && <ChipPicker label="Group" options={groups} {...binding} />;
}
