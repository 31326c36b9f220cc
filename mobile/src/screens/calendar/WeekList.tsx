import type { Day } from '@porchlight/domain/time/moments';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Rows } from '../../components/Card';
import { layout } from '../../components/layout';
import { Text } from '../../components/Text';
import { useLook } from '../../theme/look';
import { reach, space } from '../../theme/scale';
import { useIsCramped } from '../../theme/useIsCramped';
import { useTextScale } from '../../theme/useTextScale';
import { DayMoods } from '../mood/DayMoods';
import { useMoodsByDay } from '../mood/useMoodsByDay';
import { DayHead } from './DayNumber';
import { EventChip } from './EventChip';
import { HolidayNames } from './HolidayNames';
import { useHolidaysByDay } from './useHolidays';
import { daysFrom, keyOf, useOccurrencesByDay } from './useOccurrences';

const styles = StyleSheet.create({
  day: {
    flexDirection: 'row',
    alignItems: 'flex-start',
    gap: space.sm + 2,
    paddingVertical: space.sm,
    paddingHorizontal: space.sm + 2,
  },
  events: { flex: 1, alignSelf: 'center' },
  moods: { alignSelf: 'center' },
});

/** The week on a phone or with large text, where seven timeline columns would be too narrow to read. */
export function WeekList({ first, onOpenDay }: { first: Day; onOpenDay(day: Day): void }): ReactNode {
  const byDay = useOccurrencesByDay(first, 7);
  const holidays = useHolidaysByDay(first, 7);
  const moods = useMoodsByDay(first, 7);
  const textScale = useTextScale();
  const areMoodsBelow = useIsCramped() && textScale > 1;
  const twoFaces = { width: reach.least * Math.max(1, useLook().fontScale) };
  return (
    <Rows>
      {daysFrom(first, 7).map((day) => (
        <View key={day} style={styles.day}>
          <DayHead day={day} onPress={onOpenDay} />
          <View style={styles.events}>
            <HolidayNames holidays={holidays.get(day)} />
            {byDay
              .get(day)
              ?.map((occurrence) => <EventChip key={keyOf(occurrence)} occurrence={occurrence} day={day} />) ?? (
              <Text type="small" tone="faint">
                Nothing planned
              </Text>
            )}
            {areMoodsBelow && moods.has(day) && (
              <View style={layout.across}>
                <DayMoods felt={moods.get(day)} shows="faces" />
              </View>
            )}
          </View>
          {!areMoodsBelow && moods.size > 0 && (
            <View style={[styles.moods, twoFaces]}>
              <DayMoods felt={moods.get(day)} shows="faces" />
            </View>
          )}
        </View>
      ))}
    </Rows>
  );
}
