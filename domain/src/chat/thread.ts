import type { Member } from '../households/household';
import { dayOf } from '../time/moments';
import { MINUTE, type Zone } from '../time/zones';
import type { ChatBookmark, Message } from './message';

const LONGEST_PAUSE_IN_A_RUN = 5 * MINUTE;

/** Each message's number and place are packed into one value, since a typed array sorts many times faster. */
export function inThreadOrder(all: readonly Message[]): Message[] {
  const packed = new Float64Array(all.map(({ seq }, index) => seq * all.length + index)).sort();
  return all.map((_message, place) => all[(packed[place] ?? 0) % all.length] as Message);
}

/** What others have said since someone joined, past their bookmark, oldest first. */
export function unreadBy(
  reader: Pick<Member, 'userId' | 'joinedAt'>,
  all: readonly Message[],
  bookmark: ChatBookmark | undefined,
): Message[] {
  const read = bookmark?.seq ?? 0;
  return inThreadOrder(
    all.filter(
      ({ seq, deleted, authorId, createdAt }) =>
        seq > read && !deleted && authorId !== reader.userId && createdAt >= reader.joinedAt,
    ),
  );
}

export function onSameDay(a: Message, b: Message, zone: Zone): boolean {
  return dayOf(a.createdAt, zone) === dayOf(b.createdAt, zone);
}

/** Whether two neighbours are drawn together: one author, one day and no long pause. */
export function inSameRun(earlier: Message | undefined, later: Message | undefined, zone: Zone): boolean {
  if (!earlier || !later || earlier.authorId !== later.authorId) return false;
  const pause = Date.parse(later.createdAt) - Date.parse(earlier.createdAt);
  return pause <= LONGEST_PAUSE_IN_A_RUN && onSameDay(earlier, later, zone);
}
