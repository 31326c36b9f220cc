import { STATUS_CODES, type IncomingMessage } from 'node:http';
import type { Duplex } from 'node:stream';
import { notFound, Refusal, refusal } from '@porchlight/domain/core/refusal';
import { SOCKET_PROTOCOL } from '@porchlight/domain/protocol';
import type { Backend } from '../backend';
import { bearerToken } from '../middleware/signedIn';
import type { Session } from '../models/tables';
import { sessionFor } from '../services/sessions';

const noSuchUpgrade = refusal(400, 'no_such_upgrade', 'Send the request as HTTP/1.1, with no Upgrade header.');
const socketUnavailable = refusal(503, 'socket_unavailable', 'The socket can’t be opened. Try again shortly.');

function tokenOf(request: IncomingMessage): string | undefined {
  const offered = request.headers['sec-websocket-protocol']?.split(/\s*,\s*/);
  return bearerToken(request) ?? offered?.find((each) => each !== SOCKET_PROTOCOL);
}

export async function sessionOfHandshake(backend: Backend, request: IncomingMessage): Promise<Session> {
  // Node brings every request with an Upgrade header here, such as one that only offers HTTP/2.
  if (request.headers.upgrade?.toLowerCase() !== 'websocket') throw noSuchUpgrade();
  if (request.url?.split('?')[0] !== '/socket') throw notFound('The socket is at /socket.');
  return sessionFor(backend, tokenOf(request));
}

/** The connection has left the HTTP server by now, so the reply is written out in full. */
export function refuseHandshake(connection: Duplex, error: unknown): void {
  const { status, code, message } = error instanceof Refusal ? error : socketUnavailable();
  const head = [`HTTP/1.1 ${status} ${STATUS_CODES[status]}`, 'Connection: close', 'Content-Type: application/json'];
  connection.end([...head, '', JSON.stringify({ error: { code, message } })].join('\r\n'), () => connection.destroy());
}
