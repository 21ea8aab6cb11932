import { createInterface } from 'node:readline';

import { retry } from 'es-toolkit';
import getPort from 'get-port';
import { createProxyServer, proxyUpgrade } from 'httpxy';
import killTree from 'tree-kill';

import { spawnTool } from '@/dev/server/build-tools';
import type { Upstream } from '@/dev/server/host-server';
import { DEV_BUNDLE_PATH } from '@/dev/server/settings';

const METRO_HOST = 'localhost';
const POLL_INTERVAL_MS = 250;

export interface Metro extends Upstream {
  /** Resolves to the exit code, or to null if a signal ended Metro. */
  waitForExit: () => Promise<number | null>;
  /** Ends Metro and its own child processes. */
  stop: () => void;
  /** Resolves once Metro has answered a request for the page's bundle, even with a build error. */
  waitForBundle: () => Promise<void>;
}

/** Starts Expo's bundler on an ephemeral loopback port, to be reached through the host server. */
export async function startMetro(): Promise<Metro> {
  const port = await getPort({ host: METRO_HOST });
  const url = `http://${METRO_HOST}:${port}`;
  const proxy = createProxyServer({ target: url });
  const child = spawnTool(
    'expo',
    ['start', '--localhost', '--port', String(port)],
    ['ignore', 'pipe', 'inherit'],
  );

  // Metro's own address would load the production entry, so it is kept out of the output.
  if (child.stdout) {
    createInterface(child.stdout).on('line', (line) => {
      if (line.trim() !== '' && !line.includes(String(port))) console.log(line);
    });
  }

  return {
    waitForExit: () => new Promise((resolve) => child.on('exit', resolve)),
    stop: () => {
      if (child.pid !== undefined) killTree(child.pid);
    },
    waitForBundle: async () => {
      const response = await retry(() => fetch(url + DEV_BUNDLE_PATH), { delay: POLL_INTERVAL_MS });
      await response.arrayBuffer();
    },
    handleRequest: (request, response) => {
      proxy.web(request, response).catch(() => response.destroy());
    },
    handleUpgrade: (request, socket, head) => {
      proxyUpgrade(url, request, socket, head).catch(() => socket.destroy());
    },
  };
}
