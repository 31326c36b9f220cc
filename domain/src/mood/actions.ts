import { todayAtHome } from '../calendar/today';
import { ActionsOn, type RuleContext } from '../core/action';
import * as field from '../core/fields';
import { notAllowed } from '../core/refusal';
import { moodFields, moodId, moods, type Mood } from './mood';

function mustBeOwn(mood: Mood, { actor }: RuleContext): void {
  if (mood.userId !== actor.userId) throw notAllowed('You can only change your own mood.');
}

const newMood = moodFields.partial({ note: true }).extend({ date: field.day.optional() });
const on = new ActionsOn(moods);

export const moodActions = {
  /** A second mood for a date changes the first. */
  create: on.list('create', newMood, async ({ date: given, ...feeling }, context) => {
    const { spaceId: householdId, actor, draft } = context;
    const date = given ?? todayAtHome(context);
    const id = moodId(householdId, actor.userId, date);
    return { id, householdId, userId: actor.userId, date, note: null, ...(await draft.get(moods, id)), ...feeling };
  }),

  edit: on.edit(moodFields.partial(), (edited, _before, context) => {
    mustBeOwn(edited, context);
    return edited;
  }),

  delete: on.delete(mustBeOwn),
};
