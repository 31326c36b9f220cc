import { parseInput } from '@porchlight/domain/core/refusal';
import { moodActions } from '@porchlight/domain/mood/actions';
import type { Mood } from '@porchlight/domain/mood/mood';
import type { Day } from '@porchlight/domain/time/moments';
import type { ReactNode } from 'react';
import { Button } from '../../components/Button';
import { Field } from '../../components/Field';
import { FormSheet } from '../../components/FormSheet';
import { Labelled } from '../../components/Labelled';
import { toast } from '../../components/toast';
import { useAct, useSubmit } from '../../state/actions';
import { useHousehold } from '../../state/household';
import { useForm } from '../../state/useForm';
import { FacePicker } from './FacePicker';
import { MoodRows } from './MoodRows';
import { useMoodsByDay } from './useMoodsByDay';

export function MoodPicker({ date, onClose }: { date: Day; onClose(): void }): ReactNode {
  const [submit, act] = [useSubmit(), useAct()];
  const { me } = useHousehold();
  const felt = useMoodsByDay(date, 1).get(date) ?? [];
  const mine = felt.find(({ userId }) => userId === me.id);
  const others = felt.filter((each) => each !== mine);
  const form = useForm({ mood: mine?.mood ?? null, note: mine?.note ?? '' }, ({ mood }, changes) =>
    submit(moodActions.create, parseInput(moodActions.create.input, { ...changes, mood, date })),
  );

  async function remove({ id, mood, note }: Mood): Promise<void> {
    onClose();
    if ((await act(moodActions.delete, id)) === undefined) return;
    toast('Mood removed', { label: 'Undo', onPress: () => act(moodActions.create, { date, mood, note }) });
  }

  return (
    <FormSheet
      title="How are you today?"
      form={form}
      onClose={onClose}
      footer={mine && <Button kind="danger" label="Remove my mood" onPress={() => remove(mine)} />}
    >
      <FacePicker {...form.bind('mood')} />
      <Field
        label="Note"
        placeholder="Say why, if you like"
        hint="Your household sees both on the calendar."
        enterKeyHint="done"
        {...form.bind('note')}
      />
      {others.length > 0 && (
        <Labelled label="The others today">
          <MoodRows felt={others} />
        </Labelled>
      )}
    </FormSheet>
  );
}
