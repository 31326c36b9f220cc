import { firstNameOf } from '@porchlight/domain/account/profile';
import { binNames, peopleOnDuty, type Pickup } from '@porchlight/domain/bins/pickups';
import { capitalised, listed } from '@porchlight/domain/core/text';
import { daysBetween } from '@porchlight/domain/time/moments';
import { briefly } from '../../components/briefly';
import type { Dates } from '../../state/dates';
import type { OpenHousehold } from '../../state/household';

export function intervalInWords(weeks: number): string {
  return weeks === 1 ? 'Every week' : `Every ${weeks} weeks`;
}

/** "Your turn", or "Dan’s and Nell’s turn" in the order of the bins. Null when nobody is on duty. */
export function turnInWords(pickups: readonly Pickup[], { me, person }: OpenHousehold): string | null {
  const people = peopleOnDuty(pickups).flatMap((id) => person(id) ?? []);
  const whose = people.map(({ id, displayName }) => (id === me.id ? 'your' : `${briefly(firstNameOf(displayName))}’s`));
  return whose.length === 0 ? null : capitalised(`${listed(whose)} turn`);
}

/** "Moved from Mon", with the bins' names if only some of them were. Null when none was. */
export function moveInWords(pickups: readonly Pickup[], dates: Dates): string | null {
  const moved = pickups.filter(({ day, usualDay }) => day !== usualDay);
  const [first] = moved;
  if (!first) return null;
  const { day, usualDay } = first;
  const what = moved.length < pickups.length ? `${binNames(moved)} moved` : 'Moved';
  if (moved.some((other) => other.usualDay !== usualDay)) return what;
  const isNear = Math.abs(daysBetween(usualDay, day)) < 4;
  return `${what} from ${isNear ? dates.weekday(usualDay, 'short') : dates.date(usualDay)}`;
}
