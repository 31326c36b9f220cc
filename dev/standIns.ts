import type { Surroundings } from '../backend/src/backend';
import { withSampleCalendar } from './sampleCalendar';

/** The real surroundings, with development's stand-ins handed in where the real thing is out of reach. */
export function withStandIns(real: Surroundings): Surroundings {
  return {
    ...real,
    fetchFeed: withSampleCalendar(real.fetchFeed, real.clock),
  };
}
