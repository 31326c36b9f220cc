import { serverPerFile } from '../../test/support/serverPerFile';

const server = serverPerFile();

it('stores one mood when two devices post at once, and hides it from a child without the module', async () => {
  const { admin, member, child } = await server.family();
  await Promise.all([4, 4].map((mood) => member.post('moods', { date: '2027-01-07', mood, note: 'Sunny 🌞' })));
  expect(await child.list('moods')).toMatchObject([
    { userId: member.id, date: '2027-01-07', mood: 4, note: 'Sunny 🌞' },
  ]);
  await admin.ok('PATCH', `members/${child.id}`, { allowedModules: ['calendar'] });
  expect((await child.send('POST', 'moods', { mood: 3 })).status).toBe(403);
  expect(JSON.stringify(await child.ok('GET', 'changes'))).not.toContain('Sunny');
});

it('takes a person’s moods with them when they leave', async () => {
  const { admin, member } = await server.family();
  await Promise.all([admin, member].map((who) => who.post('moods', { mood: 2 })));
  await member.ok('DELETE', `members/${member.id}`);
  expect(await admin.list('moods')).toMatchObject([{ userId: admin.id }]);
});
