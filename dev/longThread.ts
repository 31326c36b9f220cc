import { randomUUID } from 'node:crypto';
import { chatThreads, messages, type Message } from '@porchlight/domain/chat/message';
import { isoInstant } from '@porchlight/domain/time/moments';
import { HOUR } from '@porchlight/domain/time/zones';
import { put, type Storage } from '../backend/src/models/storage';
import { tableOf } from '../backend/src/models/tables';
import type { ApiUser } from './apiUser';

const BATCH = 5000;

/** Years of chat, straight into a new household's tables, since posting it would take minutes. */
export async function addLongThread(storage: Storage, author: ApiUser, count: number, now: number): Promise<Message[]> {
  const { id: authorId, householdId } = author;
  const thread = Array.from({ length: count }, (_each, index): Message => ({
    id: randomUUID(),
    householdId,
    seq: index + 1,
    authorId,
    text: `Line ${index}.${' Could someone pick up some bread?'.repeat(index % 4)}`,
    replyToId: null,
    reactions: index % 10 === 9 ? { '👍': [authorId] } : {},
    createdAt: isoInstant(now - (count - index) * HOUR),
    deleted: false,
  }));
  for (let done = 0; done < count; done += BATCH) {
    await storage.apply([put(tableOf(messages), thread.slice(done, done + BATCH))]);
  }
  await storage.apply([put(tableOf(chatThreads), [{ id: householdId, householdId, lastSeq: count }])]);
  return thread;
}
