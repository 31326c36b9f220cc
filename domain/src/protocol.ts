import { z } from 'zod';
import type { Action } from './core/action';
import type { Row, SpaceKind } from './core/collection';

export const errorReply = z.object({
  error: z.object({ code: z.string(), message: z.string(), details: z.record(z.string(), z.string()).optional() }),
});

// A record is checked only for its id, so that a device still syncs with a server that knows more fields than it does.
const anyRow = z.custom<Row>((value) => typeof (value as Partial<Row> | null)?.id === 'string');

export const changesReply = z.object({
  /** Both by collection name. */
  changed: z.record(z.string(), z.array(anyRow)),
  removed: z.record(z.string(), z.array(z.string())),
  cursor: z.string(),
  more: z.boolean(),
  reset: z.boolean(),
  /** The server's time. */
  now: z.iso.datetime().optional(),
});
export type ChangesPage = z.output<typeof changesReply>;

export const socketMessage = z.object({
  type: z.string(),
  /** Null for an event in the person's own space. */
  householdId: z.string().nullish(),
  id: z.string().optional(),
});
export type SocketMessage = z.output<typeof socketMessage>;

/** A browser can't set headers on a socket, so it offers this subprotocol and then its token. */
export const SOCKET_PROTOCOL = 'porchlight';

export function spacePath(kind: SpaceKind, spaceId: string): string {
  return kind === 'user' ? '/me' : `/households/${spaceId}`;
}

interface Endpoint {
  method: 'post' | 'patch' | 'delete';
  path: string;
}

/** Where an action is sent. The server builds its routes from this too, with placeholders for the ids. */
export function endpointOf({ collection, name, target }: Action, spaceId: string, recordId: string | null): Endpoint {
  const space = spacePath(collection.space, spaceId);
  const list = `${space}/${collection.name}`;
  const path = collection.isRoot ? space : target === 'record' ? `${list}/${recordId}` : list;
  if (name === 'edit') return { method: 'patch', path };
  if (name === 'delete') return { method: 'delete', path };
  return { method: 'post', path: name === 'create' ? path : `${path}/${name}` };
}
