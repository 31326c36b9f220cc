import type { Surroundings } from '../backend/src/backend';
import { recordingGateway } from './recordingGateway';
import { withSampleCalendar } from './sampleCalendar';
import { sampleTracker } from './sampleTracker';

/** The real surroundings, with development's stand-ins handed in where the real thing is out of reach. */
export function withStandIns(real: Surroundings): Surroundings {
  return {
    ...real,
    fetchFeed: withSampleCalendar(real.fetchFeed, real.clock),
    push: recordingGateway(real.push),
    tracker: real.tracker ?? sampleTracker(real.clock),
  };
}
