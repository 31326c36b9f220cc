import { test as base, expect, type BrowserContextOptions, type Page } from '@playwright/test';
import type { ApiUser } from '../../dev/apiUser';
import { openFirstHousehold, PHONE_IN_LONDON, signInOn } from '../../dev/chromium';
import { startServer, WEB_BUILD, type TestServer } from '../support/server';

/** What Chromium itself logs for a refused request or a lost connection, both of which tests cause on purpose. */
const NETWORK_NOISE = /^Failed to load resource|^WebSocket connection to/;

interface Fixtures {
  server: TestServer;
  family: Awaited<ReturnType<TestServer['family']>>;
  /**
   * A separate browser, on the server's clock. With a user, it is signed in and at Home.
   * A console error, or a request to another host, fails the test.
   */
  device(user?: ApiUser, options?: BrowserContextOptions): Promise<Page>;
  /** Moves the server's clock and every device's. */
  passTime(span: number): Promise<void>;
  pages: Page[];
}

export const test = base.extend<Fixtures>({
  server: async ({}, provide) => {
    const server = await startServer({ webBuild: WEB_BUILD });
    await provide(server);
    await server.stop();
  },
  family: async ({ server }, provide) => provide(await server.family()),
  pages: async ({}, provide) => provide([]),
  device: async ({ browser, server, pages }, provide) => {
    const errors: string[] = [];
    await provide(async (user, options) => {
      const context = await browser.newContext({
        ...PHONE_IN_LONDON,
        baseURL: server.origin,
        serviceWorkers: 'block',
        ...options,
      });
      context.on(
        'request',
        (request) =>
          /^http/.test(request.url()) &&
          !request.url().startsWith(server.origin) &&
          errors.push(`Requested ${request.url()}`),
      );
      context.on('weberror', (error) => errors.push(String(error.error().stack)));
      context.on(
        'console',
        (message) => message.type() === 'error' && !NETWORK_NOISE.test(message.text()) && errors.push(message.text()),
      );
      await context.clock.install({ time: server.clock.now() });
      const page = await context.newPage();
      pages.push(page);
      await page.goto('/');
      if (user) await signInOn(page, user.email, user.password).then(() => openFirstHousehold(page));
      return page;
    });
    await Promise.all(pages.map((page) => page.context().close()));
    expect(errors).toEqual([]);
  },
  passTime: async ({ server, pages }, provide) =>
    provide(async (span) => {
      server.clock.advance(span);
      for (const page of pages) await page.clock.fastForward(span);
    }),
});

export { expect };
