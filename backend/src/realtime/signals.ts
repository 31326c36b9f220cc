import type { SocketMessage } from '@porchlight/domain/protocol';

/** What servers tell each other after a commit. None holds a record's contents. */
export type Signal =
  | { kind: 'event'; to: string[]; message: SocketMessage }
  | { kind: 'signed-out'; userId: string; sessionId: string }
  /** Signals may have been missed, so every device must reconnect and pull. */
  | { kind: 'gap' };

export class Listeners {
  private readonly all = new Set<(signal: Signal) => void>();

  add(listener: (signal: Signal) => void): () => void {
    this.all.add(listener);
    return () => this.all.delete(listener);
  }

  tell(signals: readonly Signal[]): void {
    for (const listener of this.all) signals.forEach((signal) => listener(signal));
  }
}
