import type { ReminderSource } from '../alerts/reminder';

export const binReminders: ReminderSource = { space: 'household', module: 'bins', reads: [], plan: () => [] };
