import { z } from 'zod';
import type { ModuleName } from '../core/modules';

/** Everything that can interrupt a person. Each can be turned off. */
export const ALERT_KINDS = [
  'task',
  'event',
  'dose',
  'bin',
  'vaccine',
  'message',
  'assigned',
  'approval',
  'verdict',
  'parcel',
  'refill',
] as const;
export type AlertKind = (typeof ALERT_KINDS)[number];

export const MODULE_OF_ALERT: Record<AlertKind, ModuleName> = {
  task: 'tasks',
  event: 'calendar',
  dose: 'medication',
  bin: 'bins',
  vaccine: 'pets',
  message: 'chat',
  assigned: 'tasks',
  approval: 'tasks',
  verdict: 'tasks',
  parcel: 'parcels',
  refill: 'medication',
};

/** Where a tap leads: one of the app's pages, in a household or, with null, in whichever is open. */
export const linkSchema = z.object({
  householdId: z.string().nullable(),
  page: z.string(),
  params: z.record(z.string(), z.string()),
});
export type Link = z.output<typeof linkSchema>;

export interface Alert {
  kind: AlertKind;
  title: string;
  body: string;
  link: Link;
}

/** What a device shows, in place of any with the same key. The app's own words have no kind. */
export interface DeviceAlert extends Omit<Alert, 'kind'> {
  key: string;
  kind: AlertKind | null;
}

/** The buttons on a dose's reminder. */
export const DOSE_ANSWERS = [
  { answer: 'taken', label: 'Taken' },
  { answer: 'skipped', label: 'Skipped' },
] as const;

export function withAnswer(link: Link, answer: string): Link {
  return { ...link, params: { ...link.params, answer } };
}
