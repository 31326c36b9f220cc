import type { ModuleName } from '@porchlight/domain/core/modules';
import type { ComponentType } from 'react';
import type { IconName } from '../components/Icon';

/** Each page's name and its parameters, which are text. A section adds its own by declaration merging. */
export interface RouteParams {
  Home: undefined;
}
export type PageName = keyof RouteParams;

/** A page's props are its route's parameters. */
export type PageEntry = {
  [Name in PageName]: {
    name: Name;
    /** Its address in the browser. Parameters that it doesn't name go in the query. */
    path: string;
    /** For the browser's tab and history, where its section's title would mislead. */
    title?: string;
    /** A function, so that the page's code isn't run until it is opened. */
    page(): ComponentType<RouteParams[Name] extends undefined ? object : NonNullable<RouteParams[Name]>>;
    /** Editors do. */
    coversTabs?: boolean;
    /** It opens even for a child who is denied its module. */
    isOpenToAll?: boolean;
  };
}[PageName];

/** A module's place in the app: its tab, its line in More, and its pages. */
export interface Section {
  /** Null for what everyone may open. */
  module: ModuleName | null;
  title: string;
  /** For the tab, where the title is too long for one. */
  shortTitle?: string;
  /** The filled form. A tab that isn't chosen shows its outline. */
  icon: IconName;
  /** The first is where its tab leads. */
  pages: [PageEntry, ...PageEntry[]];
  /** Opened from More on a phone, it takes the tab bar's place too. */
  needsFullHeight?: boolean;
  /** One live line for its card in More. */
  useSummary?(): string;
  /** A count shown wherever it appears in the menu. */
  useBadge?(): number;
  /** Its lazy parts, fetched soon after the start so that they work offline. */
  preloads?(): { preload(): Promise<unknown> }[];
}
