import { once } from 'node:events';
import { createServer, type IncomingMessage, type RequestListener } from 'node:http';
import type { AddressInfo } from 'node:net';
import type { Duplex } from 'node:stream';

import connect from 'connect';
import sirv from 'sirv';
import { WebSocketServer, type WebSocket } from 'ws';

import { LISTENER_PATH, RELAY_PATH, SUPPORT_PATH } from '@/dev/protocol';
import { feedListenerEvents } from '@/dev/server/listener-feed';
import { relayPackets } from '@/dev/server/relay';
import { LOOPBACK_HOST, SUPPORT_DIRECTORY } from '@/dev/server/settings';
import type { UdpListener } from '@/dev/server/udp-listener';

/** Answers what is neither a static file nor one of the host's own WebSockets. */
export interface Upstream {
  handleRequest: RequestListener;
  handleUpgrade: (request: IncomingMessage, socket: Duplex, head: Buffer) => void;
}

export interface HostServerOptions {
  listener: UdpListener;
  /** Maps a URL path to the directory that is served there. */
  staticDirectories?: Record<string, string>;
  /** The default, 0, is an ephemeral port. */
  port?: number;
  /** The destination of every relayed datagram. */
  relayHost?: string;
  upstream?: Upstream;
}

export interface HostServer {
  /** The origin, with no trailing slash. */
  url: string;
  /** Stops the listener too. */
  close: () => Promise<void>;
}

/** Any website may open a WebSocket to loopback. The host name check covers DNS rebinding. */
function isOwnOrigin({ headers: { host = '', origin } }: IncomingMessage): boolean {
  return /^(127\.0\.0\.1|localhost):\d+$/.test(host) && origin === `http://${host}`;
}

/** Starts `listener` and an HTTP server on loopback, with the relay and the listener's feed. */
export async function startHostServer({
  listener,
  staticDirectories,
  port = 0,
  relayHost = LOOPBACK_HOST,
  upstream,
}: HostServerOptions): Promise<HostServer> {
  const app = connect().use((_request, response, next) => {
    // Cross-origin isolation enables the SharedArrayBuffer that the tick worker waits on.
    response.setHeader('Cross-Origin-Opener-Policy', 'same-origin');
    response.setHeader('Cross-Origin-Embedder-Policy', 'require-corp');
    next();
  });
  const mounts = { [SUPPORT_PATH]: SUPPORT_DIRECTORY, ...staticDirectories };
  for (const [urlPath, directory] of Object.entries(mounts)) {
    app.use(urlPath, sirv(directory, { dev: true }));
  }
  if (upstream) app.use(upstream.handleRequest);

  const webSockets = new WebSocketServer({ noServer: true });
  const server = createServer(app).on('upgrade', (request, socket, head) => {
    function acceptClient(serveClient: (client: WebSocket) => void) {
      webSockets.handleUpgrade(request, socket, head, (client) => {
        serveClient(client.on('error', () => client.terminate()));
      });
    }

    socket.on('error', () => socket.destroy());
    const [urlPath, query] = (request.url ?? '').split('?');
    if (!isOwnOrigin(request)) {
      socket.end('HTTP/1.1 403 Forbidden\r\n\r\n');
    } else if (urlPath === RELAY_PATH) {
      const portParameter = new URLSearchParams(query).get('port');
      acceptClient((client) => relayPackets(client, relayHost, portParameter));
    } else if (urlPath === LISTENER_PATH) {
      acceptClient((client) => feedListenerEvents(client, listener, relayHost));
    } else if (upstream) {
      upstream.handleUpgrade(request, socket, head);
    } else {
      socket.end('HTTP/1.1 404 Not Found\r\n\r\n');
    }
  });

  await once(server.listen(port, LOOPBACK_HOST), 'listening');
  await listener.start();

  return {
    url: `http://${LOOPBACK_HOST}:${(server.address() as AddressInfo).port}`,
    close: async () => {
      for (const client of webSockets.clients) client.terminate();
      server.close().closeAllConnections();
      await listener.stop();
    },
  };
}
