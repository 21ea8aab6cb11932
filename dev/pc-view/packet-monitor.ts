import type { ListenerEvent, ListenerInfo } from '@/dev/protocol';
import { RateMeter } from '@/lib/session/rate-meter';
import type { Pose } from '@/lib/tracking/types';

export const SILENCE_TIMEOUT_MS = 700;

export interface Reception {
  /** Null while the development server is unreachable. */
  listener: ListenerInfo | null;
  /** The latest valid packet's pose, kept for ever as in opentrack; null before the first. */
  pose: Pose | null;
  /**
   * Measured on the listener's clock. It is null during a stream's first second, and 0 after
   * SILENCE_TIMEOUT_MS without a valid packet.
   */
  packetsPerS: number | null;
  invalidPacketCount: number;
}

/** Summarizes the listener's events. Each `nowMs` is on the caller's clock. */
export class PacketMonitor {
  listener: ListenerInfo | null = null;
  pose: Pose | null = null;
  private packetCount = 0;
  private invalidPacketCount = 0;
  private packetsPerS: number | null = null;
  private rateMeter = new RateMeter<'packets'>();
  private lastPacketAtMs = -Infinity;

  addEvent(event: ListenerEvent, nowMs: number): void {
    if (event.type === 'status') {
      this.listener = event.listener;
    } else if (event.type === 'invalidPacket') {
      this.invalidPacketCount += 1;
    } else {
      if (this.isSilent(nowMs)) this.rateMeter = new RateMeter();
      this.pose = event.pose;
      this.lastPacketAtMs = nowMs;
      this.packetCount += 1;
      const totals = { packets: this.packetCount };
      const rates = this.rateMeter.measureRates(event.receivedAtMs / 1000, totals);
      this.packetsPerS = rates && Math.round(rates.packets);
    }
  }

  getReception(nowMs: number): Reception {
    const { listener, pose, invalidPacketCount } = this;
    const packetsPerS = this.isSilent(nowMs) ? 0 : this.packetsPerS;
    return { listener, pose, packetsPerS, invalidPacketCount };
  }

  private isSilent(nowMs: number): boolean {
    return nowMs - this.lastPacketAtMs >= SILENCE_TIMEOUT_MS;
  }
}
