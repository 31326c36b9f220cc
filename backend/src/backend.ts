import type { Logger } from 'pino';
import type { Settings } from './config/settings';
import type { Storage } from './models/storage';
import type { FeedFetcher } from './services/calendarImport/fetchFeed';
import type { Ledger } from './services/ledger';
import type { PushGateway } from './services/notices/pushGateway';
import type { CarrierTracker } from './services/parcels/carrierTracker';
import type { SessionsByHash } from './services/sessions';

export interface Basics {
  settings: Settings;
  storage: Storage;
  clock: { now(): number };
  log: Logger;
}

/** All that the server takes from the world. Production, development and tests each hand in their own. */
export interface Surroundings extends Basics {
  fetchFeed: FeedFetcher;
  push: PushGateway;
  /** Null when the operator runs none, and parcels are updated by hand. */
  tracker: CarrierTracker | null;
  /** The folder of the browser build, if this server is to serve it. */
  webBuild?: string;
}

/** What routes, services and jobs are given. */
export interface Backend extends Surroundings {
  ledger: Ledger;
  sessionsByHash: SessionsByHash;
}
