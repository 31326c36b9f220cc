import { once } from 'node:events';
import { createServer, type ServerResponse } from 'node:http';
import type { AddressInfo } from 'node:net';
import { json } from 'node:stream/consumers';
import { startServer } from '../../test/support/server';
import { pollParcels } from '../src/jobs/pollParcels';
import { trackerAt } from '../src/services/parcels/carrierTracker';

const SHIPMENT = { carrier: 'ups', trackingNo: '1Z5R89390357567127', addedAt: '2027-01-07T10:00:00.000Z' };
const EVENT = { at: '2027-01-07T09:30:00+01:00', text: ' Left the\nhub ' };

let answer: (response: ServerResponse) => unknown;
let asked: object;
let url: string;
const service = createServer(async (request, response) => {
  asked = {
    method: request.method,
    url: request.url,
    authorization: request.headers.authorization,
    body: await json(request),
  };
  answer(response);
});
const saying =
  (body: unknown, status = 200) =>
  (response: ServerResponse) =>
    response.writeHead(status, { Location: '/track' }).end(typeof body === 'string' ? body : JSON.stringify(body));

beforeAll(async () => {
  await once(service.listen(0, '127.0.0.1'), 'listening');
  url = `http://home:hunter2@127.0.0.1:${(service.address() as AddressInfo).port}/track`;
});
afterAll(() => void service.close().closeAllConnections());

it('posts the documented request to PARCEL_TRACKER_URL, stores the reply, and never logs the address', async () => {
  const server = await startServer({ settings: { PARCEL_TRACKER_URL: url } });
  try {
    const admin = await (await server.person()).found('Home', 'UTC');
    await admin.post('parcels', { label: 'Boots', trackingNo: SHIPMENT.trackingNo });
    for (answer of [saying('Broken', 500), saying({ status: 'in_transit', events: [EVENT], eta: 'soon' })]) {
      await pollParcels(server.backend);
      server.clock.set('2027-01-07T12:00:00Z');
    }
    expect(asked).toEqual({
      method: 'POST',
      url: '/track',
      authorization: `Basic ${btoa('home:hunter2')}`,
      body: SHIPMENT,
    });
    expect(await admin.list('parcels')).toMatchObject([
      {
        status: 'in_transit',
        events: [{ at: '2027-01-07T08:30:00.000Z', text: 'Left the hub', location: null }],
        lastCheckedAt: '2027-01-07T12:00:00.000Z',
      },
    ]);
    expect(await admin.ok('GET', '/me/parcel-tracking')).toEqual({ automatic: true });
    expect(server.logged.join()).toContain('couldn’t be checked');
    expect(server.logged.join()).not.toMatch(/hunter2|1Z5R/);
  } finally {
    await server.stop();
  }
});

it.each([
  ['status', saying('Who are you?', 401), { status: 401 }],
  ['field', saying({ status: 'in_transit', events: [{ ...EVENT, at: 'Tuesday' }] }), { field: 'events.0.at' }],
])('logs the %s that was wrong with a reply, and none of its words', async (_what, reply, fault) => {
  const server = await startServer({ settings: { PARCEL_TRACKER_URL: url } });
  try {
    const admin = await (await server.person()).found('Home', 'UTC');
    await admin.post('parcels', { label: 'Boots', trackingNo: SHIPMENT.trackingNo });
    answer = reply;
    await pollParcels(server.backend);
    expect(server.logged.map((line) => JSON.parse(line))).toMatchObject([{ fault }]);
    expect(server.logged.join()).not.toMatch(/Who are you|Tuesday/);
  } finally {
    await server.stop();
  }
});

it('takes null for no events', async () => {
  answer = saying({ status: 'registered', events: null });
  expect(await trackerAt(url).track(SHIPMENT)).toEqual({ status: 'registered', events: [] });
});

it('takes a 404 to mean that the number isn’t known', async () => {
  answer = saying('', 404);
  expect(await trackerAt(url).track(SHIPMENT)).toBeNull();
});

it('shortens an event that is too long rather than lose it', async () => {
  answer = saying({ status: 'exception', events: [{ ...EVENT, text: 'x'.repeat(999), location: 'y'.repeat(999) }] });
  const [{ text, location }] = (await trackerAt(url).track(SHIPMENT))!.events;
  expect([text.length, location?.length]).toEqual([300, 120]);
});

it.each([
  ['a web page', saying('<html></html>')],
  ['a redirect', saying({ status: 'delivered' }, 307)],
  ['an unknown status', saying({ status: 'teleported' })],
  ['a time with no offset', saying({ status: 'in_transit', events: [{ ...EVENT, at: '2027-01-07T09:30:00' }] })],
  ['text that can’t be stored', saying({ status: 'in_transit', events: [{ ...EVENT, text: 'a\0b' }] })],
  ['over a megabyte', saying({ status: 'in_transit', padding: 'x'.repeat(2 ** 20) })],
  ['a dropped connection', (response: ServerResponse) => response.destroy()],
])('rejects %s', async (_name, reply) => {
  answer = reply;
  await expect(trackerAt(url).track(SHIPMENT)).rejects.toThrow();
});

it('gives up on a service that doesn’t answer in time', async () => {
  const limit = new AbortController();
  answer = () => limit.abort();
  await expect(trackerAt(url, () => limit.signal).track(SHIPMENT)).rejects.toMatchObject({ code: 'ERR_CANCELED' });
});
