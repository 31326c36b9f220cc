import type { MemberMood, MoodLevel } from '@porchlight/domain/mood/mood';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from '../../components/Text';
import type { TypeName } from '../../theme/scale';
import { FACES } from './moodWords';

const styles = StyleSheet.create({
  // An emoji brings more space at its sides than four in a day of the month can spare.
  face: { flexShrink: 0, marginHorizontal: -0.5 },
  huddle: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center', paddingHorizontal: 2 },
});

/** Only a picture: whatever holds it says the mood in words. */
export function Face({ mood, size }: { mood: MoodLevel; size: TypeName }): ReactNode {
  return (
    <Text aria-hidden type={size} allowFontScaling={false} style={styles.face}>
      {FACES[mood].emoji}
    </Text>
  );
}

export function Faces({ felt, size }: { felt: readonly MemberMood[]; size: TypeName }): ReactNode {
  return (
    <View style={styles.huddle}>
      {felt.map(({ id, mood }) => (
        <Face key={id} mood={mood} size={size} />
      ))}
    </View>
  );
}
