import { events } from '@porchlight/domain/calendar/event';
import type { Occurrence } from '@porchlight/domain/calendar/occurrences';
import { addDays, dayOf } from '@porchlight/domain/time/moments';
import type { ReactNode } from 'react';
import { LinkButton } from '../../components/Button';
import { Rows } from '../../components/Card';
import { Skeleton } from '../../components/EmptyView';
import { Heading } from '../../components/Heading';
import { IconTile } from '../../components/Icon';
import { Stack } from '../../components/layout';
import { Row } from '../../components/Row';
import { go } from '../../navigation/go';
import { useDates } from '../../state/dates';
import { useIsLoading } from '../../state/records';
import { useLook } from '../../theme/look';
import { EventRow } from './EventRow';
import { timesOn } from './eventWords';
import { keyOf, useUpcoming } from './useOccurrences';

function UpcomingRow({ occurrence }: { occurrence: Occurrence }): ReactNode {
  const dates = useDates();
  const day = dayOf(occurrence.start, dates.zone);
  const [time] = timesOn(day, occurrence, dates);
  if (day < dates.today) return <EventRow occurrence={occurrence} when={timesOn(dates.today, occurrence, dates)} />;
  if (day === dates.today) return <EventRow occurrence={occurrence} when={[time, 'Today']} />;
  const note = day === addDays(dates.today, 1) ? `Tomorrow · ${time}` : time;
  return <EventRow occurrence={occurrence} when={[dates.weekday(day, 'short'), dates.date(day)]} note={note} />;
}

export function NextEventsTile(): ReactNode {
  const upcoming = useUpcoming(3);
  const isLoading = useIsLoading(events);
  const { hues } = useLook();
  return (
    <Stack>
      <Heading title="Next up">
        <LinkButton label="Calendar" onPress={() => go('Calendar')} />
      </Heading>
      {isLoading ? (
        <Skeleton />
      ) : (
        <Rows>
          {upcoming.map((occurrence) => (
            <UpcomingRow key={keyOf(occurrence)} occurrence={occurrence} />
          ))}
          {upcoming.length === 0 && (
            <Row
              leading={<IconTile name="calendar" hue={hues.calendar} />}
              title="Nothing coming up"
              detail="Add an event"
              onPress={() => go('NewEvent')}
            />
          )}
        </Rows>
      )}
    </Stack>
  );
}
