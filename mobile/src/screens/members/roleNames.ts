import type { Role } from '@porchlight/domain/core/modules';

export const ROLE_NAMES: Record<Role, string> = { admin: 'Administrator', member: 'Member', child: 'Child' };
