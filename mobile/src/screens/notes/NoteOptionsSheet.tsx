import { noteActions } from '@porchlight/domain/notes/actions';
import type { Note } from '@porchlight/domain/notes/note';
import { use, useState, type ReactNode } from 'react';
import { confirmFirst } from '../../components/ask';
import { Button } from '../../components/Button';
import { Callout } from '../../components/Callout';
import { BackContext } from '../../components/Page';
import { Segments } from '../../components/Segments';
import { Sheet } from '../../components/Sheet';
import { wordsFor } from '../../components/toast';
import { useAct, useSubmit } from '../../state/actions';
import { GroupPicker } from './GroupPicker';
import { NOTE_TYPES } from './noteTypes';
import { PaperPicker } from './PaperPicker';
import type { NoteTyping } from './typing';

/** Like the note itself, each choice is saved as it is made. */
export function NoteOptionsSheet({
  note,
  typing,
  onClose,
}: {
  note: Note;
  typing: NoteTyping;
  onClose(): void;
}): ReactNode {
  const [act, submit] = [useAct(), useSubmit()];
  const onBack = use(BackContext);
  const [problem, setProblem] = useState<string>();

  async function change(changes: Partial<Pick<Note, 'type' | 'colour' | 'groupId'>>): Promise<void> {
    setProblem(undefined);
    typing.dropBlankItems();
    await typing.save();
    await submit(noteActions.edit, note.id, changes).catch((error: unknown) => setProblem(wordsFor(error)));
  }

  async function remove(): Promise<void> {
    onClose();
    const isSure = await confirmFirst(`Delete “${note.title}”?`, 'It will be deleted for everyone.', 'Delete');
    if (isSure && (await act(noteActions.delete, note.id)) === null) onBack?.();
  }

  return (
    <Sheet
      title="Note options"
      onClose={onClose}
      footer={<Button kind="danger" label="Delete note" onPress={remove} />}
    >
      <Segments label="Type" options={NOTE_TYPES} value={note.type} onChange={(type) => change({ type })} />
      <Callout kind="danger" text={problem} />
      <PaperPicker value={note.colour ?? ''} onChange={(colour) => void change({ colour })} />
      <GroupPicker value={note.groupId} onChange={(groupId) => void change({ groupId })} />
    </Sheet>
  );
}
