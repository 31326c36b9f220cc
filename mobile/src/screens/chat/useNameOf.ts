import { useHousehold } from '../../state/household';

/** A person's name, or "You". */
export function useNameOf(): (userId: string) => string {
  const { me, person } = useHousehold();
  return (userId) => (userId === me.id ? 'You' : (person(userId)?.displayName ?? 'Someone'));
}
