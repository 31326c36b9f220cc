import { householdOf, type RuleContext } from '../core/action';
import { dayOf, type Day } from '../time/moments';
import { zoneNamed } from '../time/zones';

export function todayAtHome(context: RuleContext): Day {
  return dayOf(context.now, zoneNamed(householdOf(context).timeZone));
}
