import { Refusal } from '@porchlight/domain/core/refusal';
import { noteActions } from '@porchlight/domain/notes/actions';
import { freeFrom, LOCK_LASTS } from '@porchlight/domain/notes/locks';
import { notes, type Note, type NoteItem } from '@porchlight/domain/notes/note';
import { afterSteps, type NoteStep } from '@porchlight/domain/notes/steps';
import { createStore } from 'zustand/vanilla';
import type { Visit } from '../../auth/gate';
import type { Clock } from '../../offline/ports';
import { oneAtATime } from '../../offline/stored';
import { typedText } from '../../offline/typedText';
import { keepStep } from './keptText';

const SAVES_AFTER_PAUSE_MS = 500;
const SAVES_AT_LEAST_EVERY_MS = 3000;
/** A save renews the lock. Typing that isn't being saved does so this often. */
const RENEWS_AFTER_MS = 10_000;

/** Why a step can't be saved as it stands. */
export function faultIn({ action, input }: NoteStep): string | undefined {
  return noteActions[action].input.safeParse(input).error?.issues[0]?.message;
}

/** What a step types into, if it is typing: the title, the body or an item's id. */
function fieldOf({ action, input }: NoteStep): string | undefined {
  if (action === 'edit') return Object.keys(input).join();
  return action === 'putItem' && input.text !== undefined ? input.itemId : undefined;
}

interface Surroundings extends Pick<Visit, 'engine' | 'remembered'> {
  clock: Clock;
  onProblem(error: unknown, wasTextKept: boolean): void;
}

/** One sitting at a note: it holds the lock, saves as the person types, and keeps any words that are refused. */
export class NoteTyping {
  /** Done in the editor, but not yet in the outbox. */
  readonly unsaved = createStore<readonly NoteStep[]>(() => []);
  private readonly inTurn = oneAtATime();
  private isOpen = false;
  private cancelSave: (() => void) | undefined;
  private saveBy: number | undefined;

  constructor(
    private readonly target: Pick<Note, 'id' | 'householdId' | 'title'>,
    private readonly world: Surroundings,
  ) {}

  /** The checklist as the editor shows it. */
  items(): NoteItem[] {
    const note = this.note();
    return note ? afterSteps(note, this.unsaved.getState()).items : [];
  }

  open(): Promise<void> {
    this.isOpen = true;
    return this.hold();
  }

  /** Shows a step at once. Typing is saved at the next pause, and anything else now. */
  take(step: NoteStep): void {
    const field = fieldOf(step);
    const steps = this.unsaved.getState();
    const earlier = steps.find((each) => field !== undefined && fieldOf(each) === field);
    const merged = { ...step, input: { ...earlier?.input, ...step.input } } as NoteStep;
    const standing = steps.filter((each) => step.action !== 'removeItem' || fieldOf(each) !== step.input.itemId);
    this.replace(earlier ? steps.map((each) => (each === earlier ? merged : each)) : [...standing, step]);
    // An Undo can come after the page has been left, and must not lock the note again.
    if (this.isOpen) void this.hold();
    if (field === undefined) void this.save();
    else this.saveSoon();
  }

  /** Queues each step that can be saved. One with a fault stays on the screen, to be mended. */
  save(): Promise<void> {
    this.cancelSave?.();
    this.saveBy = undefined;
    return this.inTurn(async () => {
      for (const step of this.unsaved.getState().filter((each) => !faultIn(each))) {
        await this.submit(step.action, step.input).catch((error: unknown) => this.giveUp(step, error));
        this.replace(this.unsaved.getState().filter((each) => each !== step));
      }
    });
  }

  /** Removes the items that have been left empty. */
  dropBlankItems(): void {
    for (const { action, input } of this.unsaved.getState()) {
      if (action === 'putItem' && input.text?.trim() === '') {
        this.take({ action: 'removeItem', input: { itemId: input.itemId } });
      }
    }
  }

  /** For when someone else has the lock: the note shows their text, and ours is kept. */
  async giveWay(): Promise<void> {
    await this.save();
    for (const step of this.unsaved.getState()) this.keep(step);
    this.replace([]);
  }

  async leave(): Promise<void> {
    this.isOpen = false;
    this.dropBlankItems();
    void this.save();
    await this.inTurn(async () => {
      if (this.note()?.lockedBy === this.world.engine.userId) await this.submit('unlock').catch(() => undefined);
    });
  }

  /** Takes or renews the lock. If someone else has it, the page says so, and so this says nothing. */
  private hold(): Promise<void> {
    return this.inTurn(async () => {
      const { engine } = this.world;
      const note = this.note();
      const isFresh = note && freeFrom(note) - engine.serverNow() > LOCK_LASTS - RENEWS_AFTER_MS;
      if (!isFresh) await this.submit('lock').catch(() => undefined);
    });
  }

  private saveSoon(): void {
    const { clock } = this.world;
    this.cancelSave?.();
    this.saveBy ??= clock.now() + SAVES_AT_LEAST_EVERY_MS;
    this.cancelSave = clock.after(Math.min(SAVES_AFTER_PAUSE_MS, this.saveBy - clock.now()), () => void this.save());
  }

  private giveUp(step: NoteStep, error: unknown): void {
    const wasKept = this.keep(step);
    const isExplainedOnThePage = wasKept && this.isOpen && error instanceof Refusal && error.code === 'note_locked';
    if (!isExplainedOnThePage) this.world.onProblem(error, wasKept);
  }

  /** Returns whether it had any words to keep. */
  private keep(step: NoteStep): boolean {
    const hasWords = typedText(step.input).length > 0;
    if (hasWords) keepStep(this.world, this.note() ?? this.target, step);
    return hasWords;
  }

  private note(): Note | undefined {
    const all = this.world.engine.spaces.get(this.target.householdId)?.peek(notes);
    return all?.find(({ id }) => id === this.target.id);
  }

  private submit(action: keyof typeof noteActions, input?: object): Promise<unknown> {
    return this.world.engine.submit<Note>(this.target.householdId, noteActions[action], this.target.id, input);
  }

  private replace(steps: readonly NoteStep[]): void {
    this.unsaved.setState(steps, true);
  }
}
