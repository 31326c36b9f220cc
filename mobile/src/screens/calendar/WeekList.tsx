import type { Day } from '@porchlight/domain/time/moments';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Rows } from '../../components/Card';
import { Text } from '../../components/Text';
import { space } from '../../theme/scale';
import { DayHead } from './DayNumber';
import { EventChip } from './EventChip';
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
});

/** The week on a phone, where seven timeline columns would be too narrow to read. */
export function WeekList({ first, onOpenDay }: { first: Day; onOpenDay(day: Day): void }): ReactNode {
  const byDay = useOccurrencesByDay(first, 7);
  return (
    <Rows>
      {daysFrom(first, 7).map((day) => (
        <View key={day} style={styles.day}>
          <DayHead day={day} onPress={onOpenDay} />
          <View style={styles.events}>
            {byDay
              .get(day)
              ?.map((occurrence) => <EventChip key={keyOf(occurrence)} occurrence={occurrence} day={day} />) ?? (
              <Text type="small" tone="faint">
                Nothing planned
              </Text>
            )}
          </View>
        </View>
      ))}
    </Rows>
  );
}
