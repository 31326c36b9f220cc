import { listenAs } from '../../test/support/listener';
import { serverPerFile } from '../../test/support/serverPerFile';

const server = serverPerFile();
const CARD = { store: 'Harvest Foods', code: '0036 0002 91452', format: 'ean13' };

it('shares a card unless told otherwise, and refuses a wrong check digit with the reason', async () => {
  const { admin, member, child } = await server.family();
  const { id } = await admin.post('loyalty-cards', { ...CARD, ownerId: member.id });
  expect(await member.list('loyalty-cards')).toMatchObject([
    { code: '0036000291452', ownerId: admin.id, shared: true },
  ]);
  for (const [method, path] of [
    ['POST', 'loyalty-cards'],
    ['PATCH', `loyalty-cards/${id}`],
  ]) {
    expect(await member.send(method, path, { ...CARD, code: '0036000291453' })).toMatchObject({
      status: 400,
      body: { error: { details: { code: expect.stringContaining('check digit') } } },
    });
  }
  expect((await child.send('GET', 'loyalty-cards')).status).toBe(403);
});

it('keeps a personal card from everyone else, and lets only its owner make a card personal', async () => {
  const { admin, member } = await server.family();
  const listener = await listenAs(admin);
  const { id } = await member.post('loyalty-cards', { ...CARD, shared: false });
  expect(await member.patch(`loyalty-cards/${id}`, { store: 'Gym' })).toMatchObject({ shared: false });
  expect((await admin.send('GET', `loyalty-cards/${id}`)).status).toBe(404);
  expect([await admin.list('loyalty-cards'), await listener.heard()]).toEqual([[], []]);
  await member.patch(`loyalty-cards/${id}`, { shared: true });
  expect((await admin.send('PATCH', `loyalty-cards/${id}`, { shared: false })).status).toBe(403);
});
