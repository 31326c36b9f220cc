import { parcelActions } from '../src/parcels/actions';
import { CARRIERS } from '../src/parcels/carrierList';
import { carrierIdFor, searchCarriers, suggestCarrier, trackingPage } from '../src/parcels/carriers';
import { PARCEL_LIMITS } from '../src/parcels/parcel';
import { withReport } from '../src/parcels/progress';
import { stageOf, type Stage } from '../src/parcels/stages';
import { testHousehold } from './support/household';

const at = (time: string) => `2027-01-07T${time}:00.000Z`;
const report = (status: Stage, ...events: [time: string, text: string][]) => ({
  status,
  events: events.map(([time, text]) => ({ at: at(time), text, location: null })),
});

async function homeWithParcel(fields: object = {}) {
  const home = testHousehold();
  const parcel = await home.run(parcelActions.create, { label: 'Boots', trackingNo: 'X1', ...fields });
  const set = (status: Stage, time: string, tappedAt?: string) => {
    home.now = at(time);
    return home.run(parcelActions.setStatus, parcel.id, { status, at: tappedAt && at(tappedAt) });
  };
  return { parcel, set };
}

describe('carriers', () => {
  it.each([
    ['rb 1234 5678 5gb', 'royal_mail'],
    ['RB123456785AU', 'australia_post'],
    ['1Z 5R8 939 03 5756 7127', 'ups'],
    ['9400 1112 0620 6406 2607 87', 'usps'],
    ['420787459400111206206406260787', 'usps'],
    ['9611020987654312345672', 'fedex'],
    ['JJD0002257639032011', 'yodel'],
    ['JJD0099999999', 'dhl'],
    ['3SABCD1234567', 'postnl'],
    ['986578788855', undefined],
  ])('take %s to be %s’s', (number, carrier) => expect(suggestCarrier(number)).toBe(carrier));

  it.each([
    ['Tracking no.: rb 1234 5678 5gb.', 'RB123456785GB', 'royal_mail'],
    ['(RB123456785GB),', 'RB123456785GB', 'royal_mail'],
    ['#1Z-999-AA1-01-2345-6784', '1Z999AA10123456784', 'ups'],
    ['LW-55031', 'LW-55031', 'other'],
  ])('find the number in “%s”', async (pasted, trackingNo, carrier) =>
    expect((await homeWithParcel({ trackingNo: pasted })).parcel).toMatchObject({ trackingNo, carrier }),
  );

  it('are each known by name, and have a page that carries the number as text', () => {
    expect(CARRIERS.length).toBeGreaterThanOrEqual(25);
    for (const { id, name } of CARRIERS) {
      expect(carrierIdFor(name)).toBe(id);
      expect(trackingPage({ carrier: id, trackingNo: 'A/1' })).toMatch(/^https:\/\/[^/]+\/.*A%2F1/);
    }
  });

  it.each([
    ['hermes', ['Evri']],
    ['royalmail', ['Royal Mail']],
    ['CANADA', ['Canada Post', 'Purolator']],
  ])('are found by searching for %s', (query, names) => {
    expect(searchCarriers(query).map(({ name }) => name)).toEqual(names);
  });
});

it('tidies a pasted number, and works out its carrier if none is named', async () => {
  expect((await homeWithParcel({ trackingNo: ' rb 1234\u200b5678 5gb\n' })).parcel).toMatchObject({
    trackingNo: 'RB123456785GB',
    carrier: 'royal_mail',
    status: 'registered',
    events: [],
    lastCheckedAt: null,
  });
  expect((await homeWithParcel()).parcel.carrier).toBe('other');
  expect((await homeWithParcel({ carrier: 'Island Vans' })).parcel.carrier).toBe('Island Vans');
  await expect(homeWithParcel({ trackingNo: 'https://post.example/?n=1' })).rejects.toThrow(/not a link/);
});

describe('a carrier’s report', () => {
  it('adds each event once, in order, however it is repeated or cut short', async () => {
    const { parcel } = await homeWithParcel();
    const first = withReport(
      parcel,
      report('in_transit', ['09:00', 'Hub'], ['08:00', 'Sent'], ['09:00', 'Hub']),
      at('10:00'),
    );
    const second = withReport(first, report('in_transit', ['11:00', 'Hub'], ['09:00', 'Hub']), at('12:00'));
    expect(second.events.map((event) => event.at)).toEqual(['08:00', '09:00', '11:00'].map(at));
  });

  it('keeps only the newest of very many events', async () => {
    const { parcel } = await homeWithParcel();
    const events = Array.from({ length: 250 }, (_, n) => ({
      at: new Date(n * 1000).toISOString(),
      text: `${n}`,
      location: null,
    }));
    const once = withReport(parcel, { status: 'in_transit', events }, at('10:00'));
    expect([once.events.length, once.events.at(-1)?.text]).toEqual([PARCEL_LIMITS.events, '249']);
    expect(withReport(once, { status: 'in_transit', events }, at('10:00'))).toEqual(once);
  });

  it.each([
    ['ready_to_collect', 'At the corner shop', 'out_for_delivery'],
    ['delivered', 'Ready to collect', 'out_for_delivery'],
    ['delivered', 'Delivered to locker - available for pickup', 'out_for_delivery'],
    ['delivered', 'Awaiting collection', 'out_for_delivery'],
    ['delivered', 'Collected from the locker', 'delivered'],
  ] as const)('of %s with “%s” leaves a parcel %s', async (said, text, status) => {
    const { parcel } = await homeWithParcel();
    expect(withReport(parcel, report(said, ['09:00', text]), at('10:00'))).toMatchObject({
      status,
      readyToCollect: status !== 'delivered',
    });
  });

  it('doesn’t undo a status set by hand with older news', async () => {
    const { set } = await homeWithParcel();
    const stale = report('out_for_delivery', ['11:00', 'On the van']);
    expect(withReport(await set('delivered', '12:00'), stale, at('13:00')).status).toBe('delivered');
  });

  it('moves a parcel on from a status set by hand, but not again once someone has disputed it', async () => {
    const { set } = await homeWithParcel();
    const delivered = report('delivered', ['11:00', 'Left in the porch']);
    expect(withReport(await set('in_transit', '12:00'), delivered, at('13:00')).status).toBe('delivered');
    const disputed = { ...(await set('exception', '14:00')), reportedStage: 'delivered' as const };
    expect(withReport(disputed, delivered, at('15:00')).status).toBe('exception');
    expect(withReport(disputed, report('delivered', ['16:00', 'Found next door']), at('17:00')).status).toBe(
      'delivered',
    );
  });
});

it('notes a status that waited offline without sending the parcel back, and still takes a correction', async () => {
  const { set } = await homeWithParcel();
  await set('delivered', '14:00');
  const late = await set('in_transit', '14:01', '11:00');
  expect([late.status, late.events.map(({ text }) => text)]).toEqual(['delivered', ['In transit', 'Delivered']]);
  expect(stageOf(await set('ready_to_collect', '14:02', '13:59'))).toBe('ready_to_collect');
});
