import { calendarFeeds } from '@porchlight/domain/calendar/feed';
import { tasks } from '@porchlight/domain/tasks/task';
import { WEEK } from '@porchlight/domain/time/zones';
import type { ReactNode } from 'react';
import { LinkButton } from '../../components/Button';
import { Rows } from '../../components/Card';
import { Heading } from '../../components/Heading';
import { IconTile } from '../../components/Icon';
import { Stack } from '../../components/layout';
import { Row } from '../../components/Row';
import { go } from '../../navigation/go';
import { useDates } from '../../state/dates';
import { useHousehold } from '../../state/household';
import { useIsLoading, useRecords } from '../../state/records';
import { useRemembered } from '../../state/useRemembered';
import { useLook } from '../../theme/look';

const NEW_FOR = 4 * WEEK;

const STEPS = [
  {
    page: 'Members',
    icon: 'person-add',
    hue: 'accent',
    title: 'Invite someone',
    detail: 'They join with a short code',
  },
  {
    page: 'NewTask',
    icon: 'checkbox',
    hue: 'tasks',
    title: 'Add your first task',
    detail: 'Say who does it, and when',
  },
  {
    page: 'AddCalendar',
    icon: 'calendar',
    hue: 'calendar',
    title: 'Import a calendar',
    detail: 'From Google, or from a file',
  },
] as const;

/**
 * What a new household's administrator has yet to try. Home has a place for it on either side of the tiles: it leads
 * while there is no task to show, and follows them after that.
 */
export function FirstSteps({ place }: { place: 'above' | 'below' }): ReactNode {
  const { hues } = useLook();
  const { now } = useDates();
  const { household, me, members } = useHousehold();
  const [isHidden, setHidden] = useRemembered(`home.hidesFirstSteps.${household.id}`, false);
  const isLoading = [useIsLoading(tasks), useIsLoading(calendarFeeds)].includes(true);
  const done = {
    Members: members.length > 1,
    NewTask: useRecords(tasks).length > 0,
    AddCalendar: useRecords(calendarFeeds).length > 0,
  };
  const left = STEPS.filter(({ page }) => !done[page]);
  const isNew = members.every(({ joinedAt }) => now - Date.parse(joinedAt) < NEW_FOR);
  const isWanted = me.role === 'admin' && isNew && !isHidden && !isLoading && left.length > 0;
  if (!isWanted || place !== (done.NewTask ? 'below' : 'above')) return null;
  return (
    <Stack>
      <Heading title="First steps">
        <LinkButton label="Hide" spokenLabel="Hide first steps" onPress={() => setHidden(true)} />
      </Heading>
      <Rows>
        {left.map(({ page, icon, hue, title, detail }) => (
          <Row
            key={page}
            leading={<IconTile name={icon} hue={hues[hue]} />}
            title={title}
            detail={detail}
            onPress={() => go(page)}
          />
        ))}
      </Rows>
    </Stack>
  );
}
