import { addDays, type Day } from '@porchlight/domain/time/moments';
import { useDeferredValue, useMemo, type ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Rows } from '../../components/Card';
import { Heading } from '../../components/Heading';
import { layout, Stack } from '../../components/layout';
import { Row } from '../../components/Row';
import { Text } from '../../components/Text';
import { useDates } from '../../state/dates';
import { DayMoods } from '../mood/DayMoods';
import { MoodRows } from '../mood/MoodRows';
import { useMoodsByDay } from '../mood/useMoodsByDay';
import { EventRow } from './EventRow';
import { timesOn } from './eventWords';
import { HolidayNames } from './HolidayNames';
import { LazyMonthGrid } from './lazyParts';
import { useHolidaysByDay } from './useHolidays';
import { daysFrom, keyOf, useOccurrencesByDay } from './useOccurrences';

const FIVE_WEEKS = 35;
const FIRST_ROWS = 3;
const SIDE_BY_SIDE_FROM = 1040;

const styles = StyleSheet.create({ grid: { minHeight: 360 }, aside: { width: 360 } });

/** The month, and the chosen day's holidays, events and moods. */
export function MonthView({ day, onChoose }: { day: Day; onChoose(day: Day): void }): ReactNode {
  const dates = useDates();
  const isSideBySide = useWindowDimensions().width >= SIDE_BY_SIDE_FROM;
  const first = dates.startOfWeek(`${day.slice(0, 7)}-01`);
  const count = addDays(first, FIVE_WEEKS).startsWith(day.slice(0, 7)) ? FIVE_WEEKS + 7 : FIVE_WEEKS;
  const days = useMemo(() => daysFrom(first, count), [first, count]);
  const byDay = useOccurrencesByDay(first, count);
  const holidays = useHolidaysByDay(first, count);
  const moods = useMoodsByDay(first, count);
  // The rest of a busy day is below the fold, and follows a frame later.
  const chosen = (byDay.get(day) ?? []).slice(0, useDeferredValue(day, '') === day ? undefined : FIRST_ROWS);
  const explained = moods.get(day)?.filter(({ note }) => note !== null) ?? [];
  return (
    <Stack gap={isSideBySide ? 'xl' : 'sm'} style={isSideBySide && layout.across}>
      <View style={[styles.grid, isSideBySide && layout.fill]}>
        <LazyMonthGrid chosen={day} days={days} byDay={byDay} holidays={holidays} moods={moods} onChoose={onChoose} />
      </View>
      <Stack style={isSideBySide && styles.aside}>
        <Heading title={`${dates.weekday(day)} ${Number(day.slice(8))}`}>
          <DayMoods felt={moods.get(day)} shows="people" />
        </Heading>
        <HolidayNames holidays={holidays.get(day)} />
        <Rows>
          {chosen.map((occurrence) => (
            <EventRow key={keyOf(occurrence)} occurrence={occurrence} when={timesOn(day, occurrence, dates)} />
          ))}
          {chosen.length === 0 && <Row title={<Text tone="soft">Nothing planned</Text>} />}
        </Rows>
        {explained.length > 0 && <MoodRows felt={explained} />}
      </Stack>
    </Stack>
  );
}
