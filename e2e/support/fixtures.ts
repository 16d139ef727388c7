import {
  test as base,
  expect,
  type BrowserContext,
  type BrowserContextOptions,
  type Page,
} from '@playwright/test';
import path from 'node:path';
import type { ApiUser } from './ApiUser';
import { PREVIEW_DIRECTORY } from './paths';
import { TestServer } from './TestServer';

interface AppOptions extends BrowserContextOptions {
  /** Starts signed in. */
  user?: ApiUser;
  /** The address of a proxy in front of the server. */
  apiUrl?: string;
  deviceAccess?: Partial<
    Record<'camera' | 'location' | 'notifications', 'granted' | 'denied' | 'blocked'>
  >;
}

interface Fixtures {
  /** Settings of the server, for `test.use`. */
  serverVariables: Record<string, string>;
  server: TestServer;
  /** Opens the preview as one phone. `page.reload()` then kills and reopens the app. */
  openApp: (options?: AppOptions) => Promise<Page>;
}

/** The app's files come from disk, as on a phone, so it also starts offline or on a throttled network. */
function serveAppFiles(context: BrowserContext) {
  return context.route(
    (url) => /^\/($|_expo\/|assets\/|favicon)/.test(url.pathname),
    (route) => {
      const { pathname } = new URL(route.request().url());
      const file = pathname === '/' ? 'index.html' : decodeURIComponent(pathname);
      return route.fulfill({ path: path.join(PREVIEW_DIRECTORY, file) });
    },
  );
}

function buildLocalStorage(apiUrl: string, { user, deviceAccess = {} }: AppOptions) {
  return [
    { name: 'preview.apiUrl', value: apiUrl },
    ...(user ? [{ name: 'preview.secure.session', value: JSON.stringify(user.session) }] : []),
    ...Object.entries(deviceAccess).map(([name, value]) => ({
      name: `preview.permission.${name}`,
      value,
    })),
  ];
}

export const test = base.extend<Fixtures>({
  serverVariables: [{}, { option: true }],

  server: async ({ serverVariables }, provide, testInfo) => {
    const server = new TestServer();
    try {
      await server.start(testInfo.outputPath('media'), serverVariables);
      await provide(server);
    } finally {
      await server.stop();
    }
    if (testInfo.status !== testInfo.expectedStatus) {
      await testInfo.attach('server log', { body: server.logLines.slice(-40).join('\n') });
    }
  },

  openApp: async ({ browser, server }, provide) => {
    const contexts: BrowserContext[] = [];
    const uncaughtErrors: Error[] = [];
    await provide(async (options = {}) => {
      const { apiUrl = server.url } = options;
      const localStorage = buildLocalStorage(apiUrl, options);
      const context = await browser.newContext({
        ...options,
        storageState: { cookies: [], origins: [{ origin: apiUrl, localStorage }] },
      });
      contexts.push(context);
      await serveAppFiles(context);
      // Chromium treats a page served from disk as public, and asks before it opens a loopback socket.
      await context.grantPermissions(['local-network-access']);
      await context.clock.setSystemTime(server.getTime());
      server.clockListeners.push((time) => context.clock.setSystemTime(time));

      const page = await context.newPage();
      page.on('pageerror', (error) => uncaughtErrors.push(error));
      await page.goto(apiUrl);
      return page;
    });
    await Promise.all(contexts.map((context) => context.close()));
    expect(uncaughtErrors).toEqual([]);
  },
});

export { expect };
