import { PLAIN_EVENT } from '@porchlight/domain/calendar/actions';
import { eventFields, events, type CalendarEvent, type EventFields } from '@porchlight/domain/calendar/event';
import { occurrenceStarting } from '@porchlight/domain/calendar/occurrences';
import { mayChange } from '@porchlight/domain/core/action';
import * as field from '@porchlight/domain/core/fields';
import { isoInstant, momentAt, momentOn, type Day, type Moment } from '@porchlight/domain/time/moments';
import { HOUR, toWall } from '@porchlight/domain/time/zones';
import type { ReactNode } from 'react';
import { OnceAllowed } from '../../components/OnceAllowed';
import { WithRecord } from '../../components/WithRecord';
import { useDates } from '../../state/dates';
import { useHousehold } from '../../state/household';
import { EventDetails } from './EventDetails';
import { EventEditor } from './EventEditor';

/** Just the fields that a person can edit. */
function editable(source: EventFields): EventFields {
  return Object.fromEntries(eventFields.keyof().options.map((name) => [name, source[name]])) as EventFields;
}

export function NewEventPage({ day: asked }: { day?: Day }): ReactNode {
  const { today, now, zone, region } = useDates();
  const day = field.day.safeParse(asked).data ?? today;
  const nextHour = Math.min(Math.ceil(toWall(now, zone) / HOUR) * HOUR, Date.parse(today) + 23 * HOUR);
  const startAt = day === today ? momentAt(nextHour, false, zone) : momentOn(day, '09:00', zone);
  const endAt = isoInstant(Date.parse(startAt) + HOUR);
  return (
    <EventEditor
      fields={editable({ ...PLAIN_EVENT, title: '', allDay: false, startAt, endAt, timeZone: region.timeZone })}
    />
  );
}

export function EventPage({ id, start }: { id: string; start?: Moment }): ReactNode {
  const { me } = useHousehold();
  const { zone } = useDates();
  function show(event: CalendarEvent): ReactNode {
    const occurrence = occurrenceStarting(event, field.moment.safeParse(start).data, zone);
    return (
      <OnceAllowed
        isAllowed={event.feedId === null && mayChange(me, events, event)}
        otherwise={<EventDetails occurrence={occurrence} />}
      >
        <EventEditor
          occurrence={occurrence}
          fields={editable({ ...event, startAt: occurrence.start, endAt: occurrence.end })}
        />
      </OnceAllowed>
    );
  }
  return (
    <WithRecord collection={events} id={id} isHeld>
      {show}
    </WithRecord>
  );
}
