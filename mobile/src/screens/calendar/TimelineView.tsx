import { fillsDay, type Occurrence } from '@porchlight/domain/calendar/occurrences';
import type { Day } from '@porchlight/domain/time/moments';
import { useMemo, useState, type ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { layout } from '../../components/layout';
import { useDates } from '../../state/dates';
import { themed } from '../../theme/look';
import { radius, space } from '../../theme/scale';
import { DayMoods } from '../mood/DayMoods';
import { useMoodsByDay } from '../mood/useMoodsByDay';
import { DayHead } from './DayNumber';
import { EventChip } from './EventChip';
import { HolidayNames } from './HolidayNames';
import { LazyDayTimeline } from './lazyParts';
import { useHolidaysByDay } from './useHolidays';
import { daysFrom, keyOf, useOccurrencesByDay } from './useOccurrences';

/** The width of the column of hours. */
const GUTTER = 56;

const useStyles = themed(({ colours }) => ({
  card: {
    flex: 1,
    overflow: 'hidden',
    borderRadius: radius.lg,
    borderWidth: 1,
    borderColor: colours.line,
    backgroundColor: colours.card,
  },
  top: { flexGrow: 0, flexShrink: 0, maxHeight: '35%', borderBottomWidth: 1, borderColor: colours.line, marginTop: -1 },
  column: { flex: 1, paddingHorizontal: 2 },
  padded: { paddingVertical: space.xs + 2, paddingHorizontal: space.sm },
}));

/** One day or a week against the hours, with whatever fills a whole day held above them. */
export function TimelineView({
  first,
  count,
  onOpenDay,
}: {
  first: Day;
  count: number;
  onOpenDay(day: Day): void;
}): ReactNode {
  const styles = useStyles();
  const { zone } = useDates();
  const byDay = useOccurrencesByDay(first, count);
  const holidays = useHolidaysByDay(first, count);
  const moods = useMoodsByDay(first, count);
  const [width, setWidth] = useState(0);
  const isWeek = count > 1;
  const columns = useMemo(
    () =>
      daysFrom(first, count).map((day) => {
        const isWhole = (occurrence: Occurrence): boolean => fillsDay(occurrence, day, zone);
        const all = byDay.get(day) ?? [];
        return { day, wholeDay: all.filter(isWhole), timed: all.filter((each) => !isWhole(each)) };
      }),
    [byDay, first, count, zone],
  );
  return (
    <View style={styles.card}>
      <ScrollView
        style={styles.top}
        contentContainerStyle={[layout.across, isWeek && { paddingLeft: GUTTER, paddingVertical: space.xs }]}
      >
        {columns.map(({ day, wholeDay }) => (
          <View
            key={day}
            style={[
              styles.column,
              !isWeek && (wholeDay.length > 0 || holidays.has(day) || moods.has(day)) && styles.padded,
            ]}
          >
            {isWeek && <DayHead day={day} onPress={onOpenDay} />}
            <HolidayNames holidays={holidays.get(day)} isNarrow={isWeek} />
            {wholeDay.map((occurrence) => (
              <EventChip key={keyOf(occurrence)} occurrence={occurrence} day={day} isNarrow={isWeek} />
            ))}
            <DayMoods felt={moods.get(day)} shows={isWeek ? 'faces' : 'notes'} />
          </View>
        ))}
      </ScrollView>
      {/* A hidden tab measures as nothing, which must not cost the timeline its place. */}
      <View
        style={layout.fill}
        onLayout={({ nativeEvent }) => nativeEvent.layout.width > 0 && setWidth(nativeEvent.layout.width)}
      >
        {width > 0 && <LazyDayTimeline key={first} columns={columns} width={width} gutter={GUTTER} />}
      </View>
    </View>
  );
}
