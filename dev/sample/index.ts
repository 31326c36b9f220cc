import { addEvents } from './events';
import { gatherFamily, type SampleFamily } from './family';
import { addShopping } from './shopping';
import { addTasks } from './tasks';
import { addMoods } from './moods';
import { addHolidays } from './holidays';
import { addChat } from './chat';
import { addNotes } from './notes';
import { addMedication } from './medication';
import { addBins } from './bins';
import { addPets } from './pets';
import { addRecipes } from './recipes';
import { addCards } from './cards';
import { addParcels } from './parcels';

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
