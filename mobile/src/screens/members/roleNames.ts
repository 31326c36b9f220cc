import type { Role } from '@porchlight/domain/core/modules';

export const ROLE_NAMES: Record<Role, string> = { admin: 'Administrator', member: 'Member', child: 'Child' };

export const ROLE_MEANINGS: Record<Role, string> = {
  admin: 'Manages people and settings',
  member: 'Uses every section',
  child: 'Uses the sections chosen for them',
};
