import { z } from 'zod';
import { todayAtHome } from '../calendar/today';
import { ActionsOn, mustBeAdmin, type RuleContext } from '../core/action';
import * as field from '../core/fields';
import { invalid, limitReached } from '../core/refusal';
import { onlyMembers } from '../households/household';
import type { Day } from '../time/moments';
import { BIN_DEFAULTS, BIN_LIMITS, binDate, binFields, binTypes, type BinType } from './binType';
import { isUsualDay, pickupsBetween } from './pickups';

/** Keeps only the moves that still mean something. Those in the past make way when there are too many. */
function checked(bin: BinType, context: RuleContext): BinType {
  let moves = Object.entries(bin.moves).filter(([date, to]) => date !== to && isUsualDay(bin, date));
  moves = moves.filter(([, to]) => to === null || to >= bin.startDate);
  if (moves.length > BIN_LIMITS.moves) {
    const today = todayAtHome(context);
    moves = moves.filter((days) => days.some((day) => day !== null && day >= today));
  }
  if (moves.length > BIN_LIMITS.moves)
    throw limitReached(`A bin can have up to ${BIN_LIMITS.moves} moved or cancelled collections ahead.`);
  return { ...bin, moves: Object.fromEntries(moves), rotation: onlyMembers(bin.rotation, context.members, 'rotation') };
}

export function mustBeMovable(bin: BinType, date: Day, to: Day | null): void {
  if (!isUsualDay(bin, date)) throw invalid('date', `That isn’t one of the usual days for ${bin.name}.`);
  if (to !== null && to < bin.startDate) throw invalid('to', `That is before the start date for ${bin.name}.`);
  if (to !== null && pickupsBetween(bin, to, to).some((other) => other.usualDay !== date && !other.isCancelled))
    throw invalid('to', `${bin.name} is already collected on that day.`);
}

const newBin = binFields.partial().extend({ id: field.id.optional(), name: binFields.shape.name });
const on = new ActionsOn(binTypes);

export const binActions = {
  create: on.create(newBin, async (input, context) => {
    mustBeAdmin(context);
    if ((await context.draft.where(binTypes, {})).length >= BIN_LIMITS.bins)
      throw limitReached(`A household can have up to ${BIN_LIMITS.bins} bins.`);
    const typed = { ...BIN_DEFAULTS, startDate: todayAtHome(context), rotation: [], ...input };
    return checked({ ...typed, householdId: context.spaceId, moves: {} }, context);
  }),

  edit: on.edit(binFields.partial(), (edited, _before, context) => {
    mustBeAdmin(context);
    return checked(edited, context);
  }),

  delete: on.delete((_bin, context) => mustBeAdmin(context)),

  /** `date` is the collection's usual date. Moving it to null cancels it, and moving it to `date` puts it back. */
  move: on.record('move', z.object({ date: binDate, to: binDate.nullable() }), (bin, { date, to }, context) => {
    mustBeAdmin(context);
    mustBeMovable(bin, date, to);
    return checked({ ...bin, moves: { ...bin.moves, [date]: to } }, context);
  }),
};
