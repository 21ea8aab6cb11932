/** `npm run dev`: serves the development host on loopback, with fast refresh. */

import path from 'node:path';

import { context } from 'esbuild';
import getPort, { portNumbers } from 'get-port';
import { z } from 'zod';

import { WORKERS_PATH } from '@/dev/protocol';
import { getWorkerBuildOptions } from '@/dev/server/build-tools';
import { startHostServer } from '@/dev/server/host-server';
import { startMetro, type Metro } from '@/dev/server/metro';
import { LOOPBACK_HOST, PROJECT_DIRECTORY, PUBLIC_DIRECTORY } from '@/dev/server/settings';
import { UdpListener } from '@/dev/server/udp-listener';
import { DEFAULT_PORT } from '@/lib/connection/target';

/** Tried in order. The browser keeps the app's storage per port, so a stable one comes first. */
const PAGE_PORTS = portNumbers(8240, 8249);
const WORKERS_DIRECTORY = path.join(PROJECT_DIRECTORY, 'dist/workers');

async function servePage(metro: Metro, relayHost: string): Promise<void> {
  const workerBuild = await context(getWorkerBuildOptions(WORKERS_DIRECTORY));
  await Promise.all([workerBuild.watch(), metro.waitForBundle()]);

  const listener = new UdpListener(DEFAULT_PORT);
  const { url } = await startHostServer({
    listener,
    relayHost,
    port: await getPort({ host: LOOPBACK_HOST, port: PAGE_PORTS }),
    staticDirectories: { [WORKERS_PATH]: WORKERS_DIRECTORY, '/': PUBLIC_DIRECTORY },
    upstream: metro,
  });

  console.log(`\n  Owlturn is running at ${url}\n`);
  if (listener.status === 'portTaken') {
    console.log(
      `  UDP port ${listener.port} is taken, perhaps by opentrack. The app still sends to it,\n` +
        '  but the PC view receives nothing.\n',
    );
  }
}

/** This process lives exactly as long as Metro, so neither is left behind. */
async function runDevHost(relayHost: string): Promise<void> {
  console.log('Bundling Owlturn. The first run can take a minute.');
  const metro = await startMetro();
  for (const signal of ['SIGINT', 'SIGTERM', 'SIGHUP']) process.on(signal, metro.stop);

  servePage(metro, relayHost).catch((error: unknown) => {
    console.error(error);
    process.exitCode = 1;
    metro.stop();
  });

  const metroExitCode = await metro.waitForExit();
  process.exit(process.exitCode ?? metroExitCode);
}

const relayHost = process.env.DEV_UDP_HOST || LOOPBACK_HOST;
if (z.ipv4().safeParse(relayHost).success) {
  void runDevHost(relayHost);
} else {
  console.error(`DEV_UDP_HOST must be a dotted IPv4 address, but is "${relayHost}".`);
  process.exitCode = 1;
}
