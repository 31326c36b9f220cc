import type { Change } from '@porchlight/domain/core/draft';
import { households, members, type Household, type Member } from '@porchlight/domain/households/household';
import { LRUCache } from 'lru-cache';
import type { Reader } from '../models/storage';
import { recordsOf, type SpaceHead } from '../models/tables';
import type { Write } from './write';

interface Roster {
  head: SpaceHead;
  household: Household | null;
  members: Member[];
}

/** Spares each write two reads. A roster is used only under the stamp that it is known for, so it is never stale. */
export class Rosters {
  private readonly known = new LRUCache<string, Roster>({ max: 5000 });

  /** Where this server last saw a space. Another may have moved it on since. */
  lastHead(spaceId: string): SpaceHead | undefined {
    return this.known.peek(spaceId)?.head;
  }

  async at(head: SpaceHead, reader: Reader): Promise<Roster> {
    const known = this.known.get(head.id);
    if (known?.head.stamp === head.stamp) return known;
    const records = recordsOf(reader, head.id);
    const [[household = null], people] = await Promise.all([records.where(households, {}), records.where(members, {})]);
    const roster = { head, household, members: people };
    this.known.set(head.id, roster);
    return roster;
  }

  /** After a commit: if it changed no household or member, the rosters hold under the new stamps too. */
  carryForward({ spaces }: Write, changes: readonly Change[]): void {
    if (changes.some(({ collection }) => collection === households || collection === members)) return;
    for (const { id, head, nextHead } of spaces.values()) {
      const roster = this.known.get(id);
      if (roster && nextHead && roster.head.stamp === head?.stamp) roster.head = nextHead;
    }
  }
}
