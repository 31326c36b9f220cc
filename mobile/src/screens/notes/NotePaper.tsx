import { mayChange } from '@porchlight/domain/core/action';
import { notes, type Note, type NoteContent } from '@porchlight/domain/notes/note';
import { useEffect, useRef, useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { Field } from '../../components/Field';
import { Text } from '../../components/Text';
import { useHousehold } from '../../state/household';
import type { FieldBinding } from '../../state/useForm';
import { themed, useLook } from '../../theme/look';
import { paperOf } from '../../theme/papers';
import { radius, space } from '../../theme/scale';
import { Checklist } from './Checklist';
import { LineField } from './LineField';
import { faultIn, type NoteTyping } from './typing';

const useStyles = themed(({ type }) => ({
  paper: { flexGrow: 1, padding: space.lg, paddingTop: space.xs, borderRadius: radius.lg },
  title: { ...type.heading, paddingTop: space.md, paddingBottom: space.xs },
  body: { minHeight: 360, paddingTop: space.xs, paddingRight: 0 },
}));

interface Props {
  note: Note;
  content: NoteContent;
  typing: NoteTyping;
  isHeldByAnother: boolean;
}

/** The note itself, to type on or only to read. */
export function NotePaper({ note, content, typing, isHeldByAnother }: Props): ReactNode {
  const styles = useStyles();
  const look = useLook();
  const canEdit = mayChange(useHousehold().me, notes, note) && !isHeldByAnother;
  const { type, title, body, items } = content;
  const writingArea = useRef<{ focus(): void } | null>(null);
  const setWritingArea = (area: typeof writingArea.current): void => void (writingArea.current = area);
  const [opensBlank] = useState(canEdit && !body && items.length === 0);
  useEffect(() => {
    if (opensBlank) writingArea.current?.focus();
  }, [opensBlank]);

  const bind = (name: 'title' | 'body'): FieldBinding<string> => ({
    value: content[name] ?? '',
    error: faultIn({ action: 'edit', input: { [name]: content[name] } }),
    onChange: (text) => typing.take({ action: 'edit', input: { [name]: text } }),
  });

  const text = canEdit ? (
    <Field
      ref={setWritingArea}
      label="Note"
      placeholder="Start typing…"
      hidesLabel
      multiline
      shape="bare"
      style={styles.body}
      {...bind('body')}
    />
  ) : (
    <Text selectable tone={body ? 'ink' : 'soft'} style={styles.body}>
      {body || 'Nothing here yet.'}
    </Text>
  );

  return (
    <View style={[styles.paper, { backgroundColor: paperOf(note, look) }]}>
      {canEdit ? (
        <LineField label="Title" onEnter={() => writingArea.current?.focus()} style={styles.title} {...bind('title')} />
      ) : (
        <Text selectable role="heading" aria-level={2} style={styles.title}>
          {title}
        </Text>
      )}
      {type === 'text' ? (
        text
      ) : (
        <Checklist ref={setWritingArea} items={items} typing={typing} canTick={!isHeldByAnother} canEdit={canEdit} />
      )}
    </View>
  );
}
