import { events } from '@porchlight/domain/calendar/event';
import { simulate } from './simulation/simulate';
import { openStage, type Sabotage } from './simulation/stage';

async function runSeeds(count: number, sabotage?: Sabotage) {
  const stage = await openStage(sabotage);
  try {
    for (let seed = 0; seed < count; seed += 1) await simulate(stage, seed);
    return 'all held';
  } finally {
    await stage.server.stop();
  }
}

jest.setTimeout(600_000);
afterEach(() => jest.restoreAllMocks());

it('loses, doubles and leaks nothing, whatever goes wrong', () => expect(runSeeds(80)).resolves.toBe('all held'));

const withSameStamps = (edit) =>
  edit.rows?.[0].stamp ? { ...edit, rows: edit.rows.map((row) => ({ ...row, stamp: 'same' })) } : edit;

it.each<[string, Sabotage, RegExp]>([
  ['receipts', { serverWrites: (edits) => edits.filter(({ table }) => table.name !== 'receipts') }, /twice/],
  ['the versions’ stamps', { serverWrites: (edits) => edits.map(withSameStamps) }, /differ|leaked/],
  ['resets', { replies: (body) => ({ ...body, reset: false }) }, /differ|never settled/],
  ['removals', { replies: (body) => ({ ...body, removed: {} }) }, /differ|never settled/],
  ['the stored outbox', { deviceWrites: (key, value) => (key.startsWith('outbox') ? undefined : value) }, /lost/],
  [
    'the manifest’s list of settled changes',
    { deviceWrites: (_key, value) => value.replace(/"settled":\[.*?\]/, '"settled":[]') },
    /twice/,
  ],
])('notices the loss of %s', (_guard, sabotage, complaint) =>
  expect(runSeeds(300, sabotage)).rejects.toThrow(complaint),
);

it('notices when the read rule forgets personal events', async () => {
  jest.spyOn(events, 'privateTo').mockReturnValue(null as never);
  await expect(runSeeds(300)).rejects.toThrow(/leaked/);
});
