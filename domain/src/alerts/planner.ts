import { binReminders } from '../bins/reminders';
import { eventReminders } from '../calendar/reminders';
import type { SpaceKind } from '../core/collection';
import { mayOpen } from '../core/modules';
import { compareText } from '../core/text';
import { doseReminders } from '../medication/reminders';
import { vaccineReminders } from '../pets/reminders';
import { taskReminders } from '../tasks/reminders';
import { DAY, type Zone } from '../time/zones';
import type { AlertKind } from './alert';
import { withinCap } from './cap';
import type { Booking, Reminder, ReminderSource, SpaceView, WriteTime } from './reminder';
import { isWithin } from './timing';

const SOURCES = [taskReminders, eventReminders, doseReminders, binReminders, vaccineReminders];

/** A busy source fills the device from the first of these, so the longer ones are worked out only for a quiet one. */
const DAYS_AHEAD = [2, 8, 32, 128, 366];

/** How far back a plan looks. */
export const LATELY = DAY;

interface Circumstances {
  now: number;
  zone: Zone;
  writeTime: WriteTime;
  muted: readonly AlertKind[];
  /** How many the device will hold. */
  cap: number;
}

export interface Plan {
  /** What the device should hold, in time order. */
  ahead: Booking[];
  /** Those whose time came lately, and which still stand. */
  passed: Booking[];
}

export function sourcesIn(space: SpaceKind): ReminderSource[] {
  return SOURCES.filter((source) => source.space === space);
}

function soonestOf(source: ReminderSource, view: SpaceView, given: Circumstances): Reminder[] {
  const { now, zone, writeTime, muted, cap } = given;
  let found: Reminder[] = [];
  for (const days of DAYS_AHEAD) {
    const horizon = { from: now - LATELY, to: now + days * DAY, zone };
    found = source.plan(view, horizon, writeTime).filter(({ at }) => isWithin(at, horizon));
    if (found.filter(({ at }) => at > now).length > cap) break;
  }
  return found.filter(({ kind }) => !muted.includes(kind));
}

/** The notifications that should exist for one person, from all of their spaces. */
export function planReminders(views: readonly SpaceView[], given: Circumstances): Plan {
  const hasSeveralHomes = views.filter((view) => view.household).length > 1;
  const all = views.flatMap((view) => {
    const { household, me } = view;
    const where = hasSeveralHomes && household ? ` · ${household.name}` : '';
    return sourcesIn(household ? 'household' : 'user')
      .filter((source) => mayOpen(me, source.module))
      .flatMap((source) => soonestOf(source, view, given))
      .map((reminder) => ({
        ...reminder,
        key: `${household?.id ?? me.userId}/${reminder.key}`,
        body: where ? reminder.body.replace(/\.$/, '') + where : reminder.body,
      }));
  });
  all.sort((a, b) => a.at - b.at || compareText(a.key, b.key));
  const passed = all.filter(({ at }) => at <= given.now);
  return { passed, ahead: withinCap(all.slice(passed.length), given.cap, given.now) };
}
