import { CORE_STOPS } from './core';
import { SETTINGS_STOPS } from './settings';
import { HOME_STOPS } from './home';
import { DAYS_STOPS } from './days';
import { CHAT_STOPS } from './chat';
import { NOTES_STOPS } from './notes';
import { MEDICATION_STOPS } from './medication';
import { BINS_STOPS } from './bins';
import { PETS_STOPS } from './pets';
import { RECIPES_STOPS } from './recipes';
import { CARDS_STOPS } from './cards';
import { PARCELS_STOPS } from './parcels';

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
};
