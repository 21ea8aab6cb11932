import { getSocketUrl, RELAY_PATH } from '@/dev/protocol';
import type { Endpoint, PoseSink } from '@/lib/services';

const RELAY_CLOSED_MESSAGE = 'The relay is unreachable; is "npm run dev" running?';

/** A browser cannot send UDP, so the development server sends each packet to `port` for it. */
export function openRelayTransport({ port }: Endpoint): PoseSink {
  const socket = new WebSocket(getSocketUrl(location.origin, `${RELAY_PATH}?port=${port}`));
  const unsentPackets: Uint8Array<ArrayBuffer>[] = [];
  const completions: ((error?: Error) => void)[] = [];
  let isCloseRequested = false;

  /** Waits for the connection, since closing a connecting WebSocket logs an error. */
  function flushSocket() {
    if (socket.readyState !== WebSocket.OPEN) return;
    for (const packet of unsentPackets.splice(0)) socket.send(packet);
    if (isCloseRequested) socket.close();
  }

  socket.onopen = flushSocket;
  socket.onmessage = ({ data: errorMessage }: MessageEvent<string>) => {
    completions.shift()?.(errorMessage === '' ? undefined : new Error(errorMessage));
  };
  socket.onclose = () => {
    for (const onComplete of completions.splice(0)) onComplete(new Error(RELAY_CLOSED_MESSAGE));
  };

  return {
    send: (packet, onComplete) => {
      if (socket.readyState === WebSocket.CLOSED) {
        onComplete(new Error(RELAY_CLOSED_MESSAGE));
        return;
      }
      unsentPackets.push(packet.slice());
      completions.push(onComplete);
      flushSocket();
    },
    close: () => {
      isCloseRequested = true;
      flushSocket();
    },
  };
}
