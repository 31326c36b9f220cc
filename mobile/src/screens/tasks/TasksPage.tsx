import {
  filterTasks,
  groupTasks,
  inOrderOfAsking,
  type TaskFilter,
  type TaskGroup,
} from '@porchlight/domain/tasks/listing';
import { tasks, type Task } from '@porchlight/domain/tasks/task';
import { useNavigation, type NavigationProp, type ParamListBase } from '@react-navigation/native';
import { useMemo, useState, type ReactNode } from 'react';
import { Button, RoundButton } from '../../components/Button';
import { Chip, ChipStrip } from '../../components/Chip';
import { EmptyView, NoMatches, Skeleton } from '../../components/EmptyView';
import { SearchField } from '../../components/Field';
import { GroupedList, type Group } from '../../components/GroupedList';
import { Heading } from '../../components/Heading';
import { Page } from '../../components/Page';
import { Segments } from '../../components/Segments';
import { go } from '../../navigation/go';
import { useDates } from '../../state/dates';
import { useHousehold } from '../../state/household';
import { useIsLoading, useRecords } from '../../state/records';
import { useQuery } from '../../state/useQuery';
import { useRemembered } from '../../state/useRemembered';
import { ApprovalRow } from './ApprovalRow';
import { TaskFilterSheet } from './TaskFilterSheet';
import { TaskRow } from './TaskRow';
import { useTaskSummary } from './useTaskSummary';

const GROUP_TITLES: Record<TaskGroup, string> = {
  overdue: 'Overdue',
  today: 'Today',
  week: 'Next 7 days',
  later: 'Later',
  undated: 'No date',
  done: 'Completed',
};
const ADD = { label: 'Add task', onPress: () => go('NewTask') };
const isPending = (task: Task): boolean => task.status === 'pending_approval';

function useTaskGroups(filter: TaskFilter, query: string, hidesCompleted: boolean): Group<Task>[] {
  const all = useRecords(tasks);
  const dates = useDates();
  const { me } = useHousehold();
  const sorted = useMemo(
    () =>
      groupTasks(
        all.filter((task) => !isPending(task) && !(hidesCompleted && task.status === 'done')),
        dates,
      ),
    [all, dates, hidesCompleted],
  );
  return useMemo(() => {
    const shown = (some: readonly Task[]): Task[] => filterTasks(some, { ...filter, query }, dates);
    return [
      {
        key: 'waiting',
        heading: <Heading title="Waiting for approval" tone="warning" />,
        items: shown(all.filter((task) => isPending(task) && task.createdBy === me.id)),
      },
      ...sorted.map(({ group, tasks: items }) => ({
        key: group,
        heading: <Heading title={GROUP_TITLES[group]} tone={group === 'overdue' ? 'danger' : 'ink'} />,
        items: shown(items),
      })),
    ];
  }, [all, sorted, filter, query, dates, me.id]);
}

export function TasksPage({ show }: { show?: 'pending' }): ReactNode {
  const all = useRecords(tasks);
  const isLoading = useIsLoading(tasks);
  const { me, household } = useHousehold();
  const [query, search] = useQuery();
  const [filter, setFilter] = useState<TaskFilter>({});
  const [isFiltering, setFiltering] = useState(false);
  const [hidesCompleted, setHidesCompleted] = useRemembered('tasks.hidesCompleted', false);
  const navigation = useNavigation<NavigationProp<ParamListBase>>();
  const groups = useTaskGroups(filter, query, hidesCompleted && filter.status !== 'done');

  const pending = useMemo(() => inOrderOfAsking(all.filter(isPending)), [all]);
  const hasApprovals = me.role === 'admin' && (household.childTaskApproval || pending.length > 0);
  const showsApprovals = hasApprovals && show === 'pending';
  const isFiltered = Object.values(filter).some(Boolean);
  const views = [
    { value: false, label: 'Tasks' },
    { value: true, label: 'Pending approval', count: pending.length },
  ];

  function empty(): ReactNode {
    if (isLoading) return <Skeleton />;
    if (showsApprovals)
      return (
        <EmptyView
          icon="checkmark-done"
          hue="tasks"
          title="Nothing to approve"
          hint="Tasks that children add will wait here."
        />
      );
    if (all.length === 0)
      return (
        <EmptyView
          icon="checkbox"
          hue="tasks"
          title="No tasks yet"
          hint="Add what needs doing, and who will do it."
          action={ADD}
        />
      );
    if (query || isFiltered) return <NoMatches hint={isFiltered ? 'No task fits these filters.' : undefined} />;
    return <EmptyView icon="checkmark-done" hue="good" title="All done" hint="Nothing is left on the list." />;
  }

  const header = (
    <>
      {hasApprovals && (
        <Segments
          label="Show"
          options={views}
          value={showsApprovals}
          onChange={(wanted) => navigation.setParams({ show: wanted ? 'pending' : undefined })}
        />
      )}
      {all.length > 0 && !showsApprovals && (
        <>
          <SearchField label="Search tasks" {...search} />
          <ChipStrip>
            <Chip
              role="radio"
              label="Everyone"
              isChosen={!filter.assignee}
              onPress={() => setFilter({ ...filter, assignee: undefined })}
            />
            <Chip
              role="radio"
              label="Mine"
              isChosen={filter.assignee === me.id}
              onPress={() => setFilter({ ...filter, assignee: me.id })}
            />
            <Chip
              label="Hide completed"
              icon={hidesCompleted ? 'checkmark' : undefined}
              isChosen={hidesCompleted}
              onPress={() => setHidesCompleted(!hidesCompleted)}
            />
          </ChipStrip>
        </>
      )}
    </>
  );

  return (
    <Page
      title="Tasks"
      subtitle={useTaskSummary()}
      actions={
        all.length > 0 &&
        !showsApprovals && (
          <RoundButton
            icon={isFiltered ? 'funnel' : 'funnel-outline'}
            tone={isFiltered ? 'accent' : 'ink'}
            label="Filter tasks"
            onPress={() => setFiltering(true)}
          />
        )
      }
      add={all.length > 0 && !showsApprovals && ADD}
      isFixed
    >
      <GroupedList
        header={header}
        groups={showsApprovals ? [{ key: 'pending', items: pending }] : groups}
        renderItem={(task) => (showsApprovals ? <ApprovalRow task={task} /> : <TaskRow task={task} />)}
        empty={empty()}
        footer={
          isFiltered && !showsApprovals && <Button kind="plain" label="Clear filters" onPress={() => setFilter({})} />
        }
      />
      {isFiltering && <TaskFilterSheet filter={filter} onChange={setFilter} onClose={() => setFiltering(false)} />}
    </Page>
  );
}
