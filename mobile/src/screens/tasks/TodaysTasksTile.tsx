import { tasksForToday } from '@porchlight/domain/tasks/listing';
import { tasks } from '@porchlight/domain/tasks/task';
import { useMemo, type ReactNode } from 'react';
import { LinkButton } from '../../components/Button';
import { Rows } from '../../components/Card';
import { Skeleton } from '../../components/EmptyView';
import { Heading } from '../../components/Heading';
import { IconTile } from '../../components/Icon';
import { Stack } from '../../components/layout';
import { Row } from '../../components/Row';
import { go } from '../../navigation/go';
import { useDates } from '../../state/dates';
import { useIsLoading, useRecords } from '../../state/records';
import { useLook } from '../../theme/look';
import { TaskRow } from './TaskRow';

const MOST_SHOWN = 4;

export function TodaysTasksTile(): ReactNode {
  const all = useRecords(tasks);
  const isLoading = useIsLoading(tasks);
  const dates = useDates();
  const { hues } = useLook();
  const due = useMemo(() => tasksForToday(all, dates), [all, dates]);
  return (
    <Stack>
      <Heading title="Today’s tasks">
        <LinkButton label={due.length > 0 ? `${due.length} left` : 'All tasks'} onPress={() => go('Tasks')} />
      </Heading>
      {isLoading ? (
        <Skeleton />
      ) : (
        <Rows>
          {due.slice(0, MOST_SHOWN).map((task) => (
            <TaskRow key={task.id} task={task} />
          ))}
          {due.length === 0 && (
            <Row
              leading={<IconTile name="checkmark-done" hue={hues.tasks} />}
              title="Nothing due today"
              detail="Add a task"
              onPress={() => go('NewTask', { due: 'today' })}
            />
          )}
        </Rows>
      )}
    </Stack>
  );
}
