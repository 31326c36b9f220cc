import type { Occurrence } from '@porchlight/domain/calendar/occurrences';
import { repeatInBrief } from '@porchlight/domain/time/repeatWords';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Facts } from '../../components/Facts';
import { Row } from '../../components/Row';
import { Text } from '../../components/Text';
import { useDates } from '../../state/dates';
import { useLook } from '../../theme/look';
import { radius } from '../../theme/scale';
import { EventMarks } from './EventMarks';
import { openOccurrence } from './useOccurrences';

const styles = StyleSheet.create({
  bar: { width: 4, minHeight: 32, alignSelf: 'stretch', marginVertical: 2, borderRadius: radius.pill },
});

interface Props {
  occurrence: Occurrence;
  /** The two lines at the left. */
  when: [string, string];
  /** Comes before the place. */
  note?: string;
}

export function EventRow({ occurrence, when: [top, bottom], note }: Props): ReactNode {
  const { hueOf, fontScale } = useLook();
  const { uses24Hours } = useDates().region;
  const { event } = occurrence;
  const repeat = !event.isBirthday && !event.location && event.rrule;
  return (
    <Row
      leading={
        <>
          <View style={{ minWidth: (uses24Hours ? 46 : 62) * fontScale }}>
            <Text type="label">{top}</Text>
            {bottom !== '' && (
              <Text type="small" tone="soft">
                {bottom}
              </Text>
            )}
          </View>
          <View style={[styles.bar, { backgroundColor: hueOf(event.colour).strong }]} />
        </>
      }
      title={
        <Text type="strong" lines={2}>
          {event.title}
        </Text>
      }
      detail={
        <Facts lines={1} facts={[note, event.location, repeat && { icon: 'repeat', text: repeatInBrief(repeat) }]} />
      }
      trailing={<EventMarks event={event} />}
      onPress={() => openOccurrence(occurrence)}
    />
  );
}
