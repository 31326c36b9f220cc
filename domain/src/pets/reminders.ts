import type { Reminder, ReminderSource } from '../alerts/reminder';
import { addDays, momentOn } from '../time/moments';
import { pets } from './pet';
import { awaitingBooster, vaccines } from './vaccine';

export const VACCINE_REMINDER_TIME = '09:00';

const WARNINGS = [
  { daysBefore: 7, body: 'Due in a week. Time to book the vet.' },
  { daysBefore: 0, body: 'Due today.' },
];

export const vaccineReminders: ReminderSource = {
  space: 'household',
  module: 'pets',
  reads: [pets, vaccines],
  plan(view, { zone }) {
    if (view.me.role === 'child') return [];
    return awaitingBooster(view.rows(vaccines)).flatMap(({ id, name, nextDue, petId, householdId }) => {
      const pet = view.rows(pets).find((each) => each.id === petId);
      if (!pet) return [];
      return WARNINGS.map(({ daysBefore, body }): Reminder => ({
        key: `vaccine/${id}/${nextDue}/${daysBefore}`,
        at: Date.parse(momentOn(addDays(nextDue, -daysBefore), VACCINE_REMINDER_TIME, zone)),
        kind: 'vaccine',
        title: `${name} for ${pet.name}`,
        body,
        link: { householdId, page: 'Pet', params: { id: petId } },
      }));
    });
  },
};
