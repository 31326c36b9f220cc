import { z } from 'zod';
import type { Household, Member } from '../households/household';
import { mayRead, type Collection, type Row } from './collection';
import { resolveRecord, type Draft } from './draft';
import { changedFields } from './lists';
import type { Actor } from './modules';
import { adminsOnly, alreadyExists, notAllowed, notAMember, notFound } from './refusal';

/** All that a rule may know. */
export interface RuleContext {
  spaceId: string;
  actor: Actor;
  /** Null in a person's own space. */
  household: Household | null;
  /** Past members too. */
  members: readonly Member[];
  /** An ISO instant: the tap's on a device, the write's on the server. */
  now: string;
  draft: Draft;
  /** An id for a new record, which is the same each time that this change is run. */
  newId(purpose: string): string;
}

export interface Action<R extends Row = Row, Input extends z.ZodType = z.ZodType, Target = 'record' | 'list'> {
  collection: Collection<R>;
  name: string;
  target: Target;
  input: Input;
  /** Returns the record to answer with. */
  run(context: RuleContext, recordId: string | null, input: z.output<Input>): Promise<R | null>;
}

type Awaitable<Value> = Value | Promise<Value>;

export function householdOf(context: RuleContext): Household {
  if (!context.household) throw notAMember();
  return context.household;
}

export function mustBeAdmin({ actor }: Pick<RuleContext, 'actor'>): void {
  if (actor.role !== 'admin') throw adminsOnly();
}

export function mayChange<R extends Row>(actor: Actor, collection: Collection<R>, row: R): boolean {
  return actor.role !== 'child' || !collection.author || collection.author(row) === actor.userId;
}

export function mustBeFreeToChange<R extends Row>(actor: Actor, collection: Collection<R>, row: R): void {
  if (!mayChange(actor, collection, row)) throw notAllowed('You can only change what you added yourself.');
}

/** The record, or a 404 that doesn't tell an absent one from someone else's. */
export async function mustFind<R extends Row>(
  { actor, draft }: Pick<RuleContext, 'actor' | 'draft'>,
  collection: Collection<R>,
  id: string | null,
): Promise<R> {
  const row = id === null ? undefined : await resolveRecord(draft, collection, id);
  if (!row || !mayRead(actor, collection, row)) throw notFound(`That ${collection.noun} no longer exists.`);
  return row;
}

export const noInput = z.object({});

/** Builds a collection's actions. Each stores the record that its rule returns. */
export class ActionsOn<R extends Row> {
  constructor(private readonly collection: Collection<R>) {}

  /** `POST …/<collection>/<name>` */
  list<Input extends z.ZodType>(
    name: string,
    input: Input,
    rule: (input: z.output<Input>, context: RuleContext) => Awaitable<R | null>,
  ): Action<R, Input, 'list'> {
    const { collection } = this;
    const run: Action<R, Input>['run'] = async (context, _id, value) => this.store(context, await rule(value, context));
    return { collection, name, target: 'list', input, run };
  }

  /** `POST …/<collection>/:id/<name>` */
  record<Input extends z.ZodType>(
    name: string,
    input: Input,
    rule: (row: R, input: z.output<Input>, context: RuleContext) => Awaitable<R | null>,
  ): Action<R, Input, 'record'> {
    const { collection } = this;
    const run: Action<R, Input>['run'] = async (context, id, value) =>
      this.store(context, await rule(await mustFind(context, collection, id), value, context));
    return { collection, name, target: 'record', input, run };
  }

  /** `POST …/<collection>` under an unused id. A record with a natural key uses `list('create', …)` instead. */
  create<Input extends z.ZodType<{ id?: string }>>(
    input: Input,
    rule: (input: z.output<Input> & { id: string }, context: RuleContext) => Awaitable<R>,
  ): Action<R, Input, 'list'> {
    return this.list('create', input, async (value, context) => {
      const id = value.id ?? context.newId('record');
      if (await context.draft.has(this.collection, id)) throw alreadyExists();
      return rule({ ...value, id }, context);
    });
  }

  /** `PATCH`, of the fields sent and no others. A child may change `openToAll` fields on anyone's record. */
  edit<Input extends z.ZodType<Partial<R>>>(
    input: Input,
    rule: (edited: R, before: R, context: RuleContext) => Awaitable<R> = (edited) => edited,
    openToAll: readonly (keyof R)[] = [],
  ): Action<R, Input, 'record'> {
    return this.record('edit', input, (before, sent, context) => {
      const changes = changedFields(before, sent);
      const guarded = (Object.keys(changes) as (keyof R)[]).some((key) => !openToAll.includes(key));
      if (guarded) mustBeFreeToChange(context.actor, this.collection, before);
      return rule({ ...before, ...changes }, before, context);
    });
  }

  /** `DELETE`. The rule may refuse, or tidy other records. */
  delete(rule?: (row: R, context: RuleContext) => Awaitable<void>): Action<R, typeof noInput, 'record'> {
    return this.record('delete', noInput, async (row, _input, context) => {
      mustBeFreeToChange(context.actor, this.collection, row);
      await rule?.(row, context);
      context.draft.remove(this.collection, row);
      return null;
    });
  }

  private store(context: RuleContext, row: R | null): R | null {
    return row && context.draft.put(this.collection, row);
  }
}
