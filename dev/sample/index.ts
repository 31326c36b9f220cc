import { addBins } from './bins';
import { addCards } from './cards';
import { addChat } from './chat';
import { addEvents } from './events';
import { gatherFamily, type SampleFamily } from './family';
import { addHolidays } from './holidays';
import { addMedication } from './medication';
import { addMoods } from './moods';
import { addNotes } from './notes';
import { addParcels } from './parcels';
import { addPets } from './pets';
import { addRecipes } from './recipes';
import { addShopping } from './shopping';
import { addTasks } from './tasks';

const MODULES = [
  addTasks,
  addShopping,
  addEvents,
  addMoods,
  addHolidays,
  addChat,
  addNotes,
  addMedication,
  addBins,
  addPets,
  addRecipes,
  addCards,
  addParcels,
];

/** Fills a household through the API, as its people would have. */
export async function addSampleHousehold(origin: string, now: number, timeZone: string): Promise<SampleFamily> {
  const family = await gatherFamily(origin, now, timeZone);
  for (const add of MODULES) await add(family);
  return family;
}
