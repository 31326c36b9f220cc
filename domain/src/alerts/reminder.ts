import type { Collection, Row, SpaceKind } from '../core/collection';
import type { Actor, ModuleName } from '../core/modules';
import type { Household, Member } from '../households/household';
import type { Zone } from '../time/zones';
import type { Alert, DeviceAlert } from './alert';

export interface Reminder extends Alert {
  /** The same each time that this reminder is planned, and unlike any other's in its space. */
  key: string;
  at: number;
}

/** A notification that a device holds until its time. */
export interface Booking extends DeviceAlert {
  at: number;
}

/** `17:30`, as the device writes it. */
export type WriteTime = (time: string) => string;

/** One space as one person's device holds it. */
export interface SpaceView {
  rows<R extends Row>(collection: Collection<R>): readonly R[];
  me: Actor;
  /** Null in the person's own space. */
  household: Household | null;
  members: readonly Member[];
}

/** After `from` and up to `to`, for a device in `zone`. */
export interface Horizon {
  from: number;
  to: number;
  zone: Zone;
}

/** A module's reminders. The planner asks only where the person may open the module, and drops what is out of range. */
export interface ReminderSource {
  space: SpaceKind;
  module: ModuleName;
  reads: readonly Collection[];
  plan(view: SpaceView, horizon: Horizon, writeTime: WriteTime): Reminder[];
}
