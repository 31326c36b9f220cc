import type { ReactNode } from 'react';
import { create } from 'zustand';
import { Button } from './Button';
import type { Option } from './Segments';
import { Sheet } from './Sheet';
import { Text } from './Text';

interface Question<Answer> {
  title: string;
  message?: string;
  answers: readonly Option<Answer>[];
  isDestructive?: boolean;
  cancelLabel?: string;
}

interface Asking<Answer> {
  question: Question<Answer>;
  onAnswer(answer: Answer | undefined): void;
}

export const DISCARD_QUESTION: Question<boolean> = {
  title: 'Discard your changes?',
  message: 'They haven’t been saved.',
  answers: [{ value: true, label: 'Discard' }],
  isDestructive: true,
  cancelLabel: 'Keep editing',
};

export function QuestionSheet<Answer>({ question, onAnswer }: Asking<Answer>): ReactNode {
  const { title, message, answers, isDestructive, cancelLabel = 'Cancel' } = question;
  const kind = isDestructive ? 'destructive' : answers.length > 1 ? 'quiet' : 'primary';
  const buttons = (
    <>
      {answers.map(({ label, value }) => (
        <Button key={label} kind={kind} label={label} onPress={() => onAnswer(value)} />
      ))}
      <Button kind="plain" label={cancelLabel} onPress={() => onAnswer(undefined)} />
    </>
  );
  return (
    <Sheet title={title} onClose={() => onAnswer(undefined)} footer={buttons}>
      {message !== undefined && <Text tone="soft">{message}</Text>}
    </Sheet>
  );
}

const useAsking = create<{ asking: Asking<unknown> | null }>(() => ({ asking: null }));

/** Closes any open question, as if the person had backed out. */
export function withdrawQuestion(): void {
  useAsking.getState().asking?.onAnswer(undefined);
}

/** Resolves to the answer, or to undefined if the person backs out. Close any open sheet first. */
export function ask<Answer>(question: Question<Answer>): Promise<Answer | undefined> {
  withdrawQuestion();
  return new Promise((resolve) => {
    const onAnswer = (answer: Answer | undefined): void => {
      useAsking.setState({ asking: null });
      resolve(answer);
    };
    useAsking.setState({ asking: { question, onAnswer } });
  });
}

/** Asks before something that can't be undone. The message says what will go. */
export async function confirmFirst(title: string, message: string, label: string): Promise<boolean> {
  return (await ask({ title, message, answers: [{ value: true, label }], isDestructive: true })) === true;
}

export function QuestionHost(): ReactNode {
  const { asking } = useAsking();
  return asking && <QuestionSheet {...asking} />;
}
