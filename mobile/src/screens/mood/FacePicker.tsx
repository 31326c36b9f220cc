import { MOOD_LEVELS, type MoodLevel } from '@porchlight/domain/mood/mood';
import type { ReactNode } from 'react';
import { Labelled } from '../../components/Labelled';
import { Inline, layout } from '../../components/layout';
import { Tap } from '../../components/Tap';
import { Text } from '../../components/Text';
import type { FieldBinding } from '../../state/useForm';
import { themed } from '../../theme/look';
import { radius, space } from '../../theme/scale';
import { Face } from './Face';
import { FACES } from './moodWords';

const useStyles = themed(({ colours }) => ({
  face: {
    ...layout.centred,
    flex: 1,
    gap: space.xs,
    paddingVertical: space.md,
    borderRadius: radius.lg,
    backgroundColor: colours.inset,
  },
  chosen: { backgroundColor: colours.accentTint, boxShadow: `inset 0 0 0 2px ${colours.accent}` },
}));

export function FacePicker({ value, onChange, error }: FieldBinding<MoodLevel | null>): ReactNode {
  const styles = useStyles();
  return (
    <Labelled error={error}>
      <Inline gap="xs" role="radiogroup" aria-label="Mood">
        {MOOD_LEVELS.map((level) => (
          <Tap
            key={level}
            role="radio"
            label={FACES[level].word}
            aria-checked={level === value}
            onPress={() => onChange(level)}
            style={[styles.face, level === value && styles.chosen]}
          >
            <Face mood={level} size="display" />
            <Text type="tag" tone={level === value ? 'accent' : 'soft'} lines={1}>
              {FACES[level].word}
            </Text>
          </Tap>
        ))}
      </Inline>
    </Labelled>
  );
}
