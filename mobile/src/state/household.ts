import type { Actor } from '@porchlight/domain/core/modules';
import { compareText } from '@porchlight/domain/core/text';
import {
  currentMembers,
  households,
  members,
  memberships,
  type Household,
  type Member,
} from '@porchlight/domain/households/household';
import { mayOpenMedication } from '@porchlight/domain/medication/access';
import { useMemo } from 'react';
import { LAST_HOUSEHOLD } from '../offline/remembered';
import { requiredContext } from './requiredContext';
import { useRecordsIn } from './spaceRecords';
import { useRemembered } from './useRemembered';

export interface OpenHousehold {
  household: Household;
  me: Member & Pick<Actor, 'closedElsewhere'>;
  /** Those who are in it now, in the order that they joined. */
  members: Member[];
  /** Anyone who is or was in it. */
  person(userId: string | null): Member | undefined;
}

export const [HouseholdContext, useHousehold] = requiredContext<OpenHousehold>('open household');

export function useChosenHouseholdId(): [string, (id: string) => void] {
  return useRemembered(LAST_HOUSEHOLD, '');
}

/** Null while the device doesn't have the household. */
export function useHouseholdById(id: string, userId: string): OpenHousehold | null {
  const household = useRecordsIn(id, households)?.[0];
  const everyone = useRecordsIn(id, members);
  const hasMedication = mayOpenMedication(useRecordsIn(userId, memberships) ?? []);
  return useMemo(() => {
    const person = (wanted: string | null): Member | undefined => everyone?.find((member) => member.id === wanted);
    const own = person(userId);
    const me = own && !hasMedication ? { ...own, closedElsewhere: ['medication'] as const } : own;
    const present = currentMembers(everyone ?? []).sort(
      (a, b) => compareText(a.joinedAt, b.joinedAt) || a.colourIndex - b.colourIndex,
    );
    return household && me ? { household, me, members: present, person } : null;
  }, [household, everyone, userId, hasMedication]);
}
