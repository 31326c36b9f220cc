import { createNavigationContainerRef, type NavigatorScreenParams, type ParamListBase } from '@react-navigation/native';
import type { PageName, RouteParams, Section } from './section';

export const TABS = 'Tabs';

export type RootPages = ParamListBase & { [TABS]: NavigatorScreenParams<ParamListBase> };

export const appNavigation = createNavigationContainerRef<RootPages>();

/** The name of a section's tab, which can't be one of its pages' names. */
export const tabOf = (section: Section): string => `${section.pages[0].name}Tab`;

const tabsByPage = new Map<PageName, string>();

/** The navigator says where pages live, so that a screen can lead to any other without importing it. */
export function learnPages(sections: readonly Section[]): void {
  for (const section of sections) {
    for (const { name, coversTabs } of section.pages) if (!coversTabs) tabsByPage.set(name, tabOf(section));
  }
}

type ParamsArgument<Name extends PageName> = undefined extends RouteParams[Name]
  ? [params?: RouteParams[Name]]
  : [params: RouteParams[Name]];

/** Opens a page, from anywhere. */
export function go<Name extends PageName>(name: Name, ...[params]: ParamsArgument<Name>): void {
  if (!appNavigation.isReady()) return;
  const tab = tabsByPage.get(name);
  if (tab)
    appNavigation.navigate(
      TABS,
      { screen: tab, params: { screen: name, params, initial: false, pop: true } },
      { pop: true },
    );
  else appNavigation.navigate(name as string, params);
}

/** Home, with nothing behind it: for when another household is opened. */
export function startAfresh(): void {
  if (appNavigation.isReady()) appNavigation.resetRoot({ routes: [{ name: TABS }] });
}
