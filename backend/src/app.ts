import { once } from 'node:events';
import type { Server } from 'node:http';
import type { AddressInfo } from 'node:net';
import { constants } from 'node:zlib';
import { notFound } from '@porchlight/domain/core/refusal';
import compression from 'compression';
import express, { type Express, type RequestHandler } from 'express';
import type { Backend, Surroundings } from './backend';
import { httpServerFor } from './httpServer';
import { answerFailures } from './middleware/failures';
import { neverCached, safetyHeaders } from './middleware/headers';
import { signedInOnly } from './middleware/signedIn';
import { byPerson, throttle } from './middleware/throttle';
import { EVERYONE, spaces } from './models/tables';
import { serveSockets } from './realtime/sockets';
import { routeAccount } from './routes/account';
import { jsonBody } from './routes/bodies';
import { routeCalendar } from './routes/calendar';
import { entranceRouter } from './routes/entrance';
import { routeHolidays } from './routes/holidays';
import { routeHouseholds } from './routes/households';
import { routeMedia } from './routes/media';
import { routeMedication } from './routes/medication';
import { routeNotices } from './routes/notices';
import { routeParcels } from './routes/parcels';
import { routeRecords } from './routes/records';
import { webBuildRouter } from './routes/webBuild';
import { Ledger } from './services/ledger';
import { batchSessionReads } from './services/sessions';

const PRIVATE_PATHS = ['/households', '/me', '/media'];
const ROUTES = [
  routeAccount,
  routeHouseholds,
  routeCalendar,
  routeHolidays,
  routeNotices,
  routeMedia,
  routeMedication,
  routeParcels,
  routeRecords,
];
const SHUTDOWN_GRACE_MS = 10_000;

/** Each chunk is a trip to another thread, so they are large. */
const chunkSize = 64 * 1024;
const QUICK_COMPRESSION = {
  level: 1,
  chunkSize,
  brotli: { chunkSize, params: { [constants.BROTLI_PARAM_QUALITY]: 1 } },
};

const TAKES_A_FILE = /^\/media\/?$|\/calendar-feeds\/file\/?$/;
const readJson = jsonBody('1mb');
const jsonUnlessAFile: RequestHandler = (request, response, next) =>
  TAKES_A_FILE.test(request.baseUrl + request.path) ? next() : readJson(request, response, next);

const noSuchRoute: RequestHandler = (_request, _response, next) => next(notFound('There is nothing at that address.'));

function buildRoutes(backend: Backend): Express {
  const app = express().set('trust proxy', backend.settings.TRUST_PROXY).set('etag', false);
  app.use(safetyHeaders(backend));
  // Only reads are ever large.
  app.get(/^/, compression(QUICK_COMPRESSION));
  app.get('/health', neverCached, async (_request, response) => {
    await backend.storage.find(spaces, { id: EVERYONE });
    response.json({ status: 'ok' });
  });
  app.use('/auth', neverCached, entranceRouter(backend), noSuchRoute);
  app.use(
    PRIVATE_PATHS,
    neverCached,
    signedInOnly(backend),
    throttle(backend, { limit: 12_000, minutes: 1, by: byPerson }),
    jsonUnlessAFile,
  );
  for (const addRoutes of ROUTES) addRoutes(app, backend);
  app.use(PRIVATE_PATHS, noSuchRoute);
  if (backend.webBuild) app.use(webBuildRouter(backend.webBuild));
  return app.use(noSuchRoute, answerFailures(backend));
}

export interface Api {
  backend: Backend;
  server: Server;
  /** Returns the port. */
  listen(): Promise<number>;
  /** Finishes the requests in hand and closes the sockets. The storage stays open. */
  close(): Promise<void>;
}

export function buildApi(surroundings: Surroundings): Api {
  const backend: Backend = {
    ...surroundings,
    ledger: new Ledger(surroundings),
    sessionsByHash: batchSessionReads(surroundings.storage),
  };
  const server = httpServerFor(buildRoutes(backend));
  const closeSockets = serveSockets(server, backend);
  return {
    backend,
    server,
    async listen() {
      await once(server.listen(backend.settings.PORT, backend.settings.HOST), 'listening');
      return (server.address() as AddressInfo).port;
    },
    async close() {
      closeSockets();
      const sweep = setInterval(() => server.closeIdleConnections(), 20);
      const deadline = setTimeout(() => server.closeAllConnections(), SHUTDOWN_GRACE_MS);
      await new Promise((resolve) => server.close(resolve));
      clearInterval(sweep);
      clearTimeout(deadline);
      await backend.ledger.settled();
    },
  };
}
