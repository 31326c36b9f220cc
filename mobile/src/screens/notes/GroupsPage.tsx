import { groupBy } from '@porchlight/domain/core/lists';
import { byName } from '@porchlight/domain/core/text';
import { notesMatching } from '@porchlight/domain/notes/listing';
import { noteGroups, notes, type Note, type NoteGroup } from '@porchlight/domain/notes/note';
import { useMemo, useState, type ReactNode } from 'react';
import { LinkButton } from '../../components/Button';
import { EmptyView, Skeleton } from '../../components/EmptyView';
import { Facts } from '../../components/Facts';
import { GroupedList } from '../../components/GroupedList';
import { IconTile } from '../../components/Icon';
import { Page } from '../../components/Page';
import { Row } from '../../components/Row';
import { go } from '../../navigation/go';
import { useIsLoading, useRecords } from '../../state/records';
import { useLook } from '../../theme/look';
import { GroupSheet } from './GroupSheet';
import { KeptTextOffers } from './KeptTextOffers';
import { NewNoteSheet } from './NewNoteSheet';
import { noteCount } from './noteCount';
import { SearchableNotes } from './SearchableNotes';

function GroupRow({ group, itsNotes = [] }: { group: NoteGroup; itsNotes: Note[] | undefined }): ReactNode {
  const latest = itsNotes.slice(0, 4).map(({ title }) => title);
  return (
    <Row
      leading={<IconTile name="folder" hue={useLook().hues.notes} size={44} />}
      title={group.name}
      detail={<Facts facts={[noteCount(itsNotes), latest.join(', ')]} lines={1} />}
      onPress={() => go('NoteGroup', { id: group.id })}
    />
  );
}

export function GroupsPage(): ReactNode {
  const [groups, all] = [useRecords(noteGroups), useRecords(notes)];
  const isLoading = useIsLoading(noteGroups);
  const [sheet, setSheet] = useState<'group' | 'note' | null>(null);
  const close = (): void => setSheet(null);
  const listing = useMemo(() => [{ key: 'groups', items: [...groups].sort(byName) }], [groups]);
  const notesByGroup = useMemo(() => groupBy(notesMatching(all, ''), ({ groupId }) => groupId), [all]);
  const [lastUsedId = groups[0]?.id] = notesByGroup.keys();
  const add = { label: 'Add note', onPress: () => setSheet('note') };
  const addGroup = <LinkButton label="Add group" onPress={() => setSheet('group')} />;
  const empty = (
    <EmptyView
      icon="document-text"
      hue="notes"
      title="No notes yet"
      hint="Jot something down, or start a checklist."
      action={add}
    />
  );
  return (
    <Page
      title="Notes"
      subtitle={all.length > 0 && noteCount(all)}
      actions={addGroup}
      add={groups.length > 0 && add}
      isFixed
    >
      <SearchableNotes label="Search all notes" notes={all}>
        <GroupedList
          header={<KeptTextOffers />}
          groups={listing}
          renderItem={(group) => <GroupRow group={group} itsNotes={notesByGroup.get(group.id)} />}
          empty={isLoading ? <Skeleton /> : empty}
        />
      </SearchableNotes>
      {sheet === 'note' && <NewNoteSheet groupId={lastUsedId} onClose={close} />}
      {sheet === 'group' && <GroupSheet onClose={close} />}
    </Page>
  );
}
