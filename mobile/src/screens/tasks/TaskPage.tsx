import { mayChange } from '@porchlight/domain/core/action';
import { listed } from '@porchlight/domain/core/text';
import { tasks, type Task } from '@porchlight/domain/tasks/task';
import type { ReactNode } from 'react';
import { briefly } from '../../components/briefly';
import { Callout } from '../../components/Callout';
import { Card, Rows } from '../../components/Card';
import { Facts } from '../../components/Facts';
import { OnceAllowed } from '../../components/OnceAllowed';
import { Page } from '../../components/Page';
import { Row } from '../../components/Row';
import { Text } from '../../components/Text';
import { WithRecord } from '../../components/WithRecord';
import { useHousehold } from '../../state/household';
import { TaskEditor } from './TaskEditor';
import { TaskTick, useTaskFacts } from './TaskRow';

/** For a child, who may read and tick someone else's task but not change it. */
function TaskDetails({ task }: { task: Task }): ReactNode {
  const { person } = useHousehold();
  const names = task.assignees.flatMap((id) => person(id)?.displayName ?? []);
  return (
    <Page title="Task" width="form">
      <Rows>
        <Row
          before={<TaskTick task={task} />}
          title={<Text type="subheading">{task.title}</Text>}
          detail={<Facts facts={useTaskFacts(task)} />}
        />
        <Row icon="people-outline" title="Who" detail={listed(names) || 'Anyone'} />
      </Rows>
      {task.notes !== null && (
        <Card>
          <Text selectable>{task.notes}</Text>
        </Card>
      )}
      <Callout
        kind="quiet"
        icon="lock-closed-outline"
        text={`${briefly(person(task.createdBy)?.displayName ?? 'Someone else')} added this. Ask an adult if it needs changing.`}
      />
    </Page>
  );
}

export function NewTaskPage({ due }: { due?: 'today' }): ReactNode {
  return <TaskEditor isForToday={due === 'today'} />;
}

export function TaskPage({ id }: { id: string }): ReactNode {
  const { me } = useHousehold();
  return (
    <WithRecord collection={tasks} id={id} isHeld>
      {(task) => (
        <OnceAllowed isAllowed={mayChange(me, tasks, task)} otherwise={<TaskDetails task={task} />}>
          <TaskEditor task={task} />
        </OnceAllowed>
      )}
    </WithRecord>
  );
}
