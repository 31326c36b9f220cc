import { NavigationContext } from '@react-navigation/native';
import { use, useEffect, useState, type ReactNode } from 'react';
import { warnBeforeClosing } from '../device/closing';
import { FieldChecksContext, type FormStatus } from '../state/useForm';
import { DISCARD_QUESTION, QuestionSheet } from './ask';
import { Button } from './Button';
import { Callout } from './Callout';
import { EnterContext } from './Field';
import { Revealed } from './Scroller';
import { Sheet, type SheetProps } from './Sheet';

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
  const save = async (): Promise<unknown> => (await form.submit()) && onClose();
  return (
    <Sheet
      title={title}
      onClose={() => (form.isDirty ? setAsking(true) : onClose())}
      footer={
        <>
          <Button label={saveLabel} isBusy={form.isSaving} onPress={save} />
          {footer}
        </>
      }
    >
      <FieldChecksContext value={form.checks}>
        <EnterContext value={save}>{children}</EnterContext>
      </FieldChecksContext>
      {form.problem !== undefined && (
        <Revealed>
          <Callout kind="danger" text={form.problem} />
        </Revealed>
      )}
      {/* iOS shows a second sheet only from inside the first. */}
      {isAsking && (
        <QuestionSheet question={DISCARD_QUESTION} onAnswer={(discards) => (discards ? onClose() : setAsking(false))} />
      )}
    </Sheet>
  );
}
