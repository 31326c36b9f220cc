import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { IconButton, RoundButton } from '../../components/Button';
import { layout } from '../../components/layout';
import { Text } from '../../components/Text';
import { themed } from '../../theme/look';
import { space } from '../../theme/scale';

const PER_LINE = 6;
// prettier-ignore
const EMOJI = [
  '👍', '❤️', '😂', '🎉', '🙏', '😮',
  '😢', '😍', '😊', '🤔', '🙄', '😴',
  '👏', '👌', '👎', '💪', '🤞', '🤗',
  '🔥', '⭐', '✅', '👀', '🎂', '🐾',
];

const useStyles = themed(({ colours }) => ({
  cell: { width: `${100 / PER_LINE - 0.01}%`, alignItems: 'center', paddingVertical: space.xs },
  chosen: { borderWidth: 1, borderColor: colours.accent, backgroundColor: colours.accentTint },
}));

interface Props {
  isChosen(emoji: string): boolean;
  onChoose(emoji: string): void;
}

/** The usual reactions on one line, which opens out to the rest. */
export function EmojiChoices({ isChosen, onChoose }: Props): ReactNode {
  const styles = useStyles();
  const [showsAll, setShowsAll] = useState(false);
  return (
    <View role="group" aria-label="React" style={[layout.across, layout.wrap]}>
      {(showsAll ? EMOJI : EMOJI.slice(0, PER_LINE - 1)).map((emoji) => (
        <View key={emoji} style={styles.cell}>
          <IconButton
            role="checkbox"
            aria-checked={isChosen(emoji)}
            label={emoji}
            onPress={() => onChoose(emoji)}
            style={isChosen(emoji) && styles.chosen}
          >
            <Text type="heading" allowFontScaling={false}>
              {emoji}
            </Text>
          </IconButton>
        </View>
      ))}
      {!showsAll && (
        <View style={styles.cell}>
          <RoundButton icon="add" label="More reactions" onPress={() => setShowsAll(true)} />
        </View>
      )}
    </View>
  );
}
