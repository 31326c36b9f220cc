import { mayChange } from '@porchlight/domain/core/action';
import { noteGroups, notes, type Note } from '@porchlight/domain/notes/note';
import { use, useState, type ReactNode } from 'react';
import { Avatar } from '../../components/Avatar';
import { briefly } from '../../components/briefly';
import { Button, RoundButton } from '../../components/Button';
import { Callout } from '../../components/Callout';
import { BackContext, Page } from '../../components/Page';
import { Text } from '../../components/Text';
import { WithRecord } from '../../components/WithRecord';
import { useDates } from '../../state/dates';
import { useHousehold } from '../../state/household';
import { useRecord } from '../../state/records';
import { KeptTextOffers } from './KeptTextOffers';
import { NoteOptionsSheet } from './NoteOptionsSheet';
import { NotePaper } from './NotePaper';
import { useOtherEditor } from './useOtherEditor';
import { useTyping } from './useTyping';

function OpenNote({ note }: { note: Note }): ReactNode {
  const dates = useDates();
  const { me, person } = useHousehold();
  const onBack = use(BackContext);
  const group = useRecord(noteGroups, note.groupId);
  const editor = useOtherEditor(note);
  const isHeldByAnother = editor !== undefined;
  const sitting = useTyping(note, isHeldByAnother);
  const [showsOptions, setShowsOptions] = useState(false);
  const isAllowed = mayChange(me, notes, note);
  const canEdit = isAllowed && !isHeldByAnother;
  const lastEditor = note.editedBy === me.id ? 'you' : briefly(person(note.editedBy)?.displayName ?? 'someone');

  const actions = canEdit && (
    <>
      <RoundButton icon="ellipsis-horizontal" label="Note options" onPress={() => setShowsOptions(true)} />
      <Button kind="pill" label="Done" onPress={() => onBack?.()} />
    </>
  );
  return (
    <Page title="Note" subtitle={group?.name} actions={actions}>
      {editor && (
        <Callout
          kind="warning"
          icon="lock-closed"
          lead={`Being edited by ${briefly(editor.displayName)}.`}
          text="You can edit as soon as it’s free."
        >
          <Avatar person={editor} />
        </Callout>
      )}
      {!editor && !isAllowed && (
        <Callout kind="quiet" icon="eye-outline" text="You can only edit notes that you added." />
      )}
      <KeptTextOffers noteId={note.id} />
      <NotePaper note={note} isHeldByAnother={isHeldByAnother} {...sitting} />
      <Text type="small" tone="soft" isCentred>{`Saved ${dates.ago(note.editedAt)} by ${lastEditor}`}</Text>
      {showsOptions && canEdit && (
        <NoteOptionsSheet note={note} typing={sitting.typing} onClose={() => setShowsOptions(false)} />
      )}
    </Page>
  );
}

export function NotePage({ id }: { id: string }): ReactNode {
  return (
    <WithRecord collection={notes} id={id}>
      {(note) => <OpenNote note={note} />}
    </WithRecord>
  );
}
