import { test as baseTest, expect } from '@playwright/test';

import { serveExport, type ExportServer } from '@/dev/server/serve-export';
import { LOOPBACK_HOST } from '@/dev/server/settings';
import type { RecordingUdpListener } from '@/dev/server/udp-listener';
import type { Switches } from '@/dev/stand-ins/switches-store';
import { createStandInDriver, type StandInDriver } from '@/test/e2e/stand-in-driver';

export { expect };

interface Fixtures {
  /** Applied on every page load, before the app starts: `test.use({ initialSwitches })`. */
  initialSwitches: Partial<Switches>;
  /** This test's own server, which `baseURL` points to. */
  server: ExportServer;
  /** A real UDP listener. The app reaches it once its target has the port `listener.port`. */
  listener: RecordingUdpListener;
  standIns: StandInDriver;
  /** Console errors, page errors and requests beyond loopback. Any that remain fail the test. */
  browserErrors: string[];
}

/** `data:` and `blob:` URLs have no host name. */
function isBeyondLoopback({ hostname }: URL): boolean {
  return !['', LOOPBACK_HOST, 'localhost'].includes(hostname);
}

export const test = baseTest.extend<Fixtures>({
  initialSwitches: [{}, { option: true }],

  // eslint-disable-next-line no-empty-pattern -- Playwright reads dependencies from the pattern.
  server: async ({}, provide) => {
    const server = await serveExport();
    await provide(server);
    await server.close();
  },
  baseURL: ({ server }, provide) => provide(server.url),
  listener: ({ server }, provide) => provide(server.listener),
  standIns: ({ page }, provide) => provide(createStandInDriver(page)),

  context: async ({ context, initialSwitches }, provide) => {
    await context.addInitScript((switches) => {
      window.initialSwitches = switches;
    }, initialSwitches);
    await provide(context);
  },

  browserErrors: [
    async ({ context }, provide) => {
      const errors: string[] = [];
      function checkDestination(request: { url: () => string }) {
        const url = new URL(request.url());
        if (isBeyondLoopback(url)) errors.push(`Request beyond loopback: ${url.href}`);
      }

      context.on('console', (message) => {
        if (message.type() !== 'error') return;
        errors.push(`Console error: ${message.text()} (${message.location().url})`);
      });
      context.on('weberror', (webError) => errors.push(`Page error: ${webError.error().stack}`));
      context.on('request', checkDestination);
      context.on('page', (page) => page.on('websocket', checkDestination));
      await context.route(isBeyondLoopback, (route) => route.abort());

      await provide(errors);
      expect(errors).toEqual([]);
    },
    { auto: true },
  ],
});
