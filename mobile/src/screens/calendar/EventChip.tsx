import type { Occurrence } from '@porchlight/domain/calendar/occurrences';
import type { Day } from '@porchlight/domain/time/moments';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { layout } from '../../components/layout';
import { Tap } from '../../components/Tap';
import { Text } from '../../components/Text';
import { useDates } from '../../state/dates';
import { useLook } from '../../theme/look';
import { radius, reach, space } from '../../theme/scale';
import { EventMarks } from './EventMarks';
import { timesOn } from './eventWords';
import { openOccurrence } from './useOccurrences';

const styles = StyleSheet.create({
  reach: { minHeight: reach.least, paddingVertical: 3 },
  chip: {
    ...layout.inline,
    flexGrow: 1,
    gap: 6,
    paddingHorizontal: space.sm + 2,
    paddingVertical: space.xs,
    borderRadius: radius.sm,
  },
});

/** An occurrence as a tinted bar, on one of its days. */
export function EventChip({
  occurrence,
  day,
  isNarrow,
}: {
  occurrence: Occurrence;
  day: Day;
  isNarrow?: boolean;
}): ReactNode {
  const { event } = occurrence;
  const { strong, tint } = useLook().hueOf(event.colour);
  const [top, bottom] = timesOn(day, occurrence, useDates());
  const time = top === 'All day' ? '' : top === 'Until' ? `Until ${bottom} ` : `${top} `;
  return (
    <Tap onPress={() => openOccurrence(occurrence)} style={styles.reach}>
      <View style={[styles.chip, { backgroundColor: tint }]}>
        <Text type={isNarrow ? 'fine' : 'small'} colour={strong} lines={2} style={layout.fill}>
          {time}
          <Text type={isNarrow ? 'tag' : 'label'} colour={strong}>
            {event.title}
          </Text>
          {top === 'All day' && bottom !== '' && !isNarrow && ` · day ${bottom}`}
        </Text>
        {!isNarrow && <EventMarks event={event} size={15} colour={strong} />}
      </View>
    </Tap>
  );
}
