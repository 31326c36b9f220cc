import { shorten } from '@porchlight/domain/core/text';
import type { Note } from '@porchlight/domain/notes/note';
import { memo, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Icon } from '../../components/Icon';
import { Inline } from '../../components/layout';
import { Tap } from '../../components/Tap';
import { Text } from '../../components/Text';
import { go } from '../../navigation/go';
import { useLook } from '../../theme/look';
import { paperOf } from '../../theme/papers';
import { radius, space } from '../../theme/scale';
import { useOtherEditor } from './useOtherEditor';

const MOST_ITEMS = 5;

const styles = StyleSheet.create({
  card: { margin: space.md / 2, padding: space.lg - 2, gap: space.xs, borderRadius: radius.lg },
  lock: { paddingTop: space.xs },
});

export const NotePreview = memo(function NotePreview({ note }: { note: Note }): ReactNode {
  const look = useLook();
  const editor = useOtherEditor(note);
  const { id, title, body, items } = note;
  return (
    <Tap onPress={() => go('Note', { id })} style={[styles.card, { backgroundColor: paperOf(note, look) }]}>
      <Text type="strong" lines={3}>
        {title}
      </Text>
      {body !== null && (
        <Text type="small" lines={7}>
          {shorten(body.trim(), 400).replace(/\n\s*\n/g, '\n')}
        </Text>
      )}
      {items.slice(0, MOST_ITEMS).map(({ text, done }, index) => (
        <Inline key={index} gap="xs">
          <Icon name={done ? 'checkbox' : 'square-outline'} size={17} tone="ink" label={done ? 'Done:' : undefined} />
          <Text type="small" tone={done ? 'soft' : 'ink'} isStruck={done} lines={1}>
            {text}
          </Text>
        </Inline>
      ))}
      {items.length > MOST_ITEMS && (
        <Text type="small" tone="soft">
          {`+${items.length - MOST_ITEMS} more`}
        </Text>
      )}
      {editor && (
        <Inline gap="xs" style={styles.lock}>
          <Icon name="lock-closed" size={13} tone="ink" />
          <Text type="tag" lines={2}>{`Being edited by ${editor.displayName}`}</Text>
        </Inline>
      )}
    </Tap>
  );
});
