import { byName } from '@porchlight/domain/core/text';
import { medications, type Medication } from '@porchlight/domain/medication/medication';
import { useMemo, useState, type ReactNode } from 'react';
import { RoundButton } from '../../components/Button';
import { Chip, ChipStrip } from '../../components/Chip';
import { EmptyView, Skeleton } from '../../components/EmptyView';
import { Facts } from '../../components/Facts';
import { Page } from '../../components/Page';
import { Segments } from '../../components/Segments';
import { go } from '../../navigation/go';
import { useRecords } from '../../state/records';
import { DoseHistoryList } from './DoseHistoryList';
import { TodayView } from './TodayView';
import { useTodaysDoses } from './useTodaysDoses';

const ADD = { label: 'Add medication', onPress: () => go('NewMedication') };
const VIEWS = [
  { value: false, label: 'Today' },
  { value: true, label: 'History' },
];

function HistoryView({ all, children }: { all: readonly Medication[]; children: ReactNode }): ReactNode {
  const [chosenId, setChosenId] = useState<string>();
  const chosen = all.find(({ id }) => id === chosenId);
  const shown = useMemo(() => (chosen ? [chosen] : all), [chosen, all]);
  return (
    <DoseHistoryList of={shown}>
      {children}
      {all.length > 1 && (
        <ChipStrip>
          <Chip role="radio" label="All" isChosen={!chosen} onPress={() => setChosenId(undefined)} />
          {all.map(({ id, name }) => (
            <Chip key={id} role="radio" label={name} isChosen={id === chosenId} onPress={() => setChosenId(id)} />
          ))}
        </ChipStrip>
      )}
    </DoseHistoryList>
  );
}

export function MedicationPage(): ReactNode {
  const stored = useRecords(medications);
  const all = useMemo(() => [...stored].sort(byName), [stored]);
  const doses = useTodaysDoses();
  const [wantsHistory, setWantsHistory] = useState(false);
  const hasAny = doses !== undefined && all.length > 0;
  const showsHistory = hasAny && wantsHistory;

  function content(): ReactNode {
    if (!doses) return <Skeleton />;
    if (!hasAny)
      return (
        <EmptyView
          icon="medkit"
          hue="medication"
          title="No medication yet"
          hint="Add what you take, and be reminded."
          action={ADD}
        />
      );
    const views = <Segments label="Show" options={VIEWS} value={showsHistory} onChange={setWantsHistory} />;
    if (showsHistory) return <HistoryView all={all}>{views}</HistoryView>;
    return (
      <>
        {views}
        <TodayView all={all} doses={doses} />
      </>
    );
  }

  return (
    <Page
      title="Medication"
      subtitle={<Facts facts={[{ icon: 'lock-closed', text: 'Only you can see this' }]} />}
      actions={
        hasAny && (
          <RoundButton icon="share-outline" label="Export for a doctor" onPress={() => go('MedicationReport')} />
        )
      }
      add={hasAny && !showsHistory && ADD}
      isFixed={showsHistory}
    >
      {content()}
    </Page>
  );
}
