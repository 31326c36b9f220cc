import { binActions } from '@porchlight/domain/bins/actions';
import { BIN_DEFAULTS, BIN_LIMITS, binTypes, type BinType } from '@porchlight/domain/bins/binType';
import { addDays } from '@porchlight/domain/time/moments';
import type { ReactNode } from 'react';
import { confirmFirst } from '../../components/ask';
import { Chip } from '../../components/Chip';
import { DateField, TimeField } from '../../components/DateField';
import { EditorPage } from '../../components/EditorPage';
import { Field } from '../../components/Field';
import { Labelled } from '../../components/Labelled';
import { Inline } from '../../components/layout';
import { OnceAllowed } from '../../components/OnceAllowed';
import { Stepper } from '../../components/Stepper';
import { WithRecord } from '../../components/WithRecord';
import { useAct, useSubmit } from '../../state/actions';
import { useDates } from '../../state/dates';
import { useHousehold } from '../../state/household';
import { useRecords } from '../../state/records';
import { useForm, type FieldBinding } from '../../state/useForm';
import { BIN_COLOURS } from '../../theme/binPaints';
import { BinListPage } from './BinListPage';
import { BinMark } from './BinMark';
import { intervalInWords } from './binWords';
import { RotaField } from './RotaField';

/** The kit's picker shifts a colour until it reads as text, which would make a yellow bin brown. */
function BinColourField({ value, onChange, error }: FieldBinding<string>): ReactNode {
  return (
    <Labelled label="Colour" error={error}>
      <Inline wraps role="radiogroup" aria-label="Colour">
        {BIN_COLOURS.map((colour) => (
          <Chip
            key={colour.value}
            role="radio"
            label={colour.name}
            leading={<BinMark colour={colour.value} size={24} />}
            isChosen={colour.value === value}
            onPress={() => onChange(colour.value)}
          />
        ))}
      </Inline>
    </Labelled>
  );
}

function BinEditor({ bin }: { bin?: BinType }): ReactNode {
  const [submit, act] = [useSubmit(), useAct()];
  const dates = useDates();
  const bins = useRecords(binTypes);
  const unused = BIN_COLOURS.find(({ value }) => !bins.some(({ colour }) => colour === value));
  const form = useForm(
    {
      name: bin?.name ?? '',
      colour: bin?.colour ?? unused?.value ?? BIN_DEFAULTS.colour,
      startDate: bin?.startDate ?? addDays(dates.today, 1),
      intervalWeeks: (bin ?? BIN_DEFAULTS).intervalWeeks,
      remindAt: (bin ?? BIN_DEFAULTS).remindAt,
      rotation: bin?.rotation ?? [],
    },
    (values, changes) => (bin ? submit(binActions.edit, bin.id, changes) : submit(binActions.create, values)),
  );
  const { startDate, intervalWeeks } = form.values;
  const removal = bin && {
    label: 'Delete bin',
    run: async () =>
      (await confirmFirst(
        'Delete this bin?',
        `“${bin.name}”, its rota and its reminders will go for everyone.`,
        'Delete',
      )) && act(binActions.delete, bin.id),
  };
  return (
    <EditorPage title={bin ? 'Edit bin' : 'New bin'} form={form} exits={[removal]}>
      <Field label="Name" placeholder="Such as Recycling" autoFocus={!bin} {...form.bind('name')} />
      <BinColourField {...form.bind('colour')} />
      <DateField label="Start date (the first collection)" {...form.bind('startDate')} />
      <Stepper
        text={`${intervalInWords(intervalWeeks)} on ${dates.weekday(startDate)}`}
        noun="weeks"
        most={BIN_LIMITS.intervalWeeks}
        {...form.bind('intervalWeeks')}
      />
      <TimeField label="Reminder the evening before" {...form.bind('remindAt')} />
      <RotaField schedule={{ ...form.values, moves: bin?.moves ?? {} }} {...form.bind('rotation')} />
    </EditorPage>
  );
}

/** Anyone but an administrator who opens an editor's address gets the list, which says why. */
function ForAdministrators({ children }: { children: ReactNode }): ReactNode {
  return (
    <OnceAllowed isAllowed={useHousehold().me.role === 'admin'} otherwise={<BinListPage />}>
      {children}
    </OnceAllowed>
  );
}

export function NewBinPage(): ReactNode {
  return (
    <ForAdministrators>
      <BinEditor />
    </ForAdministrators>
  );
}

export function BinPage({ id }: { id: string }): ReactNode {
  return (
    <ForAdministrators>
      <WithRecord collection={binTypes} id={id} isHeld>
        {(bin) => <BinEditor bin={bin} />}
      </WithRecord>
    </ForAdministrators>
  );
}
