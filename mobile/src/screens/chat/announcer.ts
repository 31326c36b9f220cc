import { profiles } from '@porchlight/domain/account/profile';
import { chatBookmarks, chatThreads, messages, type ChatThread } from '@porchlight/domain/chat/message';
import { unreadBy } from '@porchlight/domain/chat/thread';
import { counted, shorten } from '@porchlight/domain/core/text';
import { households, members } from '@porchlight/domain/households/household';
import type { Visit } from '../../auth/gate';
import type { Notifier } from '../../device/notifier/port';
import type { Replica } from '../../offline/replica';

/** The households whose thread is on the screen. */
export const threadsInView = new Set<string>();

async function announce(replica: Replica, afterSeq: number, notifier: Pick<Notifier, 'show'>): Promise<void> {
  const { id: householdId, userId } = replica.space;
  const [[household], people] = [await replica.read(households), await replica.read(members)];
  const me = people.find(({ id }) => id === userId);
  if (!household || !me) return;
  const unread = unreadBy(me, await replica.read(messages), (await replica.read(chatBookmarks))[0]);
  const newest = unread.at(-1);
  const author = people.find(({ id }) => id === newest?.authorId);
  if (!newest || !author || newest.seq <= afterSeq) return;
  await notifier.show({
    key: `chat ${householdId}`,
    kind: 'message',
    title: `${counted(unread.length, 'new message')} in ${household.name}`,
    body: `${author.displayName}: ${shorten(newest.text, 140)}`,
    link: { householdId, page: 'Chat', params: {} },
  });
}

/** Raises one notification for each household as its messages arrive. Returns a function that stops it. */
export function announceMessages(
  { engine: { spaces }, remembered }: Pick<Visit, 'engine' | 'remembered'>,
  notifier: Pick<Notifier, 'show'>,
): () => void {
  async function check(replica: Replica): Promise<void> {
    const { cache, space } = replica;
    // The confirmed count, since an unsent message's number may yet go to someone else's.
    const thread = (await cache.load(chatThreads)).rows.get(space.id) as ChatThread | undefined;
    const name = `chat.announced.${space.id}`;
    const [announced, lastSeq] = [remembered.getState()[name] as number | undefined, thread?.lastSeq ?? 0];
    if (!cache.isWhole || announced === lastSeq) return;
    remembered.setState({ [name]: lastSeq });
    const isFirstSync = announced === undefined;
    const isMuted = spaces.own.peek(profiles)?.[0]?.prefs.mutedAlerts.includes('message');
    if (!isFirstSync && !isMuted && !threadsInView.has(space.id)) await announce(replica, announced, notifier);
  }
  const checkAll = (): void => spaces.households().forEach((replica) => void check(replica).catch(console.error));
  checkAll();
  return spaces.subscribe(checkAll);
}
