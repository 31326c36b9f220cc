import { events } from '@porchlight/domain/calendar/event';
import { calendarFeeds, type CalendarFeed, type FeedChoices } from '@porchlight/domain/calendar/feed';
import { feedActions } from '@porchlight/domain/calendar/feedActions';
import { mayFill, phoneFeedId, type DayWindow } from '@porchlight/domain/calendar/snapshot';
import type { Collection, Row } from '@porchlight/domain/core/collection';
import { Refusal, refusal } from '@porchlight/domain/core/refusal';
import { createStore } from 'zustand/vanilla';
import { CalendarImports } from '../api/calendarImport';
import { Unreachable } from '../api/transport';
import type { Visit } from '../auth/gate';
import type { Device } from '../device/device';
import type { CalendarApp } from '../device/phoneCalendar/port';
import { oneAtATime } from '../offline/stored';
import { offeredCalendars, readSnapshot, type OfferedCalendar } from './incoming';
import { fillOurCalendar, removeOurCalendar } from './ourCalendar';
import { occurrencesToCopy } from './outgoing';
import { syncedWindow } from './window';

const IS_ON = 'phoneCalendar.isOn';
const PHONE_ID = 'phoneCalendar.phoneId';

/** Answers that mean only that this phone's copy of a calendar's record was behind. */
const OVERTAKEN = ['not_found', 'feed_other_phone'];

const phoneTrouble = refusal(502, 'phone_calendar_failed', 'This phone’s calendar didn’t answer.');

interface PhoneSyncStatus {
  isOn: boolean;
  /** It is off because the person refused access, or took it back. */
  isRefused: boolean;
  /** Null until the phone has been asked. */
  offered: OfferedCalendar[] | null;
  problem?: string;
}

/** Keeps the phone's calendars and the person's households in step, both ways, one job at a time. */
export class PhoneCalendarSync {
  readonly state = createStore<PhoneSyncStatus>(() => ({ isOn: false, isRefused: false, offered: null }));
  private readonly inTurn = oneAtATime();
  /** The last snapshot that the server took of each calendar. */
  private readonly sent = new Map<string, string>();

  constructor(
    private readonly app: CalendarApp,
    private readonly visit: Pick<Visit, 'engine' | 'remembered'>,
    private readonly device: Pick<Device, 'clock' | 'newKey'>,
  ) {
    this.state.setState({ isOn: visit.remembered.getState()[IS_ON] === true });
  }

  /** Empty until the sync is first turned on. */
  get phoneId(): string {
    return String(this.visit.remembered.getState()[PHONE_ID] ?? '');
  }

  /** Asks for access. The calendars that the person chose before, on any phone, are then filled from this one. */
  async turnOn(): Promise<void> {
    const isAllowed = await this.app.askAccess();
    this.visit.remembered.setState({ [PHONE_ID]: this.phoneId || this.device.newKey() });
    this.setSwitch(isAllowed, !isAllowed);
    await this.run([() => this.bringIn(true), () => this.copyOut()]);
  }

  /** Removes our calendar from the phone, and this phone's calendars from Porchlight. */
  turnOff(): Promise<void> {
    this.setSwitch(false);
    return this.inTurn(async () => {
      for (const { householdId, id } of await this.feedsFilledHere())
        await this.visit.engine.submit(householdId, feedActions.delete, id);
      await removeOurCalendar(this.app, this.window());
    });
  }

  /** For when the session ends. The switch is remembered, in case the same person signs in again. */
  async clearPhone(): Promise<void> {
    if (!this.isOn()) return;
    this.state.setState({ isOn: false });
    await this.inTurn(() => removeOurCalendar(this.app, this.window()));
  }

  /** Brings a calendar into a household, or takes it over from another phone. It needs a connection. */
  choose(householdId: string, calendar: OfferedCalendar, choices: FeedChoices = {}): Promise<void> {
    return this.inTurn(() => this.send(householdId, calendar, choices));
  }

  syncBothWays(): Promise<void> {
    return this.run([() => this.bringIn(false), () => this.copyOut()]);
  }

  syncOut(): Promise<void> {
    return this.state.getState().problem ? this.syncBothWays() : this.run([() => this.copyOut()]);
  }

  async feedsFilledHere(): Promise<CalendarFeed[]> {
    return (await this.readEverywhere(calendarFeeds)).filter(
      ({ ownerId, filledBy }) => ownerId === this.visit.engine.userId && filledBy === this.phoneId,
    );
  }

  private readonly isOn = (): boolean => this.state.getState().isOn;

  private window(): DayWindow {
    return syncedWindow(this.device.clock.now());
  }

  private setSwitch(isOn: boolean, isRefused = false): void {
    this.visit.remembered.setState({ [IS_ON]: isOn });
    this.state.setState({ isOn, isRefused, offered: null, problem: undefined });
  }

  private async readEverywhere<R extends Row>(collection: Collection<R>): Promise<R[]> {
    return (await Promise.all(this.visit.engine.spaces.households().map((home) => home.read(collection)))).flat();
  }

  private run(steps: (() => Promise<void>)[]): Promise<void> {
    const checkAccess = async (): Promise<void> => {
      if (!(await this.app.hasAccess())) this.setSwitch(false, true);
    };
    return this.inTurn(async () => {
      this.state.setState({ problem: undefined });
      for (const step of [checkAccess, ...steps]) await this.attempt(step);
    });
  }

  /** One step's failure is noted, and doesn't stop the next. Being offline is no problem: a later run catches up. */
  private async attempt(step: () => Promise<void>): Promise<void> {
    try {
      if (this.isOn()) await step();
    } catch (error) {
      const { code, message } = error instanceof Refusal ? error : phoneTrouble();
      if (!(error instanceof Unreachable) && !OVERTAKEN.includes(code)) this.state.setState({ problem: message });
    }
  }

  private async copyOut(): Promise<void> {
    const { spaces, userId } = this.visit.engine;
    // Events that haven't arrived yet would be taken for deleted ones.
    if (!spaces.areWhole()) return;
    const window = this.window();
    const wanted = await occurrencesToCopy(this.app, await this.readEverywhere(events), userId, window);
    await fillOurCalendar(this.app, wanted, window, this.isOn);
  }

  private async bringIn(takesOver: boolean): Promise<void> {
    const offered = offeredCalendars(await this.app.list());
    this.state.setState({ offered });
    for (const feed of await this.readEverywhere(calendarFeeds)) {
      const calendar = offered.find(
        ({ key }) => feed.id === phoneFeedId(feed.householdId, this.visit.engine.userId, key),
      );
      if (calendar && (takesOver || mayFill(feed, this.phoneId, this.device.clock.now()))) {
        if (feed.filledBy !== this.phoneId) this.sent.delete(feed.id);
        await this.attempt(() => this.send(feed.householdId, calendar, takesOver ? {} : undefined));
      }
    }
  }

  private async send(householdId: string, calendar: OfferedCalendar, claiming?: FeedChoices): Promise<void> {
    const { engine } = this.visit;
    const feedId = phoneFeedId(householdId, engine.userId, calendar.key);
    const parts = await readSnapshot(this.app, calendar, this.window()).catch(() => {
      throw phoneTrouble(`“${calendar.name}” couldn’t be read from this phone.`);
    });
    const contents = JSON.stringify(parts);
    if (!claiming && this.sent.get(feedId) === contents) return;
    this.sent.delete(feedId);
    // A removal of this calendar may still be in the outbox, and must not arrive after it has been chosen again.
    if (claiming) await engine.refresh(householdId);
    const claim = claiming && { ...claiming, key: calendar.key, name: calendar.name };
    await new CalendarImports(engine, householdId).sendSnapshots(
      feedId,
      parts.map((part, index) => ({ ...part, phoneId: this.phoneId, claim: index === 0 ? claim : undefined })),
    );
    this.sent.set(feedId, contents);
  }
}
