import type { Transport } from '../api/transport';
import type { CacheClaim, Clock, KeyValue } from '../offline/ports';
import type { Display } from './display/port';
import type { Notifier } from './notifier/port';
import type { PhoneCalendar } from './phoneCalendar/port';
import type { Photos } from './photos/port';
import type { Printer } from './printer/port';

/** The session, where the platform keeps it most safely. */
export interface Secret {
  read(): Promise<string | null>;
  write(value: string | null): Promise<void>;
  /** Hears when another browser tab signs in or out. */
  watch?(onChange: () => void): () => void;
}

export interface PresenceEvents {
  /** The app is in front again, or the network is back. */
  onReturn(): void;
  onNetworkLost(): void;
}

export interface Region {
  timeZone: string;
  uses24Hours: boolean;
  isMonthFirst: boolean;
  /** Monday is 0. */
  firstWeekday: number;
}

export interface ChosenFile {
  name: string;
  size: number;
  bytes(): Promise<ArrayBuffer>;
}

export interface TextFile {
  name: string;
  mimeType: string;
  text: string;
}

/** All that the app takes from the phone or browser. Tests hand in their own. */
export interface Device {
  store: KeyValue;
  secret: Secret;
  clock: Clock;
  defaultServer: string;
  connect(server: string, token: string | null): Transport;
  /** A random UUID. */
  newKey(): string;
  claimCache(userId: string): Promise<CacheClaim>;
  watchPresence(events: PresenceEvents): () => void;
  region(): Region;
  copy(text: string): Promise<unknown>;
  /** Absent in a browser that has no share sheet. */
  shareText?: (text: string) => Promise<unknown>;
  notifier: Notifier;
  phoneCalendar: PhoneCalendar;
  printer: Printer;
  photos: Photos;
  display: Display;
  chooseFile(): Promise<ChosenFile | null>;
  /** A download in a browser, and the share sheet on a phone. */
  saveFile(file: TextFile): Promise<void>;
  /** Erases the copy that a phone keeps of a file that was shared or chosen. */
  eraseSavedFiles?: () => void;
}
