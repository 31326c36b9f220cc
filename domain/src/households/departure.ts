import { Refusal } from '../core/refusal';
import { currentMembers, type Household, type Member } from './household';

export function othersThan(everyone: readonly Member[], userId: string): Member[] {
  return currentMembers(everyone).filter((member) => member.id !== userId);
}

/** True when the household would have no administrator without them. */
export function isLastAdmin(everyone: readonly Member[], userId: string): boolean {
  return !othersThan(everyone, userId).some((member) => member.role === 'admin');
}

/** What becomes of a household when one of its members deletes their account. */
export function fateWithout(everyone: readonly Member[], userId: string): 'deleted' | 'handed-over' | 'carries-on' {
  if (othersThan(everyone, userId).length === 0) return 'deleted';
  return isLastAdmin(everyone, userId) ? 'handed-over' : 'carries-on';
}

/** The chosen one of those who remain, as an administrator. */
export function successorIn(household: Household, remaining: readonly Member[], chosenId: string | undefined): Member {
  const chosen = remaining.find((member) => member.id === chosenId);
  if (chosen) return { ...chosen, role: 'admin', allowedModules: [] };
  throw new Refusal(409, 'last_admin', `Choose who will be the administrator of ${household.name}.`);
}
