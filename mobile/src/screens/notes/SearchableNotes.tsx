import { notesMatching } from '@porchlight/domain/notes/listing';
import type { Note } from '@porchlight/domain/notes/note';
import { use, useMemo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { NoMatches } from '../../components/EmptyView';
import { SearchField } from '../../components/Field';
import { HeaderRuleContext } from '../../components/HeaderRule';
import { ContentStyleContext } from '../../components/Page';
import { useQuery } from '../../state/useQuery';
import { space } from '../../theme/scale';
import { LazyNoteBoard } from './lazyParts';

const styles = StyleSheet.create({
  search: { flexGrow: 0, paddingBottom: space.md / 2 },
  overList: { paddingBottom: 0 },
});

interface Props {
  label: string;
  notes: readonly Note[];
  /** In place of the notes, until something is searched for. */
  children?: ReactNode;
}

export function SearchableNotes({ label, notes, children }: Props): ReactNode {
  const content = use(ContentStyleContext);
  const [query, search] = useQuery();
  const showsChildren = Boolean(children) && (query === '' || notes.length === 0);
  const found = useMemo(() => (showsChildren ? [] : notesMatching(notes, query)), [showsChildren, notes, query]);
  const results = found.length > 0 ? <LazyNoteBoard key={query} notes={found} /> : <NoMatches />;
  return (
    <>
      {notes.length > 0 && (
        <View style={[content, styles.search, showsChildren && styles.overList]}>
          <SearchField label={label} {...search} />
        </View>
      )}
      {/* These scroll under the search field, and never reach the header. */}
      <HeaderRuleContext value={null}>{showsChildren ? children : results}</HeaderRuleContext>
    </>
  );
}
