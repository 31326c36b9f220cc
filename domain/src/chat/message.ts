import { z } from 'zod';
import { inHousehold, type Collection } from '../core/collection';
import * as field from '../core/fields';

export const CHAT_LIMITS = { text: 4000, kindsOfReaction: 20 } as const;

const NO_TEXT = 'Type a message first.';
export const messageText = z.string(NO_TEXT).trim().min(1, NO_TEXT).pipe(field.text(CHAT_LIMITS.text));

// Digits and # count as parts of an emoji, so there must also be a picture, a flag's letter or a keycap.
const EMOJI =
  /^(?=.*[\p{Extended_Pictographic}\p{Regional_Indicator}\u20E3])[\p{Extended_Pictographic}\p{Emoji_Component}]{1,12}$/u;
export const reactionEmoji = z.string('Choose an emoji.').regex(EMOJI, 'Choose an emoji.');

const messageSchema = z.object({
  ...inHousehold,
  /** Its place in the thread, by arrival at the server. No clock has a say in the order. */
  seq: z.int(),
  authorId: field.id,
  /** Empty once it is deleted. A poll's message holds its question. */
  text: z.string(),
  /** A quote is drawn from the original, so deleting that leaves no copy of its words. */
  replyToId: field.id.nullable(),
  reactions: z.record(z.string(), z.array(field.id)),
  createdAt: field.instant,
  deleted: z.boolean(),
});
export type Message = z.output<typeof messageSchema>;

export const messages: Collection<Message> = {
  name: 'messages',
  noun: 'message',
  space: 'household',
  module: 'chat',
  schema: messageSchema,
  event: (before) => (before ? 'message.changed' : 'message.created'),
  firstSync: 'last',
  author: (message) => message.authorId,
};

const threadSchema = z.object({ ...inHousehold, lastSeq: z.int() });
/** Under the household's id. It lets a message be numbered, and a new one noticed, without reading the others. */
type ChatThread = z.output<typeof threadSchema>;

export const chatThreads: Collection<ChatThread> = {
  name: 'chat-threads',
  noun: 'chat',
  space: 'household',
  module: 'chat',
  schema: threadSchema,
  event: () => 'chat.changed',
};

const bookmarkSchema = z.object({ ...inHousehold, seq: z.int() });
/** How far someone has read, under their own id, so that their devices agree on what is unread. */
export type ChatBookmark = z.output<typeof bookmarkSchema>;

export const chatBookmarks: Collection<ChatBookmark> = {
  name: 'chat-bookmarks',
  noun: 'chat bookmark',
  space: 'household',
  module: 'chat',
  schema: bookmarkSchema,
  event: () => 'chat.read',
  privateTo: (bookmark) => bookmark.id,
};
