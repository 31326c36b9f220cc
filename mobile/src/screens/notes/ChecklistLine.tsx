import type { NoteItem } from '@porchlight/domain/notes/note';
import { memo, useLayoutEffect, useRef, type ReactNode } from 'react';
import { View, type TextInput, type TextInputKeyPressEvent } from 'react-native';
import { IconButton } from '../../components/Button';
import { focusAt } from '../../components/Field';
import { layout } from '../../components/layout';
import { Text } from '../../components/Text';
import { Tick } from '../../components/Tick';
import { themed } from '../../theme/look';
import { space } from '../../theme/scale';
import { LineField, useLineStyles } from './LineField';
import { faultIn } from './typing';
import type { ChecklistEdits, FocusRequest } from './useChecklistEdits';

const useStyles = themed(({ colours }) => ({
  line: { flexDirection: 'row', alignItems: 'flex-start', marginHorizontal: -space.sm - 1 },
  done: { color: colours.soft, textDecorationLine: 'line-through' },
}));

interface Props {
  item: NoteItem;
  number: number;
  edits: ChecklistEdits;
  canTick: boolean;
  canType: boolean;
  focusRequest: FocusRequest | undefined;
  /** Beside the words, when they can't be typed in. */
  children?: ReactNode;
}

export const ChecklistLine = memo(function ChecklistLine(props: Props): ReactNode {
  const { item, number, edits, canTick, canType, focusRequest, children } = props;
  const [styles, lineStyles] = [useStyles(), useLineStyles()];
  const input = useRef<TextInput>(null);
  const { id, text, done } = item;
  const isBlank = text.trim() === '';
  const name = isBlank ? 'Empty item' : text;

  useLayoutEffect(() => {
    if (focusRequest && input.current) focusAt(input.current, focusRequest.text.length);
  }, [focusRequest]);

  function onKeyPress(event: TextInputKeyPressEvent): void {
    if (event.nativeEvent.key !== 'Backspace' || text !== '') return;
    event.preventDefault();
    edits.backOutOf(id);
  }

  return (
    <View style={styles.line}>
      <Tick label={name} value={done} isDisabled={!canTick || isBlank} onChange={(value) => edits.tick(id, value)} />
      <View style={layout.fill}>
        {canType ? (
          <LineField
            ref={input}
            label={`Item ${number}`}
            placeholder="New item"
            value={text}
            error={isBlank ? undefined : faultIn({ action: 'putItem', input: { itemId: id, text } })}
            onChange={(typed) => edits.type(id, typed)}
            onEnter={() => isBlank || edits.addAfter(id)}
            onKeyPress={onKeyPress}
            style={done && styles.done}
          />
        ) : (
          <Text selectable style={[lineStyles.line, done && styles.done]}>
            {text}
          </Text>
        )}
      </View>
      {canType ? <IconButton icon="close" label={`Remove ${name}`} onPress={() => edits.remove(id)} /> : children}
    </View>
  );
});
