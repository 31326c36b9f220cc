import type { Occurrence } from '@porchlight/domain/calendar/occurrences';
import { isoInstant, type Day } from '@porchlight/domain/time/moments';
import { DAY, HOUR, MINUTE, toWall, type Zone } from '@porchlight/domain/time/zones';
import { useMemo, type ReactNode } from 'react';
import { Dimensions, StyleSheet } from 'react-native';
import { Timeline, type TimelineEventProps, type TimelinePackedEventProps } from 'react-native-calendars';
import { Inline, layout } from '../../components/layout';
import { Tap } from '../../components/Tap';
import { Text } from '../../components/Text';
import { useDates } from '../../state/dates';
import { useLook } from '../../theme/look';
import { radius, reach, space, TYPE_SCALE } from '../../theme/scale';
import { EventMarks } from './EventMarks';
import { spanInWords } from './eventWords';
import { openOccurrence } from './useOccurrences';

// The library reads the window's width once, as it loads, and gives its columns that less the left inset. So the inset
// is what sizes them, and the theme shifts the whole back into place.
const WIDTH_AT_LOAD = Dimensions.get('window').width;
const SHORTEST_BLOCK = 27 * MINUTE;
const MORNING = 8;
/** The library's 100 points an hour, and then room to scroll the last hour clear of the add button. */
const FULL_HEIGHT = 24 * 100 + reach.large + space.xl;
/** A generous guess at a letter's width, in font sizes. */
const LETTER_WIDTH = 0.6;

type Block = TimelineEventProps & { occurrence: Occurrence };

interface Props {
  columns: { day: Day; timed: Occurrence[] }[];
  width: number;
  gutter: number;
}

const styles = StyleSheet.create({
  block: { flex: 1, alignSelf: 'stretch', paddingHorizontal: 6, paddingVertical: space.xs, borderLeftWidth: 3 },
  narrow: { paddingLeft: 3, paddingRight: 0 },
});

/**
 * The library places a block by the hours since midnight, which is out by one on the day that the clocks change.
 * Such a day is given to it as the same date in a year with no change near it.
 */
function steadyDay(day: Day, column: number): Day {
  const offsetAt = (time: string): number => new Date(`${day}T${time}`).getTimezoneOffset();
  return offsetAt('00:00') === offsetAt('23:59') ? day : `2001-01-1${column}`;
}

function blockOf(occurrence: Occurrence, day: Day, shownAs: Day, zone: Zone): Block {
  const sinceMidnight = (instant: number): number => toWall(instant, zone) - Date.parse(day);
  const start = Math.min(Math.max(0, sinceMidnight(occurrence.startsAt)), DAY - SHORTEST_BLOCK);
  const end = Math.min(Math.max(start + SHORTEST_BLOCK, sinceMidnight(occurrence.endsAt)), DAY - 1000);
  const written = (time: number): string => `${shownAs} ${isoInstant(time).slice(11, 19)}`;
  return { occurrence, title: occurrence.event.title, start: written(start), end: written(end), color: 'transparent' };
}

function BlockView({ occurrence, height, width }: Block & TimelinePackedEventProps): ReactNode {
  const { event } = occurrence;
  const dates = useDates();
  const { hueOf, type } = useLook();
  const { strong, tint } = hueOf(event.colour);
  const [, times] = spanInWords(occurrence, dates);
  const isNarrow = width < 140;
  const size = isNarrow ? 'tag' : 'label';
  const lines = Math.floor((height - space.sm) / type[size].lineHeight);
  const titleLines = Math.max(1, lines - (event.location === null ? 1 : 2));
  const fits = (text: string): boolean => text.length * type[size].fontSize * LETTER_WIDTH <= width - space.sm;
  // A word too long for the block would be split over two lines, so then each has a line of its own and is cut short.
  const words = event.title.split(' ');
  const wraps = !isNarrow || words.every(fits);
  return (
    <Tap
      label={`${event.title}, ${times}`}
      onPress={() => openOccurrence(occurrence)}
      style={[styles.block, isNarrow && styles.narrow, { backgroundColor: tint, borderColor: strong }]}
    >
      {(wraps ? [event.title] : words.slice(0, titleLines)).map((part, index) => (
        <Inline key={index} gap="xs">
          <Text type={size} colour={strong} lines={wraps ? titleLines : 1} style={layout.fill}>
            {part}
          </Text>
          {!isNarrow && <EventMarks event={event} size={15} colour={strong} />}
        </Inline>
      ))}
      {lines > 1 && (
        <Text type="fine" colour={strong} lines={1}>
          {fits(times) ? times : dates.time(occurrence.start)}
        </Text>
      )}
      {lines > 2 && event.location !== null && (
        <Text type="fine" colour={strong} lines={1}>
          {event.location}
        </Text>
      )}
    </Tap>
  );
}

export function DayTimeline({ columns, width, gutter }: Props): ReactNode {
  const { id, colours, type } = useLook();
  const { zone, region, today, now } = useDates();
  const shownDays = useMemo(() => columns.map(({ day }, index) => steadyDay(day, index)), [columns]);
  const blocks = useMemo(
    () =>
      columns.flatMap(({ day, timed }, index) => timed.map((each) => blockOf(each, day, steadyDay(day, index), zone))),
    [columns, zone],
  );

  const isToday = columns.length === 1 && columns[0]?.day === today;
  const hours = blocks
    .filter(({ occurrence }) => !isToday || occurrence.endsAt > now)
    .map(({ start }) => Number(start.slice(11, 13)));
  const usualHour = isToday ? Math.floor((toWall(now, zone) % DAY) / HOUR) : MORNING;
  const inset = WIDTH_AT_LOAD - (width - gutter);
  const theme = {
    calendarBackground: colours.card,
    contentStyle: { marginLeft: gutter - inset, minHeight: FULL_HEIGHT },
    line: { backgroundColor: colours.line, opacity: 0.6, minWidth: width, marginLeft: space.md },
    verticalLine: { backgroundColor: colours.line, maxHeight: '100%' },
    timeLabel: {
      ...type.fine,
      fontSize: TYPE_SCALE.fine.size,
      lineHeight: 13,
      color: colours.faint,
      left: inset - gutter,
      minWidth: gutter,
      maxWidth: gutter,
      paddingLeft: 0,
    },
    event: { paddingLeft: 0, paddingTop: 0, borderColor: colours.card, borderRadius: radius.sm },
    nowIndicatorLine: { backgroundColor: colours.danger },
    nowIndicatorKnob: { backgroundColor: colours.danger },
  };
  return (
    <Timeline
      key={`${id} ${width}`}
      date={shownDays}
      numberOfDays={columns.length}
      events={blocks}
      renderEvent={(block) => <BlockView {...(block as Block & TimelinePackedEventProps)} />}
      format24h={region.uses24Hours}
      initialTime={{ hour: hours.length > 0 ? Math.min(...hours) : usualHour, minutes: 30 }}
      showNowIndicator
      timelineLeftInset={inset}
      theme={theme}
    />
  );
}
