import { existsSync } from 'node:fs';
import path from 'node:path';

import { startHostServer, type HostServer } from '@/dev/server/host-server';
import { WEB_EXPORT_DIRECTORY } from '@/dev/server/settings';
import { RecordingUdpListener } from '@/dev/server/udp-listener';

export interface ExportServer extends HostServer {
  listener: RecordingUdpListener;
}

/** Serves the output of `npm run export:web`, with a relay and a listener, on ephemeral ports. */
export async function serveExport(exportDirectory = WEB_EXPORT_DIRECTORY): Promise<ExportServer> {
  if (!existsSync(path.join(exportDirectory, 'index.html'))) {
    throw new Error(`${exportDirectory} has no index.html; run "npm run export:web" first.`);
  }
  const listener = new RecordingUdpListener();
  const server = await startHostServer({ listener, staticDirectories: { '/': exportDirectory } });
  return { ...server, listener };
}
