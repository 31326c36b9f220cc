import { randomUUID } from 'node:crypto';
import type { CalendarApp, ListedCalendar, PhoneEvent } from '../../src/device/phoneCalendar/port';

export type HeldEvent = PhoneEvent & { isPrivate?: boolean };
export type HeldCalendar = ListedCalendar & { events: HeldEvent[]; isBroken?: boolean };

/** A phone's calendars in memory. Like a phone's, its ids are its own, and it refuses all work without access. */
export class StandInCalendarApp implements CalendarApp {
  calendars: HeldCalendar[] = [];
  isAllowed = false;
  /** What the person says when asked. */
  willAllow = true;
  settingsOpened = 0;
  /** The name of the calendar that each write went to. */
  readonly writes: string[] = [];

  hold(name: string, events: HeldEvent[] = [], others: Partial<HeldCalendar> = {}) {
    const calendar = { id: randomUUID(), account: 'sam@example.com', name, isOurs: false, isHidden: false, events };
    this.calendars.push({ ...calendar, ...others });
    return this.calendars.at(-1)!;
  }

  ours = () => this.calendars.filter(({ isOurs }) => isOurs);
  copies = () => this.ours().flatMap(({ events }) => events);

  hasAccess = async () => this.isAllowed;
  askAccess = async () => (this.isAllowed = this.willAllow);
  openSettings = async () => void (this.settingsOpened += 1);

  list = async () => this.allowed().map(({ events, isBroken, ...listed }) => listed);

  read: CalendarApp['read'] = async (id, { from, to }) => {
    const { events, isHidden, isBroken } = this.find(id);
    if (isBroken) throw new Error('The calendar provider died.');
    return events
      .filter(({ startAt, endAt }) => !isHidden && startAt < to && endAt >= from)
      .map((event) => ({
        isPrivate: false,
        ...event,
        remove: async () => {
          const calendar = this.writeTo(id);
          calendar.events = calendar.events.filter((each) => each !== event);
        },
      }));
  };

  addOurCalendar = async () => this.writeTo(this.hold('Porchlight', [], { isOurs: true }).id).id;
  addEvent = async (id: string, event: PhoneEvent) => void this.writeTo(id).events.push(event);

  removeCalendar = async (id: string) => {
    const calendar = this.writeTo(id);
    this.calendars = this.calendars.filter((each) => each !== calendar);
  };

  private allowed() {
    if (!this.isAllowed) throw new Error('No access to calendars.');
    return this.calendars;
  }

  private find(id: string) {
    return this.allowed().find((calendar) => calendar.id === id)!;
  }

  private writeTo(id: string) {
    this.writes.push(this.find(id).name);
    return this.find(id);
  }
}

export const standInPhoneCalendar = () => new StandInCalendarApp();

/** An hour from 15:00 UTC. */
export const heldEvent = (title: string, day = '2027-01-12', others: Partial<HeldEvent> = {}): HeldEvent => ({
  title,
  location: '',
  notes: '',
  startAt: `${day}T15:00:00.000Z`,
  endAt: `${day}T16:00:00.000Z`,
  ...others,
});
