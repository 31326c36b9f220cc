import { pollActions } from '@porchlight/domain/chat/actions';
import { POLL_OPTIONS } from '@porchlight/domain/chat/poll';
import { addDays, isoInstant, momentOn } from '@porchlight/domain/time/moments';
import { DAY, HOUR, WEEK } from '@porchlight/domain/time/zones';
import { useRef, type ReactNode } from 'react';
import type { TextInput } from 'react-native';
import { IconButton } from '../../components/Button';
import { ChipPicker } from '../../components/ChipPicker';
import { DateField, TimeField } from '../../components/DateField';
import { Field } from '../../components/Field';
import { FormSheet } from '../../components/FormSheet';
import { Labelled } from '../../components/Labelled';
import { Columns } from '../../components/layout';
import { useSubmit } from '../../state/actions';
import { useEngine } from '../../state/contexts';
import { useDates } from '../../state/dates';
import { useForm } from '../../state/useForm';

const SPANS = [
  { value: HOUR, label: '1 hour' },
  { value: DAY, label: '1 day' },
  { value: WEEK, label: '1 week' },
  { value: null, label: 'Pick a time' },
];

const MOVES_ON = { enterKeyHint: 'next', submitBehavior: 'submit' } as const;

/** There is always an empty field for the next option, until there are as many as a poll can have. */
function withRoomForMore(options: string[]): string[] {
  const hasRoom = options.length >= POLL_OPTIONS.least && options.at(-1) === '';
  return hasRoom || options.length >= POLL_OPTIONS.most ? options : [...options, ''];
}

export function NewPollSheet({ onSent, onClose }: { onSent(): void; onClose(): void }): ReactNode {
  const submit = useSubmit();
  const engine = useEngine();
  const { today, zone } = useDates();
  const inputs = useRef<(TextInput | null)[]>([]);
  const form = useForm(
    {
      question: '',
      options: ['', ''],
      closesAt: { span: DAY as number | null, day: addDays(today, 1), time: '18:00' },
    },
    ({ question, options, closesAt: { span, day, time } }) =>
      submit(pollActions.create, {
        question,
        options: options.filter((option) => option.trim() !== ''),
        closesAt: span === null ? momentOn(day, time, zone) : isoInstant(engine.serverNow() + span),
      }).then(onSent),
  );
  const { options, closesAt } = form.values;
  const setOptions = (next: string[]): void => form.set({ options: withRoomForMore(next) });
  const setClosing = (changes: Partial<typeof closesAt>): void => form.set({ closesAt: { ...closesAt, ...changes } });

  return (
    <FormSheet title="New poll" saveLabel="Post poll" form={form} onClose={onClose}>
      <Field
        label="Question"
        placeholder="What shall we…?"
        autoFocus
        onSubmitEditing={() => inputs.current[0]?.focus()}
        {...MOVES_ON}
        {...form.bind('question')}
      />
      <Labelled label="Options" error={form.errors.options}>
        {options.map((option, index) => (
          <Field
            key={index}
            ref={(input) => void (inputs.current[index] = input)}
            label={`Option ${index + 1}`}
            hidesLabel
            value={option}
            onChange={(typed) => setOptions(options.map((each, place) => (place === index ? typed : each)))}
            after={
              option !== '' && (
                <IconButton
                  icon="close"
                  label={`Remove option ${index + 1}`}
                  onPress={() => setOptions(options.filter((_each, place) => place !== index))}
                />
              )
            }
            {...(index >= POLL_OPTIONS.least && { placeholder: 'Add an option' })}
            onSubmitEditing={() => inputs.current[index + 1]?.focus()}
            {...MOVES_ON}
          />
        ))}
      </Labelled>
      <Labelled error={form.errors.closesAt}>
        <ChipPicker label="Closes in" options={SPANS} value={closesAt.span} onChange={(span) => setClosing({ span })} />
        {closesAt.span === null && (
          <Columns least={140}>
            <DateField label="Closing date" value={closesAt.day} onChange={(day) => setClosing({ day })} />
            <TimeField label="Closing time" value={closesAt.time} onChange={(time) => setClosing({ time })} />
          </Columns>
        )}
      </Labelled>
    </FormSheet>
  );
}
