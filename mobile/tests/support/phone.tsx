import { execFileSync } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import path from 'node:path';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { TestClock } from '../../../test/support/clock';
import { FakeSocket } from '../../../test/support/fakeSocket';
import { MemoryStore } from '../../../test/support/memoryStore';
import { Unreachable } from '../../src/api/transport';
import type { Device } from '../../src/device/device';
import { go } from '../../src/navigation/go';
import { Porchlight } from '../../src/Porchlight';
import { standInDisplay } from './standInDisplay';
import { standInNotifier } from './standInNotifier';
import { standInPhoneCalendar } from './standInPhoneCalendar';
import { standInPhotos } from './standInPhotos';
import { standInPrinter } from './standInPrinter';

const script = path.join(__dirname, '../../../test/samplePulls.ts');
const pulls = JSON.parse(
  execFileSync(process.execPath, ['--import', 'tsx', script], { encoding: 'utf8', maxBuffer: 2 ** 26 }),
);

/** The sample household's records, by collection name. */
export const sample = { ...pulls.own.changed, ...pulls.household.changed };

/** A phone whose server signs anyone in and sends the sample household, and then takes no changes. */
export function standInDevice(): Device & { store: MemoryStore; clock: TestClock } {
  let secret: string | null = null;
  async function call({ path: address }) {
    if (address === '/auth/login') return { token: 'token', user: sample.profiles[0] };
    if (address.includes('/changes')) return address.startsWith('/me') ? pulls.own : pulls.household;
    throw new Unreachable();
  }
  return {
    store: new MemoryStore(),
    secret: { read: async () => secret, write: async (value) => void (secret = value) },
    clock: new TestClock(),
    defaultServer: 'https://porchlight.example',
    connect: () => ({ call, openSocket: (events) => new FakeSocket(events) }),
    newKey: randomUUID,
    claimCache: async () => ({ standing: () => 'sole', release: () => undefined }),
    watchPresence: () => () => undefined,
    region: () => ({ timeZone: 'Europe/London', uses24Hours: true, isMonthFirst: false, firstWeekday: 0 }),
    copy: async () => undefined,
    notifier: standInNotifier(),
    phoneCalendar: standInPhoneCalendar(),
    printer: standInPrinter(),
    photos: standInPhotos(),
    display: standInDisplay(),
    chooseFile: async () => null,
    saveFile: async () => undefined,
  };
}

export async function press(name: string | RegExp, role = 'button') {
  const control = (await screen.findAllByRole(role, { name })).at(-1)!;
  await act(async () => fireEvent.press(control));
}

export const open = (name: string, params?: object) => act(async () => go(name as any, params));

/** The whole app, signed in and at Home. */
export async function startPhone(standIns: Partial<Device> = {}) {
  const device = Object.assign(standInDevice(), standIns);
  render(<Porchlight device={device} />);
  fireEvent.changeText(await screen.findByLabelText('Email'), 'someone@example.com');
  fireEvent.changeText(screen.getByLabelText('Password'), 'anything');
  await press('Sign in');
  await press(/Lantern Lane/);
  await screen.findByText('Hello, Priya');
  const queued = () =>
    [...device.store.values].filter(([key]) => key.includes('/outbox/')).map(([, text]) => JSON.parse(text));
  return { device, queued };
}
