import { serverPerFile } from '../../test/support/serverPerFile';

const server = serverPerFile();

it('lets everyone see the bins, and only administrators change them', async () => {
  const { admin, member, child } = await server.family();
  const { id } = await admin.post('bin-types', { name: 'Paper' });
  const move = { date: '2027-01-14', to: null };
  await admin.post(`bin-types/${id}/move`, move);
  for (const person of [member, child]) {
    const tries = await Promise.all([
      person.send('POST', 'bin-types', { name: 'Glass' }),
      person.send('PATCH', `bin-types/${id}`, { name: 'Mine' }),
      person.send('POST', `bin-types/${id}/move`, move),
      person.send('DELETE', `bin-types/${id}`),
    ]);
    expect(tries.map(({ status }) => status)).toEqual([403, 403, 403, 403]);
    expect(await person.list('bin-types')).toMatchObject([
      { name: 'Paper', startDate: '2027-01-07', intervalWeeks: 1, rotation: [], moves: { '2027-01-14': null } },
    ]);
  }
});

it('takes someone who leaves off the rota', async () => {
  const { admin, member, child } = await server.family();
  await admin.post('bin-types', { name: 'Paper', rotation: [child.id, member.id, admin.id] });
  await admin.ok('DELETE', `members/${member.id}`);
  expect(await admin.list('bin-types')).toMatchObject([{ rotation: [child.id, admin.id] }]);
});
