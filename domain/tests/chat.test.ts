import { bookmarkActions, messageActions, pollActions } from '../src/chat/actions';
import { chatBookmarks, messages } from '../src/chat/message';
import { polls, tally } from '../src/chat/poll';
import { inSameRun, inThreadOrder, unreadBy } from '../src/chat/thread';
import { derivedId } from '../src/core/ids';
import { zoneNamed } from '../src/time/zones';
import { testHousehold } from './support/household';

let home: ReturnType<typeof testHousehold>;
beforeEach(() => void (home = testHousehold()));

const say = (text: string, who = home.admin) => home.as(who)(messageActions.create, { text });
const refusedWith = (status: number, attempt: Promise<unknown>) => expect(attempt).rejects.toMatchObject({ status });

describe('a message', () => {
  it('takes its place by arrival, even when the clock goes back', async () => {
    await say('First');
    home.now = '2020-01-01T00:00:00.000Z';
    await say('Second');
    expect(inThreadOrder(home.all(messages).reverse()).map(({ text }) => text)).toEqual(['First', 'Second']);
  });

  it('holds 1 to 4,000 characters, counting an emoji as one, and keeps its line breaks', async () => {
    expect((await say(' one\ntwo \n')).text).toBe('one\ntwo');
    expect((await say('🐶'.repeat(4000))).text).toHaveLength(8000);
    for (const text of [' \n ', 'x'.repeat(4001), 'a\0b']) await refusedWith(400, say(text));
  });

  it('can quote only a message that exists', () =>
    refusedWith(404, home.run(messageActions.create, { text: 'Yes', replyToId: derivedId('nothing') })));

  it('can be deleted by its author alone, and then keeps nothing of what it said', async () => {
    const { id } = await say('Oops', home.child);
    await home.run(messageActions.react, id, { emoji: '😮' });
    await refusedWith(403, home.run(messageActions.delete, id));
    await home.as(home.child)(messageActions.delete, id);
    expect(home.all(messages)).toEqual([expect.objectContaining({ deleted: true, text: '', reactions: {} })]);
    await refusedWith(409, home.run(messageActions.react, id, { emoji: '👍' }));
  });

  it('counts each person’s reaction once, and drops an emoji that nobody has left', async () => {
    const { id } = await say('Done');
    const react = async (who, on) => (await home.as(who)(messageActions.react, id, { emoji: '👍', on })).reactions;
    await react(home.admin, true);
    await react(home.admin, true);
    expect(await react(home.child, true)).toEqual({ '👍': [home.admin.id, home.child.id] });
    await react(home.admin, false);
    expect(await react(home.child, false)).toEqual({});
  });

  it('takes any emoji as a reaction, and nothing else', async () => {
    const { id } = await say('Done');
    const real = ['❤️', '👍🏽', '🇮🇳', '1️⃣', '👨‍👩‍👧‍👦'];
    for (const emoji of real) await home.run(messageActions.react, id, { emoji });
    for (const emoji of ['', 'ok', '12', '__proto__', '👍 yes'])
      await refusedWith(400, home.run(messageActions.react, id, { emoji }));
    expect(Object.keys(home.all(messages)[0].reactions)).toEqual(real);
  });

  it('has room for twenty different reactions, which others can still join', async () => {
    const { id } = await say('Done');
    const react = (index, who = home.admin) =>
      home.as(who)(messageActions.react, id, { emoji: String.fromCodePoint(0x1f600 + index) });
    for (let index = 0; index < 20; index += 1) await react(index);
    await refusedWith(409, react(20));
    expect((await react(0, home.member)).reactions['😀']).toHaveLength(2);
  });

  it('joins a run by the same author, unless there is a pause or a midnight between them', async () => {
    const at = (time: string, who = home.admin) => ((home.now = `2027-07-01T${time}:00.000Z`), say('Hi', who));
    const first = await at('22:50');
    const follows = (earlier, later) => inSameRun(earlier, later, zoneNamed('Europe/London'));
    expect(follows(first, await at('22:55'))).toBe(true);
    expect(follows(first, await at('22:56'))).toBe(false);
    expect(follows(first, await at('22:51', home.member))).toBe(false);
    expect(follows(await at('22:59'), await at('23:01'))).toBe(false);
  });
});

describe('what is unread', () => {
  const unread = () => unreadBy(home.admin, home.all(messages), home.all(chatBookmarks)[0]).map(({ text }) => text);

  it('leaves out your own messages, deleted ones and those from before you joined', async () => {
    await say('Mine');
    await say('Theirs', home.member);
    await home.as(home.child)(messageActions.delete, (await say('Gone', home.child)).id);
    home.now = '2026-12-25T00:00:00.000Z';
    await say('Before', home.member);
    expect(unread()).toEqual(['Theirs']);
  });

  it('follows a bookmark that never moves back, nor past the last message', async () => {
    await say('One', home.member);
    await home.run(bookmarkActions.move, { seq: 99 });
    await home.run(bookmarkActions.move, { seq: 0 });
    await say('Two', home.member);
    expect(unread()).toEqual(['Two']);
  });
});

describe('a poll', () => {
  const closesAt = '2027-01-07T10:01:00.000Z';
  const ask = (changes = {}) =>
    home.run(pollActions.create, { question: 'Tea?', options: ['Soup', { label: 'Pie' }], closesAt, ...changes });
  const vote = (who, poll, index) =>
    home.as(who)(pollActions.vote, poll.id, { optionId: poll.options[index]?.id ?? null });
  const leaders = (poll) => tally(poll).leaders.map(({ label }) => label);

  it('posts its message, and goes when that is deleted', async () => {
    const { messageId } = await ask();
    expect(home.all(messages)).toMatchObject([{ id: messageId, text: 'Tea?', seq: 1 }]);
    await home.run(messageActions.delete, messageId);
    expect(home.all(polls)).toEqual([]);
  });

  it('can’t take the place of a message', async () => refusedWith(409, ask({ id: (await say('Mine')).id })));

  it.each([
    ['options', { options: ['Only'] }],
    ['options', { options: [...'abcdefghijk'] }],
    ['options', { options: ['Café', ' cafe'] }],
    ['options', { options: ['Soup', ' '] }],
    ['question', { question: '' }],
    ['closesAt', { closesAt: '2027-01-07T10:00:00Z' }],
  ])('names %s as the fault in %j', (name, changes) =>
    expect(ask(changes)).rejects.toMatchObject({ status: 400, details: { [name]: expect.any(String) } }),
  );

  it('gives each person one vote, which they can move or take back', async () => {
    const poll = await ask();
    await vote(home.admin, poll, 0);
    expect(leaders(await vote(home.child, poll, 1))).toEqual(['Soup', 'Pie']);
    expect(tally(await vote(home.admin, poll, 1))).toMatchObject({ total: 2, leaders: [{ label: 'Pie' }] });
    await vote(home.admin, poll, null);
    expect(leaders(await vote(home.child, poll, null))).toEqual([]);
    await refusedWith(400, home.run(pollActions.vote, poll.id, { optionId: poll.id }));
  });

  it('refuses a vote from the moment that it closes, before any job has run', async () => {
    const poll = await ask();
    home.now = closesAt;
    await refusedWith(409, vote(home.admin, poll, 0));
  });

  it('loses the vote of someone who leaves only while it is open', async () => {
    const poll = await vote(home.member, await ask(), 0);
    expect(leaders(polls.withoutMember!(poll, home.member.id))).toEqual([]);
    expect(leaders(polls.withoutMember!({ ...poll, closed: true }, home.member.id))).toEqual(['Soup']);
  });
});
