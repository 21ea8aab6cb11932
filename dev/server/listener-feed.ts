import type { WebSocket } from 'ws';

import type { ListenerEvent } from '@/dev/protocol';
import type { ReceivedPacket, UdpListener } from '@/dev/server/udp-listener';

/** Serves one client of LISTENER_PATH. */
export function feedListenerEvents(
  client: WebSocket,
  listener: UdpListener,
  relayHost: string,
): void {
  const sendEvent = (event: ListenerEvent) => client.send(JSON.stringify(event));

  function sendStatus() {
    const { status, port, host } = listener;
    sendEvent({ type: 'status', listener: { status, port, host, relayHost } });
  }

  function sendPacket({ receivedAtMs, pose }: ReceivedPacket) {
    const isValid = Object.values(pose).every(Number.isFinite);
    sendEvent(isValid ? { type: 'packet', receivedAtMs, pose } : { type: 'invalidPacket' });
  }

  sendStatus();
  listener.on('status', sendStatus).on('packet', sendPacket);
  client.on('close', () => listener.off('status', sendStatus).off('packet', sendPacket));
}
