import { START } from './clock';
import { startServer, type ServerOptions, type TestServer } from './server';

/** One server for a file of Jest tests, with its clock put back before each. Usable inside tests and hooks. */
export function serverPerFile(options?: ServerOptions) {
  const server = {} as TestServer;
  beforeAll(async () => void Object.setPrototypeOf(server, await startServer(options)));
  beforeEach(() => server.clock.set(START));
  afterAll(() => server.stop());
  return server;
}
