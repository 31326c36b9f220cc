import { getStateFromPath, type LinkingOptions } from '@react-navigation/native';
import { TABS, tabOf, type RootPages } from './go';
import type { PageEntry, Section } from './section';

const pathsOf = (pages: PageEntry[]): Record<string, string> =>
  Object.fromEntries(pages.map(({ name, path }) => [name, path]));

/** Gives every page an address, so that Back, reload and links keep their place. */
export function linkingFor(sections: readonly Section[]): LinkingOptions<Pick<RootPages, typeof TABS>> {
  const tabs = sections.map((section): [string, object] => [
    tabOf(section),
    { initialRouteName: section.pages[0].name, screens: pathsOf(section.pages.filter((page) => !page.coversTabs)) },
  ]);
  const covering = sections.flatMap((section) => section.pages.filter((page) => page.coversTabs));
  return {
    prefixes: ['porchlight://'],
    config: { screens: { [TABS]: { screens: Object.fromEntries(tabs) }, ...pathsOf(covering) } },
    // An editor opened by its address has its own section behind it.
    getStateFromPath(path, options) {
      const state = getStateFromPath(path, options);
      const owner = sections.find((section) => section.pages.some(({ name }) => name === state?.routes[0]?.name));
      return state && owner
        ? { routes: [{ name: TABS, state: { routes: [{ name: tabOf(owner) }] } }, ...state.routes] }
        : state;
    },
  };
}
