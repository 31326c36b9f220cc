import type { Link } from '@porchlight/domain/alerts/alert';
import { sameValue } from '@porchlight/domain/core/lists';
import {
  createNavigationContainerRef,
  StackActions,
  type NavigatorScreenParams,
  type ParamListBase,
} from '@react-navigation/native';
import type { PageName, RouteParams, Section } from './section';

export const TABS = 'Tabs';

export type RootPages = ParamListBase & { [TABS]: NavigatorScreenParams<ParamListBase> };

export const appNavigation = createNavigationContainerRef<RootPages>();

/** The name of a section's tab, which can't be one of its pages' names. */
export const tabOf = (section: Section): string => `${section.pages[0].name}Tab`;

/** Null for a page that covers the tabs. */
const tabsByPage = new Map<string, string | null>();

/** The navigator says where pages live, so that a screen can lead to any other without importing it. */
export function learnPages(sections: readonly Section[]): void {
  for (const section of sections) {
    for (const { name, coversTabs } of section.pages) tabsByPage.set(name, coversTabs ? null : tabOf(section));
  }
}

type ParamsArgument<Name extends PageName> = undefined extends RouteParams[Name]
  ? [params?: RouteParams[Name]]
  : [params: RouteParams[Name]];

/** Opens a page, from anywhere. */
export function go<Name extends PageName>(name: Name, ...[params]: ParamsArgument<Name>): void {
  if (!appNavigation.isReady()) return;
  const tab = tabsByPage.get(name);
  const current = appNavigation.getCurrentRoute();
  if (tab)
    appNavigation.navigate(
      TABS,
      { screen: tab, params: { screen: name, params, initial: false, pop: true } },
      { pop: true },
    );
  // On top, since going to an editor that is already open would give another record what is being typed there.
  else if (current?.name !== name || !sameValue(current.params ?? {}, params ?? {}))
    appNavigation.dispatch(StackActions.push(name, params));
}

const heldMoves: (() => void)[] = [];

/** Makes the moves that were asked for while there was no navigator: at a cold start, or at the picker. */
export function makeHeldMoves(): void {
  for (const move of heldMoves.splice(0)) move();
}

let freshStarts = 0;

/**
 * Home, with nothing behind it: for when another household is opened. An editor may first ask about its unsaved
 * changes, so `onArrival` can come later, or never.
 */
export function startAfresh(onArrival?: () => void): void {
  if (!appNavigation.isReady()) {
    heldMoves.push(startAfresh);
    return onArrival?.();
  }
  const key = `fresh-${(freshStarts += 1)}`;
  const stopWaiting = appNavigation.addListener('state', noteArrival);
  function noteArrival(): void {
    if (appNavigation.getRootState()?.routes[0]?.key !== key) return;
    stopWaiting();
    onArrival?.();
  }
  appNavigation.resetRoot({ routes: [{ name: TABS, key }] });
  noteArrival();
}

/** Opens the page that a notification names, in the open household. */
export function goToLink(link: Link): void {
  if (!appNavigation.isReady()) return void heldMoves.push(() => goToLink(link));
  // A newer server may name a page that this app doesn't have.
  go(tabsByPage.has(link.page) ? (link.page as PageName) : 'Home', link.params as never);
}
