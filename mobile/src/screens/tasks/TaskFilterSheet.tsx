import type { TaskFilter } from '@porchlight/domain/tasks/listing';
import { addDays } from '@porchlight/domain/time/moments';
import type { ReactNode } from 'react';
import { Button } from '../../components/Button';
import { ChipPicker } from '../../components/ChipPicker';
import { DateField } from '../../components/DateField';
import { Columns } from '../../components/layout';
import type { Option } from '../../components/Segments';
import { Sheet } from '../../components/Sheet';
import { useDates } from '../../state/dates';
import { useFieldChecks } from '../../state/fieldChecks';
import { useHousehold } from '../../state/household';

const STATUSES: Option<TaskFilter['status']>[] = [
  { value: undefined, label: 'Any' },
  { value: 'open', label: 'To do' },
  { value: 'overdue', label: 'Overdue' },
  { value: 'done', label: 'Done' },
];

interface Props {
  filter: TaskFilter;
  onChange(filter: TaskFilter): void;
  onClose(): void;
}

export function TaskFilterSheet({ filter, onChange, onClose }: Props): ReactNode {
  const { members } = useHousehold();
  const { today } = useDates();
  const checks = useFieldChecks();
  const set = (changes: TaskFilter | undefined): void => onChange({ ...filter, ...changes });
  const { dueFrom, dueTo } = filter;
  const people: Option<string | undefined>[] = [
    { value: undefined, label: 'Anyone' },
    ...members.map(({ id, displayName }) => ({ value: id, label: displayName })),
    { value: 'nobody', label: 'Unassigned' },
  ];
  const ranges: Option<TaskFilter>[] = [
    { value: { dueFrom: undefined, dueTo: undefined }, label: 'Any time' },
    { value: { dueFrom: today, dueTo: today }, label: 'Today' },
    { value: { dueFrom: today, dueTo: addDays(today, 6) }, label: 'Next 7 days' },
  ];
  const range = ranges.find(({ value }) => value.dueFrom === dueFrom && value.dueTo === dueTo)?.value;
  const buttons = (
    <Columns>
      <Button kind="quiet" label="Reset" onPress={() => onChange({})} />
      <Button label="Show tasks" onPress={() => checks.pass() && onClose()} />
    </Columns>
  );
  return (
    <Sheet title="Filter tasks" onClose={onClose} footer={buttons} checks={checks}>
      <ChipPicker
        label="Assigned to"
        options={people}
        value={filter.assignee}
        onChange={(assignee) => set({ assignee })}
      />
      <ChipPicker label="Status" options={STATUSES} value={filter.status} onChange={(status) => set({ status })} />
      <ChipPicker label="Due" options={ranges} value={range} onChange={set} />
      <Columns>
        <DateField
          label="Due from"
          placeholder="Any day"
          value={dueFrom ?? null}
          onChange={(day) => set({ dueFrom: day })}
          onClear={() => set({ dueFrom: undefined })}
        />
        <DateField
          label="Due by"
          placeholder="Any day"
          value={dueTo ?? null}
          error={dueFrom && dueTo && dueTo < dueFrom ? 'That is before the first day.' : undefined}
          onChange={(day) => set({ dueTo: day })}
          onClear={() => set({ dueTo: undefined })}
        />
      </Columns>
    </Sheet>
  );
}
