import { SOCKET_PROTOCOL } from '@porchlight/domain/protocol';

export function openWebSocket(url: string, token: string): WebSocket {
  return new WebSocket(url, [SOCKET_PROTOCOL, token]);
}
