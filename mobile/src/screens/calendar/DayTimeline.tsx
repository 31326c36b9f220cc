import type { Occurrence } from '@porchlight/domain/calendar/occurrences';
import { isoInstant, type Day } from '@porchlight/domain/time/moments';
import { DAY, HOUR, MINUTE, toWall, type Zone } from '@porchlight/domain/time/zones';
import { useMemo, type ReactNode } from 'react';
import { Dimensions } from 'react-native';
import { Timeline, type TimelineEventProps, type TimelinePackedEventProps } from 'react-native-calendars';
import { useDates } from '../../state/dates';
import { useLook } from '../../theme/look';
import { radius, reach, space, TYPE_SCALE } from '../../theme/scale';
import { TimedEvent } from './TimedEvent';

// The library reads the window's width once, as it loads, and gives its columns that less the left inset. So the inset
// is what sizes them, and the theme shifts the whole back into place.
const WIDTH_AT_LOAD = Dimensions.get('window').width;
const SHORTEST_BLOCK = 27 * MINUTE;
const MORNING = 8;
/** The library's 100 points an hour, and then room to scroll the last hour clear of the add button. */
const FULL_HEIGHT = 24 * 100 + reach.large + space.xl;

type Block = TimelineEventProps & { occurrence: Occurrence; isCarriedOver: boolean };

interface Props {
  columns: { day: Day; timed: Occurrence[] }[];
  width: number;
  gutter: number;
}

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
  return {
    occurrence,
    isCarriedOver: sinceMidnight(occurrence.startsAt) < 0,
    title: occurrence.event.title,
    start: written(start),
    end: written(end),
    color: 'transparent',
  };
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
    .filter(({ occurrence, isCarriedOver }) => !isCarriedOver && (!isToday || occurrence.endsAt > now))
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
      renderEvent={(block) => <TimedEvent {...(block as Block & TimelinePackedEventProps)} />}
      format24h={region.uses24Hours}
      initialTime={{ hour: hours.length > 0 ? Math.min(...hours) : usualHour, minutes: 30 }}
      showNowIndicator
      timelineLeftInset={inset}
      theme={theme}
    />
  );
}
