import { events, type CalendarEvent } from '@porchlight/domain/calendar/event';
import {
  eventsNear,
  inShowingOrder,
  occurrencesOf,
  type Occurrence,
  type TimeWindow,
} from '@porchlight/domain/calendar/occurrences';
import * as field from '@porchlight/domain/core/fields';
import { LIMITS } from '@porchlight/domain/core/limits';
import { invalid, parseInput, refusal } from '@porchlight/domain/core/refusal';
import { counted } from '@porchlight/domain/core/text';
import { households } from '@porchlight/domain/households/household';
import { instantOf } from '@porchlight/domain/time/moments';
import { zoneNamed } from '@porchlight/domain/time/zones';
import { z } from 'zod';
import type { Backend } from '../backend';
import { Pacer } from './pacing';
import { readAll, visiting } from './reading';
import type { SpaceRef } from './spaces';

const tooMany = refusal(
  413,
  'too_many_occurrences',
  `That window holds more than ${counted(LIMITS.occurrences, 'occurrence')}. Ask for a shorter one.`,
);
const windowQuery = z.object({ from: field.moment, to: field.moment, zone: field.timeZone.optional() });

const MOST_SECONDS = 10;
/** A series is expanded from a little before the window, and those occurrences use up some of its limit. */
const ALLOWANCE = 2000;

export async function expandEvents(
  all: readonly CalendarEvent[],
  window: TimeWindow,
  viewerId: string,
): Promise<Occurrence[]> {
  const found: Occurrence[] = [];
  const pacer = new Pacer(MOST_SECONDS, () =>
    tooMany('That window takes too long to work out. Ask for a shorter one.'),
  );
  await pacer.each(eventsNear(all, window), (event) => {
    found.push(...occurrencesOf(event, window, LIMITS.occurrences + event.excludedDates.length + ALLOWANCE));
    if (found.length > LIMITS.occurrences) throw tooMany();
  });
  return inShowingOrder(found, viewerId);
}

export async function listOccurrences(
  backend: Backend,
  userId: string,
  space: SpaceRef,
  query: unknown,
): Promise<object[]> {
  const [all, [household]] = await visiting(backend, { space, userId, module: 'calendar' }, (visit) =>
    Promise.all([readAll(visit, events), readAll(visit, households)]),
  );
  const asked = parseInput(windowQuery, query);
  const zone = zoneNamed(asked.zone ?? household?.timeZone ?? 'UTC');
  const window = { from: instantOf(asked.from, zone), to: instantOf(asked.to, zone), zone };
  if (window.to < window.from) throw invalid('to', 'The window can’t end before it starts.');
  return (await expandEvents(all, window, userId)).map(({ event: { id, externalId, title, allDay }, start, end }) => ({
    eventId: id,
    externalId,
    title,
    allDay,
    start,
    end,
  }));
}
