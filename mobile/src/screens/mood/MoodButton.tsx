import { mayOpen } from '@porchlight/domain/core/modules';
import type { Day } from '@porchlight/domain/time/moments';
import { useState, type ReactNode } from 'react';
import { RoundButton } from '../../components/Button';
import { useDates } from '../../state/dates';
import { useHousehold } from '../../state/household';
import { Face } from './Face';
import { MoodPicker } from './MoodPicker';
import { FACES } from './moodWords';
import { useMoodsByDay } from './useMoodsByDay';

/** Shows the person's mood of the day, and opens the picker. */
export function MoodButton(): ReactNode {
  const { me } = useHousehold();
  const { today } = useDates();
  // The picker keeps the date that it was opened on, even past midnight.
  const [pickingFor, setPickingFor] = useState<Day>();
  const mine = useMoodsByDay(today, 1)
    .get(today)
    ?.find(({ userId }) => userId === me.id);
  if (!mayOpen(me, 'mood')) return null;
  const open = (): void => setPickingFor(today);
  return (
    <>
      {mine ? (
        <RoundButton label={`Your mood: ${FACES[mine.mood].word}`} onPress={open}>
          <Face mood={mine.mood} size="heading" />
        </RoundButton>
      ) : (
        <RoundButton icon="happy-outline" label="Share your mood" onPress={open} />
      )}
      {pickingFor !== undefined && <MoodPicker date={pickingFor} onClose={() => setPickingFor(undefined)} />}
    </>
  );
}
