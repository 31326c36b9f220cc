import { z } from 'zod';
import { holidayCountry } from '../calendar/holidayCountry';
import { inHousehold, inOwnSpace, type Collection } from '../core/collection';
import * as field from '../core/fields';
import { MODULES, ROLES, type ModuleName, type Role } from '../core/modules';
import { invalid } from '../core/refusal';

export const householdFields = z.object({
  name: field.name('Give the household a name.'),
  timeZone: field.timeZone,
  childTaskApproval: z.boolean(),
  holidayCountry,
  holidayRegion: field.orNull(field.line(20)),
});

export const newHousehold = z.object({ name: householdFields.shape.name, timeZone: field.timeZone.default('UTC') });

const householdSchema = householdFields.extend({ id: field.id, createdBy: field.id });
export type Household = z.output<typeof householdSchema>;

export const households: Collection<Household> = {
  name: 'households',
  noun: 'household',
  space: 'household',
  module: null,
  schema: householdSchema,
  event: () => 'household.changed',
  firstSync: 'first',
  isRoot: true,
};

export const accessFields = z.object({
  role: z.enum(ROLES),
  /** Empty for adults, who may open everything. */
  allowedModules: z
    .array(z.enum(MODULES))
    .max(100)
    .overwrite((chosen) => MODULES.filter((module) => chosen.includes(module))),
});

const memberSchema = accessFields.extend({
  ...inHousehold,
  /** The same as `id`. */
  userId: field.id,
  displayName: field.name(),
  /** Their place in the theme's colours for people. */
  colourIndex: z.int(),
  joinedAt: field.instant,
  /** Someone who has left keeps a record, so that what they shared keeps their name. */
  leftAt: field.instant.nullable(),
});
export type Member = z.output<typeof memberSchema>;

export const members: Collection<Member> = {
  name: 'members',
  noun: 'member',
  space: 'household',
  module: null,
  schema: memberSchema,
  event: () => 'member.changed',
  firstSync: 'first',
};

const membershipSchema = accessFields.extend({ ...inOwnSpace, joinedAt: field.instant });
/** A member's record as their own space holds it, under the household's id. It tells their devices what to sync. */
export type Membership = z.output<typeof membershipSchema>;

export const memberships: Collection<Membership> = {
  name: 'memberships',
  noun: 'household',
  space: 'user',
  module: null,
  schema: membershipSchema,
  event: () => 'membership.changed',
  firstSync: 'first',
};

export function currentMembers(everyone: readonly Member[]): Member[] {
  return everyone.filter((member) => member.leftAt === null);
}

/** Drops anyone who has left since a device chose them, and refuses a stranger. */
export function onlyMembers(userIds: readonly string[], everyone: readonly Member[], fieldName: string): string[] {
  return userIds.filter((userId) => {
    const member = everyone.find((each) => each.id === userId);
    if (!member) throw invalid(fieldName, 'Choose people who are in this household.');
    return member.leftAt === null;
  });
}

const CLOSED_TO_NEW_CHILDREN: readonly ModuleName[] = ['parcels', 'cards', 'notes'];

export function startingModules(role: Role): ModuleName[] {
  return role === 'child' ? MODULES.filter((module) => !CLOSED_TO_NEW_CHILDREN.includes(module)) : [];
}

export function freeColourIndex(everyone: readonly Member[]): number {
  const taken = new Set(currentMembers(everyone).map((member) => member.colourIndex));
  let index = 0;
  while (taken.has(index)) index += 1;
  return index;
}
