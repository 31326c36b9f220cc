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
    async call({ method, path, body, contentType = 'application/json', idempotencyKey, timeoutMs = 30_000 }) {
      const headers = { 'Content-Type': contentType, 'Idempotency-Key': idempotencyKey };
      const reply = await client.request({ method, url: path, data: body, headers, timeout: timeoutMs }).catch(() => {
        throw new Unreachable();
      });
      return bodyOfReply(reply.status, reply.data);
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
