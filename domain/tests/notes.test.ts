import fc from 'fast-check';
import { derivedId } from '../src/core/ids';
import { noteActions, noteGroupActions } from '../src/notes/actions';
import { notesMatching } from '../src/notes/listing';
import { noteGroups, notes } from '../src/notes/note';
import { afterSteps, type NoteStep } from '../src/notes/steps';
import { testHousehold } from './support/household';

let home: ReturnType<typeof testHousehold>;
beforeEach(() => {
  home = testHousehold();
  home.child.allowedModules.push('notes');
});

const add = (fields = {}) => home.run(noteActions.create, { title: 'Packing', ...fields });
const checklist = (...texts: string[]) => add({ type: 'checklist', items: texts.map((text) => ({ text })) });
const texts = (note) => note.items.map(({ text }) => text);
const at = (time: string) => void (home.now = `2027-01-07T${time}.000Z`);
const refusedWith = (status: number, attempt: Promise<unknown>) => expect(attempt).rejects.toMatchObject({ status });

describe('a lock', () => {
  it('refuses every kind of write by anyone else, and names its holder', async () => {
    const { id, groupId, items } = await checklist('Tent');
    await home.as(home.member)(noteActions.lock, id);
    const input = { itemId: items[0].id, done: true, text: 'Stove', title: 'Mine' };
    const { create, unlock, ...writes } = noteActions;
    for (const action of Object.values(writes)) {
      await expect(home.run(action, id, input)).rejects.toMatchObject({
        status: 409,
        message: 'member is editing “Packing”.',
      });
    }
    await refusedWith(409, home.run(noteGroupActions.delete, groupId));
    expect(await home.run(unlock, id)).toMatchObject({ lockedBy: home.member.id });
  });

  it('lapses five minutes after its holder’s last write, and can then be taken over', async () => {
    const { id } = await add();
    await home.run(noteActions.lock, id);
    at('10:04:00');
    await home.run(noteActions.edit, id, { body: 'Still here' });
    at('10:08:59');
    await refusedWith(409, home.as(home.member)(noteActions.lock, id));
    at('10:09:00');
    expect(await home.as(home.member)(noteActions.lock, id)).toMatchObject({ lockedBy: home.member.id });
    await refusedWith(409, home.run(noteActions.edit, id, { body: 'Back' }));
  });

  it('is gone once released, and a plain edit doesn’t take it', async () => {
    const { id } = await add();
    await home.run(noteActions.lock, id);
    await home.run(noteActions.unlock, id);
    const edited = await home.as(home.member)(noteActions.edit, id, { body: 'Hi', lockedBy: home.member.id });
    expect(edited).toMatchObject({ lockedBy: null, lockedAt: null, editedBy: home.member.id });
  });
});

describe('a checklist', () => {
  it('adds, moves, rewords, ticks and removes one item at a time', async () => {
    const { id, items } = await checklist('Tent', 'Stove');
    const [tent, stove] = items.map((item) => item.id);
    const put = async (input) => texts(await home.run(noteActions.putItem, id, input));
    expect(await put({ text: 'Map' })).toEqual(['Tent', 'Stove', 'Map']);
    expect(await put({ text: 'Pegs', afterId: tent })).toEqual(['Tent', 'Pegs', 'Stove', 'Map']);
    await home.run(noteActions.tick, id, { itemId: stove, done: true });
    expect(await put({ itemId: stove, afterId: null, text: 'Gas' })).toEqual(['Gas', 'Tent', 'Pegs', 'Map']);
    await home.run(noteActions.removeItem, id, { itemId: tent });
    expect(await put({ itemId: tent, afterId: null })).toEqual(['Gas', 'Pegs', 'Map']);
    expect(await put({ text: 'Rope', afterId: tent })).toEqual(['Gas', 'Pegs', 'Map', 'Rope']);
    expect(home.all(notes)[0].items.map(({ done }) => done)).toEqual([true, false, false, false]);
    await refusedWith(404, home.run(noteActions.tick, id, { itemId: tent, done: true }));
  });

  it('holds up to 200 items', async () => {
    const { id } = await checklist(...Array(200).fill('Peg'));
    await refusedWith(409, home.run(noteActions.putItem, id, { text: 'One more' }));
    await refusedWith(400, add({ type: 'checklist', body: 'Peg\n'.repeat(201) }));
  });

  it('turns into text and back with its ticks', async () => {
    const { id } = await add({ items: [{ text: 'Tent', done: true }, { text: 'Stove' }] });
    expect(await home.run(noteActions.edit, id, { type: 'text' })).toMatchObject({ body: '✓ Tent\nStove', items: [] });
    expect(await home.run(noteActions.edit, id, { type: 'checklist' })).toMatchObject({
      body: null,
      items: [
        { text: 'Tent', done: true },
        { text: 'Stove', done: false },
      ],
    });
  });

  it('refuses typing that was meant for the other type, rather than dropping it', async () => {
    await refusedWith(409, home.run(noteActions.edit, (await checklist()).id, { body: 'Late' }));
    await refusedWith(409, home.run(noteActions.putItem, (await add()).id, { text: 'Late' }));
  });

  it('is saved just as its editor showed it, whatever the steps', async () => {
    const itemId = fc.constantFrom(...[...'abcd'].map((name) => derivedId(name)));
    const placing = { itemId, text: fc.constantFrom('Tent', 'Map'), afterId: fc.option(itemId) };
    const step = fc.oneof(
      fc.record({ action: fc.constant('putItem'), input: fc.record(placing, { requiredKeys: ['itemId'] }) }),
      fc.record({ action: fc.constant('removeItem'), input: fc.record({ itemId }) }),
    ) as fc.Arbitrary<NoteStep>;
    const agrees = fc.asyncProperty(fc.array(step, { maxLength: 20 }), async (steps) => {
      const start = await checklist();
      let saved = start;
      for (const { action, input } of steps) saved = await home.run(noteActions[action], start.id, input);
      expect(saved.items).toEqual(afterSteps(start, steps).items);
      expect(new Set(saved.items.map(({ id }) => id)).size).toBe(saved.items.length);
    });
    await fc.assert(agrees, { seed: 6, numRuns: 60 });
  });
});

it('keeps a note’s text exactly as typed, and changes only the field that is sent', async () => {
  const note = await add({ body: '  half a \n', colour: '#44700C' });
  expect(await home.run(noteActions.edit, note.id, { title: 'Kit' })).toEqual({
    ...note,
    title: 'Kit',
    body: '  half a \n',
  });
});

it('puts notes with no group in one General group', async () => {
  expect((await add()).groupId).toBe((await add()).groupId);
  expect(home.all(noteGroups)).toMatchObject([{ name: 'General' }]);
});

it('moves a note only to a real group, and deletes a group with what is in it', async () => {
  const [staying, moving] = [await add({ title: 'Stays' }), await add()];
  const trips = await home.run(noteGroupActions.create, { name: 'Trips' });
  await refusedWith(404, home.run(noteActions.edit, moving.id, { groupId: derivedId('nowhere') }));
  await home.run(noteActions.edit, moving.id, { groupId: trips.id });
  await home.run(noteGroupActions.delete, trips.id);
  expect(home.all(notes)).toEqual([staying]);
});

it('lets a child tick anyone’s checklist, but change or delete only their own', async () => {
  const asChild = home.as(home.child);
  const group = await asChild(noteGroupActions.create, { name: 'Mine' });
  const { id, items } = await add({ groupId: group.id, items: [{ text: 'Tent' }] });
  expect((await asChild(noteActions.tick, id, { itemId: items[0].id, done: true })).items[0].done).toBe(true);
  for (const action of [noteActions.lock, noteActions.edit, noteActions.putItem, noteActions.delete])
    await refusedWith(403, asChild(action, id, { title: 'Ha', text: 'Ha' }));
  await refusedWith(403, asChild(noteGroupActions.delete, group.id));
});

it('searches titles, text and items without case or accents, the last edited first', async () => {
  await add({ title: 'Café' });
  at('11:00:00');
  await add({ title: 'Walks', body: 'The CAFE by the lake' });
  at('12:00:00');
  await checklist('Cafetière');
  const found = (query) => notesMatching(home.all(notes), query).map(({ title }) => title);
  expect([found('cafe'), found('lake walks')]).toEqual([['Packing', 'Walks', 'Café'], ['Walks']]);
});
