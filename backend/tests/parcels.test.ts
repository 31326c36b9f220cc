import { parcels, type Parcel } from '@porchlight/domain/parcels/parcel';
import { DAY, HOUR, MINUTE } from '@porchlight/domain/time/zones';
import type { RecordingGateway } from '../../dev/recordingGateway';
import { TestClock } from '../../test/support/clock';
import { listenAs } from '../../test/support/listener';
import { scriptedTracker, type Journey } from '../../test/support/scriptedTracker';
import { startServer, type ServerOptions, type TestServer } from '../../test/support/server';
import { pollParcels } from '../src/jobs/pollParcels';
import { sendNotices } from '../src/jobs/sendNotices';
import { tableOf } from '../src/models/tables';
import type { Shipment } from '../src/services/parcels/carrierTracker';

const JOURNEY: Journey = [
  [0, 'registered', 'Label made'],
  [1, 'in_transit', 'At the hub', 'Rugby'],
  [3, 'in_transit', 'At the depot', 'Bristol'],
  [5, 'out_for_delivery', 'Out for delivery'],
  [7, 'exception', 'Nobody was in'],
  [9, 'ready_to_collect', 'At the corner shop'],
  [12, 'delivered', 'Collected'],
];

const running: TestServer[] = [];
afterEach(async () => {
  for (const server of running.splice(0).reverse()) await server.stop();
});

async function start(options: ServerOptions) {
  running.push(await startServer(options));
  return running.at(-1)!;
}

/** `meanwhile` runs while the carrier is being asked. */
async function trackedHome(meanwhile?: (shipment: Shipment) => unknown) {
  const clock = new TestClock();
  const tracker = scriptedTracker(clock, ({ trackingNo }) => (trackingNo === 'UNKNOWN' ? undefined : JOURNEY));
  const track = async (shipment: Shipment) => {
    await meanwhile?.(shipment);
    return tracker.track(shipment);
  };
  const server = await start({ clock, tracker: { track } });
  const family = await server.family();
  return {
    ...family,
    server,
    tracker,
    add: (fields = {}) =>
      family.admin.post<Parcel>('parcels', { label: 'Boots', carrier: 'evri', trackingNo: 'SECRET1', ...fields }),
    read: async ({ id }: Parcel) => (await family.admin.ok<{ record: Parcel }>('GET', `parcels/${id}`)).record,
    async pollAfter(span: number) {
      clock.advance(span);
      await pollParcels(server.backend);
    },
    async toldTo({ id }: { id: string }) {
      await sendNotices(server.backend);
      return (server.backend.push as RecordingGateway).sent
        .filter(({ userId }) => userId === id)
        .map(({ body }) => body);
    },
  };
}

it('follows a parcel from its label until a week after it is collected', async () => {
  const { admin, member, child, tracker, add, read, pollAfter, toldTo } = await trackedHome();
  const parcel = await add();
  const listener = await listenAs(member);
  await pollAfter(0);
  await pollAfter(2 * HOUR - MINUTE);
  expect(tracker.asked).toEqual([{ carrier: 'evri', trackingNo: 'SECRET1', addedAt: parcel.createdAt }]);
  await listener.heard();

  const statuses: string[] = [];
  for (const span of [MINUTE, ...Array(5).fill(2 * HOUR)]) {
    await pollAfter(span);
    statuses.push((await read(parcel)).status);
    expect((await listener.heard()).filter(({ type }) => type === 'parcel.updated')).toMatchObject([{ id: parcel.id }]);
  }
  expect(statuses).toEqual([
    'in_transit',
    'in_transit',
    'out_for_delivery',
    'exception',
    'out_for_delivery',
    'delivered',
  ]);

  await pollAfter(7 * DAY - 2 * HOUR);
  expect(tracker.asked).toHaveLength(8);
  await pollAfter(2 * HOUR);
  await pollAfter(DAY);
  expect(tracker.asked).toHaveLength(8);
  expect(await read(parcel)).toMatchObject({
    events: JOURNEY.map(([, , text, location = null]) => ({ text, location })),
    lastCheckedAt: '2027-01-14T20:00:00.000Z',
    nextCheckAt: null,
  });
  const stages = [
    'In transit · At the hub',
    'Out for delivery',
    'Needs attention · Nobody was in',
    'Ready to collect · At the corner shop',
    'Delivered · Collected',
  ];
  expect([await toldTo(admin), await toldTo(member), await toldTo(child)]).toEqual([stages, stages, []]);

  await member.post(`parcels/${parcel.id}/set-status`, { status: 'exception' });
  await pollAfter(0);
  expect([tracker.asked.length, (await read(parcel)).status]).toEqual([9, 'exception']);
});

it('leaves a parcel as it was while its carrier is unreachable or doesn’t know it, and logs no number', async () => {
  const { server, tracker, add, read, pollAfter } = await trackedHome();
  const [stuck, moving, unknown] = [await add(), await add({ carrier: 'ups' }), await add({ trackingNo: 'unknown' })];
  await pollAfter(0);
  tracker.down.add('evri');
  await pollAfter(2 * HOUR);
  expect(await read(stuck)).toMatchObject({ status: 'registered', lastCheckedAt: stuck.createdAt });
  expect(await read(moving)).toMatchObject({ status: 'in_transit' });
  tracker.down.clear();
  await pollAfter(2 * HOUR);
  expect(await read(stuck)).toMatchObject({ status: 'in_transit' });
  expect(await read(unknown)).toMatchObject({ status: 'registered', lastCheckedAt: null });
  expect(server.logged.join()).toContain(stuck.id);
  expect(server.logged.join()).not.toMatch(/SECRET1|Boots/);
});

it('checks other carriers’ parcels while one carrier hangs', async () => {
  let release = () => {};
  const otherCarrierAsked = new Promise<void>((resolve) => (release = resolve));
  const { tracker, add, pollAfter } = await trackedHome(({ carrier }) =>
    carrier === 'evri' ? otherCarrierAsked : release(),
  );
  for (const carrier of [...Array(12).fill('evri'), 'ups']) await add({ carrier });
  await pollAfter(0);
  expect(tracker.asked).toHaveLength(13);
});

it('asks about each parcel once when two servers poll together', async () => {
  const { server, tracker, add } = await trackedHome();
  const second = await start({ clock: server.clock, tracker, settings: { DATABASE_URL: server.databaseUrl } });
  const numbers = [...'ABCDEFGHIJ'];
  for (const trackingNo of numbers) await add({ trackingNo });
  await Promise.all([pollParcels(server.backend), pollParcels(second.backend)]);
  expect(tracker.asked.map(({ trackingNo }) => trackingNo).sort()).toEqual(numbers);
});

it('forgets what was said of a mistyped number, even an answer that was on its way', async () => {
  const meanwhile = jest.fn();
  const { admin, tracker, add, read, pollAfter } = await trackedHome(meanwhile);
  const parcel = await add();
  await pollAfter(2 * HOUR);
  meanwhile.mockImplementationOnce(() => admin.patch(`parcels/${parcel.id}`, { trackingNo: 'unknown' }));
  await pollAfter(2 * HOUR);
  expect(await read(parcel)).toMatchObject({ status: 'registered', events: [], lastCheckedAt: null });
  expect(tracker.asked.map(({ trackingNo }) => trackingNo)).toContain('UNKNOWN');
});

it('stores nothing for a household that was deleted during a check', async () => {
  const home = await trackedHome(() => home.admin.ok('DELETE', `/households/${home.admin.householdId}`));
  await home.add();
  await home.pollAfter(2 * HOUR);
  expect([await home.server.backend.storage.find(tableOf(parcels), {}), await home.toldTo(home.member)]).toEqual([
    [],
    [],
  ]);
  expect(home.server.logged.join()).not.toContain('couldn’t be checked');
});

it('takes a status by hand from anyone who may see parcels, tells the others once, and claims no check', async () => {
  const server = await start({ tracker: null });
  const { admin, member, child } = await server.family();
  const { id } = await admin.post('parcels', {
    label: 'Boots',
    carrier: 'Royal Mail',
    trackingNo: '1',
    status: 'delivered',
  });
  const arrive = () => child.send('POST', `parcels/${id}/set-status`, { status: 'delivered' });
  expect((await arrive()).status).toBe(403);
  await admin.ok('PATCH', `members/${child.id}`, { allowedModules: ['parcels'] });
  await arrive();
  await arrive();
  await pollParcels(server.backend);
  await sendNotices(server.backend);
  expect(await member.list('parcels')).toMatchObject([
    { carrier: 'royal_mail', status: 'delivered', events: [{ text: 'Delivered', by: child.id }], lastCheckedAt: null },
  ]);
  const { sent } = server.backend.push as RecordingGateway;
  expect(sent.map(({ userId }) => userId).sort()).toEqual([admin.id, member.id].sort());
  expect(sent[0]).toMatchObject({
    title: 'Boots',
    body: 'Delivered · set by Cleo',
    link: { page: 'Parcel', params: { id } },
  });
  expect((await admin.send('POST', `parcels/${id}/set-status`, { status: 'lost' })).status).toBe(400);
  expect(await admin.ok('GET', '/me/parcel-tracking')).toEqual({ automatic: false });
});
