import { derivedId } from '../src/core/ids';
import { favouriteActions, shoppingActions } from '../src/shopping/actions';
import { guessCategory } from '../src/shopping/categories';
import { parseTypedItems } from '../src/shopping/entry';
import { itemFavourites, shoppingItems } from '../src/shopping/item';
import { groupItems, suggestItems } from '../src/shopping/listing';
import { combineQuantities } from '../src/shopping/quantities';
import { testHousehold } from './support/household';

let home = testHousehold();
beforeEach(() => void (home = testHousehold()));
const add = (name: string, fields = {}) => home.run(shoppingActions.create, { name, ...fields });
const tick = (id: string, bought = true) => home.run(shoppingActions.edit, id, { bought });

it.each([
  ['2 milk', 'Milk', '2'],
  ['500 g flour', 'Flour', '500 g'],
  ['1,5kg of potatoes', 'Potatoes', '1,5kg'],
  ['1 gallon milk', 'Milk', '1 gallon'],
  ['2 qt cream', 'Cream', '2 qt'],
  ['6 gala apples', 'Gala apples', '6'],
  ['2 lemons', 'Lemons', '2'],
  ['3x  yoghurt', 'Yoghurt', '3'],
  ['eggs x12', 'Eggs', '12'],
  ['eggs (6)', 'Eggs', '6'],
  ['mince - 500 g', 'Mince', '500 g'],
  ['nappies (size 4)', 'Nappies (size 4)', null],
  ['1 lb 2 oz beef', 'Beef', '1 lb 2 oz'],
  ['500g/1lb 2oz beef', 'Beef', '500g/1lb 2oz'],
  ['Butter: 50 g', 'Butter', '50 g'],
  ['7up', '7up', null],
  ['2% milk', '2% milk', null],
  ['00 flour', '00 flour', null],
  ['iPhone cable', 'iPhone cable', null],
])('reads “%s” as %s with the quantity %s', (typed, name, qty) =>
  expect(parseTypedItems(typed)).toEqual([{ name, qty }]),
);

it('reads a pasted list as an item a line, without its bullets', () => {
  expect(parseTypedItems('- [ ] tea\r\n\r\n• 2 jam\n3. rice\n').map((item) => item.name)).toEqual([
    'Tea',
    'Jam',
    'Rice',
  ]);
});

it.each([
  ['Strawberries', 'Fruit and veg'],
  ['orange juice', 'Drinks'],
  ['Peanut butter', 'Cupboard'],
  ['frozen peas', 'Frozen'],
  ['Widget', null],
])('files %s under %s', (name, category) => expect(guessCategory(name)).toBe(category));

it.each([
  ['500 g', '500g', '1000 g'],
  ['1500g', '0.5kg', '2000g'],
  ['1 litre', '250 ml', '1250 ml'],
  ['1 kg', '250 ml', '1 kg + 250 ml'],
  ['1 tin', '2 tins', '3 tins'],
  ['½', '1 1/2', '2'],
  ['500 g', '2 cups', '500 g + 2 cups'],
  ['a pinch', 'a pinch', 'a pinch'],
  [null, '2', '2'],
])('adds %s and %s up to %s', (first, second, both) => expect(combineQuantities(first, second)).toBe(both));

it('keeps one open line for a name and store, and applies later changes made against either id', async () => {
  const [first, second] = [derivedId('first'), derivedId('second')];
  await add('Milk', { id: first, store: 'Grocer' });
  await add('milk ', { id: second, store: ' GROCER' });
  await add('Milk', { store: 'Market' });
  expect(home.all(shoppingItems)).toHaveLength(2);
  expect(await tick(second)).toMatchObject({ id: first, bought: true });
});

it.each([
  ['Onion', 'Onions'],
  ['Tomato', 'Tomatoes'],
  ['Avocado', 'Avocados'],
  ['Berry', 'Berries'],
  ['Cookie', 'Cookies'],
  ['Red chilli', 'Red chillies'],
  ['Peach', 'Peaches'],
  ['Quiche', 'Quiches'],
  ['Bay leaf', 'Bay leaves'],
  ['Red pepper', 'Red peppers'],
])('keeps %s and %s on one line, at the store that it remembers', async (one, many) => {
  await add(one, { qty: '1', store: 'Market' });
  await add(many, { qty: '2' });
  await add(one, { qty: '1' });
  expect(home.all(shoppingItems)).toMatchObject([{ name: many, qty: '4', store: 'Market' }]);
  expect(home.all(itemFavourites)).toHaveLength(1);
});

it('keeps apart things whose names are only alike', async () => {
  const names = ['Pepper', 'Peppers', 'Glass', 'Glasses', 'Pasta', 'Paste', 'Pasty', 'Gloves S', 'Gloves'];
  for (const name of names) await add(name);
  expect(home.all(shoppingItems).map((item) => item.name)).toEqual(names);
});

it('starts a new line for something that has been bought', async () => {
  await tick((await add('Milk')).id);
  await add('Milk');
  expect(home.all(shoppingItems).map((item) => item.bought)).toEqual([true, false]);
});

it.each([
  ['4 + 2 pints', '6'],
  [null, '6'],
  ['a dozen', '1 box'],
  ['2 tins', '1 tin'],
])('leaves on the list what was added to %s by the time that a tick of it arrived', async (seen, more) => {
  const { id } = await add('Milk', { qty: seen });
  await add('Milk', { qty: more });
  for (const run of [home.run, home.as(home.member)]) await run(shoppingActions.buy, id, { seen });
  expect(home.all(shoppingItems)).toMatchObject([
    { id, qty: seen, bought: true },
    { qty: more, bought: false },
  ]);
});

it.each(['2', '1', '2 pints', null])('ticks the whole line when the 2 that was seen is now %s', async (qty) => {
  await home.run(shoppingActions.buy, (await add('Milk', { qty })).id, { seen: '2' });
  expect(home.all(shoppingItems)).toMatchObject([{ qty, bought: true }]);
});

it('puts a corrected slip with the thing that was meant, and stops suggesting it', async () => {
  await add('Milk', { qty: '1', store: 'Grocer' });
  await home.run(shoppingActions.edit, (await add('Mlik', { qty: '2' })).id, { name: 'Milk' });
  expect(home.all(shoppingItems)).toMatchObject([{ name: 'Milk', qty: '3' }]);
  expect(home.all(itemFavourites)).toMatchObject([{ name: 'Milk', store: 'Grocer' }]);
});

it('clears only what that person saw ticked and is still ticked', async () => {
  const [seen, unticked, later] = [await add('Tea'), await add('Jam'), await add('Rice')];
  for (const { id } of [seen, unticked, later]) await tick(id);
  await tick(unticked.id, false);
  await home.run(shoppingActions.clearBought, { ids: [seen.id, unticked.id] });
  expect(home.all(shoppingItems).map((item) => item.name)).toEqual(['Jam', 'Rice']);
});

it('remembers an item’s place and how often it was added after it is cleared', async () => {
  await add('Mince');
  const { id } = await add('Mint tea');
  await home.run(shoppingActions.edit, id, { store: 'Grocer', room: 'Kitchen', bought: true });
  await home.run(shoppingActions.clearBought, { ids: [id] });
  expect(await add('mint TEA')).toMatchObject({ store: 'Grocer', room: 'Kitchen', category: 'Drinks' });
  expect(suggestItems(home.all(itemFavourites), 'mi', 5).map((each) => each.name)).toEqual(['Mint tea', 'Mince']);
});

it('keeps one favourite for a name that two people star', async () => {
  await home.run(favouriteActions.create, { name: 'Crème fraîche' });
  await home.as(home.member)(favouriteActions.create, { name: 'creme fraiche' });
  expect(home.all(itemFavourites)).toMatchObject([{ starred: true }]);
});

it('groups whatever the case, with unlabelled items last', async () => {
  await add('Tea');
  await add('Jam', { store: 'Grocer' });
  await add('Rice', { store: 'grocer' });
  expect(groupItems(home.all(shoppingItems), 'store').map(({ label, items }) => [label, items.length])).toEqual([
    ['Grocer', 2],
    [null, 1],
  ]);
});

it('lets a child tick anyone’s item but not rename it', async () => {
  const { id } = await add('Sprouts');
  expect(await home.as(home.child)(shoppingActions.edit, id, { bought: true })).toMatchObject({ bought: true });
  await expect(home.as(home.child)(shoppingActions.edit, id, { name: 'Sweets' })).rejects.toMatchObject({
    status: 403,
  });
});
