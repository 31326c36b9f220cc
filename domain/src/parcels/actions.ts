import { z } from 'zod';
import { ActionsOn } from '../core/action';
import * as field from '../core/fields';
import { MINUTE } from '../time/zones';
import { OTHER_CARRIER, suggestCarrier } from './carriers';
import { isSameShipment, parcelFields, parcels, stageField } from './parcel';
import { announceStage, withEvents } from './progress';
import { STAGE_NAMES, STAGE_STEPS, stageOf, standingAt } from './stages';

/** A tap this recent counts as now, so that a device whose clock is a little slow can still correct a status. */
const CLOCK_SLACK = 5 * MINUTE;
const NEVER_CHECKED = { reportedStage: null, lastCheckedAt: null };
const on = new ActionsOn(parcels);

export const parcelActions = {
  create: on.create(
    parcelFields.partial({ carrier: true }).extend({ id: field.id.optional() }),
    (input, { spaceId, actor, now }) => ({
      ...input,
      ...standingAt('registered'),
      ...NEVER_CHECKED,
      carrier: input.carrier ?? suggestCarrier(input.trackingNo) ?? OTHER_CARRIER,
      householdId: spaceId,
      createdBy: actor.userId,
      createdAt: now,
      statusAt: now,
      statusBy: null,
      events: [],
      nextCheckAt: now,
    }),
  ),

  edit: on.edit(parcelFields.partial(), (parcel, before, { now }) => {
    if (isSameShipment(parcel, before)) return parcel;
    // What the carrier said was about some other parcel. What people said still holds.
    const events = parcel.events.filter(({ by }) => by !== null);
    const corrected = { ...parcel, ...NEVER_CHECKED, events, nextCheckAt: now };
    return parcel.statusBy === null ? { ...corrected, ...standingAt('registered'), statusAt: now } : corrected;
  }),

  delete: on.delete(),

  setStatus: on.record(
    'set-status',
    z.object({ status: stageField, at: field.instant.optional() }),
    (parcel, { status: stage, at: tappedAt }, context) => {
      if (stage === stageOf(parcel)) return parcel;
      const { actor, now } = context;
      const at = tappedAt !== undefined && Date.parse(now) - Date.parse(tappedAt) > CLOCK_SLACK ? tappedAt : now;
      const events = withEvents(parcel.events, [{ at, text: STAGE_NAMES[stage], location: null, by: actor.userId }]);
      // A tap that waited offline must not send back a parcel that has moved on since.
      const isOvertaken = at < parcel.statusAt && STAGE_STEPS[stage] < STAGE_STEPS[stageOf(parcel)];
      if (isOvertaken) return { ...parcel, events };
      const nextCheckAt = parcel.nextCheckAt ?? now;
      const moved = { ...parcel, ...standingAt(stage), events, statusAt: at, statusBy: actor.userId, nextCheckAt };
      announceStage(moved, context);
      return moved;
    },
  ),
};
