import axios from 'axios';
import { openWebSocket } from '../device/webSocket';
import { bodyOfReply, Unreachable, type Transport } from './transport';

export function connectTo(address: string, token: string | null): Transport {
  const client = axios.create({
    baseURL: address,
    validateStatus: null,
    headers: token ? { Authorization: `Bearer ${token}` } : {},
  });
  return {
    async call({ method, path, body, contentType, expectsPhoto, idempotencyKey, timeoutMs = 30_000 }) {
      const headers = { 'Content-Type': contentType ?? 'application/json', 'Idempotency-Key': idempotencyKey };
      const responseType = expectsPhoto ? 'arraybuffer' : undefined;
      const reply = await client
        .request({ method, url: path, data: body, headers, responseType, timeout: timeoutMs })
        .catch(() => {
          throw new Unreachable();
        });
      if (!expectsPhoto) return bodyOfReply(reply.status, reply.data);
      if (reply.status !== 200 || reply.headers['content-type'] !== 'image/jpeg') throw new Unreachable();
      return reply.data;
    },
    openSocket(events) {
      const socket = openWebSocket(`${address.replace(/^http/, 'ws')}/socket`, token ?? '');
      socket.onopen = events.onOpen;
      socket.onmessage = ({ data }) => events.onMessage(String(data));
      socket.onclose = events.onClose;
      return socket;
    },
  };
}
