import type { SwitchesStore } from '@/dev/stand-ins/switches-store';
import type { PoseSink } from '@/lib/services';

/** Passes a packet to `transport` only while Wi-Fi is on and `sendOutcome` is `complete`. */
export function createStandInPoseSink(store: SwitchesStore, transport: PoseSink): PoseSink {
  return {
    send: (packet, onComplete) => {
      const { isWifiOff, sendOutcome } = store.getState();
      if (isWifiOff) onComplete(new Error('Network is unreachable'));
      else if (sendOutcome === 'fail') onComplete(new Error('No route to host'));
      else if (sendOutcome === 'complete') transport.send(packet, onComplete);
    },
    close: transport.close,
  };
}
