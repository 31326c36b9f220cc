import { z } from 'zod';
import { inHousehold, type Collection } from '../core/collection';
import * as field from '../core/fields';
import { unique } from '../core/lists';
import { fold } from '../core/text';
import { messages } from './message';

export const POLL_OPTIONS = { least: 2, most: 10 } as const;

const label = field.name('Fill in each option, or remove it.');
const TOO_FEW = `Give at least ${POLL_OPTIONS.least} options.`;

export const newPoll = z.object({
  id: field.id.optional(),
  question: field.name('Ask a question.'),
  /** Each is its label, or an object that has one. */
  options: z
    .array(
      z.preprocess((option) => (typeof option === 'string' ? { label: option } : option), z.object({ label })),
      TOO_FEW,
    )
    .min(POLL_OPTIONS.least, TOO_FEW)
    .max(POLL_OPTIONS.most, `A poll can have up to ${POLL_OPTIONS.most} options.`)
    .refine(
      (options) => unique(options.map((option) => fold(option.label))).length === options.length,
      'Two of the options are the same.',
    ),
  closesAt: field.instant,
});

const optionSchema = z.object({ id: field.id, label, votes: z.array(field.id) });
export type PollChoice = z.output<typeof optionSchema>;

const pollSchema = z.object({
  ...inHousehold,
  /** The same as `id`. */
  messageId: field.id,
  question: newPoll.shape.question,
  options: z.array(optionSchema),
  closesAt: field.instant,
  /** Set by the server soon after `closesAt`. Voting ends at whichever comes first. */
  closed: z.boolean(),
});
export type Poll = z.output<typeof pollSchema>;

/** With someone's one vote moved to an option or, for null, taken back. */
export function withVote(poll: Poll, userId: string, optionId: string | null): Poll {
  const options = poll.options.map((option) => ({
    ...option,
    votes: option.id === optionId ? unique([...option.votes, userId]) : option.votes.filter((id) => id !== userId),
  }));
  return { ...poll, options };
}

export interface Tally {
  total: number;
  /** More than one in a tie, and none if nobody voted. */
  leaders: PollChoice[];
}

export function tally({ options }: Poll): Tally {
  const counts = options.map((option) => option.votes.length);
  const most = Math.max(1, ...counts);
  return {
    total: counts.reduce((sum, count) => sum + count, 0),
    leaders: options.filter((option) => option.votes.length === most),
  };
}

export const polls: Collection<Poll> = {
  name: 'polls',
  noun: 'poll',
  space: 'household',
  module: 'chat',
  schema: pollSchema,
  event: (before, after) => (after?.closed && !before?.closed ? 'poll.closed' : 'poll.changed'),
  firstSync: 'last',
  parent: { collection: messages, field: 'messageId' },
  withoutMember: (poll, userId) => (poll.closed ? poll : withVote(poll, userId, null)),
};
