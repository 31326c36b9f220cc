import { profileActions, type Prefs } from '@porchlight/domain/account/profile';
import { useAct } from './actions';
import { useProfile } from './spaceRecords';

/** The person's preferences, which follow them to every device. */
export function usePrefs(): [Prefs, (changes: Partial<Prefs>) => unknown] {
  const { id, prefs } = useProfile();
  const act = useAct();
  return [prefs, (changes) => act(profileActions.edit, id, { prefs: changes })];
}

/** A list of what is switched off, once one switch has been set. */
export function switched<Item>(off: readonly Item[], item: Item, isOn: boolean): Item[] {
  return isOn ? off.filter((other) => other !== item) : [...off, item];
}
