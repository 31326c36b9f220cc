import { fold } from '../core/text';

const GROCERIES: Record<string, string> = {
  'Fruit and veg':
    'apple,apricot,asparagus,aubergine,avocado,banana,basil,beetroot,berry,blackberry,blueberry,broccoli,cabbage,' +
    'carrot,cauliflower,celery,cherry,chilli,clementine,coriander,courgette,cucumber,fruit,garlic,ginger,grape,' +
    'grapefruit,green bean,kale,kiwi,leek,lemon,lettuce,lime,mango,melon,mint,mushroom,nectarine,onion,orange,parsley,' +
    'parsnip,pea,peach,pear,pepper,pineapple,plum,potato,pumpkin,radish,raspberry,rocket,salad,satsuma,spinach,sprout,' +
    'strawberry,sweetcorn,tomato,veg,vegetable,butternut squash',
  'Dairy and eggs':
    'brie,butter,cheddar,cheese,cream,creme fraiche,custard,egg,feta,halloumi,margarine,milk,mozzarella,parmesan,yoghurt,yogurt',
  Bakery:
    'bagel,baguette,bread,brioche,bun,cake,croissant,crumpet,loaf,muffin,naan,pitta,roll,scone,sourdough,tortilla,wrap',
  'Meat and fish':
    'bacon,beef,burger,chicken,chorizo,cod,fish,haddock,ham,lamb,mince,pork,prawn,salami,salmon,sausage,steak,turkey',
  Cupboard:
    'baking powder,bean,black pepper,cereal,chickpea,chopped tomato,coconut milk,cornflake,couscous,flour,granola,' +
    'honey,jam,ketchup,lentil,marmalade,mayonnaise,muesli,mustard,noodle,oat,oil,olive,passata,pasta,peanut butter,' +
    'pesto,puree,raisin,rice,salt,sauce,soup,spaghetti,spice,stock,sugar,tuna,vinegar,yeast',
  Frozen: 'chip,fish finger,ice,ice cream,lolly,pizza,sorbet',
  Snacks: 'biscuit,chocolate,cookie,cracker,crisp,flapjack,nut,peanut,popcorn,sweet',
  Drinks:
    'beer,cider,coffee,cola,cordial,hot chocolate,juice,lemonade,smoothie,squash,tea,tea bag,tonic,water,wine,7up',
  Household:
    'battery,bin bag,bin liner,bleach,bulb,cleaner,cling film,detergent,dishwasher tablet,fabric conditioner,foil,' +
    'kitchen roll,loo roll,sponge,tissue,toilet paper,toilet roll,washing powder,washing up liquid',
  'Health and beauty':
    'conditioner,deodorant,floss,hand cream,ibuprofen,moisturiser,mouthwash,nappy,paracetamol,plaster,razor,shampoo,' +
    'shower gel,soap,sun cream,tampon,toothbrush,toothpaste,vitamin,wipe',
  Pets: 'cat food,cat litter,dog biscuit,dog food,dog treat,fish food,poo bag',
};

export const CATEGORIES = Object.keys(GROCERIES);

/** Rough, but the same for the table and for what is typed: "berries" and "berry" both give "berr". */
const stems = (text: string): string[] =>
  text.split(/[\s,()-]+/).map((word) => word.replace(/(ies|ie|es|[seyi])$/, ''));

const CATEGORY_OF = new Map(
  Object.entries(GROCERIES).flatMap(([category, names]) =>
    names.split(',').map((name): [string, string] => [stems(name).join(' '), category]),
  ),
);

/** The last known word decides, since "orange juice" is juice; a longer phrase beats it, as "peanut butter" does. */
export function guessCategory(name: string): string | null {
  const folded = fold(name);
  if (/\bfrozen\b/.test(folded)) return 'Frozen';
  if (/\b(tinned|canned|dried)\b/.test(folded)) return 'Cupboard';
  const words = stems(folded);
  for (let end = words.length; end > 0; end -= 1) {
    for (let start = Math.max(0, end - 3); start < end; start += 1) {
      const category = CATEGORY_OF.get(words.slice(start, end).join(' '));
      if (category) return category;
    }
  }
  return null;
}
