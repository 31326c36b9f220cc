import { counted } from '@porchlight/domain/core/text';
import { vaccineActions } from '@porchlight/domain/pets/actions';
import { VACCINE_REMINDER_TIME } from '@porchlight/domain/pets/reminders';
import { dueAfter, gapBetween, type DueVaccine, type Vaccine } from '@porchlight/domain/pets/vaccine';
import type { Day } from '@porchlight/domain/time/moments';
import { useState, type ReactNode } from 'react';
import { Callout } from '../../components/Callout';
import { Chip } from '../../components/Chip';
import { DateField } from '../../components/DateField';
import { Field } from '../../components/Field';
import { FormSheet } from '../../components/FormSheet';
import { Inline } from '../../components/layout';
import { useSubmit } from '../../state/actions';
import { useDates } from '../../state/dates';
import { useForm } from '../../state/useForm';
import { DeleteEntry } from './DeleteEntry';
import { PastDateField } from './PastDateField';

const USUAL_MONTHS = [1, 6, 12, 36];

function ReminderNote({ nextDue }: { nextDue: Day | null }): ReactNode {
  const dates = useDates();
  if (nextDue !== null && nextDue >= dates.today) {
    const text = `The adults are reminded at ${dates.clock(VACCINE_REMINDER_TIME)}, a week before and on the day.`;
    return <Callout kind="quiet" icon="notifications-outline" text={text} />;
  }
  const text = nextDue
    ? 'That day has passed, so there will be no reminder.'
    : 'Say when it’s next due, and the adults will be reminded.';
  return <Callout kind="quiet" icon="notifications-off-outline" text={text} />;
}

interface Props {
  petId: string;
  entry?: Vaccine;
  /** The new entry takes its name, which is what ends its reminders, and is offered the same gap. */
  boosts?: DueVaccine;
  onClose(): void;
}

export function VaccineSheet({ petId, entry, boosts, onClose }: Props): ReactNode {
  const submit = useSubmit();
  const dates = useDates();
  // While there is a gap, the due date follows the date given. Choosing a due date outright ends that.
  const [gap, setGap] = useState(boosts && gapBetween(boosts.givenOn, boosts.nextDue));
  const form = useForm(
    {
      name: (entry ?? boosts)?.name ?? '',
      givenOn: entry?.givenOn ?? dates.today,
      nextDue: gap ? dueAfter(dates.today, gap) : (entry?.nextDue ?? null),
    },
    (values, changes) =>
      entry ? submit(vaccineActions.edit, entry.id, changes) : submit(vaccineActions.create, { ...values, petId }),
  );
  const { givenOn, nextDue } = form.values;

  function setDue(day: Day | null, newGap?: typeof gap): void {
    setGap(newGap);
    form.set({ nextDue: day });
  }

  return (
    <FormSheet
      title={entry ? 'Edit vaccine' : boosts ? `Booster for ${boosts.name}` : 'Add vaccine'}
      form={form}
      onClose={onClose}
      footer={entry && <DeleteEntry actions={vaccineActions} entry={entry} onDone={onClose} />}
    >
      {!boosts && <Field label="Vaccine" placeholder="Rabies" autoFocus={!entry} {...form.bind('name')} />}
      <PastDateField
        label="Date given"
        {...form.bind('givenOn')}
        onChange={(day) => form.set({ givenOn: day, nextDue: gap ? dueAfter(day, gap) : nextDue })}
      />
      <DateField
        label="Next due"
        {...form.bind('nextDue')}
        onChange={(day) => setDue(day)}
        onClear={() => setDue(null)}
      />
      <Inline wraps>
        {USUAL_MONTHS.map((months) => (
          <Chip
            key={months}
            role="radio"
            label={months < 12 ? counted(months, 'month') : counted(months / 12, 'year')}
            isChosen={nextDue === dueAfter(givenOn, { months })}
            onPress={() => setDue(dueAfter(givenOn, { months }), { months })}
          />
        ))}
      </Inline>
      <ReminderNote nextDue={nextDue} />
    </FormSheet>
  );
}
