import { once } from 'node:events';

import { describe, expect, onTestFinished, test } from 'vitest';
import { WebSocket, type ClientOptions } from 'ws';

import { getSocketUrl, LISTENER_PATH, RELAY_PATH } from '@/dev/protocol';
import { startHostServer } from '@/dev/server/host-server';
import { RecordingUdpListener } from '@/dev/server/udp-listener';
import { encodePacket } from '@/lib/session/packet';
import { NEUTRAL_POSE } from '@/lib/tracking/types';

const encodeYaw = (yawDeg: number) => encodePacket({ ...NEUTRAL_POSE, yawDeg });

async function startServer(listenerPort?: number) {
  const listener = new RecordingUdpListener(listenerPort);
  const { url, close } = await startHostServer({ listener });
  onTestFinished(close);

  async function connectClient(urlPath: string, options: ClientOptions = { origin: url }) {
    const socket = new WebSocket(getSocketUrl(url, urlPath), options);
    const messages: string[] = [];
    socket.on('message', (message) => messages.push(String(message)));
    const closeCode = new Promise((resolve) => socket.on('close', resolve));
    await once(socket, 'open');

    async function readMessages(messageCount: number) {
      while (messages.length < messageCount) await once(socket, 'message');
      return messages;
    }
    return { socket, closeCode, readMessages };
  }

  async function readYawsDeg(packetCount: number) {
    while (listener.packets.length < packetCount) await once(listener, 'packet');
    return listener.packets.map(({ pose }) => pose.yawDeg);
  }

  const relayPath = `${RELAY_PATH}?port=${listener.port}`;
  return { url, listener, relayPath, connectClient, readYawsDeg };
}

describe('relay', () => {
  test('sends each message as one datagram and acknowledges it', async () => {
    const server = await startServer();
    const { socket, readMessages } = await server.connectClient(server.relayPath);

    for (const yawDeg of [10, 20, 30]) socket.send(encodeYaw(yawDeg));

    expect(await server.readYawsDeg(3)).toEqual([10, 20, 30]);
    expect(await readMessages(3)).toEqual(['', '', '']);
  });

  test('reports a failed send and continues', async () => {
    const server = await startServer();
    const { socket, readMessages } = await server.connectClient(server.relayPath);

    socket.send(new Uint8Array(70_000));
    socket.send(encodeYaw(10));

    expect(await readMessages(2)).toEqual([expect.stringContaining('EMSGSIZE'), '']);
  });

  test.each(['', '?port=0', '?port=65536', '?port=1.5', '?port=abc'])(
    'closes a client whose query is "%s"',
    async (query) => {
      const server = await startServer();
      const { closeCode } = await server.connectClient(RELAY_PATH + query);

      expect(await closeCode).toBe(1008);
    },
  );

  test("delivers to the process that has taken the listener's port", async () => {
    const owner = await startServer();
    const server = await startServer(owner.listener.port);
    const { socket } = await server.connectClient(server.relayPath);

    socket.send(encodeYaw(10));

    expect(server.listener.status).toBe('portTaken');
    expect(await owner.readYawsDeg(1)).toEqual([10]);
  });
});

describe.each([RELAY_PATH, LISTENER_PATH])('origin guard of %s', (urlPath) => {
  test.each<[string, ClientOptions]>([
    ['no origin', {}],
    ['another site', { origin: 'http://site.test' }],
    ['another loopback port', { origin: 'http://127.0.0.1:1' }],
    ['a rebound name', { origin: 'http://site.test:80', headers: { host: 'site.test:80' } }],
  ])('refuses %s', async (_description, options) => {
    const server = await startServer();

    await expect(server.connectClient(urlPath, options)).rejects.toThrow('403');
  });
});

test('the feed reports status changes and packets, and never a malformed pose', async () => {
  const server = await startServer();
  const feed = await server.connectClient(LISTENER_PATH);
  const relay = await server.connectClient(server.relayPath);

  for (const packet of [new Uint8Array(3), encodeYaw(NaN), encodeYaw(10)])
    relay.socket.send(packet);
  await server.readYawsDeg(3);
  await server.listener.stop();

  expect((await feed.readMessages(5)).map((message) => JSON.parse(message))).toMatchObject([
    { type: 'status', listener: { status: 'listening', port: server.listener.port } },
    { type: 'invalidPacket' },
    { type: 'invalidPacket' },
    { type: 'packet', pose: { yawDeg: 10 } },
    { type: 'status', listener: { status: 'stopped' } },
  ]);
});

test('serves the support page', async () => {
  const { url } = await startServer();

  expect(await (await fetch(`${url}/support/`)).text()).toContain('opentrack');
});
