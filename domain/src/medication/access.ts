import type { RowSource } from '../core/draft';
import { mayOpen } from '../core/modules';
import { moduleOff } from '../core/refusal';
import { memberships, type Membership } from '../households/household';

/** Medication follows a person across households, so one household's "no" to a child holds in them all. */
export function mayOpenMedication(joined: readonly Membership[]): boolean {
  return joined.every((membership) => mayOpen(membership, 'medication'));
}

export async function mustHaveMedicationOpen(ownSpace: RowSource): Promise<void> {
  if (!mayOpenMedication(await ownSpace.where(memberships, {}))) throw moduleOff();
}
