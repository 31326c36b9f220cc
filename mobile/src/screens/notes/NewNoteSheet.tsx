import { noteActions } from '@porchlight/domain/notes/actions';
import { notes, type Note } from '@porchlight/domain/notes/note';
import type { ReactNode } from 'react';
import { Field } from '../../components/Field';
import { FormSheet } from '../../components/FormSheet';
import { Segments } from '../../components/Segments';
import { go } from '../../navigation/go';
import { useSubmit } from '../../state/actions';
import { useRecords } from '../../state/records';
import { useForm } from '../../state/useForm';
import { PAPERS } from '../../theme/papers';
import { GroupPicker } from './GroupPicker';
import { NOTE_TYPES } from './noteTypes';
import { PaperPicker } from './PaperPicker';

/** `groupId` is the group to offer first. A household's first note has none, and is given one. */
export function NewNoteSheet({ groupId, onClose }: { groupId: string | undefined; onClose(): void }): ReactNode {
  const submit = useSubmit();
  const nextPaper = PAPERS[useRecords(notes).length % PAPERS.length];
  const blank = { title: '', type: 'text' as Note['type'], colour: nextPaper?.value ?? '', groupId };
  const form = useForm(blank, async (values) => {
    const note = await submit(noteActions.create, values);
    // The sheet goes first, or it would take the cursor back from the note.
    onClose();
    if (note) go('Note', { id: note.id });
  });
  return (
    <FormSheet title="New note" saveLabel="Start writing" form={form} onClose={onClose}>
      <Field label="Title" autoFocus {...form.bind('title')} />
      <Segments label="Type" options={NOTE_TYPES} {...form.bind('type')} />
      <PaperPicker {...form.bind('colour')} />
      <GroupPicker {...form.bind('groupId')} />
    </FormSheet>
  );
}
