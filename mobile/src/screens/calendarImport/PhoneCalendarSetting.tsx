import { calendarFeeds, type CalendarFeed } from '@porchlight/domain/calendar/feed';
import { phoneFeedId } from '@porchlight/domain/calendar/snapshot';
import { unique } from '@porchlight/domain/core/lists';
import { listed } from '@porchlight/domain/core/text';
import type { ReactNode } from 'react';
import { useStore } from 'zustand';
import { confirmFirst } from '../../components/ask';
import { LinkButton } from '../../components/Button';
import { Callout } from '../../components/Callout';
import { Rows } from '../../components/Card';
import { Skeleton } from '../../components/EmptyView';
import { Heading } from '../../components/Heading';
import { IconTile } from '../../components/Icon';
import { Labelled } from '../../components/Labelled';
import { Row } from '../../components/Row';
import { SwitchRow } from '../../components/SwitchRow';
import { Text } from '../../components/Text';
import { toastProblem } from '../../components/toast';
import type { PhoneCalendarSync } from '../../phoneCalendar/sync';
import { usePhoneSync } from '../../phoneCalendar/usePhoneSync';
import { useDevice } from '../../state/contexts';
import { useHousehold } from '../../state/household';
import { useRecords } from '../../state/records';
import { useLook } from '../../theme/look';
import { OfferedCalendarRow } from './OfferedCalendarRow';
import { OtherPhonesCalendars } from './OtherPhonesCalendars';

const TITLE = 'Phone calendar sync';

function PhoneTile(): ReactNode {
  return <IconTile name="phone-portrait" hue={useLook().hues.calendar} />;
}

function OnAPhone({ sync, feeds }: { sync: PhoneCalendarSync; feeds: CalendarFeed[] }): ReactNode {
  const { phoneCalendar } = useDevice();
  const { household, me } = useHousehold();
  const { isOn, isRefused, offered, problem } = useStore(sync.state);
  const here = ((isOn && offered) || []).map((calendar) => {
    const feedId = phoneFeedId(household.id, me.id, calendar.key);
    return { calendar, feed: feeds.find(({ id }) => id === feedId) };
  });

  async function turnOff(): Promise<void> {
    const names = unique((await sync.feedsFilledHere()).map(({ name }) => `“${name}”`));
    const message = `Porchlight’s calendar will leave this phone, and ${listed(names)} will leave Porchlight. Your own calendars aren’t touched.`;
    if (names.length === 0 || (await confirmFirst('Stop syncing?', message, 'Stop syncing'))) await sync.turnOff();
  }

  return (
    <>
      <Rows>
        <SwitchRow
          leading={<PhoneTile />}
          title={TITLE}
          detail="Your events, in both places"
          value={isOn}
          onChange={(wanted) => (wanted ? sync.turnOn() : turnOff()).catch(toastProblem)}
        />
      </Rows>
      {isRefused && (
        <Callout kind="warning" lead="Calendar access is off." text="Allow full access, then switch this on again.">
          <LinkButton label="Open settings" onPress={() => phoneCalendar?.openSettings().catch(toastProblem)} />
        </Callout>
      )}
      <Callout kind="warning" lead="The last sync didn’t finish." text={problem}>
        <LinkButton label="Try again" onPress={() => sync.syncBothWays()} />
      </Callout>
      {isOn && (offered || !problem) && (
        <>
          <Heading title="Show in Porchlight" />
          <Labelled hint="Only you see these, unless you share one in its options. Porchlight never changes them.">
            {offered ? (
              <Rows>
                {here.map(({ calendar, feed }) => (
                  <OfferedCalendarRow key={calendar.key} sync={sync} calendar={calendar} feed={feed} />
                ))}
                {here.length === 0 && <Row title={<Text tone="soft">This phone has no other calendars</Text>} />}
              </Rows>
            ) : (
              <Skeleton />
            )}
          </Labelled>
        </>
      )}
      <OtherPhonesCalendars feeds={feeds.filter((feed) => !here.some((each) => each.feed === feed))} />
    </>
  );
}

export function PhoneCalendarSetting(): ReactNode {
  const sync = usePhoneSync();
  const feeds = useRecords(calendarFeeds).filter(({ kind }) => kind === 'device');
  if (sync) return <OnAPhone sync={sync} feeds={feeds} />;
  return (
    <>
      <Rows>
        <Row leading={<PhoneTile />} title={TITLE} detail="This is for the phone app. Switch it on there." />
      </Rows>
      <OtherPhonesCalendars feeds={feeds} />
    </>
  );
}
