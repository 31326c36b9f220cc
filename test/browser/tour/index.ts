import { BINS_STOPS } from './bins';
import { CARDS_STOPS } from './cards';
import { CHAT_STOPS } from './chat';
import { CORE_STOPS } from './core';
import { DAYS_STOPS } from './days';
import { HOME_STOPS } from './home';
import { MEDICATION_STOPS } from './medication';
import { NOTES_STOPS } from './notes';
import { PARCELS_STOPS } from './parcels';
import { PETS_STOPS } from './pets';
import { RECIPES_STOPS } from './recipes';
import { SETTINGS_STOPS } from './settings';
import { TROUBLE_STOPS } from './trouble';

/** Every screen and sheet. The accessibility test and the screenshots both follow it. */
export const TOUR = {
  core: CORE_STOPS,
  settings: SETTINGS_STOPS,
  home: HOME_STOPS,
  days: DAYS_STOPS,
  chat: CHAT_STOPS,
  notes: NOTES_STOPS,
  medication: MEDICATION_STOPS,
  bins: BINS_STOPS,
  pets: PETS_STOPS,
  recipes: RECIPES_STOPS,
  cards: CARDS_STOPS,
  parcels: PARCELS_STOPS,
  trouble: TROUBLE_STOPS,
};
