import type { CalendarEvent } from '@porchlight/domain/calendar/event';
import type { ReactNode } from 'react';
import { Icon } from '../../components/Icon';
import { Inline } from '../../components/layout';
import { useLook } from '../../theme/look';

/** Says in icons what colour alone would not: a birthday, a personal event, or one from another calendar. */
export function EventMarks({
  event,
  size = 18,
  colour,
}: {
  event: CalendarEvent;
  size?: number;
  colour?: string;
}): ReactNode {
  const { hues } = useLook();
  if (!event.isBirthday && event.visibility === 'shared' && event.source === 'app') return null;
  const quiet = { size: size - 2, colour };
  return (
    <Inline gap="xs">
      {event.isBirthday && <Icon name="gift" size={size} colour={hues.birthday.strong} label="Birthday" />}
      {event.visibility === 'personal' && <Icon name="lock-closed" label="Only you can see this" {...quiet} />}
      {event.source === 'google' && <Icon name="logo-google" label="Imported" {...quiet} />}
      {event.source === 'device' && <Icon name="phone-portrait-outline" label="From a phone’s calendar" {...quiet} />}
    </Inline>
  );
}
