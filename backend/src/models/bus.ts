import { randomUUID } from 'node:crypto';
import pg, { type Client, type ClientConfig } from 'pg';
import { Listeners, type Signal } from '../realtime/signals';
import type { Storage } from './storage';

const CHANNEL = 'porchlight';
/** PostgreSQL takes payloads of under 8,000 bytes. */
const MOST_BYTES = 7800;
const GATHER_MS = 10;
const RECONNECT_MS = 500;

function payloadsOf(sender: string, signals: readonly Signal[]): string[] {
  const payloads: string[] = [];
  let payload = sender;
  for (const line of signals.map((signal) => JSON.stringify(signal))) {
    if (payload.length + line.length > MOST_BYTES) {
      payloads.push(payload);
      payload = sender;
    }
    payload += `\n${line}`;
  }
  return [...payloads, payload];
}

/** Carries signals to this server's listeners at once, and to other servers' in batches by LISTEN and NOTIFY. */
export async function openBus(config: ClientConfig): Promise<Pick<Storage, 'publish' | 'listen' | 'close'>> {
  const self = randomUUID();
  const listeners = new Listeners();
  let client: Client | null = null;
  let unsent: Signal[] = [];
  let isClosed = false;

  async function flush(): Promise<void> {
    if (unsent.length === 0) return;
    const payloads = payloadsOf(self, unsent);
    unsent = [];
    // A failure here ends the connection, and the next one announces the gap.
    await client?.query(`SELECT pg_notify('${CHANNEL}', unnest($1::text[]))`, [payloads]).catch(() => client?.end());
  }

  function publish(signals: readonly Signal[]): void {
    if (unsent.length === 0 && signals.length > 0) setTimeout(() => void flush(), GATHER_MS).unref();
    unsent.push(...signals);
    listeners.tell(signals);
  }

  function reconnect(): void {
    client = null;
    const attempt = (): void => {
      if (!isClosed) connect().then(() => publish([{ kind: 'gap' }]), reconnect);
    };
    setTimeout(attempt, RECONNECT_MS).unref();
  }

  async function connect(): Promise<void> {
    const fresh = new pg.Client({ ...config, pipeline: true });
    fresh.on('error', () => undefined);
    fresh.on('notification', ({ payload = '' }) => {
      const [sender, ...lines] = payload.split('\n');
      if (sender !== self) listeners.tell(lines.map((line) => JSON.parse(line) as Signal));
    });
    await fresh.connect();
    await fresh.query(`LISTEN ${CHANNEL}`);
    if (isClosed) return fresh.end();
    client = fresh.once('end', reconnect);
  }

  await connect();
  return {
    publish,
    listen: (listener) => listeners.add(listener),
    async close() {
      isClosed = true;
      await flush();
      await client?.end();
    },
  };
}
