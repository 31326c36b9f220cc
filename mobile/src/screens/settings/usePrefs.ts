import { profileActions, type Prefs } from '@porchlight/domain/account/profile';
import { useAct } from '../../state/actions';
import { useProfile } from '../../state/spaceRecords';

/** A change applies at once, offline too, and follows the person to their other devices. */
export function usePrefs(): [Prefs, (changes: Partial<Prefs>) => Promise<unknown>] {
  const { id, prefs } = useProfile();
  const act = useAct();
  return [prefs, (changes) => act(profileActions.edit, id, { prefs: changes })];
}
