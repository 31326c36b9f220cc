import { messages, type Message } from '@porchlight/domain/chat/message';
import type { Poll } from '@porchlight/domain/chat/poll';
import { inThreadOrder } from '@porchlight/domain/chat/thread';
import { isoInstant } from '@porchlight/domain/time/moments';
import { MINUTE } from '@porchlight/domain/time/zones';
import { put, type Storage } from '../../backend/src/models/storage';
import { tableOf } from '../../backend/src/models/tables';
import type { ApiUser } from '../apiUser';
import type { SampleFamily } from './family';

function say(author: ApiUser, text: string, replyTo?: Message): Promise<Message> {
  return author.post<Message>('messages', { text, replyToId: replyTo?.id });
}

export async function addChat({ priya, dan, nell, arlo, on }: SampleFamily): Promise<void> {
  await say(dan, 'The boiler service is booked for Tuesday morning');
  await say(dan, 'Their checklist is at example.com/boiler-visit');
  await say(priya, 'Thanks, I’ll work from home');
  await say(arlo, 'Pepper has eaten one of my socks again');
  const question = await say(nell, 'Has anyone seen my judo belt?');
  const answer = await say(priya, 'In the airing cupboard', question);
  for (const person of [nell, dan]) await person.post(`messages/${answer.id}/react`, { emoji: '🙏', on: true });

  const poll = await dan.post<Poll>('polls', {
    question: 'Where shall we walk on Sunday?',
    options: ['The beach', 'Hollow Wood', 'Along the canal'],
    closesAt: on(1, '18:00'),
  });
  const [beach, wood] = poll.options;
  for (const person of [priya, arlo]) await person.post(`polls/${poll.id}/vote`, { optionId: beach?.id });
  await dan.post(`polls/${poll.id}/vote`, { optionId: wood?.id });

  const last = await say(nell, 'Anywhere with hot chocolate');
  await priya.post('chat-bookmarks/move', { seq: last.seq - 1 });
}

/** For each message above, in order. */
const MINUTES_AGO = [1452, 1451, 1419, 1018, 134, 128, 47, 0];

/** Spreads the conversation over two days, before any device has it. The API gives a message no time but the present. */
export async function backdateChat(storage: Storage, { priya }: SampleFamily): Promise<void> {
  const thread = inThreadOrder(await priya.list<Message>('messages')).map((message, index) => ({
    ...message,
    createdAt: isoInstant(Date.parse(message.createdAt) - (MINUTES_AGO[index] ?? 0) * MINUTE),
  }));
  await storage.apply([put(tableOf(messages), thread)]);
}
