import { profiles } from '@porchlight/domain/account/profile';
import { chatBookmarks, chatThreads, messages, type Message } from '@porchlight/domain/chat/message';
import { unreadBy } from '@porchlight/domain/chat/thread';
import type { Collection, Row } from '@porchlight/domain/core/collection';
import { counted, shorten } from '@porchlight/domain/core/text';
import { households, members } from '@porchlight/domain/households/household';
import type { Visit } from '../auth/gate';
import type { Notifier } from '../device/notifier/port';
import type { Replica } from '../offline/replica';
import { oneAtATime } from '../offline/stored';

/** The households whose thread is on the screen. */
export const threadsInView = new Set<string>();

type Alerter = Pick<Notifier, 'show' | 'dismiss'>;
type Shown = Pick<Message, 'id' | 'seq'>;
type Listening = Pick<Visit, 'engine' | 'remembered'>;

/** What this device has already made of a household's thread. */
interface Announced {
  lastSeq: number;
  /** The message whose words are in the notification. */
  shown?: Shown;
}

const keyOf = ({ space }: Replica): string => `chat ${space.id}`;

async function confirmed<R extends Row>(
  replica: Replica,
  collection: Collection<R>,
  id: string,
): Promise<R | undefined> {
  return (await replica.cache.load(collection)).rows.get(id) as R | undefined;
}

/** Returns the message shown, if anything unread came after `afterSeq`. */
async function announce(replica: Replica, afterSeq: number, notifier: Alerter): Promise<Shown | undefined> {
  const { id: householdId, userId } = replica.space;
  const [[household], people] = [await replica.read(households), await replica.read(members)];
  const me = people.find(({ id }) => id === userId);
  if (!household || !me) return undefined;
  const unread = unreadBy(me, await replica.read(messages), (await replica.read(chatBookmarks))[0]);
  const newest = unread.at(-1);
  const author = people.find(({ id }) => id === newest?.authorId);
  if (!newest || !author || newest.seq <= afterSeq) return undefined;
  await notifier.show({
    key: keyOf(replica),
    kind: 'message',
    title: `${counted(unread.length, 'new message')} in ${household.name}`,
    body: `${author.displayName}: ${shorten(newest.text, 140)}`,
    link: { householdId, page: 'Chat', params: {} },
  });
  return { id: newest.id, seq: newest.seq };
}

async function isReadOrDeleted(replica: Replica, { id, seq }: Shown): Promise<boolean> {
  const [bookmark] = await replica.read(chatBookmarks);
  if (seq <= (bookmark?.seq ?? 0)) return true;
  // A deletion loads the messages as it arrives. Loading them here would slow the start.
  return replica.cache.loaded(messages) !== undefined && ((await confirmed(replica, messages, id))?.deleted ?? true);
}

async function check(replica: Replica, { engine, remembered }: Listening, notifier: Alerter): Promise<void> {
  if (!replica.cache.isWhole) return;
  const { id } = replica.space;
  const name = `chat.announced.${id}`;
  // Not as shown, since an unsent message's number may yet go to someone else's.
  const lastSeq = (await confirmed(replica, chatThreads, id))?.lastSeq ?? 0;
  const before = remembered.getState()[name] as Announced | undefined;
  const isMuted = engine.spaces.own.peek(profiles)?.[0]?.prefs.mutedAlerts.includes('message');
  let shown = before?.shown;
  if (shown && (await isReadOrDeleted(replica, shown))) {
    await notifier.dismiss(keyOf(replica));
    shown = undefined;
  }
  if (before && lastSeq > before.lastSeq && !isMuted && !threadsInView.has(id)) {
    shown = (await announce(replica, before.lastSeq, notifier)) ?? shown;
  }
  if (lastSeq !== before?.lastSeq || shown !== before.shown) remembered.setState({ [name]: { lastSeq, shown } });
}

/** Raises one notification for each household with new messages, and takes it away once they are read or deleted. */
export async function announceMessages(listening: Listening, notifier: Alerter): Promise<void> {
  for (const replica of listening.engine.spaces.households()) await check(replica, listening, notifier);
}

/** Does so at every change. Returns a function that stops it. */
export function keepAnnouncing(listening: Listening, notifier: Alerter): () => void {
  const inTurn = oneAtATime();
  const run = (): void => void inTurn(() => announceMessages(listening, notifier)).catch(console.error);
  run();
  return listening.engine.spaces.subscribe(run);
}
