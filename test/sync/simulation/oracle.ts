import type { Collection } from '@porchlight/domain/core/collection';
import { COLLECTIONS } from '@porchlight/domain/registry';
import type { Storage } from '../../../backend/src/models/storage';
import { spaces, tableOf } from '../../../backend/src/models/tables';

/** Knows what each person may read, by looking at the storage. It doesn't use the read rule that it is checking. */
export class Oracle {
  private rows = new Map<string, any[]>();
  private readonly everReadable = new Set<string>();
  /** Changes whenever any record does. */
  versions = '';

  constructor(
    private readonly storage: Storage,
    private readonly userIds: string[],
  ) {}

  async look() {
    const versions = JSON.stringify(await this.storage.find(spaces, {}));
    if (versions === this.versions) return;
    this.versions = versions;
    for (const collection of COLLECTIONS)
      this.rows.set(collection.name, await this.storage.find(tableOf(collection), {}));
    for (const userId of this.userIds) {
      for (const collection of COLLECTIONS)
        for (const { id } of this.readable(userId, collection)) this.everReadable.add(userId + id);
    }
  }

  readable(userId: string, { name, space, module }: Collection) {
    const rows = this.rows.get(name) ?? [];
    if (space === 'user') return rows.filter((row) => (row.userId ?? row.id) === userId);
    const member = this.rows.get('members')!.find(({ id, leftAt }) => id === userId && leftAt === null);
    if (!member || (module && member.role === 'child' && !member.allowedModules.includes(module))) return [];
    if (name === 'chat-bookmarks') return rows.filter(({ id }) => id === userId);
    return rows.filter((row) => row.ownerId === userId || (row.visibility !== 'personal' && row.shared !== false));
  }

  mayKnowOf(userId: string, id: string) {
    return this.everReadable.has(userId + id);
  }
}
