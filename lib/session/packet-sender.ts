import type { PoseSink } from '@/lib/services';

export const MAX_OUTSTANDING_SENDS = 32;
export const SEND_TIMEOUT_S = 1;
/** How long the socket stays open for the last packet's completion. */
export const CLOSE_TIMEOUT_MS = 250;

export interface SendListener {
  /** The operating system took `packetCount` more packets. */
  onSent: (packetCount: number) => void;
  /** Called at most once, after the socket is closed. */
  onError: (error: Error) => void;
}

/**
 * Supervises one socket whose failed sends may never call back. A successful send can lose its
 * callback too, so each completion settles all earlier sends.
 */
export class PacketSender {
  private startedCount = 0;
  private settledCount = 0;
  /** Time of the first `send` call since the latest completion. */
  private waitingSinceS: number | null = null;
  private isClosed = false;

  constructor(
    private readonly sink: PoseSink,
    private readonly listener: SendListener,
  ) {}

  /** Drops `packet` while MAX_OUTSTANDING_SENDS are outstanding, since a queued pose is stale. */
  send(packet: Uint8Array, timeS: number): void {
    if (this.isClosed) return;
    this.waitingSinceS ??= timeS;

    // The timeout applies only at the limit, so a stall of the JavaScript thread is not an error.
    if (this.startedCount - this.settledCount >= MAX_OUTSTANDING_SENDS) {
      if (timeS - this.waitingSinceS >= SEND_TIMEOUT_S) {
        this.reportError(new Error(`No send completed within ${SEND_TIMEOUT_S} s`));
      }
      return;
    }

    const sequenceNumber = ++this.startedCount;
    this.sink.send(packet, (error) => {
      if (this.isClosed) return;
      if (error) this.reportError(error);
      else this.settleSends(sequenceNumber);
    });
  }

  /** Closes the socket at once, or after `lastPacket` completes or CLOSE_TIMEOUT_MS elapses. */
  close(lastPacket?: Uint8Array): void {
    if (this.isClosed) return;
    this.isClosed = true;
    if (!lastPacket) {
      this.sink.close();
      return;
    }

    const timeout = setTimeout(() => this.sink.close(), CLOSE_TIMEOUT_MS);
    this.sink.send(lastPacket, () => {
      clearTimeout(timeout);
      this.sink.close();
    });
  }

  private settleSends(sequenceNumber: number): void {
    const packetCount = sequenceNumber - this.settledCount;
    if (packetCount <= 0) return;
    this.settledCount = sequenceNumber;
    this.waitingSinceS = null;
    this.listener.onSent(packetCount);
  }

  private reportError(error: Error): void {
    this.close();
    this.listener.onError(error);
  }
}
