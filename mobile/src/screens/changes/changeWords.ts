import { chatBookmarks } from '@porchlight/domain/chat/message';
import { notAMember } from '@porchlight/domain/core/refusal';
import { capitalised } from '@porchlight/domain/core/text';
import { collectionNamed } from '@porchlight/domain/registry';
import { warn } from '../../components/toast';
import { go } from '../../navigation/go';
import type { OutboxEntry } from '../../offline/outbox';
import { typedText } from '../../offline/typedText';

/** For the actions whose own names don't read as "<verb> <noun>". */
const VERBS: Record<string, string> = {
  create: 'add',
  buy: 'tick',
  'edit-occurrence': 'edit',
  'cancel-occurrence': 'delete',
  react: 'react to',
  vote: 'vote in',
  lock: 'open',
  unlock: 'close',
  'put-item': 'edit',
  'remove-item': 'edit',
};

/** "Add task “Book the vet”" */
export function changeInWords({ action, collection, label }: OutboxEntry): string {
  if (collection === chatBookmarks.name) return 'Mark the chat as read';
  const verb = VERBS[action] ?? action.replaceAll('-', ' ');
  return capitalised(`${verb} ${collectionNamed(collection)?.noun ?? 'record'}${label && ` “${label}”`}`);
}

export function announceRefusal(entry: OutboxEntry, reason: string): void {
  // Losing the race for a note's lock undoes nothing, and its page says who won.
  if (entry.action === 'lock') return;
  // Notes offers to save refused text as a copy.
  const page = entry.collection === 'notes' ? 'Notes' : 'Changes';
  // Someone who has been removed is about to be at the picker, which lists their text itself.
  const canReview = typedText(entry.input).length > 0 && reason !== notAMember().message;
  const review = canReview ? { label: 'Review', onPress: () => go(page) } : undefined;
  warn(`${entry.label ? `Your change to “${entry.label}”` : 'A change'} was undone. ${reason}`, review);
}
