import { z } from 'zod';
import { ALERT_KINDS } from '../alerts/alert';
import { ActionsOn } from '../core/action';
import type { Collection } from '../core/collection';
import * as field from '../core/fields';
import { unique } from '../core/lists';
import { MODULES } from '../core/modules';
import { shorten } from '../core/text';

const someModules = z.array(z.enum(MODULES)).max(100).overwrite(unique);

const prefsSchema = z.object({
  theme: z.enum(['light', 'dark', 'system']),
  accent: field.colour,
  font: z.enum(['rounded', 'system', 'legible', 'serif']),
  fontScale: z.number().min(0.85).max(1.4),
  menuOrder: someModules,
  tileOrder: someModules,
  hiddenTiles: someModules,
  mutedAlerts: z.array(z.enum(ALERT_KINDS)).max(100).overwrite(unique),
});
export type Prefs = z.output<typeof prefsSchema>;

export const DEFAULT_PREFS: Prefs = {
  theme: 'system',
  accent: '#1F5F5B',
  font: 'rounded',
  fontScale: 1,
  menuOrder: [],
  tileOrder: [],
  hiddenTiles: [],
  mutedAlerts: [],
};

const profileSchema = z.object({
  id: field.id,
  displayName: field.name('Enter your name.'),
  email: z.string(),
  prefs: prefsSchema,
  hasRecoveryCode: z.boolean(),
});
export type Profile = z.output<typeof profileSchema>;

export const profiles: Collection<Profile> = {
  name: 'profiles',
  noun: 'setting',
  space: 'user',
  module: null,
  schema: profileSchema,
  event: () => 'profile.changed',
  firstSync: 'first',
  isRoot: true,
};

/** Short enough to leave room for the rest of a heading. */
export function firstNameOf(displayName: string): string {
  return shorten(displayName.replace(/\s.*/, ''), 16);
}

const profileEdit = z.object({ displayName: profileSchema.shape.displayName, prefs: prefsSchema.partial() }).partial();

export const profileActions = {
  edit: new ActionsOn(profiles).record(
    'edit',
    profileEdit,
    (profile, { displayName = profile.displayName, prefs }) => ({
      ...profile,
      displayName,
      prefs: { ...profile.prefs, ...prefs },
    }),
  ),
};
