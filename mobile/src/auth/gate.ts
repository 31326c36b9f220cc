import { signedInReply } from '@porchlight/domain/account/credentials';
import { events } from '@porchlight/domain/calendar/event';
import { tasks } from '@porchlight/domain/tasks/task';
import { z } from 'zod';
import { createStore } from 'zustand/vanilla';
import type { Device } from '../device/device';
import { CACHE_KEYS, OUTBOX_KEYS, SyncEngine, type EngineOptions } from '../offline/engine';
import type { KeyValue } from '../offline/ports';
import { LAST_HOUSEHOLD, openRemembered, type Remembered } from '../offline/remembered';
import { erase, oneAtATime, readJson, within } from '../offline/stored';

const PEOPLE_KEYS = 'people/';
const SERVER_KEY = 'server';
/** Home is drawn once, with its lists, unless they take longer than this to read. */
const WAIT_FOR_HOME_MS = 60;

const accountSchema = signedInReply.extend({ server: z.string(), hasLapsed: z.boolean().optional() });
export type Account = z.output<typeof accountSchema>;

/** All that belongs to the person who is signed in. */
export interface Visit {
  account: Account;
  engine: SyncEngine;
  remembered: Remembered;
  /** Their part of the device's storage, which signing out erases. */
  store: KeyValue;
}

type GateState =
  | { phase: 'opening' }
  /** `lapsed` is whoever's session the server ended. Their unsent changes are still here. */
  | { phase: 'outside'; lapsed?: Account }
  | { phase: 'inside'; visit: Visit };

/** Who is signed in on this device. */
export class Gate {
  readonly state = createStore<GateState>(() => ({ phase: 'opening' }));
  /** The server that a family who run their own have pointed this phone at. */
  readonly chosenServer = createStore<string | null>(() => null);
  /** Deleting an account signs out here just as the server ends the session. */
  private readonly inTurn = oneAtATime();
  private endVisit: (() => void) | undefined;

  constructor(
    private readonly device: Device,
    private readonly onRefused: EngineOptions['onRefused'],
  ) {}

  /** Takes up the stored session, without the network. */
  async open(): Promise<void> {
    const [account, [server]] = await Promise.all([this.storedAccount(), this.device.store.getMany([SERVER_KEY])]);
    this.chosenServer.setState(server ?? null);
    if (account && !account.hasLapsed) await this.begin(account);
    else this.leave(account);
  }

  /** Null goes back to the server that the app was built for. */
  async chooseServer(server: string | null): Promise<void> {
    const { store } = this.device;
    await (server === null ? store.removeMany([SERVER_KEY]) : store.set(SERVER_KEY, server));
    this.chosenServer.setState(server);
  }

  /** Keeps a session that the server has just granted. */
  async admit(account: Account): Promise<void> {
    const { store, secret } = this.device;
    // Anyone else who was here keeps only their unsent changes.
    const others = (await store.keys(PEOPLE_KEYS)).filter((key) => !key.startsWith(PEOPLE_KEYS + account.user.id));
    await store.removeMany(others.filter((key) => !key.includes(`/${OUTBOX_KEYS}`)));
    await secret.write(JSON.stringify(account));
    await this.begin(account);
  }

  /** Clears the device, whether or not the server can be told. */
  async signOut({ account, engine }: Visit): Promise<void> {
    this.endVisit?.();
    const cleared = this.inTurn(async () => {
      await erase(this.device.store, `${PEOPLE_KEYS}${account.user.id}/`);
      await this.device.secret.write(null);
      this.leave();
    });
    // Last, or another tab would hear it from the server first, and keep the account as one that had lapsed.
    await cleared.finally(() => void engine.call({ method: 'post', path: '/auth/logout' }).catch(() => undefined));
  }

  close(): void {
    this.endVisit?.();
  }

  private async storedAccount(): Promise<Account | undefined> {
    return readJson(accountSchema, await this.device.secret.read());
  }

  /** The session may have been ended because this device was lost, so it must show nothing when reopened offline. */
  private async lapse(account: Account): Promise<void> {
    const { store, secret } = this.device;
    if ((await this.storedAccount())?.token !== account.token) return;
    this.endVisit?.();
    await Promise.allSettled([
      secret.write(JSON.stringify({ ...account, hasLapsed: true })),
      erase(store, `${PEOPLE_KEYS}${account.user.id}/${CACHE_KEYS}`),
    ]);
    this.leave(account);
  }

  private leave(lapsed?: Account): void {
    this.endVisit?.();
    this.state.setState({ phase: 'outside', lapsed }, true);
    this.device.eraseSavedFiles?.();
  }

  private async begin(account: Account): Promise<void> {
    this.endVisit?.();
    const { device, onRefused } = this;
    const userId = account.user.id;
    const own = within(device.store, `${PEOPLE_KEYS}${userId}/`);
    let isOver = false;
    // Work still in flight at sign-out must not put anything back.
    const store: KeyValue = {
      ...own,
      set: (key, value) => (isOver ? Promise.reject(new Error('Signed out.')) : own.set(key, value)),
    };
    const claim = await device.claimCache(userId);
    const transport = device.connect(account.server, account.token);
    const engine = new SyncEngine({
      userId,
      store,
      claim,
      transport,
      clock: device.clock,
      newKey: device.newKey,
      onRefused,
    });
    const [remembered] = await Promise.all([openRemembered(within(store, 'remembered/')), engine.open()]);
    const home = engine.spaces.get(String(remembered.getState()[LAST_HOUSEHOLD]));
    await Promise.race([
      Promise.all([home?.read(tasks), home?.read(events)]),
      new Promise<void>((resolve) => device.clock.after(WAIT_FOR_HOME_MS, resolve)),
    ]);

    this.endVisit?.();
    const stops = [
      device.watchPresence({ onReturn: () => void engine.wake(), onNetworkLost: () => engine.noteNetworkLost() }),
      engine.health.subscribe(
        ({ isSignedOut }) =>
          isSignedOut && void engine.outbox.stored().then(() => this.inTurn(() => this.lapse(account))),
      ),
      () => engine.stop(),
      () => claim.release(),
    ];
    this.endVisit = () => {
      isOver = true;
      stops.splice(0).forEach((stop) => stop());
    };
    this.state.setState({ phase: 'inside', visit: { account, engine, remembered, store } }, true);
    void engine.wake();
  }
}
