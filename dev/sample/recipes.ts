import { typedIngredients } from '@porchlight/domain/recipes/pasting';
import type { Ingredient } from '@porchlight/domain/recipes/recipe';
import type { SampleFamily } from './family';
import { PICTURES, uploadPicture } from './pictures';

const needing = (list: string): Ingredient[] => typedIngredients(list.replaceAll(';', '\n'));

export async function addRecipes({ priya, dan, nell }: SampleFamily): Promise<void> {
  await priya.post('recipes', {
    title: 'Nani’s tarka dal',
    photoPath: await uploadPicture(priya, PICTURES.dal),
    ingredients: needing(`300 g red lentils; 1 litre water; 1 onion, finely chopped; 2–3 cloves garlic
      1½ tsp cumin seeds; ½ tsp turmeric; 40 g butter; a pinch of salt`),
    steps: [
      'Rinse the lentils until the water runs clear.',
      'Simmer them with the water and turmeric for 25 minutes, skimming off any foam.',
      'Meanwhile, melt the butter and fry the cumin until it crackles. Add the onion and garlic, and cook until golden.',
      'Pour it all over the lentils, add salt, and serve with rice.',
    ],
  });
  await dan.post('recipes', {
    title: 'Sunday pancakes',
    photoPath: await uploadPicture(dan, PICTURES.pancakes),
    ingredients: needing('200 g self-raising flour; 2 eggs; 250 ml milk; 1 tbsp caster sugar; 1 punnet blueberries'),
    steps: [
      'Whisk the flour, sugar, eggs and milk to a thick batter.',
      'Drop spoonfuls into a hot, buttered pan. Turn each when bubbles show.',
      'Pile them up with the blueberries.',
    ],
  });
  await dan.post('recipes', {
    title: 'Tomato spaghetti',
    photoPath: await uploadPicture(dan, PICTURES.pasta),
    ingredients: needing(
      '400 g spaghetti; 2 x 400 g tins tomatoes; 2 cloves garlic; 3 tbsp olive oil; a handful of basil',
    ),
    steps: [
      'Soften the garlic in the oil, add the tomatoes and simmer for 20 minutes.',
      'Boil the spaghetti, then toss it in the sauce with the basil.',
    ],
  });
  await nell.post('recipes', {
    title: 'Apple crumble',
    servings: 6,
    ingredients: needing('6 apples, peeled; 175 g plain flour; 110 g butter; 110 g brown sugar'),
    steps: [
      'Slice the apples into a dish.',
      'Rub the butter into the flour and sugar, and scatter it on top.',
      'Bake at 190°C for 40 minutes.',
    ],
  });
  await priya.post('recipes', {
    title: 'Slow morning chai',
    servings: 1,
    visibility: 'personal',
    ingredients: needing('150 ml milk; 100 ml water; 2 tsp loose tea; 3 cardamom pods, crushed'),
    steps: ['Bring everything to the boil, simmer for 3 minutes, and strain.'],
  });
}
