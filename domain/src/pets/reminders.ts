import type { ReminderSource } from '../alerts/reminder';

export const vaccineReminders: ReminderSource = { space: 'household', module: 'pets', reads: [], plan: () => [] };
