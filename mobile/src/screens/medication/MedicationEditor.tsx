import { changedFields } from '@porchlight/domain/core/lists';
import { medicationActions } from '@porchlight/domain/medication/actions';
import { medications, typedCount, type Medication } from '@porchlight/domain/medication/medication';
import { isOnOtherClock } from '@porchlight/domain/medication/schedule';
import { isoInstant } from '@porchlight/domain/time/moments';
import type { ReactNode } from 'react';
import { confirmFirst } from '../../components/ask';
import { LinkButton } from '../../components/Button';
import { Callout } from '../../components/Callout';
import { EditorPage } from '../../components/EditorPage';
import { Field } from '../../components/Field';
import { Labelled } from '../../components/Labelled';
import { Columns } from '../../components/layout';
import { TitleField } from '../../components/TitleField';
import { WithRecord } from '../../components/WithRecord';
import { useAct, useSubmit } from '../../state/actions';
import { useDevice } from '../../state/contexts';
import { useDates } from '../../state/dates';
import { useForm } from '../../state/useForm';
import { cityOf } from '../households/zoneWords';
import { DoseTimesField, FIRST_TIME } from './DoseTimesField';

type Typed = Record<'name' | 'dose' | 'timeZone' | 'stock' | 'lowStock', string> & { times: string[] };

function withNumbers({ stock, lowStock, ...rest }: Typed): Pick<Medication, keyof Typed> {
  return { ...rest, stock: typedCount(stock), lowStock: typedCount(lowStock) ?? 0 };
}

function confirmDeletion({ name, stoppedAt }: Medication): Promise<boolean> {
  const instead = stoppedAt === null ? ' To keep the history, go back and choose Stop taking.' : '';
  return confirmFirst('Delete this medication?', `“${name}” and all its history will go.${instead}`, 'Delete');
}

function MedicationEditor({ medication }: { medication?: Medication }): ReactNode {
  const [submit, act] = [useSubmit(), useAct()];
  const dates = useDates();
  const { clock } = useDevice();
  const here = dates.region.timeZone;
  const form = useForm<Typed>(
    {
      name: medication?.name ?? '',
      dose: medication?.dose ?? '',
      times: medication?.times ?? [FIRST_TIME],
      timeZone: medication?.timeZone ?? here,
      stock: String(medication?.stock ?? ''),
      lowStock: String(medication?.lowStock ?? 7),
    },
    (values, _changes, initial) => {
      if (!medication) return submit(medicationActions.create, withNumbers(values));
      const changes = changedFields(withNumbers(initial), withNumbers(values));
      return submit(medicationActions.edit, medication.id, { ...changes, at: isoInstant(clock.now()) });
    },
  );
  const removal = medication && {
    label: 'Delete medication',
    run: async () => (await confirmDeletion(medication)) && act(medicationActions.delete, medication.id),
  };
  return (
    <EditorPage title={medication ? 'Edit medication' : 'New medication'} form={form} exits={[removal]}>
      <TitleField
        label="Name"
        placeholder="What do you take?"
        autoCorrect={false}
        autoFocus={!medication}
        {...form.bind('name')}
      />
      <TitleField label="Dose" placeholder="Such as 1 tablet, or 5 ml" autoCapitalize="none" {...form.bind('dose')} />
      <DoseTimesField {...form.bind('times')} />
      {isOnOtherClock(form.values, dates) && (
        <Callout kind="warning" icon="globe-outline" text={`These are ${cityOf(form.values.timeZone)} times.`}>
          <LinkButton label="Use local time" onPress={() => form.set({ timeZone: here })} />
        </Callout>
      )}
      <Labelled hint="Count both in doses, not tablets. You’ll be told to refill when the stock gets that low.">
        <Columns>
          <Field label="Stock" placeholder="Not counted" inputMode="numeric" {...form.bind('stock')} />
          <Field label="Low stock" inputMode="numeric" {...form.bind('lowStock')} />
        </Columns>
      </Labelled>
    </EditorPage>
  );
}

export function NewMedicationPage(): ReactNode {
  return <MedicationEditor />;
}

export function EditMedicationPage({ id }: { id: string }): ReactNode {
  return (
    <WithRecord collection={medications} id={id} isHeld>
      {(medication) => <MedicationEditor medication={medication} />}
    </WithRecord>
  );
}
