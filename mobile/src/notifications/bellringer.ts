import { profiles } from '@porchlight/domain/account/profile';
import { notices } from '@porchlight/domain/alerts/notice';
import { planReminders } from '@porchlight/domain/alerts/planner';
import { entryOf, sameValue } from '@porchlight/domain/core/lists';
import { HOUR, MINUTE } from '@porchlight/domain/time/zones';
import type { Visit } from '../auth/gate';
import type { Device } from '../device/device';
import type { NotifyPermission } from '../device/notifier/port';
import { oneAtATime } from '../offline/stored';
import { Dates } from '../state/dates';
import { showNewNotices } from './noticeAlerts';
import { matchPlan, type Trace } from './reconciler';
import { readPlanInputs, spaceViews } from './spaceViews';

/** Names of what the device remembers. */
export const PERMISSION = 'alerts.permission';
export const HAS_ASKED = 'alerts.hasAsked';
const TRACES = 'alerts.traces';

/** Planning waits until the first screen, or the result of a tap, has been drawn. */
const AFTER_START_MS = 1000;
const AFTER_CHANGE_MS = 300;

/** Keeps the device's notifications in step with one person's records. */
export class Bellringer {
  private readonly inTurn = oneAtATime();
  private plannedFrom: unknown[] = [];
  /** When the oldest change that no plan has yet taken in was noticed. */
  private changedAt: number | undefined;
  private traces: Trace[] | undefined;
  private cancelWait: (() => void) | undefined;
  private cancelTopUp: (() => void) | undefined;
  private asking: Promise<void> | undefined;
  private isWatching = false;
  private isOver = false;

  constructor(
    private readonly device: Pick<Device, 'notifier' | 'clock' | 'region' | 'watchPresence'>,
    readonly visit: Visit,
  ) {}

  /** Follows each change and each return to the app, until the function returned is called. */
  watch(): () => void {
    const { spaces } = this.visit.engine;
    let heard: unknown = false;
    const onChange = (): void => {
      this.planSoon();
      const latest = spaces.own.cache.isWhole && spaces.own.peek(notices);
      if (latest !== heard) this.tellNews().catch(console.error);
      heard = latest;
    };
    this.isWatching = true;
    this.planSoon(AFTER_START_MS);
    onChange();
    const stops = [
      spaces.subscribe(onChange),
      this.device.watchPresence({ onReturn: () => this.planAfresh(), onNetworkLost: () => undefined }),
    ];
    return () => {
      this.isWatching = false;
      stops.forEach((stop) => stop());
      this.endWait();
      this.cancelTopUp?.();
    };
  }

  /** Does it all now, whether or not a record has changed. */
  async catchUp(): Promise<void> {
    this.plannedFrom = [];
    await Promise.all([this.tellNews(), this.plan()]);
  }

  async askPermission(): Promise<void> {
    await this.device.notifier.askPermission();
    await this.notePermission();
    this.visit.remembered.setState({ [HAS_ASKED]: true });
    await this.catchUp();
  }

  /** For when alarms may now be exact: those already booked would stay inexact. */
  async rebookAll(): Promise<void> {
    const { notifier } = this.device;
    await this.inTurn(async () => Promise.all((await notifier.booked()).map(({ key }) => notifier.unbook(key))));
    await this.catchUp();
  }

  /** For signing out. It comes after any work in hand, which could otherwise book something back. */
  async silence(): Promise<void> {
    this.isOver = true;
    await this.inTurn(() => this.device.notifier.clear());
  }

  private planAfresh(): void {
    this.plannedFrom = [];
    this.planSoon();
  }

  private planSoon(delay = AFTER_CHANGE_MS): void {
    const { clock } = this.device;
    this.changedAt ??= clock.now();
    this.cancelWait ??= clock.after(delay, () => void this.plan().catch(console.error));
  }

  private endWait(): void {
    this.cancelWait?.();
    this.cancelWait = undefined;
  }

  private topUpIn(delay: number): void {
    this.cancelTopUp?.();
    if (this.isWatching) this.cancelTopUp = this.device.clock.after(delay, () => this.planAfresh());
  }

  private tellNews(): Promise<void> {
    return this.inTurn(async () => {
      if (!this.isOver && (await showNewNotices(this.device.notifier, this.visit)) > 0)
        this.askOnce(await this.notePermission());
    });
  }

  private plan(): Promise<void> {
    const { notifier, clock, region } = this.device;
    const { engine, remembered } = this.visit;
    this.endWait();
    return this.inTurn(async () => {
      // A plan from half a copy would cancel reminders that still stand.
      if (this.isOver || !engine.spaces.areWhole()) return;
      const since = this.changedAt ?? clock.now();
      this.changedAt = undefined;
      const inputs = await readPlanInputs(engine);
      const { plannedFrom } = this;
      if (inputs.length === plannedFrom.length && inputs.every((list, index) => list === plannedFrom[index])) return;
      // Unless this succeeds, and says otherwise.
      this.topUpIn(MINUTE);

      const permission = await this.notePermission();
      const dates = new Dates(clock.now(), region());
      const { now, zone } = dates;
      const muted = engine.spaces.own.peek(profiles)?.[0]?.prefs.mutedAlerts ?? [];
      const writeTime = (time: string): string => dates.clock(time);
      const plan = planReminders(spaceViews(engine), { now, zone, writeTime, muted, cap: notifier.cap });
      if (plan.ahead.length > 0) this.askOnce(permission);
      if (permission === 'granted' || notifier.banners) {
        const traces = this.traces ?? ((remembered.getState()[TRACES] ?? []) as Trace[]);
        this.traces = await matchPlan(notifier, plan, { clock, zone, since, traces });
        // A page's bookings end with it, and their traces would later pass for reminders that had rung.
        if (!notifier.banners && !sameValue(this.traces, traces)) remembered.setState({ [TRACES]: this.traces });
      }
      this.plannedFrom = inputs;
      this.topUpIn(Math.min(HOUR, (plan.ahead[0]?.at ?? Infinity) - now + MINUTE));
    });
  }

  private async notePermission(): Promise<NotifyPermission> {
    const permission = await this.device.notifier.permission();
    this.visit.remembered.setState({ [PERMISSION]: permission });
    return permission;
  }

  /** Nothing waits for the answer, which in a browser may never come. */
  private askOnce(permission: NotifyPermission): void {
    if (permission === 'askable' && this.isWatching && !this.visit.remembered.getState()[HAS_ASKED])
      this.asking ??= this.askPermission().catch(console.error);
  }
}

const ringers = new WeakMap<Visit, Bellringer>();

export function bellringerFor(device: Device, visit: Visit): Bellringer {
  return entryOf(ringers, visit, () => new Bellringer(device, visit));
}
