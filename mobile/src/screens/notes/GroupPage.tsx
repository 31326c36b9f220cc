import { mayChange } from '@porchlight/domain/core/action';
import { noteGroupActions } from '@porchlight/domain/notes/actions';
import { noteGroups, notes, type NoteGroup } from '@porchlight/domain/notes/note';
import { use, useMemo, useState, type ReactNode } from 'react';
import { confirmFirst } from '../../components/ask';
import { Button, RoundButton } from '../../components/Button';
import { EmptyView } from '../../components/EmptyView';
import { BackContext, Page } from '../../components/Page';
import { WithRecord } from '../../components/WithRecord';
import { useAct } from '../../state/actions';
import { useHousehold } from '../../state/household';
import { useIsLoading, useRecords } from '../../state/records';
import { GroupSheet } from './GroupSheet';
import { NewNoteSheet } from './NewNoteSheet';
import { noteCount } from './noteCount';
import { SearchableNotes } from './SearchableNotes';

function OpenGroup({ group }: { group: NoteGroup }): ReactNode {
  const act = useAct();
  const { me } = useHousehold();
  const onBack = use(BackContext);
  const all = useRecords(notes);
  const isLoading = useIsLoading(notes);
  const itsNotes = useMemo(() => all.filter(({ groupId }) => groupId === group.id), [all, group.id]);
  const hasNotes = itsNotes.length > 0;
  const [sheet, setSheet] = useState<'group' | 'note' | null>(null);
  const close = (): void => setSheet(null);
  const add = { label: 'Add note', onPress: () => setSheet('note') };

  async function remove(): Promise<void> {
    close();
    const loss = hasNotes ? `Its ${noteCount(itsNotes)} will be deleted too, for everyone.` : 'There is nothing in it.';
    const isSure = await confirmFirst(`Delete “${group.name}”?`, loss, 'Delete');
    if (isSure && (await act(noteGroupActions.delete, group.id)) === null) onBack?.();
  }

  const edit = mayChange(me, noteGroups, group) && (
    <RoundButton icon="create-outline" label="Edit group" onPress={() => setSheet('group')} />
  );
  const empty = !isLoading && (
    <EmptyView
      icon="document-text"
      hue="notes"
      title="No notes yet"
      hint="Jot something down, or start a checklist."
      action={add}
    />
  );
  return (
    <Page title={group.name} subtitle={hasNotes && noteCount(itsNotes)} actions={edit} add={hasNotes && add} isFixed>
      {hasNotes ? <SearchableNotes label="Search this group" notes={itsNotes} /> : empty}
      {sheet === 'note' && <NewNoteSheet groupId={group.id} onClose={close} />}
      {sheet === 'group' && (
        <GroupSheet
          group={group}
          onClose={close}
          footer={<Button kind="danger" label="Delete group" onPress={remove} />}
        />
      )}
    </Page>
  );
}

export function GroupPage({ id }: { id: string }): ReactNode {
  return (
    <WithRecord collection={noteGroups} id={id}>
      {(group) => <OpenGroup group={group} />}
    </WithRecord>
  );
}
