import { z } from 'zod';
import { ActionsOn, mustFind, noInput, type RuleContext } from '../core/action';
import * as field from '../core/fields';
import { unique } from '../core/lists';
import { alreadyExists, invalid, limitReached, notAllowed, refusal } from '../core/refusal';
import { CHAT_LIMITS, chatBookmarks, chatThreads, messages, messageText, reactionEmoji, type Message } from './message';
import { newPoll, polls, withVote } from './poll';

const messageDeleted = refusal(409, 'message_deleted', 'That message has been deleted.');
const votingOver = refusal(409, 'poll_closed', 'That poll has closed, so the vote wasn’t counted.');

async function lastSeqIn({ draft, spaceId }: RuleContext): Promise<number> {
  return (await draft.get(chatThreads, spaceId))?.lastSeq ?? 0;
}

async function nextMessage(given: Pick<Message, 'id' | 'text' | 'replyToId'>, context: RuleContext): Promise<Message> {
  const { spaceId: householdId, actor, now, draft } = context;
  const seq = (await lastSeqIn(context)) + 1;
  draft.put(chatThreads, { id: householdId, householdId, lastSeq: seq });
  return { ...given, householdId, seq, authorId: actor.userId, reactions: {}, createdAt: now, deleted: false };
}

const onMessage = new ActionsOn(messages);

export const messageActions = {
  create: onMessage.create(
    z.object({ id: field.id.optional(), text: messageText, replyToId: field.id.nullable().default(null) }),
    async (input, context) => {
      if (input.replyToId !== null) await mustFind(context, messages, input.replyToId);
      return nextMessage(input, context);
    },
  ),

  /** The message keeps its place, and nothing of what it said. */
  delete: onMessage.record('delete', noInput, async (message, _input, { actor, draft }) => {
    if (message.authorId !== actor.userId) throw notAllowed('You can only delete your own messages.');
    const poll = await draft.get(polls, message.id);
    if (poll) draft.remove(polls, poll);
    return { ...message, text: '', replyToId: null, reactions: {}, deleted: true };
  }),

  react: onMessage.record(
    'react',
    z.object({ emoji: reactionEmoji, on: z.boolean().default(true) }),
    (message, { emoji, on }, { actor: { userId } }) => {
      if (message.deleted && on) throw messageDeleted();
      const { [emoji]: before = [], ...others } = message.reactions;
      if (on && Object.keys(others).length >= CHAT_LIMITS.kindsOfReaction) {
        throw limitReached(`A message can have up to ${CHAT_LIMITS.kindsOfReaction} different reactions.`);
      }
      const people = on ? unique([...before, userId]) : before.filter((id) => id !== userId);
      return { ...message, reactions: people.length > 0 ? { ...others, [emoji]: people } : others };
    },
  ),
};

const onPoll = new ActionsOn(polls);

export const pollActions = {
  create: onPoll.create(newPoll, async ({ id, question, options, closesAt }, context) => {
    if (closesAt <= context.now) throw invalid('closesAt', 'Choose a closing time that is still to come.');
    if (await context.draft.get(messages, id)) throw alreadyExists();
    context.draft.put(messages, await nextMessage({ id, text: question, replyToId: null }, context));
    return {
      id,
      householdId: context.spaceId,
      messageId: id,
      question,
      options: options.map(({ label }, index) => ({ id: context.newId(`option ${index}`), label, votes: [] })),
      closesAt,
      closed: false,
    };
  }),

  vote: onPoll.record('vote', z.object({ optionId: field.id.nullable() }), (poll, { optionId }, { actor, now }) => {
    if (poll.closed || poll.closesAt <= now) throw votingOver();
    if (optionId !== null && !poll.options.some(({ id }) => id === optionId)) {
      throw invalid('optionId', 'Choose one of the poll’s options.');
    }
    return withVote(poll, actor.userId, optionId);
  }),
};

export const bookmarkActions = {
  /** Only forwards, so that a device that was offline can't make read messages unread. */
  move: new ActionsOn(chatBookmarks).list('move', z.object({ seq: z.int().min(0) }), async ({ seq }, context) => {
    const id = context.actor.userId;
    const before = (await context.draft.get(chatBookmarks, id))?.seq ?? 0;
    return { id, householdId: context.spaceId, seq: Math.max(before, Math.min(seq, await lastSeqIn(context))) };
  }),
};
