import { NavigationContext } from '@react-navigation/native';
import { use, useEffect, useState, type ReactNode } from 'react';
import { warnBeforeClosing } from '../device/closing';
import type { FormStatus } from '../state/useForm';
import { DISCARD_QUESTION } from './ask';
import { Button } from './Button';
import { Callout } from './Callout';
import { EnterContext } from './Field';
import { Columns } from './layout';
import { Revealed } from './Scroller';
import { Sheet, type SheetProps } from './Sheet';
import { speak } from './speak';
import { Text } from './Text';

/** A short form in a sheet. It closes once saved, and asks before losing what was typed. */
export function FormSheet({
  form,
  saveLabel = 'Save',
  title,
  onClose,
  children,
  footer,
}: SheetProps & { form: FormStatus; saveLabel?: string }): ReactNode {
  const [isAsking, setAsking] = useState(false);
  const page = use(NavigationContext);
  useEffect(() => (form.isDirty ? warnBeforeClosing() : undefined), [form.isDirty]);
  useEffect(
    () =>
      page?.addListener('beforeRemove', (leaving) => {
        if (!form.wouldLoseChanges()) return;
        leaving.preventDefault();
        setAsking(true);
      }),
    [page, form],
  );
  useEffect(() => {
    if (isAsking) speak(DISCARD_QUESTION.title);
  }, [isAsking]);
  const save = async (): Promise<unknown> => (await form.submit()) && onClose();
  const buttons = (
    <>
      <Button label={saveLabel} isBusy={form.isSaving} onPress={save} />
      {footer}
    </>
  );
  // In this sheet and not a second, since iOS can't be relied on to dismiss two at once.
  const question = (
    <>
      <Text role="alert" aria-live="assertive" type="strong" isCentred>
        {DISCARD_QUESTION.title}
      </Text>
      <Columns>
        <Button kind="destructive" label="Discard" onPress={onClose} />
        <Button label="Keep editing" onPress={() => setAsking(false)} />
      </Columns>
    </>
  );
  return (
    <Sheet
      title={title}
      checks={form.checks}
      onClose={() => (form.isDirty ? setAsking(true) : onClose())}
      footer={isAsking ? question : buttons}
    >
      <EnterContext value={save}>{children}</EnterContext>

      {form.problem !== undefined && (
        <Revealed>
          <Callout kind="danger" text={form.problem} />
        </Revealed>
      )}
    </Sheet>
  );
}
