import { createSocket } from 'node:dgram';
import { once } from 'node:events';

import { expect, onTestFinished, test } from 'vitest';

import { RecordingUdpListener } from '@/dev/server/udp-listener';
import { encodePacket } from '@/lib/session/packet';

const POSE = { xCm: 1.5, yCm: -2, zCm: 3, yawDeg: -140, pitchDeg: 25, rollDeg: 6 };

async function startListener(port?: number) {
  const listener = new RecordingUdpListener(port);
  await listener.start();
  onTestFinished(() => listener.stop());
  return listener;
}

async function deliverDatagram(listener: RecordingUdpListener, bytes: Uint8Array) {
  const socket = createSocket('udp4');
  socket.send(bytes, listener.port, listener.host, () => socket.close());
  await once(listener, 'packet');
}

test('records each decoded packet until it is cleared', async () => {
  const listener = await startListener();

  await deliverDatagram(listener, encodePacket(POSE));
  expect(listener.packets).toMatchObject([{ byteLength: 48, pose: POSE }]);

  listener.clear();
  expect(listener.packets).toEqual([]);
});

test.each([0, 47, 49])('records a %i-byte datagram without decoding it', async (byteLength) => {
  const listener = await startListener();

  await deliverDatagram(listener, new Uint8Array(byteLength));

  expect(listener.packets).toMatchObject([{ byteLength, pose: { xCm: NaN, rollDeg: NaN } }]);
});

test('reports a taken port, and binds it once it is free', async () => {
  const owner = await startListener();
  const listener = await startListener(owner.port);
  expect(listener.status).toBe('portTaken');

  await owner.stop();
  await listener.start();
  expect(listener.status).toBe('listening');
});

test('keeps its ephemeral port across a restart', async () => {
  const listener = await startListener();
  const { port } = listener;

  await listener.stop();
  expect(listener.status).toBe('stopped');
  await listener.start();
  await deliverDatagram(listener, encodePacket(POSE));

  expect(listener).toMatchObject({ port, packets: [{ pose: POSE }] });
});
