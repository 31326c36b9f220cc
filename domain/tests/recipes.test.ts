import { recipeActions } from '../src/recipes/actions';
import { asTyped, fromTyped, withLines } from '../src/recipes/editing';
import { asGrocery, groceriesFor } from '../src/recipes/groceries';
import { typedIngredients, typedSteps } from '../src/recipes/pasting';
import { recipes } from '../src/recipes/recipe';
import { scaleQuantity } from '../src/recipes/scaling';
import { findRecipes, foundBy } from '../src/recipes/searching';
import { shoppingActions } from '../src/shopping/actions';
import { shoppingItems } from '../src/shopping/item';
import { amountValue, combineQuantities } from '../src/shopping/quantities';
import { testHousehold } from './support/household';

let home: ReturnType<typeof testHousehold>;
beforeEach(() => void (home = testHousehold()));

it.each([
  ['1,5 kg', 2, '3 kg'],
  ['1,5 kg', 1.5, '2,25 kg'],
  ['1 1/2', 2, '3'],
  ['1 1/2 cups', 0.5, '¾ cup'],
  ['1-1/2 cups', 2, '3 cups'],
  ['1\u00a01⁄2 tsp', 2, '3 tsp'],
  ['½', 3, '1½'],
  ['⅓ cup', 3, '1 cup'],
  ['2–3', 2, '4–6'],
  ['1/4-1/2 tsp', 2, '½-1 tsp'],
  ['1 to 2 cloves', 0.5, '½ to 1 clove'],
  ['1,000 g', 1.5, '1500 g'],
  ['1 500 g', 2, '3000 g'],
  ['500g', 1 / 3, '167g'],
  ['.5 l', 0.5, '0.25 l'],
  ['1 tin', 2, '2 tins'],
  ['2 x 400 g tins', 2, '4 x 400 g tins'],
  ['1 (400 g) tin', 2, '2 (400 g) tins'],
  ['400 g tin', 2, '2 x 400 g tins'],
  ['1 cup (240 ml)', 2, '2 cups (480 ml)'],
  ['200g/7oz', 2, '400g/14oz'],
  ['100ml/3½fl oz', 2, '200ml/7fl oz'],
  ['4 fl. oz (120 ml)', 2, '8 fl. oz (240 ml)'],
  ['500g/1lb 2oz', 2, '1000g/2lb 4oz'],
  ['1.000 g', 2, '2000 g'],
  ['1.250 kg', 2, '2.5 kg'],
  ['2 + 1 yolk', 2, '4 + 2 yolk'],
  ['about 3', 0.2, 'about 0.6'],
  ['a pinch', 4, 'a pinch'],
  ['1 1/2', 1, '1 1/2'],
])('scales “%s” by %d to “%s”', (qty, factor, scaled) => expect(scaleQuantity(qty, factor)).toBe(scaled));

it('writes every scaled amount so that the shopping list reads it back to within 2%', () => {
  for (const amount of ['1,5', '1 1/2', '⅓', '2', '125', '0.75', '1,250'])
    for (let from = 1; from <= 12; from += 1)
      for (let to = 1; to <= 12; to += 1) {
        const ratio = amountValue(scaleQuantity(amount, to / from)) / ((amountValue(amount) * to) / from);
        expect(Math.abs(ratio - 1)).toBeLessThan(0.02);
      }
});

it.each([
  ['▢ 1½ cups plain flour', '1½ cups', 'Plain flour'],
  ['2 heaped tablespoons of cocoa', '2 heaped tablespoons', 'Cocoa'],
  ['1 Tbsp. oil', '1 Tbsp.', 'Oil'],
  ['400g tin chopped tomatoes', '400g tin', 'Chopped tomatoes'],
  ['1 (14 oz) can beans', '1 (14 oz) can', 'Beans'],
  ['200g/7oz sugar', '200g/7oz', 'Sugar'],
  ['1 cup (240 ml) milk', '1 cup (240 ml)', 'Milk'],
  ['2 to 3 large eggs', '2 to 3', 'Large eggs'],
  ['Pinch of salt', 'Pinch', 'Salt'],
  ['Juice of half a lemon', '½', 'Lemon (juice)'],
  ['zest and juice of 2 limes', '2', 'Limes (zest and juice)'],
  ['Juice of the tinned pears', null, 'Juice of the tinned pears'],
  ['Two cloves of garlic', '2 cloves', 'Garlic'],
  ['Five spice powder', null, 'Five spice powder'],
  ['One and a half cups of rice', null, 'One and a half cups of rice'],
  ['approx. 200 g rice', 'about 200 g', 'Rice'],
  ['Salt and pepper', null, 'Salt and pepper'],
])('reads the pasted line “%s”', (line, qty, name) =>
  expect(typedIngredients(`Ingredients:\r\nServes 4\r\n\r\n${line}\n`)).toEqual([{ name, qty }]),
);

it('reads pasted steps without their numbering, and keeps a number that is part of one', () => {
  expect(typedSteps('Method\nSTEP 1\nMix.\n\n2. Rest\n3)\nStep 4: Bake\n200 ml goes in last')).toEqual([
    'Mix.',
    'Rest',
    'Bake',
    '200 ml goes in last',
  ]);
});

it('saves text that was never entered, drops blank lines, and names the line at fault', () => {
  const typed = asTyped(undefined);
  const steps = { ...withLines(typed.steps, ['Mix', ' ']), typed: 'Bake' };
  expect(fromTyped({ ...typed, steps }).steps).toEqual(['Mix', 'Bake']);
  const ingredients = withLines(typed.ingredients, [
    { name: '', qty: '' },
    { name: '', qty: '2' },
  ]);
  expect(() => fromTyped({ ...typed, ingredients })).toThrow('Ingredient 2: Say what the ingredient is.');
});

it.each([
  ['onions, finely chopped', 'Onions'],
  ['Butter (softened)', 'Butter'],
  ['Lemon (juice)', 'Lemon'],
  ['Orange juice', 'Orange juice'],
  ['Salt to taste', 'Salt'],
  ['Chopped tomatoes', 'Chopped tomatoes'],
  ['Boneless, skinless thighs', 'Boneless, skinless thighs'],
])('shops for “%s” as “%s”', (name, bought) => expect(asGrocery({ name, qty: null }).name).toBe(bought));

it('doesn’t shop for the lines that name the parts of a list', () => {
  const pasted = 'For the pastry\n200 g flour\nFilling:\nFor the top: sugar\nTo serve\nCream, to serve';
  expect(groceriesFor(typedIngredients(pasted)).map(({ name }) => name)).toEqual([
    'Flour',
    'For the top: sugar',
    'Cream',
  ]);
});

it('takes an amount that is sent as a number, or not at all', async () => {
  const cake = await home.run(recipeActions.create, {
    title: 'Cake',
    ingredients: [{ name: 'Eggs', qty: 2 }, { name: 'Salt' }],
  });
  expect(cake.ingredients).toEqual([
    { name: 'Eggs', qty: '2' },
    { name: 'Salt', qty: null },
  ]);
});

it('merges ingredients with open shopping items, and keeps unlike units side by side', async () => {
  for (const each of typedIngredients('500 g flour\n1 l milk\n500 g flour, sifted\n2 cups milk'))
    await home.run(shoppingActions.create, asGrocery(each));
  expect(home.all(shoppingItems)).toMatchObject([
    { name: 'Flour', qty: '1000 g' },
    { name: 'Milk', qty: '1 l + 2 cups' },
  ]);
});

it.each([
  ['⅓ cup', '⅓ cup', '⅔ cup'],
  ['1 loaf', '2 loaves', '3 loaves'],
  ['1 bunch', '1 bunch', '2 bunches'],
])('adds %s and %s up to %s', (first, second, both) => expect(combineQuantities(first, second)).toBe(both));

it('finds recipes by title first and then by ingredient, whatever the case or accents', async () => {
  await home.run(recipeActions.create, { title: 'Soup' });
  await home.run(recipeActions.create, { title: 'Apple tart', ingredients: [{ name: 'Crème fraîche, to serve' }] });
  await home.run(recipeActions.create, { title: 'Creme caramel' });
  expect(findRecipes(home.all(recipes), 'CRÈME').map((recipe) => [recipe.title, foundBy(recipe, 'CRÈME')])).toEqual([
    ['Creme caramel', []],
    ['Apple tart', ['Crème fraîche']],
  ]);
});

it('lets any adult edit a shared recipe, and only its owner hide it', async () => {
  const { id } = await home.as(home.member)(recipeActions.create, { title: 'Stew' });
  expect(await home.run(recipeActions.edit, id, { servings: 6 })).toMatchObject({ servings: 6, visibility: 'shared' });
  await expect(home.as(home.child)(recipeActions.delete, id)).rejects.toMatchObject({ status: 403 });
  await expect(home.run(recipeActions.edit, id, { visibility: 'personal' })).rejects.toMatchObject({ status: 403 });
  await home.as(home.member)(recipeActions.edit, id, { visibility: 'personal' });
  await expect(home.run(recipeActions.edit, id, { servings: 2 })).rejects.toMatchObject({ status: 404 });
});

it.each([{ servings: 0 }, { servings: 1.5 }, { steps: [' '] }, { ingredients: ['Egg'] }, { photoPath: 'cake.jpg' }])(
  'refuses a recipe with %j',
  (fields) =>
    expect(home.run(recipeActions.create, { title: 'Cake', ...fields })).rejects.toHaveProperty([
      'details',
      ...Object.keys(fields),
    ]),
);
