import { calendarFeeds } from '@porchlight/domain/calendar/feed';
import { counted } from '@porchlight/domain/core/text';
import type { ReactNode } from 'react';
import { Rows } from '../../components/Card';
import { Facts } from '../../components/Facts';
import { IconTile } from '../../components/Icon';
import { Page } from '../../components/Page';
import { Row } from '../../components/Row';
import { go } from '../../navigation/go';
import { useRecords } from '../../state/records';
import { useLook } from '../../theme/look';
import { PhoneCalendarSetting } from '../calendarImport/PhoneCalendarSetting';
import { HolidaySetting } from './HolidaySetting';

export function CalendarSettingsPage(): ReactNode {
  const feeds = useRecords(calendarFeeds).filter((feed) => feed.kind !== 'device');
  const failing = feeds.filter((feed) => feed.problem).length;
  const state = feeds.length === 0 ? 'It stays up to date by itself' : counted(feeds.length, 'calendar');
  return (
    <Page title="Calendar settings">
      <Rows>
        <Row
          leading={<IconTile name="logo-google" hue={useLook().hues.calendar} />}
          title="Import from Google Calendar"
          detail={<Facts facts={[state, failing > 0 && { text: `${failing} not refreshing`, tone: 'warning' }]} />}
          onPress={() => go('ImportedCalendars')}
        />
      </Rows>
      <HolidaySetting />
      <PhoneCalendarSetting />
    </Page>
  );
}
