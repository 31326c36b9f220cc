import type { Reminder, ReminderSource, SpaceView } from '../alerts/reminder';
import { groupBy } from '../core/lists';
import { mayOpen } from '../core/modules';
import { byName } from '../core/text';
import { currentMembers } from '../households/household';
import { addDays, dayOf, momentOn } from '../time/moments';
import { zoneNamed } from '../time/zones';
import { binTypes } from './binType';
import { binNames, peopleOnDuty, pickupsBetween, type Pickup } from './pickups';

/** The person on duty. The adults stand in when there is nobody, or it is a child who can't open Bins. */
function isMineToHear({ onDuty }: Pickup, { me, members }: SpaceView): boolean {
  const person = currentMembers(members).find(({ id }) => id === onDuty);
  return person && mayOpen(person, 'bins') ? person.id === me.userId : me.role !== 'child';
}

/** Bins that are reminded of at the same moment share one reminder. */
export const binReminders: ReminderSource = {
  space: 'household',
  module: 'bins',
  reads: [binTypes],
  plan(view, { from, to }) {
    const { household, me } = view;
    if (!household) return [];
    const zone = zoneNamed(household.timeZone);
    const mine = [...view.rows(binTypes)]
      .sort(byName)
      .flatMap((bin) => pickupsBetween(bin, addDays(dayOf(from, zone), 1), addDays(dayOf(to, zone), 1)))
      .filter((pickup) => !pickup.isCancelled && isMineToHear(pickup, view));
    const evenings = groupBy(mine, ({ bin, day }) => momentOn(addDays(day, -1), bin.remindAt, zone));
    return [...evenings].map(([evening, pickups]): Reminder => ({
      kind: 'bin',
      key: `bin:${evening}`,
      at: Date.parse(evening),
      title: `Bins out tonight: ${binNames(pickups)}`,
      body: `${peopleOnDuty(pickups).includes(me.userId) ? 'It’s your turn. ' : ''}The collection is tomorrow.`,
      link: { householdId: household.id, page: 'Bins', params: {} },
    }));
  },
};
