import { attempt, once } from 'es-toolkit';

import type { Endpoint, PoseSink } from '@/lib/services';

const EPHEMERAL_PORT = 0;

/** The calls that sockets of react-native-udp and node:dgram have in common. */
export interface UdpSocket {
  on(event: 'listening', listener: () => void): unknown;
  on(event: 'error', listener: (error: Error) => void): unknown;
  bind(port: number): unknown;
  send(
    packet: Uint8Array,
    offset: number,
    length: number,
    port: number,
    host: string,
    onComplete: (error?: Error | null) => void,
  ): void;
  close(): unknown;
}

/** Sends are queued until the socket is bound. After an error or `close`, every send fails. */
export function openUdpPoseSink(createSocket: () => UdpSocket, { host, port }: Endpoint): PoseSink {
  const queuedSends: Parameters<PoseSink['send']>[] = [];
  let socket: UdpSocket | undefined;
  let state: 'binding' | 'bound' | Error = 'binding';

  const send: PoseSink['send'] = (packet, onComplete) => {
    if (state === 'binding') {
      // Copied, because the caller may reuse its buffer.
      queuedSends.push([packet.slice(), onComplete]);
    } else if (state === 'bound') {
      // react-native-udp treats `length` as an end index, so `offset` must be 0.
      const [thrownError] = attempt<unknown, Error>(() =>
        socket?.send(packet, 0, packet.length, port, host, (error) => {
          onComplete(error ?? undefined);
        }),
      );
      if (thrownError) onComplete(thrownError);
    } else {
      onComplete(state);
    }
  };

  function setState(nextState: 'bound' | Error) {
    if (state !== 'binding' && state !== 'bound') return;
    state = nextState;
    for (const queuedSend of queuedSends.splice(0)) send(...queuedSend);
  }

  const [openError] = attempt<unknown, Error>(() => {
    socket = createSocket();
    // Never removed: an 'error' event with no listener throws, also after `close`.
    socket.on('error', setState);
    socket.on('listening', () => setState('bound'));
    socket.bind(EPHEMERAL_PORT);
  });
  if (openError) setState(openError);

  return {
    send,
    close: once(() => {
      setState(new Error(`The socket for ${host}:${port} is closed.`));
      socket?.close();
    }),
  };
}
