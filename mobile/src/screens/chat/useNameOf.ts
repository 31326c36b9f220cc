import { briefly } from '../../components/briefly';
import { useHousehold } from '../../state/household';

/** A person's name, or "You". */
export function useNameOf(): (userId: string) => string {
  const { me, person } = useHousehold();
  return (userId) => (userId === me.id ? 'You' : briefly(person(userId)?.displayName ?? 'Someone'));
}
