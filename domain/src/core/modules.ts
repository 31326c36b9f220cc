export const MODULES = [
  'tasks',
  'shopping',
  'calendar',
  'mood',
  'chat',
  'notes',
  'medication',
  'cards',
  'bins',
  'parcels',
  'pets',
  'recipes',
] as const;
export type ModuleName = (typeof MODULES)[number];

export const ROLES = ['admin', 'member', 'child'] as const;
export type Role = (typeof ROLES)[number];

/** Who is acting in a space. In their own space a person is its administrator. */
export interface Actor {
  userId: string;
  role: Role;
  allowedModules: readonly ModuleName[];
  /** What another household has closed to them, and so is closed here too. */
  closedElsewhere?: readonly ModuleName[];
}

export function actorInOwnSpace(userId: string): Actor {
  return { userId, role: 'admin', allowedModules: [] };
}

export function mayOpen(actor: Actor, module: ModuleName | null): boolean {
  if (module === null) return true;
  return !actor.closedElsewhere?.includes(module) && (actor.role !== 'child' || actor.allowedModules.includes(module));
}
