import type { SampleFamily } from './family';

const GROCER = { store: 'Harvest Foods', room: 'Kitchen' };
const CHEMIST = { store: 'Bell’s Pharmacy', room: 'Bathroom' };

export async function addShopping({ priya, dan }: SampleFamily): Promise<void> {
  for (const name of ['Milk', 'Mushrooms', 'Mint tea', 'Butter', 'Bread']) {
    const { id } = await dan.post('shopping-items', { name, ...GROCER });
    await dan.ok('DELETE', `shopping-items/${id}`);
  }
  await priya.post('shopping-items', { name: 'Apples', qty: '6', ...GROCER });
  await priya.post('shopping-items', { name: 'Basmati rice', qty: '1 kg', ...GROCER });
  await dan.post('shopping-items', { name: 'Greek yoghurt', ...GROCER });
  await dan.post('shopping-items', { name: 'Chickpeas', qty: '2 tins', ...GROCER });
  await priya.post('shopping-items', { name: 'Shampoo', ...CHEMIST });
  await priya.post('shopping-items', { name: 'Tissues', ...CHEMIST });
  await dan.patch(`shopping-items/${(await dan.post('shopping-items', { name: 'Coffee', ...GROCER })).id}`, {
    bought: true,
  });
  for (const name of ['Milk', 'Bread', 'Butter', 'Apples', 'Greek yoghurt'])
    await priya.post('item-favourites', { name });
}
