import { createSocket } from 'node:dgram';

import { range } from 'es-toolkit';
import { beforeEach, expect, it, onTestFinished, vi } from 'vitest';
import { WebSocket } from 'ws';

import { openRelayTransport } from '@/dev/browser/relay-transport';
import { startHostServer } from '@/dev/server/host-server';
import { LOOPBACK_HOST } from '@/dev/server/settings';
import { RecordingUdpListener } from '@/dev/server/udp-listener';
import { createStandInPoseSink } from '@/dev/stand-ins/pose-sink';
import { openUdpPoseSink } from '@/lib/platform/udp-pose-sink';
import type { PoseSink } from '@/lib/services';
import { encodePacket } from '@/lib/session/packet';
import { NEUTRAL_POSE } from '@/lib/tracking/types';

import { describeContract } from './describe-contract';

const POSE = { xCm: 1, yCm: -2, zCm: 3, yawDeg: -4.5, pitchDeg: 5.25, rollDeg: -6 };
const OVERSIZED_PACKET = new Uint8Array(70_000);

let listener: RecordingUdpListener;

beforeEach(async () => {
  listener = new RecordingUdpListener();
  const server = await startHostServer({ listener });
  // The stand-in's transport expects the globals of a page on `server`.
  vi.stubGlobal('location', new URL(server.url));
  vi.stubGlobal(
    'WebSocket',
    class extends WebSocket {
      constructor(url: string) {
        super(url, { origin: server.url });
      }
    },
  );
  return server.close;
});

const getEndpoint = () => ({ host: LOOPBACK_HOST, port: listener.port });
const getReceivedPoses = () => listener.packets.map(({ pose }) => pose);

/** Resolves every address to loopback, including the wildcard address that the adapter binds. */
function createLoopbackSocket() {
  return createSocket({
    type: 'udp4',
    lookup: (_host, _options, callback) => setImmediate(callback, null, LOOPBACK_HOST, 4),
  });
}

function sendPacket(sink: PoseSink, packet: Uint8Array): Promise<Error | undefined> {
  return new Promise((resolve) => sink.send(packet, resolve));
}

describeContract(
  'PoseSink',
  {
    production: () => openUdpPoseSink(createLoopbackSocket, getEndpoint()),
    standIn: (switches) => createStandInPoseSink(switches, openRelayTransport(getEndpoint())),
  },
  (setUp) => {
    function openSink() {
      const [sink] = setUp();
      onTestFinished(() => sink.close());
      return sink;
    }

    it('delivers the packets that were sent before it was bound, in order', async () => {
      const sink = openSink();
      const poses = range(5).map((yawDeg) => ({ ...POSE, yawDeg }));
      const errors = await Promise.all(poses.map((pose) => sendPacket(sink, encodePacket(pose))));

      expect(errors).toStrictEqual(poses.map(() => undefined));
      await expect.poll(getReceivedPoses).toEqual(poses);
    });

    it("sends a view's own bytes, as they were at the call", async () => {
      const buffer = new Uint8Array([...encodePacket(NEUTRAL_POSE), ...encodePacket(POSE)]);
      const completion = sendPacket(openSink(), buffer.subarray(buffer.length / 2));
      buffer.fill(0);
      await completion;

      await expect.poll(getReceivedPoses).toEqual([POSE]);
    });

    it('completes each send although nothing listens', async () => {
      const sink = openSink();
      await listener.stop();
      expect(await sendPacket(sink, encodePacket(POSE))).toBeUndefined();
      expect(await sendPacket(sink, encodePacket(POSE))).toBeUndefined();
    });

    it("passes the operating system's error to onComplete", async () => {
      const error = await sendPacket(openSink(), OVERSIZED_PACKET);
      expect(error?.message).toContain('EMSGSIZE');
    });

    it('fails a send after close, which is idempotent', async () => {
      const sink = openSink();
      await sendPacket(sink, encodePacket(POSE));
      sink.close();
      sink.close();

      expect(await sendPacket(sink, encodePacket(POSE))).toBeInstanceOf(Error);
      await sendPacket(openSink(), encodePacket(NEUTRAL_POSE));
      await expect.poll(getReceivedPoses).toEqual([POSE, NEUTRAL_POSE]);
    });
  },
);
