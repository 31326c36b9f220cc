import { Refusal } from '@porchlight/domain/core/refusal';
import { endpointOf } from '@porchlight/domain/protocol';
import { actionNamed } from '@porchlight/domain/registry';
import { Unreachable, type Transport } from '../api/transport';
import type { Outbox, OutboxEntry } from './outbox';
import type { Spaces } from './spaces';
import { typedText } from './typedText';

/** Statuses that say this change can never succeed. */
export const FINAL = [400, 403, 404, 409, 413, 422];
const TRIES_BEFORE_PARKING = 4;
const REPLY_FIELDS = ['record', 'user', 'household'];

function dependsOn(later: OutboxEntry, earlier: OutboxEntry): boolean {
  const mentioned = JSON.stringify([later.touches, later.input]);
  return earlier.order < later.order && earlier.touches.some((id) => mentioned.includes(id));
}

/** Sends outbox entries, and decides what each answer means for them. */
export class Sender {
  private readonly serverFaults = new Map<string, number>();

  constructor(
    private readonly server: Pick<Transport, 'call'>,
    private readonly outbox: Outbox,
    private readonly spaces: Spaces,
    private readonly onRefused: (entry: OutboxEntry, reason: string) => void,
  ) {}

  /** Throws if the entry must be tried again later. */
  async send(entry: OutboxEntry): Promise<void> {
    const action = actionNamed(entry.collection, entry.action);
    if (!action) return this.outbox.mark(entry, 'parked', 'It needs a newer version of the app.');
    if (this.outbox.all().some((other) => other.state === 'parked' && dependsOn(entry, other))) {
      return this.outbox.mark(entry, 'parked', 'It is waiting for an earlier change.');
    }
    try {
      const reply = await this.server.call({
        ...endpointOf(action, entry.spaceId, entry.recordId),
        body: entry.input,
        idempotencyKey: entry.key,
      });
      if (!REPLY_FIELDS.some((field) => field in Object(reply))) throw new Unreachable();
    } catch (error) {
      if (!(error instanceof Refusal)) throw error;
      // Someone else having deleted it first is what was wanted anyway.
      if (!(error.status === 404 && entry.action === 'delete')) return this.handleRefusal(entry, error);
    }
    await this.outbox.mark(entry, 'answered');
  }

  private async handleRefusal(entry: OutboxEntry, refusal: Refusal): Promise<void> {
    if (FINAL.includes(refusal.status)) {
      const hasWords = typedText(entry.input).length > 0;
      await (hasWords ? this.outbox.mark(entry, 'refused', refusal.message) : this.outbox.remove([entry.key]));
      await this.spaces.get(entry.spaceId)?.replay();
      return this.onRefused(entry, refusal.message);
    }
    if (refusal.status !== 500) throw refusal;
    const faults = (this.serverFaults.get(entry.key) ?? 0) + 1;
    this.serverFaults.set(entry.key, faults);
    if (faults < TRIES_BEFORE_PARKING) throw refusal;
    await this.outbox.mark(entry, 'parked', refusal.message);
  }
}
