import { MINUTE } from '@porchlight/domain/time/zones';
import { listenAs } from '../../test/support/listener';
import { serverPerFile } from '../../test/support/serverPerFile';
import { closePolls } from '../src/jobs/closePolls';

const server = serverPerFile();
const TEA = { question: 'Tea?', options: ['Soup', 'Pie'], closesAt: '2027-01-07T10:01:00Z' };
const typesHeard = async (listener) => (await listener.heard()).map(({ type }) => type);

it('numbers messages that arrive together, and tells the household of each', async () => {
  const family = Object.values(await server.family());
  const listener = await listenAs(family[0]);
  const posted = await Promise.all(family.map((person) => person.post<any>('messages', { text: 'Hello' })));
  expect(posted.map(({ seq }) => seq).sort()).toEqual([1, 2, 3]);
  expect((await typesHeard(listener)).filter((type) => type === 'message.created')).toHaveLength(3);
});

it('counts everyone who reacts and votes at once', async () => {
  const family = Object.values(await server.family());
  const { id, messageId, options } = await family[0].post<any>('polls', TEA);
  await Promise.all(
    family.flatMap((person) => [
      person.post(`messages/${messageId}/react`, { emoji: '🎉', on: true }),
      person.post(`polls/${id}/vote`, { optionId: options[1].id }),
    ]),
  );
  const [[message], [poll]] = [await family[0].list<any>('messages'), await family[0].list<any>('polls')];
  const everyone = family.map((person) => person.id).sort();
  expect([message.reactions['🎉'].sort(), poll.options[1].votes.sort()]).toEqual([everyone, everyone]);
});

it('keeps no word of a deleted message or poll, not even for a quote', async () => {
  const { admin, member } = await server.family();
  const deleted = [await admin.post('messages', { text: 'The code is 4471' }), await admin.post('polls', TEA)];
  for (const { id } of deleted) {
    await member.post('messages', { text: 'Noted', replyToId: id });
    await admin.ok('DELETE', `messages/${id}`);
  }
  expect(JSON.stringify(await member.ok('GET', 'changes'))).not.toMatch(/code is|Tea\?|Soup/);
  expect(await member.list('messages')).toHaveLength(4);
});

it('closes a poll once, however late and however many servers try, and refuses late votes', async () => {
  const { admin, member } = await server.family();
  const { id, options } = await admin.post<any>('polls', TEA);
  await closePolls(server.backend);
  expect(await member.list('polls')).toMatchObject([{ closed: false }]);
  await server.pause();
  server.clock.advance(90 * MINUTE);
  await server.resume();
  const listener = await listenAs(member);
  expect((await member.send('POST', `polls/${id}/vote`, { optionId: options[0].id })).status).toBe(409);
  await Promise.all([closePolls(server.backend), closePolls(server.backend)]);
  expect(await member.list('polls')).toMatchObject([{ closed: true }]);
  expect(await listener.heard()).toEqual([{ type: 'poll.closed', householdId: admin.householdId, id }]);
});

it('tells nobody else how far someone has read', async () => {
  const { admin, member } = await server.family();
  await admin.post('messages', { text: 'Hello' });
  await member.post('chat-bookmarks/move', { seq: 1 });
  expect([await admin.list('chat-bookmarks'), await member.list('chat-bookmarks')]).toMatchObject([[], [{ seq: 1 }]]);
});

it('gives a note’s lock to exactly one of two who ask at once', async () => {
  const { admin, member } = await server.family();
  const { id } = await admin.post('notes', { title: 'Wi-Fi' });
  const listener = await listenAs(admin);
  const answers = await Promise.all([admin, member].map((person) => person.send('POST', `notes/${id}/lock`)));
  expect(answers.map(({ status }) => status).sort()).toEqual([200, 409]);
  for (const person of [admin, member]) await person.post(`notes/${id}/unlock`);
  expect(await typesHeard(listener)).toEqual(['note.locked', 'note.unlocked']);
});

it('frees the lock and drops the open vote of someone who leaves, and keeps what they said', async () => {
  const { admin, member } = await server.family();
  const poll = await member.post<any>('polls', TEA);
  await member.post(`polls/${poll.id}/vote`, { optionId: poll.options[0].id });
  await member.post(`notes/${(await member.post('notes', { title: 'Wi-Fi' })).id}/lock`);
  await admin.ok('DELETE', `members/${member.id}`);
  expect((await admin.ok<any>('GET', 'changes')).changed).toMatchObject({
    notes: [{ lockedBy: null }],
    polls: [{ options: [{ votes: [] }, { votes: [] }] }],
    messages: [{ text: 'Tea?' }],
  });
});
