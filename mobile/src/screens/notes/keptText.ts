import { LIMITS } from '@porchlight/domain/core/limits';
import { groupBy } from '@porchlight/domain/core/lists';
import { compareText, shorten } from '@porchlight/domain/core/text';
import { noteActions } from '@porchlight/domain/notes/actions';
import { notes, type Note, type NoteContent } from '@porchlight/domain/notes/note';
import { afterSteps, type NoteStep } from '@porchlight/domain/notes/steps';
import { isoInstant } from '@porchlight/domain/time/moments';
import type { Visit } from '../../auth/gate';
import type { OutboxEntry } from '../../offline/outbox';

export const KEPT_STEPS = 'notes.kept';

type Keeping = Pick<Visit, 'engine' | 'remembered'>;

/** Typing that was refused: by the server, when the outbox has it, or by this device, which then remembers it. */
export interface KeptStep extends Pick<OutboxEntry, 'spaceId' | 'at' | 'label'> {
  noteId: string;
  step: NoteStep;
}

/** All the refused typing for one note. */
export interface KeptText {
  noteId: string;
  householdId: string;
  /** Absent if it has been deleted. */
  note: Note | undefined;
  /** The note as it would have been. */
  content: NoteContent;
}

const STEP_OF_ACTION: Record<string, NoteStep['action']> = { create: 'edit', edit: 'edit', 'put-item': 'putItem' };

function stepIn({ state, collection, action, input, recordId, key, ...entry }: OutboxEntry): KeptStep | undefined {
  if (state !== 'refused' || collection !== notes.name || !STEP_OF_ACTION[action]) return undefined;
  return {
    ...entry,
    noteId: recordId ?? entry.touches[0] ?? key,
    step: { action: STEP_OF_ACTION[action], input } as NoteStep,
  };
}

function changeRemembered({ remembered }: Keeping, change: (steps: KeptStep[]) => KeptStep[]): void {
  remembered.setState((all) => ({ [KEPT_STEPS]: change((all[KEPT_STEPS] as KeptStep[] | undefined) ?? []) }));
}

export function keepStep(keeping: Keeping, note: Pick<Note, 'id' | 'householdId' | 'title'>, step: NoteStep): void {
  const at = isoInstant(keeping.engine.serverNow());
  const kept = { spaceId: note.householdId, noteId: note.id, label: note.title, at, step };
  changeRemembered(keeping, (steps) => [...steps, kept]);
}

export function keptTextsIn(
  householdId: string,
  all: readonly Note[],
  entries: readonly OutboxEntry[],
  remembered: readonly KeptStep[] = [],
): KeptText[] {
  const kept = [...entries.flatMap((entry) => stepIn(entry) ?? []), ...remembered]
    .filter(({ spaceId }) => spaceId === householdId)
    .sort((a, b) => compareText(a.at, b.at));
  return [...groupBy(kept, ({ noteId }) => noteId)].map(([noteId, steps]) => {
    const note = all.find(({ id }) => id === noteId);
    const start = note ?? { type: 'text', title: steps[0]?.label || 'Note', body: null, items: [] };
    return {
      noteId,
      householdId,
      note,
      content: afterSteps(
        start,
        steps.map(({ step }) => step),
      ),
    };
  });
}

export async function discardKept(keeping: Keeping, { noteId }: KeptText): Promise<void> {
  const { outbox } = keeping.engine;
  changeRemembered(keeping, (steps) => steps.filter((kept) => kept.noteId !== noteId));
  await outbox.remove(outbox.all().flatMap((entry) => (stepIn(entry)?.noteId === noteId ? entry.key : [])));
}

export async function saveAsCopy(keeping: Keeping, kept: KeptText): Promise<Note | null> {
  const { householdId, note, content } = kept;
  const suffix = ' (copy)';
  const copy = await keeping.engine.submit(householdId, noteActions.create, null, {
    ...content,
    title: shorten(content.title.trim(), LIMITS.name - suffix.length) + suffix,
    groupId: note?.groupId,
    colour: note?.colour,
  });
  await discardKept(keeping, kept);
  return copy;
}
