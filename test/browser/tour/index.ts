import { CORE_STOPS } from './core';

/** Every screen and sheet. The accessibility test and the screenshots both follow it. */
// prettier-ignore
export const TOUR = {
  core: CORE_STOPS,
};
