import { changedFields, sameValue } from '@porchlight/domain/core/lists';
import { Refusal } from '@porchlight/domain/core/refusal';
import { useRef, useState } from 'react';
import { speak } from '../components/speak';
import { wordsFor } from '../components/toast';
import { useDevice } from './contexts';
import { useFieldChecks, type FieldChecks } from './fieldChecks';

/** A save on the device is over well within this, and a spinner would only flash. */
const NOTICEABLE_WAIT_MS = 120;

export interface FieldBinding<Value> {
  value: Value;
  onChange(value: Value): void;
  error?: string;
}

export interface FormStatus {
  checks: FieldChecks;
  isDirty: boolean;
  /** True once a save has gone on for long enough to show. */
  isSaving: boolean;
  /** Whether leaving now would lose anything. A save may itself lead elsewhere. */
  wouldLoseChanges(): boolean;
  /** What went wrong, when it isn't the fault of one field. */
  problem: string | undefined;
  /** Resolves to whether it was saved. Called again while saving, or once saved, it does nothing. */
  submit(): Promise<boolean>;
}

export interface Form<Values> extends FormStatus {
  values: Values;
  errors: Partial<Record<keyof Values, string>>;
  set(changes: Partial<Values>): void;
  bind<Name extends keyof Values>(name: Name): FieldBinding<Values[Name]>;
}

/**
 * `save` is also given just the fields that changed, which is all that an edit should send. The rules that check
 * the values are the domain's: a refusal's complaints land on the fields of the same name.
 */
export function useForm<Values extends object>(
  start: Values | (() => Values),
  save: (values: Values, changes: Partial<Values>, initial: Values) => Promise<unknown>,
): Form<Values> {
  const { clock } = useDevice();
  const [initial] = useState(start);
  const [values, setValues] = useState(initial);
  const [errors, setErrors] = useState<Form<Values>['errors']>({});
  const [problem, setProblem] = useState<string>();
  const [isSaving, setSaving] = useState(false);
  const checks = useFieldChecks();
  const stage = useRef<'editing' | 'saving' | 'saved'>('editing');

  function set(changes: Partial<Values>): void {
    if (stage.current === 'saved') stage.current = 'editing';
    setValues((before) => ({ ...before, ...changes }));
    setErrors((before) => ({
      ...before,
      ...Object.fromEntries(Object.keys(changes).map((name) => [name, undefined])),
    }));
    setProblem(undefined);
  }

  async function submit(): Promise<boolean> {
    if (stage.current !== 'editing' || !checks.pass()) return false;
    stage.current = 'saving';
    const endWait = clock.after(NOTICEABLE_WAIT_MS, () => setSaving(true));
    if (Object.values(errors).some(Boolean)) setErrors({});
    setProblem(undefined);
    let isSaved = false;
    try {
      // `save` resolves to false when the person backed out of a question that it asked.
      isSaved = (await save(values, changedFields(initial, values), initial)) !== false;
    } catch (error) {
      const complaints = Object.entries((error instanceof Refusal && error.details) || {}).filter(
        ([name]) => name in values,
      );
      setErrors(Object.fromEntries(complaints) as Form<Values>['errors']);
      const words = wordsFor(error);
      speak(words);
      if (complaints.length === 0) setProblem(words);
    }
    stage.current = isSaved ? 'saved' : 'editing';
    endWait();
    setSaving(false);
    return isSaved;
  }

  const isDirty = !sameValue(initial, values);
  return {
    checks,
    values,
    errors,
    problem,
    isSaving,
    isDirty,
    wouldLoseChanges: () => isDirty && stage.current === 'editing',
    set,
    submit,
    bind: (name) => ({
      value: values[name],
      error: errors[name],
      onChange: (value) => set({ [name]: value } as unknown as Partial<Values>),
    }),
  };
}
