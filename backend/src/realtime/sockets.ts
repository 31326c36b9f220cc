import type { IncomingMessage, Server } from 'node:http';
import { SOCKET_PROTOCOL } from '@porchlight/domain/protocol';
import { WebSocketServer, type WebSocket } from 'ws';
import type { Backend } from '../backend';
import type { Session } from '../models/tables';
import { refuseHandshake, sessionOfHandshake } from './handshake';
import { CLOSE_CODES, Rooms, type Peer } from './rooms';

const HEARTBEAT_MS = 30_000;
const MOST_MESSAGES_A_BEAT = 300;
const MOST_MESSAGE_BYTES = 1024;

/** Serves `/socket`. Returns a function that closes every socket. */
export function serveSockets(server: Server, backend: Backend): () => void {
  const rooms = new Rooms(backend.storage);
  const sockets = new WebSocketServer({
    noServer: true,
    maxPayload: MOST_MESSAGE_BYTES,
    handleProtocols: (offered) => (offered.has(SOCKET_PROTOCOL) ? SOCKET_PROTOCOL : ([...offered][0] ?? false)),
  });
  const silent = new WeakSet<WebSocket>();
  let messageCounts = new WeakMap<WebSocket, number>();

  const heartbeat = setInterval(() => {
    messageCounts = new WeakMap();
    for (const socket of sockets.clients) {
      if (silent.has(socket)) socket.terminate();
      else socket.ping();
      silent.add(socket);
    }
  }, HEARTBEAT_MS).unref();

  function welcome(socket: WebSocket, session: Session, request: IncomingMessage): void {
    const peer: Peer = {
      session,
      households: new Set(),
      send: (text) => socket.send(text),
      close: (code) => socket.close(code),
    };
    rooms.enter(peer);
    // A sign-out during the handshake found no peer to close.
    sessionOfHandshake(backend, request).catch(() => peer.close(CLOSE_CODES.tryAgain));
    socket.on('pong', () => silent.delete(socket));
    socket.on('error', () => undefined);
    socket.on('close', () => rooms.leave(peer));
    socket.on('message', (data: Buffer) => {
      const count = (messageCounts.get(socket) ?? 0) + 1;
      messageCounts.set(socket, count);
      if (count > MOST_MESSAGES_A_BEAT * backend.settings.RATE_LIMIT_FACTOR) peer.close(CLOSE_CODES.tooFast);
      else void rooms.answer(peer, data.toString());
    });
  }

  server.on('upgrade', (request, connection, head) => {
    connection.on('error', () => undefined);
    sessionOfHandshake(backend, request).then(
      (session) => sockets.handleUpgrade(request, connection, head, (socket) => welcome(socket, session, request)),
      (error: unknown) => refuseHandshake(connection, error),
    );
  });

  return () => {
    clearInterval(heartbeat);
    rooms.stop();
    sockets.close();
    for (const socket of sockets.clients) {
      socket.close(CLOSE_CODES.goingAway);
      setTimeout(() => socket.terminate(), 500).unref();
    }
  };
}
