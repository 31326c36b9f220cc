import { socketMessage, type SocketMessage } from '@porchlight/domain/protocol';
import type { OpenSocket, Transport } from '../api/transport';
import { backoff } from './backoff';
import type { Clock } from './ports';
import { readJson } from './stored';

const QUIET_MS = 15_000;
const PATIENCE_MS = 7000;

export interface ChannelEvents {
  onUp(): void;
  onDown(): void;
  onMessage(message: SocketMessage): void;
}

/** Keeps one socket open: it reconnects with backoff, and pings to find out when one has stalled without closing. */
export class Channel {
  private socket: OpenSocket | null = null;
  /** The households joined on this socket, or null while it isn't open. */
  private rooms: Set<string> | null = null;
  private failures = 0;
  private cancelTimer: (() => void) | undefined;

  constructor(
    private readonly transport: Transport,
    private readonly clock: Clock,
    private readonly events: ChannelEvents,
  ) {}

  /** Connects now, or checks that the open socket is still alive. */
  wake(): void {
    this.failures = 0;
    if (this.rooms) this.ping();
    else if (!this.socket) this.connect();
  }

  join(householdIds: readonly string[]): void {
    if (!this.rooms) return;
    for (const householdId of householdIds) {
      if (!this.rooms.has(householdId)) this.socket?.send(JSON.stringify({ type: 'join', householdId }));
    }
    this.rooms = new Set(householdIds);
  }

  /** Gives up this socket, and tries another shortly. */
  drop(): void {
    this.close();
    this.failures += 1;
    this.schedule(backoff(this.failures), () => this.connect());
    this.events.onDown();
  }

  close(): void {
    const { socket } = this;
    this.socket = null;
    this.rooms = null;
    this.cancelTimer?.();
    socket?.close();
  }

  private connect(): void {
    const socket: OpenSocket = this.transport.openSocket({
      onOpen: () => {
        if (this.socket !== socket) return;
        this.rooms = new Set();
        this.schedule(QUIET_MS, () => this.ping());
        this.events.onUp();
      },
      onMessage: (text) => {
        if (this.socket !== socket) return;
        this.failures = 0;
        this.schedule(QUIET_MS, () => this.ping());
        const message = readJson(socketMessage, text);
        if (message?.type === 'error') this.rooms?.delete(message.householdId ?? '');
        if (message && message.type !== 'pong') this.events.onMessage(message);
      },
      onClose: () => {
        if (this.socket === socket) this.drop();
      },
    });
    this.socket = socket;
    this.schedule(PATIENCE_MS, () => this.drop());
  }

  private ping(): void {
    this.schedule(PATIENCE_MS, () => this.drop());
    this.socket?.send('{"type":"ping"}');
  }

  private schedule(delayMs: number, run: () => void): void {
    this.cancelTimer?.();
    this.cancelTimer = this.clock.after(delayMs, run);
  }
}
