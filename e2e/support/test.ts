import { test as base, expect } from '@playwright/test';

/** Every browser test uses this `test`. It fails on a request to another origin and on an uncaught error. */
export const test = base.extend<{ isolationCheck: void }>({
  isolationCheck: [
    async ({ context, baseURL }, runTest) => {
      const { host } = new URL(baseURL!);
      const foreignUrls: string[] = [];
      const uncaughtErrors: string[] = [];
      const isForeign = (url: URL) => /^(http|ws)/.test(url.protocol) && url.host !== host;
      await context.route(isForeign, (route) => {
        foreignUrls.push(route.request().url());
        return route.abort();
      });
      // No socket is connected, which also keeps a dev server from reloading the page during a test.
      await context.routeWebSocket(/./, (socket) => {
        if (isForeign(new URL(socket.url()))) foreignUrls.push(socket.url());
      });
      context.on('weberror', (webError) => uncaughtErrors.push(String(webError.error().stack)));
      await runTest();
      expect(foreignUrls, 'requests to another origin').toEqual([]);
      expect(uncaughtErrors, 'uncaught errors').toEqual([]);
    },
    { auto: true },
  ],
});

export { expect };
