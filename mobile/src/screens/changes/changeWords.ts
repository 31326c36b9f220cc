import { capitalised } from '@porchlight/domain/core/text';
import { collectionNamed } from '@porchlight/domain/registry';
import { warn } from '../../components/toast';
import { go } from '../../navigation/go';
import type { OutboxEntry } from '../../offline/outbox';
import { typedText } from '../../offline/typedText';

/** For the actions whose own names don't read as "<verb> <noun>". */
const VERBS: Record<string, string> = {
  create: 'add',
  'edit-occurrence': 'edit',
  'cancel-occurrence': 'delete',
};

/** "Add task “Book the vet”" */
export function changeInWords({ action, collection, label }: OutboxEntry): string {
  const verb = VERBS[action] ?? action.replaceAll('-', ' ');
  return capitalised(`${verb} ${collectionNamed(collection)?.noun ?? 'record'}${label && ` “${label}”`}`);
}

export function announceRefusal(entry: OutboxEntry, reason: string): void {
  const review = typedText(entry.input).length > 0 ? { label: 'Review', onPress: () => go('Changes') } : undefined;
  warn(`${entry.label ? `Your change to “${entry.label}”` : 'A change'} was undone. ${reason}`, review);
}
