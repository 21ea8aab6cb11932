import { EventEmitter } from 'node:events';

import { range } from 'es-toolkit';
import { describe, expect, it, vi } from 'vitest';

import { MAX_OUTSTANDING_SENDS, PacketSender, SEND_TIMEOUT_S } from '@/lib/session/packet-sender';

import { openUdpPoseSink, type UdpSocket } from './udp-pose-sink';

const ENDPOINT = { host: '127.0.0.1', port: 4242 };
const PACKET = new Uint8Array(48);
const SOCKET_ERROR = new Error('socket error');

function throwSocketError(): never {
  throw SOCKET_ERROR;
}

/** Never calls back or emits by itself, like react-native-udp after a failed `sendto`. */
class SilentSocket extends EventEmitter implements UdpSocket {
  bind = vi.fn();
  send = vi.fn<UdpSocket['send']>();
  close = vi.fn();
}

function openSink() {
  const socket = new SilentSocket();
  return { socket, sink: openUdpPoseSink(() => socket, ENDPOINT), onComplete: vi.fn() };
}

describe('openUdpPoseSink', () => {
  it('binds an ephemeral port before it sends, from offset 0', () => {
    const { socket, sink, onComplete } = openSink();
    sink.send(PACKET, onComplete);
    expect(socket.bind.mock.calls).toEqual([[0]]);
    expect(socket.send).not.toHaveBeenCalled();

    socket.emit('listening');
    expect(socket.send.mock.calls).toEqual([
      [PACKET, 0, 48, 4242, '127.0.0.1', expect.any(Function)],
    ]);
  });

  it('fails queued and later sends when the bind fails', () => {
    const { socket, sink, onComplete } = openSink();
    sink.send(PACKET, onComplete);
    socket.emit('error', SOCKET_ERROR);
    sink.send(PACKET, onComplete);

    expect(onComplete.mock.calls).toEqual([[SOCKET_ERROR], [SOCKET_ERROR]]);
    expect(socket.send).not.toHaveBeenCalled();
  });

  it('reports an exception from createSocket through onComplete', () => {
    const onComplete = vi.fn();
    const sink = openUdpPoseSink(throwSocketError, ENDPOINT);
    sink.send(PACKET, onComplete);
    sink.close();
    expect(onComplete).toHaveBeenCalledExactlyOnceWith(SOCKET_ERROR);
  });

  it("reports an exception from the socket's send through onComplete", () => {
    const { socket, sink, onComplete } = openSink();
    socket.send.mockImplementation(throwSocketError);
    socket.emit('listening');
    sink.send(PACKET, onComplete);
    expect(onComplete).toHaveBeenCalledExactlyOnceWith(SOCKET_ERROR);
  });

  it('ignores a bind result and an error that arrive after close', () => {
    const { socket, sink, onComplete } = openSink();
    sink.close();
    socket.emit('listening');
    sink.send(PACKET, onComplete);

    expect(() => socket.emit('error', SOCKET_ERROR)).not.toThrow();
    expect(socket.send).not.toHaveBeenCalled();
    expect(socket.close).toHaveBeenCalledOnce();
  });
});

describe('openUdpPoseSink under PacketSender', () => {
  function sendPastTimeout(isBound: boolean, afterSend?: (socket: SilentSocket) => void) {
    const { socket, sink } = openSink();
    const listener = { onSent: vi.fn(), onError: vi.fn() };
    const sender = new PacketSender(sink, listener);
    if (isBound) socket.emit('listening');
    for (const tickIndex of range(2 * SEND_TIMEOUT_S * 240)) {
      sender.send(PACKET, tickIndex / 240);
      afterSend?.(socket);
    }
    return { socket, listener };
  }

  it.each([
    { silentCall: 'send', isBound: true, expectedSendCount: MAX_OUTSTANDING_SENDS },
    { silentCall: 'bind', isBound: false, expectedSendCount: 0 },
  ])('times out when $silentCall never calls back', ({ isBound, expectedSendCount }) => {
    const { socket, listener } = sendPastTimeout(isBound);

    expect(socket.send).toHaveBeenCalledTimes(expectedSendCount);
    expect(socket.close).toHaveBeenCalledOnce();
    expect(listener.onError).toHaveBeenCalledOnce();
    expect(listener.onSent).not.toHaveBeenCalled();
  });

  it('keeps sending when every other completion is lost', () => {
    const { socket, listener } = sendPastTimeout(true, ({ send }) => {
      const onComplete = send.mock.lastCall![5];
      if (send.mock.calls.length % 2 === 0) onComplete();
    });

    expect(listener.onError).not.toHaveBeenCalled();
    expect(listener.onSent).toHaveBeenCalledTimes(socket.send.mock.calls.length / 2);
    expect(listener.onSent).toHaveBeenLastCalledWith(2);
  });
});
