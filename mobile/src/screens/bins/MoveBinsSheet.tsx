import { binActions, mustBeMovable } from '@porchlight/domain/bins/actions';
import { binNames, type BinDay, type Pickup } from '@porchlight/domain/bins/pickups';
import { invalid } from '@porchlight/domain/core/refusal';
import { addDays, type Day } from '@porchlight/domain/time/moments';
import { useState, type ReactNode } from 'react';
import { Button } from '../../components/Button';
import { Chip } from '../../components/Chip';
import { DateField } from '../../components/DateField';
import { FormSheet } from '../../components/FormSheet';
import { Labelled } from '../../components/Labelled';
import { Inline } from '../../components/layout';
import { Text } from '../../components/Text';
import { toast, toastProblem } from '../../components/toast';
import { useSubmit } from '../../state/actions';
import { useDates } from '../../state/dates';
import { useForm } from '../../state/useForm';
import { BinMark } from './BinMark';

/** Where a collection is to go. Null cancels it. */
type DayFor = (pickup: Pickup) => Day | null;

const whereItWas: DayFor = ({ day, isCancelled }) => (isCancelled ? null : day);

function useMoveWithUndo(): (pickups: readonly Pickup[], message: string, dayFor: DayFor) => Promise<void> {
  const submit = useSubmit();
  async function moveEach(pickups: readonly Pickup[], dayFor: DayFor): Promise<void> {
    // Checked first, so that either all of them move or none does.
    for (const pickup of pickups) mustBeMovable(pickup.bin, pickup.usualDay, dayFor(pickup));
    for (const pickup of pickups)
      await submit(binActions.move, pickup.bin.id, { date: pickup.usualDay, to: dayFor(pickup) });
  }
  return async (pickups, message, dayFor) => {
    await moveEach(pickups, dayFor);
    toast(message, { label: 'Undo', onPress: () => moveEach(pickups, whereItWas).catch(toastProblem) });
  };
}

/** Moves, cancels or puts back one day's collection, for all of its bins or some. */
export function MoveBinsSheet({ binDay, onClose }: { binDay: BinDay; onClose(): void }): ReactNode {
  const move = useMoveWithUndo();
  const dates = useDates();
  const { day, pickups, isCancelled } = binDay;
  const [ticked, setTicked] = useState(pickups.map(() => true));
  const chosen = pickups.filter((_, index) => ticked[index]);
  const form = useForm({ to: addDays(day, 1) }, async ({ to }) => {
    if (to < dates.today) throw invalid('to', 'Choose today or a later day.');
    await move(chosen, `Moved to ${dates.fullDate(to)}`, () => to);
  });

  function closeAnd(message: string, dayFor: DayFor): Promise<void> {
    onClose();
    return move(chosen, message, dayFor).catch(toastProblem);
  }

  function toggle(index: number): void {
    const toggled = ticked.map((isTicked, at) => isTicked !== (at === index));
    if (toggled.includes(true)) setTicked(toggled);
  }

  const what = pickups.length > 1 ? '' : ` of ${binNames(pickups)}`;
  const lead = isCancelled ? `This collection${what} is cancelled.` : `Change this one collection${what}.`;
  const others = (
    <>
      {(isCancelled || chosen.some(({ usualDay }) => usualDay !== day)) && (
        <Button
          kind="quiet"
          label="Put back on its usual day"
          onPress={() => closeAnd('Back on its usual day', ({ usualDay }) => usualDay)}
        />
      )}
      {!isCancelled && (
        <Button
          kind="danger"
          label="Cancel this collection"
          onPress={() => closeAnd('Collection cancelled', () => null)}
        />
      )}
    </>
  );
  return (
    <FormSheet
      title={dates.fullDate(day, 'long')}
      form={form}
      saveLabel="Move collection"
      footer={others}
      onClose={onClose}
    >
      <Text tone="soft">{lead} Later dates and turns stay as they are.</Text>
      {pickups.length > 1 && (
        <Labelled label="Which bins">
          <Inline wraps role="group" aria-label="Which bins">
            {pickups.map(({ bin }, index) => (
              <Chip
                key={index}
                label={bin.name}
                leading={<BinMark colour={bin.colour} size={24} />}
                isChosen={ticked[index]}
                onPress={() => toggle(index)}
              />
            ))}
          </Inline>
        </Labelled>
      )}
      <DateField label="Move to" {...form.bind('to')} />
    </FormSheet>
  );
}
