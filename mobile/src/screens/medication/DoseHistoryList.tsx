import { doseHistory, dosesByDay, tallyDoses, type LoggedDose } from '@porchlight/domain/medication/history';
import { doseLogs, type Medication } from '@porchlight/domain/medication/medication';
import type { Dose } from '@porchlight/domain/medication/today';
import type { Day } from '@porchlight/domain/time/moments';
import { useMemo, useState, type ReactNode } from 'react';
import { EmptyView, Skeleton } from '../../components/EmptyView';
import { GroupedList } from '../../components/GroupedList';
import { Heading } from '../../components/Heading';
import { Text } from '../../components/Text';
import { useDates } from '../../state/dates';
import { useIsLoading, useRecords } from '../../state/records';
import { DoseRow } from './DoseRow';
import { DoseSheet } from './DoseSheet';
import { TallyCard } from './TallyCard';

function DoseDayHeading({ day, doses }: { day: Day; doses: readonly LoggedDose[] }): ReactNode {
  const { taken, total } = tallyDoses(doses);
  return (
    <Heading title={useDates().day(day)}>
      {total > 0 && (
        <Text type="small" tone="soft">
          {taken} of {total} taken
        </Text>
      )}
    </Heading>
  );
}

/** Every log of these medications, by day and newest first, under its children. Its page is `isFixed`. */
export function DoseHistoryList({ of, children }: { of: readonly Medication[]; children: ReactNode }): ReactNode {
  const logs = useRecords(doseLogs);
  const isLoading = useIsLoading(doseLogs);
  const { zone, now } = useDates();
  const [opened, setOpened] = useState<Dose>();
  const history = useMemo(() => doseHistory(of, logs, now), [of, logs, now]);
  const groups = useMemo(
    () =>
      [...dosesByDay(history, zone)].reverse().map(([day, doses]) => ({
        key: day,
        heading: <DoseDayHeading day={day} doses={doses} />,
        items: doses.reverse(),
      })),
    [history, zone],
  );
  const none = <EmptyView icon="time" hue="medication" title="No doses yet" hint="Each dose you log will show here." />;
  return (
    <>
      <GroupedList
        header={
          <>
            {children}
            <TallyCard history={history} />
          </>
        }
        groups={groups}
        renderItem={(dose) => <DoseRow dose={dose} isUnderDay onOpen={setOpened} />}
        empty={isLoading ? <Skeleton /> : none}
      />
      {opened && <DoseSheet dose={opened} onClose={() => setOpened(undefined)} />}
    </>
  );
}
