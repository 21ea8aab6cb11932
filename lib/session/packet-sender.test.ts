import { afterEach, expect, test, vi } from 'vitest';

import { CLOSE_TIMEOUT_MS, MAX_OUTSTANDING_SENDS, PacketSender } from './packet-sender';

const PACKET = new Uint8Array(48);

function createSilentSender() {
  const completions: ((error?: Error) => void)[] = [];
  const sink = {
    send: (_packet: Uint8Array, onComplete: () => void) => completions.push(onComplete),
    close: vi.fn(),
  };
  const listener = { onSent: vi.fn(), onError: vi.fn() };
  return { sender: new PacketSender(sink, listener), completions, sink, listener };
}

afterEach(() => void vi.useRealTimers());

test('limits outstanding sends, and reports one error 1 s after the first', () => {
  const { sender, completions, sink, listener } = createSilentSender();
  for (let tickIndex = 0; tickIndex < 240; tickIndex++) sender.send(PACKET, tickIndex / 240);
  expect(completions).toHaveLength(MAX_OUTSTANDING_SENDS);
  expect(listener.onError).not.toHaveBeenCalled();

  sender.send(PACKET, 1);
  sender.send(PACKET, 2);
  expect(listener.onError).toHaveBeenCalledExactlyOnceWith(
    new Error('No send completed within 1 s'),
  );
  expect(sink.close).toHaveBeenCalledOnce();
});

test('a completion settles every earlier send, and a late one counts nothing twice', () => {
  const { sender, completions, listener } = createSilentSender();
  for (const timeS of [0, 0.1, 0.2]) sender.send(PACKET, timeS);
  completions[2]!();
  completions[0]!();
  expect(listener.onSent.mock.calls).toEqual([[3]]);
});

test('a stall with one send outstanding is not a timeout', () => {
  const { sender, completions, listener } = createSilentSender();
  sender.send(PACKET, 0);
  sender.send(PACKET, 5);
  expect(completions).toHaveLength(2);
  expect(listener.onError).not.toHaveBeenCalled();
});

test('closes after the timeout when the last packet never completes', () => {
  vi.useFakeTimers();
  const { sender, sink } = createSilentSender();
  sender.close(PACKET);
  expect(sink.close).not.toHaveBeenCalled();
  vi.advanceTimersByTime(CLOSE_TIMEOUT_MS);
  expect(sink.close).toHaveBeenCalledOnce();
});

test('ignores an error that arrives after close', () => {
  const { sender, completions, listener } = createSilentSender();
  sender.send(PACKET, 0);
  sender.close();
  completions[0]!(new Error('Socket closed'));
  expect(listener.onError).not.toHaveBeenCalled();
});
