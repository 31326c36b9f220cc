import type { Note, NoteContent } from '@porchlight/domain/notes/note';
import { afterSteps } from '@porchlight/domain/notes/steps';
import { useFocusEffect, useNavigation, usePreventRemove } from '@react-navigation/native';
import { useCallback, useEffect, useMemo, useState } from 'react';
import { useStore } from 'zustand';
import { ask, DISCARD_QUESTION } from '../../components/ask';
import { warn, wordsFor } from '../../components/toast';
import { warnBeforeClosing } from '../../device/closing';
import { go } from '../../navigation/go';
import { typedText } from '../../offline/typedText';
import { useDevice, useVisit } from '../../state/contexts';
import { useIsInFront } from '../../state/useIsInFront';
import { faultIn, NoteTyping } from './typing';

interface Sitting {
  typing: NoteTyping;
  /** The live note, with what has just been typed on top. */
  content: NoteContent;
}

function onProblem(error: unknown, wasTextKept: boolean): void {
  if (wasTextKept)
    warn(`${wordsFor(error)} What you typed has been kept.`, { label: 'Review', onPress: () => go('Notes') });
  else warn(wordsFor(error));
}

/** Ties a sitting to its page: opening takes the lock, and leaving saves and releases it. */
export function useTyping(note: Note, isHeldByAnother: boolean): Sitting {
  const navigation = useNavigation();
  const { engine, remembered } = useVisit();
  const { clock } = useDevice();
  const isInFront = useIsInFront();
  const [typing] = useState(() => new NoteTyping(note, { engine, remembered, clock, onProblem }));
  const unsaved = useStore(typing.unsaved);
  const unsavedWords = unsaved.filter((step) => typedText(step.input).length > 0);
  const hasUnsavedWords = unsavedWords.length > 0;

  useFocusEffect(
    useCallback(() => {
      void typing.open();
      return () => void typing.leave();
    }, [typing]),
  );
  useEffect(() => {
    if (isHeldByAnother) void typing.giveWay();
  }, [typing, isHeldByAnother]);
  useEffect(() => {
    if (!isInFront) void typing.save();
  }, [typing, isInFront]);
  useEffect(() => (hasUnsavedWords ? warnBeforeClosing() : undefined), [hasUnsavedWords]);
  usePreventRemove(
    unsavedWords.some(faultIn),
    ({ data }) => void ask(DISCARD_QUESTION).then((discards) => discards && navigation.dispatch(data.action)),
  );

  return { typing, content: useMemo(() => afterSteps(note, unsaved), [note, unsaved]) };
}
