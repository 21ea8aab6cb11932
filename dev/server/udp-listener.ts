import { createSocket, type Socket } from 'node:dgram';
import { EventEmitter, once } from 'node:events';

import { mapValues } from 'es-toolkit';

import { decodePacket } from '@/dev/decode-packet';
import type { ListenerStatus } from '@/dev/protocol';
import { LOOPBACK_HOST } from '@/dev/server/settings';
import { PACKET_SIZE_BYTES } from '@/lib/session/packet';
import { NEUTRAL_POSE, type Pose } from '@/lib/tracking/types';

export interface ReceivedPacket {
  /** This process's `performance.now()`. */
  receivedAtMs: number;
  byteLength: number;
  /** Every value is NaN unless `byteLength` is PACKET_SIZE_BYTES. */
  pose: Pose;
}

const UNDECODABLE_POSE = mapValues(NEUTRAL_POSE, () => NaN);
/** Windows reports EACCES for a port that another process holds exclusively. */
const PORT_TAKEN_CODES: unknown[] = ['EADDRINUSE', 'EACCES'];

/** Stands in for opentrack: receives and decodes datagrams on loopback. */
export class UdpListener extends EventEmitter<{ packet: [ReceivedPacket]; status: [] }> {
  readonly host = LOOPBACK_HOST;
  status: ListenerStatus = 'stopped';
  private socket: Socket | null = null;

  /** A `port` of 0 becomes an ephemeral port at the first `start`, and is then kept. */
  constructor(public port: number) {
    super();
  }

  /** Resolves once `status` is `listening` or `portTaken`. */
  async start(): Promise<void> {
    if (this.socket) return;
    const socket = createSocket('udp4', (bytes) => {
      this.emit('packet', {
        receivedAtMs: performance.now(),
        byteLength: bytes.byteLength,
        pose: bytes.byteLength === PACKET_SIZE_BYTES ? decodePacket(bytes) : UNDECODABLE_POSE,
      });
    });

    try {
      await once(socket.bind(this.port, this.host), 'listening');
    } catch (error) {
      socket.close();
      if (!PORT_TAKEN_CODES.includes((error as NodeJS.ErrnoException).code)) throw error;
      this.setStatus('portTaken');
      return;
    }
    this.socket = socket;
    this.port = socket.address().port;
    this.setStatus('listening');
  }

  async stop(): Promise<void> {
    const { socket } = this;
    if (!socket) return;
    this.socket = null;
    await once(socket.close(), 'close');
    this.setStatus('stopped');
  }

  private setStatus(status: ListenerStatus): void {
    this.status = status;
    this.emit('status');
  }
}

/** Also keeps every packet, so it suits only runs of bounded length. */
export class RecordingUdpListener extends UdpListener {
  packets: ReceivedPacket[] = [];

  constructor(port = 0) {
    super(port);
    this.on('packet', (packet) => this.packets.push(packet));
  }

  clear(): void {
    this.packets = [];
  }
}
