import type { Prefs } from '@porchlight/domain/account/profile';
import { unique } from '@porchlight/domain/core/lists';
import { mayOpen, MODULES, type Actor } from '@porchlight/domain/core/modules';
import { requiredContext } from '../state/requiredContext';
import type { Section } from './section';

const MODULES_ON_TABS = 3;

/** The sections that this person may open, in their order. */
export interface Menu {
  /** Home, three modules and More. */
  tabs: Section[];
  underMore: Section[];
}

export function arrangeMenu(sections: readonly Section[], order: Prefs['menuOrder'], me: Actor): Menu {
  const allowed = unique([...order, ...MODULES]).filter((module) => mayOpen(me, module));
  const modules = allowed.flatMap((module) => sections.filter((section) => section.module === module));
  const fixed = sections.filter((section) => section.module === null);
  return {
    tabs: [...fixed.slice(0, 1), ...modules.slice(0, MODULES_ON_TABS), ...fixed.slice(1)],
    underMore: modules.slice(MODULES_ON_TABS),
  };
}

export const [MenuContext, useMenu] = requiredContext<Menu>('menu');
