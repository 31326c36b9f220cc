import { addEvents } from './events';
import { gatherFamily, type SampleFamily } from './family';
import { addShopping } from './shopping';
import { addTasks } from './tasks';

// prettier-ignore
const MODULES = [
  addTasks,
  addShopping,
  addEvents,
];

/** Fills a household through the API, as its people would have. */
export async function addSampleHousehold(origin: string, now: number, timeZone: string): Promise<SampleFamily> {
  const family = await gatherFamily(origin, now, timeZone);
  for (const add of MODULES) await add(family);
  return family;
}
