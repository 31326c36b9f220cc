import type { RuleContext } from '@porchlight/domain/core/action';
import { Draft } from '@porchlight/domain/core/draft';
import { actorInOwnSpace } from '@porchlight/domain/core/modules';
import { notAMember, notSignedIn } from '@porchlight/domain/core/refusal';
import {
  currentMembers,
  households,
  members,
  type Household,
  type Member,
} from '@porchlight/domain/households/household';
import type { Edit, Reader } from '../models/storage';
import { recordsOf, type SpaceHead } from '../models/tables';
import type { Signal } from '../realtime/signals';
import type { SpaceRef } from './spaces';

/** A locked space, as it stood when the write began, and the draft of what is to change in it. */
export interface OpenSpace extends SpaceRef {
  /** Null while the space is being made. */
  head: SpaceHead | null;
  household: Household | null;
  members: Member[];
  draft: Draft;
  /** Set once its changes have been staged, if it has any. */
  nextHead?: SpaceHead;
}

/** One transaction's work. Nothing in it is stored or told until it has all succeeded. */
export class Write {
  readonly spaces = new Map<string, OpenSpace>();
  /** Edits to tables that aren't collections. */
  readonly edits: Edit[] = [];
  readonly signals: Signal[] = [];

  constructor(
    /** Under a lock, read through this alone: the storage itself would take a second connection. */
    readonly reader: Reader,
    readonly now: string,
  ) {}

  /** With only a reference, this makes a new space. */
  open(
    space: SpaceRef,
    head: SpaceHead | null = null,
    household: Household | null = null,
    people: Member[] = [],
  ): OpenSpace {
    const draft = new Draft(recordsOf(this.reader, space.id));
    draft.noteRead(households, household ? [household] : []);
    draft.noteRead(members, people);
    const opened = { ...space, head, household, members: people, draft };
    this.spaces.set(space.id, opened);
    return opened;
  }

  space({ kind, id }: SpaceRef): OpenSpace {
    const space = this.spaces.get(id);
    if (space?.kind !== kind) throw kind === 'user' ? notSignedIn() : notAMember();
    return space;
  }

  /** What a rule needs in order to act as this person, or a refusal if the space isn't theirs to act in. */
  contextFor(ref: SpaceRef, userId: string): Omit<RuleContext, 'newId'> {
    const { id, kind, household, members: people, draft } = this.space(ref);
    const isOwn = kind === 'user' && id === userId;
    const actor = isOwn ? actorInOwnSpace(userId) : currentMembers(people).find((member) => member.id === userId);
    if (!actor) throw notAMember();
    return { spaceId: id, actor, household, members: people, now: this.now, draft };
  }

  discard(): void {
    for (const space of this.spaces.values()) space.draft.discard();
    this.edits.length = 0;
    this.signals.length = 0;
  }
}
