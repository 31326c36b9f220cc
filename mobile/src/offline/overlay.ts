import type { Collection, Row, SpaceKind } from '@porchlight/domain/core/collection';
import { Draft, matching, type Change, type RowSource } from '@porchlight/domain/core/draft';
import { entryOf } from '@porchlight/domain/core/lists';
import { actorInOwnSpace } from '@porchlight/domain/core/modules';
import { notAMember } from '@porchlight/domain/core/refusal';
import { execute, type Command } from '@porchlight/domain/execute';
import { households, members } from '@porchlight/domain/households/household';
import type { Shelf } from './shelf';
import type { SpaceCache } from './spaceCache';

export interface SpaceIdentity {
  id: string;
  kind: SpaceKind;
  /** Whose device this is. */
  userId: string;
}

export interface Outcome<R extends Row> {
  record: R | null;
  changes: Change[];
}

/** The effects of unconfirmed changes, lying over the confirmed rows. */
export class Overlay implements RowSource {
  readonly written = new Map<Collection, Map<string, Row | null>>();

  constructor(
    private readonly space: SpaceIdentity,
    private readonly cache: SpaceCache,
  ) {}

  over<R extends Row>(collection: Collection<R>, shelf: Shelf): R[] {
    const written = this.written.get(collection);
    const confirmed = Array.from(shelf.rows.values());
    if (!written) return confirmed as R[];
    const onlyAdds = [...written.keys()].every((id) => !shelf.rows.has(id));
    const standing = onlyAdds ? confirmed : confirmed.filter((row) => !written.has(row.id));
    return standing.concat(matching<Row>(written.values(), {})) as R[];
  }

  async where<R extends Row>(collection: Collection<R>, match: Partial<R>): Promise<R[]> {
    const shelf = await this.cache.load(collection);
    if (match.id === undefined) return matching(this.over(collection, shelf), match);
    const written = this.written.get(collection);
    return matching([(written?.has(match.id) ? written : shelf.rows).get(match.id) as R | undefined], match);
  }

  /** Runs a command's rule as the server will. A refusal is thrown, and leaves nothing changed. */
  async run<R extends Row>(command: Command<R>, now: string): Promise<Outcome<R>> {
    const { id: spaceId, kind, userId } = this.space;
    const [[household = null], people] =
      kind === 'user' ? [[], []] : [await this.where(households, {}), await this.where(members, {})];
    const actor = kind === 'user' ? actorInOwnSpace(userId) : people.find((member) => member.id === userId);
    if (!actor) throw notAMember();
    const draft = new Draft(this);
    const record = await execute(command, { spaceId, actor, household, members: people, now, draft });
    const changes = draft.changes();
    for (const { collection, id, after } of changes) entryOf(this.written, collection, () => new Map()).set(id, after);
    return { record, changes };
  }
}
