import type { MemberMood } from '@porchlight/domain/mood/mood';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Avatar } from '../../components/Avatar';
import { briefly } from '../../components/briefly';
import { layout } from '../../components/layout';
import { Sheet } from '../../components/Sheet';
import { Tap } from '../../components/Tap';
import { Text } from '../../components/Text';
import { useDates } from '../../state/dates';
import { reach, space } from '../../theme/scale';
import { useIsCramped } from '../../theme/useIsCramped';
import { Face, Faces } from './Face';
import { MoodRows } from './MoodRows';
import { moodsInWords } from './moodWords';

const styles = StyleSheet.create({
  reach: { minWidth: reach.least, minHeight: reach.least, justifyContent: 'center' },
  faces: {},
  people: {
    ...layout.wrap,
    ...layout.inline,
    flexShrink: 1,
    maxWidth: '60%',
    alignContent: 'center',
    justifyContent: 'flex-end',
    columnGap: space.sm,
    marginVertical: -space.sm - 2,
  },
  notes: { paddingVertical: 2 },
  line: { gap: space.xs },
});

interface Props {
  felt: readonly MemberMood[] | undefined;
  /** How much there is room for: the faces alone, whose they are, or a line of each note too. */
  shows: 'faces' | 'people' | 'notes';
}

/** A day's moods in brief. Pressing them opens the whole story. */
export function DayMoods({ felt = [], shows }: Props): ReactNode {
  const dates = useDates();
  const [isOpen, setOpen] = useState(false);
  const isCramped = useIsCramped();
  if (!felt[0]) return null;
  return (
    <>
      <Tap label={moodsInWords(felt)} onPress={() => setOpen(true)} style={[styles.reach, styles[shows]]}>
        {shows === 'faces' || (shows === 'people' && isCramped) ? (
          <Faces felt={felt} size="small" />
        ) : (
          felt.map(({ id, member, mood, note }) => (
            <View key={id} style={[layout.inline, shows === 'notes' && styles.line]}>
              <Avatar person={member} size={26} />
              <Face mood={mood} size="body" />
              {shows === 'notes' && (
                <Text type="small" tone="soft" lines={1}>
                  <Text type="label"> {briefly(member.displayName)}</Text> {note}
                </Text>
              )}
            </View>
          ))
        )}
      </Tap>
      {isOpen && (
        <Sheet title={dates.fullDate(felt[0].date, 'long')} onClose={() => setOpen(false)}>
          <MoodRows felt={felt} />
        </Sheet>
      )}
    </>
  );
}
