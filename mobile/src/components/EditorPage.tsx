import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { use, useEffect, useState, type ReactNode } from 'react';
import { warnBeforeClosing } from '../device/closing';
import { FieldChecksContext } from '../state/fieldChecks';
import type { FormStatus } from '../state/useForm';
import { ask, DISCARD_QUESTION } from './ask';
import { Button } from './Button';
import { Callout } from './Callout';
import { EnterContext } from './Field';
import type { IconName } from './Icon';
import { BackContext, Page } from './Page';
import { Revealed } from './Scroller';
import { ignoreSecondTap } from './TapShield';

/** A button under the form that ends the editing, such as Delete. */
export interface Exit {
  label: string;
  icon?: IconName;
  kind?: 'danger' | 'quiet';
  /** The page closes unless this resolves to undefined or false. */
  run(): Promise<unknown>;
}

interface Props {
  title: string;
  form: FormStatus;
  saveLabel?: string;
  exits?: (Exit | false | undefined)[];
  children: ReactNode;
}

/** A page that adds or edits. It closes once saved, and asks before unsaved changes are lost. */
export function EditorPage({ title, form, saveLabel = 'Save', exits = [], children }: Props): ReactNode {
  const navigation = useNavigation();
  const onBack = use(BackContext);
  const [isFinished, setFinished] = useState(false);
  const isGuarded = form.isDirty && !isFinished;

  usePreventRemove(
    isGuarded,
    ({ data }) => void ask(DISCARD_QUESTION).then((discards) => discards && navigation.dispatch(data.action)),
  );
  useEffect(() => (isGuarded ? warnBeforeClosing() : undefined), [isGuarded]);
  useEffect(() => {
    if (isFinished) onBack?.();
  }, [isFinished, onBack]);

  async function finishWith(run: Exit['run']): Promise<void> {
    const result = await run();
    if (result === undefined || result === false) return;
    ignoreSecondTap();
    setFinished(true);
  }
  const save = (): Promise<void> => finishWith(form.submit);

  return (
    <Page
      title={title}
      width="form"
      actions={<Button kind="pill" label={saveLabel} isBusy={form.isSaving} onPress={save} />}
    >
      {form.problem !== undefined && (
        <Revealed>
          <Callout kind="danger" text={form.problem} />
        </Revealed>
      )}
      <FieldChecksContext value={form.checks}>
        <EnterContext value={save}>{children}</EnterContext>
      </FieldChecksContext>
      {exits.map(
        (exit) =>
          exit && (
            <Button
              key={exit.label}
              kind={exit.kind ?? 'danger'}
              icon={exit.icon}
              label={exit.label}
              onPress={() => finishWith(exit.run)}
            />
          ),
      )}
    </Page>
  );
}
