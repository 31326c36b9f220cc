import type { z } from 'zod';
import * as field from './fields';
import { mayOpen, type Actor, type ModuleName } from './modules';

export interface Row {
  id: string;
}

/** A household, or one person's own records. */
export type SpaceKind = 'household' | 'user';

/** One type of record. Its table, routes, socket events and hooks all come from this. */
export interface Collection<R extends Row = Row> {
  /** Its name in addresses and pulls. The table has underscores for the hyphens. */
  name: string;
  /** What a person calls one of them. */
  noun: string;
  space: SpaceKind;
  /** Null for records that every member may read. */
  module: ModuleName | null;
  /** The whole stored record. Each key is a column. */
  schema: z.ZodType<R> & { shape: object };
  /** The socket event for a change. */
  event(before: R | null, after: R | null): string;
  /** Where it comes in a first sync, if not with the rest. */
  firstSync?: 'first' | 'last';
  /** Its one record has the space's id, and the space's address. */
  isRoot?: boolean;
  /** The parent must exist, and takes its children along when it is deleted. */
  parent?: { collection: Collection; field: string };
  /** The only person who may read a record, or null when it is shared. */
  privateTo?(row: R): string | null;
  /** Who made a record. Children change only their own. */
  author?(row: R): string;
  /** Ids that were merged into a record, and still lead to it. */
  aliases?(row: R): readonly string[];
  /** A shared record once someone has left: the same object if that changes nothing, or null if it goes. */
  withoutMember?(row: R, userId: string): R | null;
}

export const inHousehold = { id: field.id, householdId: field.id };
export const inOwnSpace = { id: field.id, userId: field.id };

export function ownerIfPersonal(row: { visibility: field.Visibility; ownerId: string }): string | null {
  return row.visibility === 'personal' ? row.ownerId : null;
}

/** The one read rule, behind REST reads, pulls and socket events alike. */
export function mayRead<R extends Row>(actor: Actor, collection: Collection<R>, row: R): boolean {
  const reader = collection.privateTo?.(row) ?? null;
  return mayOpen(actor, collection.module) && (reader === null || reader === actor.userId);
}
