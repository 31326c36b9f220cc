import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { Rows } from '../../components/Card';
import { Icon } from '../../components/Icon';
import { layout } from '../../components/layout';
import { Tap } from '../../components/Tap';
import { Text } from '../../components/Text';
import { themed, useLook } from '../../theme/look';
import { radius, space } from '../../theme/scale';

const useStyles = themed(({ hues, colours, type }) => {
  const size = type.body.lineHeight + space.sm;
  return {
    step: { flexDirection: 'row', alignItems: 'flex-start', gap: space.md, padding: space.lg - 2 },
    number: {
      ...layout.centred,
      minWidth: size,
      height: size,
      borderRadius: radius.pill,
      backgroundColor: hues.recipes.tint,
    },
    done: { backgroundColor: colours.inset },
    words: { flex: 1, paddingTop: space.xs },
  };
});

/** A tap ticks it off, so that the cook keeps their place. */
function MethodStep({ number, text }: { number: number; text: string }): ReactNode {
  const styles = useStyles();
  const { hues } = useLook();
  const [isDone, setDone] = useState(false);
  return (
    <Tap
      role="checkbox"
      aria-checked={isDone}
      label={`Step ${number}: ${text}`}
      onPress={() => setDone(!isDone)}
      style={styles.step}
    >
      <View style={[styles.number, isDone && styles.done]}>
        {isDone ? (
          <Icon name="checkmark" size={18} />
        ) : (
          <Text type="label" colour={hues.recipes.strong}>
            {number}
          </Text>
        )}
      </View>
      <Text tone={isDone ? 'faint' : 'ink'} style={styles.words}>
        {text}
      </Text>
    </Tap>
  );
}

export function Method({ steps }: { steps: readonly string[] }): ReactNode {
  return (
    <Rows>
      {steps.map((text, index) => (
        <MethodStep key={`${index} ${text}`} number={index + 1} text={text} />
      ))}
    </Rows>
  );
}
