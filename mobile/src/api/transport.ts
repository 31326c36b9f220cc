import { Refusal } from '@porchlight/domain/core/refusal';
import { errorReply } from '@porchlight/domain/protocol';

export interface Call {
  method: 'get' | 'post' | 'patch' | 'delete';
  path: string;
  /** JSON, unless `contentType` says otherwise. */
  body?: unknown;
  contentType?: string;
  /** The reply is then an `ArrayBuffer`, and anything but a photo counts as no answer. */
  expectsPhoto?: boolean;
  idempotencyKey?: string;
  timeoutMs?: number;
}

export interface SocketEvents {
  onOpen(): void;
  onMessage(text: string): void;
  onClose(): void;
}

export interface OpenSocket {
  send(text: string): void;
  close(): void;
}

/** One server, as one person or as nobody. */
export interface Transport {
  /** The reply's body. Throws a `Refusal` for an error of our server's own, and `Unreachable` for anything else. */
  call(call: Call): Promise<unknown>;
  openSocket(events: SocketEvents): OpenSocket;
}

/** No answer came from our server, so it may or may not have acted. */
export class Unreachable extends Error {
  constructor() {
    super('This needs a connection, and the server can’t be reached. Try again when you’re online.');
  }
}

/** A proxy or a hotel's sign-in page can answer with any status, so only a body in our own shape is believed. */
export function bodyOfReply(status: number, body: unknown): unknown {
  if (status < 300 && typeof body === 'object' && body !== null) return body;
  const error = errorReply.safeParse(body).data?.error;
  throw error ? new Refusal(status, error.code, error.message, error.details) : new Unreachable();
}
