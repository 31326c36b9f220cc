import type { ReminderSource } from '../alerts/reminder';

export const doseReminders: ReminderSource = { space: 'user', module: 'medication', reads: [], plan: () => [] };
