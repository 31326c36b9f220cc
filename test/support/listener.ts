import { once } from 'node:events';
import { WebSocket } from 'ws';
import type { ApiUser } from '../../dev/apiUser';

/** A real socket that has asked to join the user's household. */
export async function listenAs(user: ApiUser, householdId = user.householdId) {
  const socket = new WebSocket(`${user.origin}/socket`, { headers: { Authorization: `Bearer ${user.token}` } });
  const messages: any[] = [];
  socket.on('message', (data) => messages.push(JSON.parse(String(data))));
  const closed = new Promise<number>((resolve) => socket.on('close', resolve));
  await once(socket, 'open');

  /** Waits for a message of one of these types, and takes it from those heard. */
  async function next(...types: string[]) {
    const position = () => messages.findIndex((message) => types.includes(message.type));
    while (position() < 0) await once(socket, 'message');
    return messages.splice(position(), 1)[0];
  }

  socket.send(JSON.stringify({ type: 'join', householdId }));
  return {
    socket,
    closed,
    next,
    answerToJoin: await next('joined', 'error'),
    /** All that has arrived since the last call. A ping goes first, so that nothing is still on its way. */
    async heard() {
      socket.send(JSON.stringify({ type: 'ping' }));
      await next('pong');
      return messages.splice(0);
    },
  };
}
