import type { NoteItem } from '@porchlight/domain/notes/note';
import { useImperativeHandle, useState, type ReactNode, type Ref } from 'react';
import { StyleSheet, View } from 'react-native';
import { LinkButton } from '../../components/Button';
import { Icon } from '../../components/Icon';
import { Inline, layout } from '../../components/layout';
import { MoveButtons } from '../../components/MoveButtons';
import { Tap } from '../../components/Tap';
import { Text } from '../../components/Text';
import { reach, space } from '../../theme/scale';
import { ChecklistLine } from './ChecklistLine';
import type { NoteTyping } from './typing';
import { useChecklistEdits } from './useChecklistEdits';

const styles = StyleSheet.create({
  progress: { paddingBottom: space.md },
  add: { ...layout.inline, gap: space.sm + 1, minHeight: reach.least },
});

interface Props {
  items: readonly NoteItem[];
  typing: NoteTyping;
  canTick: boolean;
  canEdit: boolean;
  /** Its `focus` starts a new item. */
  ref: Ref<{ focus(): void }>;
}

export function Checklist({ items, typing, canTick, canEdit, ref }: Props): ReactNode {
  const [edits, focusRequest] = useChecklistEdits(typing);
  const [wantsToReorder, setReordering] = useState(false);
  const filled = items.filter(({ text }) => text.trim() !== '');
  const canReorder = canEdit && filled.length > 1;
  const isReordering = wantsToReorder && canReorder;
  const canType = canEdit && !isReordering;
  useImperativeHandle(ref, () => ({ focus: () => canType && edits.addAfter() }), [canType, edits]);

  function toggleReordering(): void {
    typing.dropBlankItems();
    setReordering(!isReordering);
  }

  return (
    <View>
      <Inline style={styles.progress}>
        <Text type="small" tone="soft" style={layout.fill}>
          {filled.length > 0 ? `${filled.filter(({ done }) => done).length} of ${filled.length} done` : 'No items yet'}
        </Text>
        {canReorder && (
          <LinkButton
            icon={isReordering ? 'checkmark' : 'swap-vertical'}
            label={isReordering ? 'Finish' : 'Reorder'}
            onPress={toggleReordering}
          />
        )}
      </Inline>
      {items.map((item, index) => (
        <ChecklistLine
          key={item.id}
          item={item}
          number={index + 1}
          edits={edits}
          canTick={canTick}
          canType={canType}
          focusRequest={focusRequest?.id === item.id ? focusRequest : undefined}
        >
          {isReordering && (
            <MoveButtons
              name={item.text}
              items={items}
              index={index}
              onChange={(moved) => edits.move(item.id, moved)}
            />
          )}
        </ChecklistLine>
      ))}
      {canType && (
        <Tap label="Add an item" onPress={() => edits.addAfter()} style={styles.add}>
          <Icon name="add" tone="accent" size={26} />
          <Text type="strong" tone="accent">
            Add an item
          </Text>
        </Tap>
      )}
    </View>
  );
}
