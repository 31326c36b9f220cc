import * as field from '@porchlight/domain/core/fields';
import { entryOf } from '@porchlight/domain/core/lists';
import { Refusal } from '@porchlight/domain/core/refusal';
import { z } from 'zod';
import type { Storage } from '../models/storage';
import type { Session } from '../models/tables';
import { enterSpace } from '../services/spaces';
import type { Signal } from './signals';

export const CLOSE_CODES = { goingAway: 1001, tooFast: 1008, tryAgain: 1013, signedOut: 4401 } as const;

/** One device's connection, whatever carries it. */
export interface Peer {
  session: Session;
  households: Set<string>;
  send(text: string): void;
  close(code: number): void;
}

const clientMessage = z.discriminatedUnion('type', [
  z.object({ type: z.literal('join'), householdId: field.id }),
  z.object({ type: z.literal('ping') }),
]);

function readMessage(text: string): z.output<typeof clientMessage> | null {
  try {
    return clientMessage.parse(JSON.parse(text));
  } catch {
    return null;
  }
}

/** Who is listening to what. Who may hear an event was settled under its write's lock, and comes with it. */
export class Rooms {
  private readonly peersByUser = new Map<string, Set<Peer>>();
  readonly stop: () => void;

  constructor(private readonly storage: Storage) {
    this.stop = storage.listen((signal) => this.deliver(signal));
  }

  enter(peer: Peer): void {
    entryOf(this.peersByUser, peer.session.userId, () => new Set()).add(peer);
  }

  leave(peer: Peer): void {
    const peers = this.peersByUser.get(peer.session.userId);
    if (peers?.delete(peer) && peers.size === 0) this.peersByUser.delete(peer.session.userId);
  }

  async answer(peer: Peer, text: string): Promise<void> {
    const reply = (message: object): void => peer.send(JSON.stringify(message));
    const message = readMessage(text);
    if (!message) return reply({ type: 'error', code: 'invalid' });
    if (message.type === 'ping') return reply({ type: 'pong' });
    const { householdId } = message;
    try {
      await enterSpace(this.storage, { kind: 'household', id: householdId }, peer.session.userId);
      peer.households.add(householdId);
      reply({ type: 'joined', householdId });
    } catch (error) {
      if (error instanceof Refusal) reply({ type: 'error', code: error.code, householdId });
      else peer.close(CLOSE_CODES.tryAgain);
    }
  }

  private deliver(signal: Signal): void {
    if (signal.kind === 'gap') {
      for (const peers of this.peersByUser.values()) peers.forEach((peer) => peer.close(CLOSE_CODES.tryAgain));
    } else if (signal.kind === 'signed-out') {
      for (const peer of this.peersByUser.get(signal.userId) ?? []) {
        if (peer.session.id === signal.sessionId) peer.close(CLOSE_CODES.signedOut);
      }
    } else {
      const { householdId } = signal.message;
      for (const userId of signal.to) {
        for (const peer of this.peersByUser.get(userId) ?? []) {
          if (!householdId || peer.households.has(householdId)) peer.send(JSON.stringify(signal.message));
        }
      }
    }
  }
}
