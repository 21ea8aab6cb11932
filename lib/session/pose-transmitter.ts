import type { Endpoint, Services } from '@/lib/services';
import { NEUTRAL_POSE, type Pose } from '@/lib/tracking/types';

import { encodePacket } from './packet';
import { PacketSender } from './packet-sender';

export const RETRY_INTERVAL_S = 2;

/** Sends poses to one endpoint. After an error it opens a new socket every RETRY_INTERVAL_S. */
export class PoseTransmitter {
  /** The latest send error, until a later send completes. */
  error: Error | null = null;
  /** Packets that the operating system has taken. */
  sentCount = 0;

  private sender: PacketSender | null = null;
  private latestTimeS = 0;
  private retryAtS = -Infinity;

  constructor(
    private readonly openPoseSink: Services['openPoseSink'],
    private endpoint: Endpoint,
  ) {}

  sendPose(pose: Pose, timeS: number): void {
    this.latestTimeS = timeS;
    if (timeS >= this.retryAtS) this.getOpenSender().send(encodePacket(pose), timeS);
  }

  setEndpoint(endpoint: Endpoint): void {
    if (endpoint.host === this.endpoint.host && endpoint.port === this.endpoint.port) return;
    this.closeWithNeutralPose();
    this.endpoint = endpoint;
  }

  /** Releases the socket. A later `sendPose` opens another without waiting for the retry. */
  closeSocket(): void {
    this.sender?.close();
    this.sender = null;
    this.retryAtS = -Infinity;
  }

  /** Centers the view before closing, because opentrack keeps the last pose that it received. */
  closeWithNeutralPose(): void {
    this.getOpenSender().close(encodePacket(NEUTRAL_POSE));
    this.closeSocket();
  }

  private getOpenSender(): PacketSender {
    this.sender ??= new PacketSender(this.openPoseSink(this.endpoint), {
      onSent: (packetCount) => {
        this.sentCount += packetCount;
        this.error = null;
      },
      onError: (error) => {
        this.error = error;
        this.sender = null;
        this.retryAtS = this.latestTimeS + RETRY_INTERVAL_S;
      },
    });
    return this.sender;
  }
}
