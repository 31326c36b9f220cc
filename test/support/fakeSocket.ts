import type { OpenSocket, SocketEvents } from '../../mobile/src/api/transport';

/** A socket that does only what its test scripts. */
export class FakeSocket implements OpenSocket {
  readonly sent: any[] = [];
  isClosed = false;

  constructor(private readonly events: SocketEvents) {}

  send = (text: string) => void this.sent.push(JSON.parse(text));
  close = () => void (this.isClosed = true);

  accept = () => this.events.onOpen();
  emit = (message: object) => this.events.onMessage(JSON.stringify(message));
  drop = () => this.events.onClose();
}
