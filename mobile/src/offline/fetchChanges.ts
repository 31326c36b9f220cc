import { changesReply, spacePath, type ChangesPage } from '@porchlight/domain/protocol';
import type { Transport } from '../api/transport';
import type { Replica } from './replica';

/** A first sync takes a page at a time, to show each as it comes. Any later pull is taken whole, so that nothing flickers. */
export async function fetchChanges(
  server: Pick<Transport, 'call'>,
  { space, cache }: Replica,
): Promise<{ pages: ChangesPage[]; last: ChangesPage }> {
  const pages: ChangesPage[] = [];
  let last: ChangesPage | undefined;
  do {
    const path = `${spacePath(space.kind, space.id)}/changes?since=${last?.cursor ?? cache.cursor}`;
    last = changesReply.parse(await server.call({ method: 'get', path }));
    pages.push(last);
  } while (last.more && cache.isWhole);
  return { pages, last };
}
