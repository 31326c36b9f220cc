import { eventActions } from '@porchlight/domain/calendar/actions';
import { events } from '@porchlight/domain/calendar/event';
import { calendarFeeds } from '@porchlight/domain/calendar/feed';
import type { Occurrence } from '@porchlight/domain/calendar/occurrences';
import { mayChange } from '@porchlight/domain/core/action';
import { dayOf } from '@porchlight/domain/time/moments';
import { repeatInFull } from '@porchlight/domain/time/repeatWords';
import type { ReactNode } from 'react';
import { Callout } from '../../components/Callout';
import { Card, Rows } from '../../components/Card';
import { IconTile } from '../../components/Icon';
import { Inline } from '../../components/layout';
import { Page } from '../../components/Page';
import { ReminderPicker } from '../../components/ReminderPicker';
import { Row } from '../../components/Row';
import { SwitchRow } from '../../components/SwitchRow';
import { Text } from '../../components/Text';
import { useAct } from '../../state/actions';
import { useDates } from '../../state/dates';
import { useHousehold } from '../../state/household';
import { useRecord } from '../../state/records';
import { useLook } from '../../theme/look';
import { spanInWords } from './eventWords';

/** An event that can't be edited here: an imported one, or someone else's as a child sees it. */
export function EventDetails({ occurrence }: { occurrence: Occurrence }): ReactNode {
  const { event, start } = occurrence;
  const act = useAct();
  const dates = useDates();
  const { me, person } = useHousehold();
  const feed = useRecord(calendarFeeds, event.feedId);
  const [days, times] = spanInWords(occurrence, dates);
  const owner = person(event.ownerId)?.displayName ?? 'Someone else';
  return (
    <Page title="Event" width="form">
      <Inline gap="md">
        <IconTile name={event.isBirthday ? 'gift' : 'calendar'} hue={useLook().hueOf(event.colour)} size={52} />
        <Text role="heading" aria-level={2} type="heading" selectable>
          {event.title}
        </Text>
      </Inline>
      <Rows>
        <Row icon="time-outline" title={days} detail={times} />
        {event.rrule !== null && <Row icon="repeat" title={repeatInFull(event.rrule, dayOf(start, dates.zone))} />}
        {event.location !== null && (
          <Row
            icon="location-outline"
            title={
              <Text type="strong" selectable>
                {event.location}
              </Text>
            }
          />
        )}
        {event.visibility === 'personal' && (
          <Row
            icon="lock-closed-outline"
            title="Only you can see this"
            detail={event.sourcePrivate && 'It is marked private in its own calendar'}
          />
        )}
      </Rows>
      {event.notes !== null && (
        <Card>
          <Text selectable>{event.notes}</Text>
        </Card>
      )}
      {feed && mayChange(me, events, event) && (
        <Rows>
          {event.ownerId === me.id && (
            <ReminderPicker
              isDateOnly={event.allDay}
              value={event.reminders}
              onChange={(reminders) => void act(eventActions.edit, event.id, { reminders })}
            />
          )}
          <SwitchRow
            icon="gift-outline"
            title="Birthday"
            value={event.isBirthday}
            onChange={(isBirthday) => act(eventActions.edit, event.id, { isBirthday })}
          />
        </Rows>
      )}
      {feed ? (
        <Callout
          kind="quiet"
          icon={event.source === 'google' ? 'logo-google' : 'phone-portrait-outline'}
          lead={`From ${event.ownerId === me.id ? 'your' : `${owner}’s`} calendar “${feed.name}”.`}
          text="Its time and details can only be changed there."
        />
      ) : (
        <Callout
          kind="quiet"
          icon="lock-closed-outline"
          text={`${owner} added this. Ask an adult if it needs changing.`}
        />
      )}
    </Page>
  );
}
