import type { Occurrence } from '@porchlight/domain/calendar/occurrences';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Inline, layout } from '../../components/layout';
import { Tap } from '../../components/Tap';
import { Text } from '../../components/Text';
import { useDates } from '../../state/dates';
import { useLook } from '../../theme/look';
import { space } from '../../theme/scale';
import { EventMarks } from './EventMarks';
import { spanInWords } from './eventWords';
import { openOccurrence } from './useOccurrences';

const ROOMY_FROM = 140;
/** A generous guess at a letter's width, in font sizes. */
const LETTER_WIDTH = 0.6;
const FEWEST_LETTERS_ACROSS = 5;

interface Props {
  occurrence: Occurrence;
  /** It began on an earlier day. */
  isCarriedOver: boolean;
  width: number;
  height: number;
}

const styles = StyleSheet.create({
  block: { flex: 1, alignSelf: 'stretch', paddingHorizontal: 6, paddingVertical: space.xs, borderLeftWidth: 3 },
  narrow: { paddingLeft: 3, paddingRight: 0 },
  sideways: { position: 'absolute', top: space.xs, transformOrigin: 'left top', transform: [{ rotate: '90deg' }] },
});

/** Breaks a title between its words alone, so that one too long for its block is cut short and not split. */
function linesOf(words: readonly string[], fits: (text: string) => boolean, most: number): string[] {
  const lines = words.slice(0, 1);
  for (const word of words.slice(1)) {
    const runsOn = lines.length === most || fits(`${lines.at(-1)} ${word}`);
    lines.push(runsOn ? `${lines.pop()} ${word}` : word);
  }
  return lines;
}

/** An occurrence as a block on the timeline. One too thin for words reads downwards, like a book's spine. */
export function TimedEvent({ occurrence, isCarriedOver, height, width }: Props): ReactNode {
  const { event } = occurrence;
  const dates = useDates();
  const { hueOf, type } = useLook();
  const { strong, tint } = hueOf(event.colour);
  const [, times] = spanInWords(occurrence, dates);
  const isNarrow = width < ROOMY_FROM;
  const size = isNarrow ? 'tag' : 'label';
  const { fontSize, lineHeight } = type[size];
  const lettersAcross = (width - space.sm) / (fontSize * LETTER_WIDTH);
  const fits = (text: string): boolean => text.length <= lettersAcross;

  const lines = Math.max(1, Math.floor((height - space.sm) / lineHeight));
  const briefTime = isCarriedOver ? `to ${dates.time(occurrence.end)}` : dates.time(occurrence.start);
  const details = [fits(times) ? times : briefTime, event.location].filter(Boolean).slice(0, lines - 1);
  const titleLines = lines - details.length;
  const words = event.title.split(' ');
  const wraps = !isNarrow || words.every(fits);

  const spine = (
    <View style={[styles.sideways, { width: height - space.sm, left: (width + lineHeight) / 2 - 3 }]}>
      <Text type={size} colour={strong} lines={1}>
        {event.title}
      </Text>
    </View>
  );
  const face = (
    <>
      {(wraps ? [event.title] : linesOf(words, fits, titleLines)).map((part, index) => (
        <Inline key={index} gap="xs">
          <Text type={size} colour={strong} lines={wraps ? titleLines : 1} style={layout.fill}>
            {part}
          </Text>
          {!isNarrow && <EventMarks event={event} size={15} colour={strong} />}
        </Inline>
      ))}
      {details.map((detail, index) => (
        <Text key={index} type="fine" colour={strong} lines={1}>
          {detail}
        </Text>
      ))}
    </>
  );
  return (
    <Tap
      label={`${event.title}, ${times}`}
      onPress={() => openOccurrence(occurrence)}
      style={[styles.block, isNarrow && styles.narrow, { backgroundColor: tint, borderColor: strong }]}
    >
      {lettersAcross < FEWEST_LETTERS_ACROSS ? spine : face}
    </Tap>
  );
}
