import type { Link } from '@porchlight/domain/alerts/alert';
import { warn } from '../components/toast';
import { goToLink, startAfresh } from '../navigation/go';
import { useEngine } from '../state/contexts';
import { useChosenHouseholdId } from '../state/household';

/** Opens a link's page, and first its household if another is open. */
export function useFollowLink(): (link: Link) => void {
  const { spaces } = useEngine();
  const [chosenId, choose] = useChosenHouseholdId();
  return (link) => {
    const home =
      link.householdId === null ? (spaces.get(chosenId) ?? spaces.households()[0]) : spaces.get(link.householdId);
    if (!home)
      return warn(link.householdId ? 'You’re no longer in that household.' : 'Join or create a household first.');
    if (home.space.id === chosenId) return goToLink(link);
    startAfresh(() => {
      choose(home.space.id);
      goToLink(link);
    });
  };
}
