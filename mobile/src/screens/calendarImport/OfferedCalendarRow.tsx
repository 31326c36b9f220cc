import type { CalendarFeed } from '@porchlight/domain/calendar/feed';
import { counted } from '@porchlight/domain/core/text';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { IconTile } from '../../components/Icon';
import { Row } from '../../components/Row';
import { SwitchRow } from '../../components/SwitchRow';
import { Text } from '../../components/Text';
import { toastProblem } from '../../components/toast';
import { go } from '../../navigation/go';
import type { OfferedCalendar } from '../../phoneCalendar/incoming';
import type { PhoneCalendarSync } from '../../phoneCalendar/sync';
import { useHousehold } from '../../state/household';
import { useLook } from '../../theme/look';
import { useAudience, useUnusedColour } from './feedLooks';
import { useRemoveFeed } from './useRemoveFeed';

const TILE = 40;
const styles = StyleSheet.create({ indent: { width: TILE } });

interface Props {
  sync: PhoneCalendarSync;
  calendar: OfferedCalendar;
  /** Its record in the open household, once it has been chosen. */
  feed: CalendarFeed | undefined;
}

export function OfferedCalendarRow({ sync, calendar, feed }: Props): ReactNode {
  const { hues, hueOf } = useLook();
  const { household } = useHousehold();
  const [colour, audienceOf, remove] = [useUnusedColour(), useAudience(), useRemoveFeed()];
  const [isSending, setSending] = useState(false);

  async function choose(): Promise<void> {
    setSending(true);
    await sync.choose(household.id, calendar, { colour }).catch(toastProblem);
    setSending(false);
  }

  return (
    <>
      <SwitchRow
        leading={<IconTile name="calendar" size={TILE} hue={feed ? hueOf(feed.colour) : hues.quiet} />}
        title={calendar.name}
        detail={isSending ? 'Reading its events…' : calendar.account !== calendar.name && calendar.account}
        value={isSending || feed !== undefined}
        disabled={isSending}
        onChange={() => (feed ? remove(feed) : choose())}
      />
      {feed && (
        <Row
          leading={<View style={styles.indent} />}
          title={
            <Text type="label" tone="accent">
              Options
            </Text>
          }
          label={`Options for ${calendar.name}: ${audienceOf(feed)}`}
          value={`${audienceOf(feed)} · ${counted(feed.eventCount, 'event')}`}
          onPress={() => go('CalendarOptions', { id: feed.id })}
        />
      )}
      {feed && feed.filledBy !== sync.phoneId && (
        <Row
          leading={<View style={styles.indent} />}
          title={
            <Text type="label" tone="accent">
              Use this phone instead
            </Text>
          }
          detail="Another phone keeps it up to date"
          trailing={null}
          disabled={isSending}
          onPress={choose}
        />
      )}
    </>
  );
}
