import { createSocket } from 'node:dgram';

import type { WebSocket } from 'ws';

import { LOOPBACK_HOST } from '@/dev/server/settings';
import { MAX_PORT, portSchema } from '@/lib/connection/target';

const POLICY_VIOLATION_CLOSE_CODE = 1008;

/** Serves one client of RELAY_PATH. The client chooses the port, and never the host. */
export function relayPackets(client: WebSocket, host: string, portParameter: string | null): void {
  const { data: port } = portSchema.safeParse(Number(portParameter));
  if (port === undefined) {
    client.close(POLICY_VIOLATION_CLOSE_CODE, `port must be an integer from 1 to ${MAX_PORT}`);
    return;
  }

  // A socket that is bound to loopback cannot reach another machine.
  const socket = createSocket('udp4').bind(0, host === LOOPBACK_HOST ? host : undefined);
  socket.on('error', () => client.terminate());
  client.on('message', (packet: Buffer) => {
    socket.send(packet, port, host, (error) => client.send(error?.message ?? ''));
  });
  client.on('close', () => socket.close());
}
