import { binActions, mustBeMovable } from '@porchlight/domain/bins/actions';
import { binNames, type BinDay, type Pickup } from '@porchlight/domain/bins/pickups';
import { invalid } from '@porchlight/domain/core/refusal';
import { addDays, type Day } from '@porchlight/domain/time/moments';
import type { ReactNode } from 'react';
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

/** Moves, cancels or puts back one day's collection, for all of its bins or some. */
export function MoveBinsSheet({ binDay, onClose }: { binDay: BinDay; onClose(): void }): ReactNode {
  const submit = useSubmit();
  const dates = useDates();
  const { day, pickups, isCancelled } = binDay;
  const form = useForm({ to: addDays(day, 1), ticked: pickups.map(() => true) }, async ({ to }) => {
    if (to < dates.today) throw invalid('to', 'Choose today or a later day.');
    await change(`Moved to ${dates.fullDate(to)}`, () => to);
  });
  const { ticked } = form.values;
  const chosen = pickups.filter((_, index) => ticked[index]);

  async function moveEach(dayFor: (pickup: Pickup) => Day | null): Promise<void> {
    // Checked first, so that either all of them move or none does.
    for (const pickup of chosen) mustBeMovable(pickup.bin, pickup.usualDay, dayFor(pickup));
    for (const pickup of chosen)
      await submit(binActions.move, pickup.bin.id, { date: pickup.usualDay, to: dayFor(pickup) });
  }

  async function change(message: string, dayFor: (pickup: Pickup) => Day | null): Promise<void> {
    await moveEach(dayFor);
    toast(message, { label: 'Undo', onPress: () => moveEach(() => (isCancelled ? null : day)).catch(toastProblem) });
  }

  function closeAnd(...what: Parameters<typeof change>): Promise<void> {
    onClose();
    return change(...what).catch(toastProblem);
  }

  function toggle(index: number): void {
    const toggled = ticked.map((isTicked, at) => isTicked !== (at === index));
    if (toggled.includes(true)) form.set({ ticked: toggled });
  }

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
      <Text tone="soft">Change this one collection of {binNames(chosen)}. Later dates and turns stay as they are.</Text>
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
