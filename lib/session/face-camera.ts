import type { FaceSource, ThermalState, Unsubscribe } from '@/lib/services';
import type { RawFaceSample } from '@/lib/tracking/types';

const RESTART_DELAY_S = 2;

/** Runs the FaceSource from construction until `stop`, and restarts it after a failure. */
export class FaceCamera {
  private thermalState: ThermalState = 'nominal';
  private isInterrupted = false;
  private hasFailed = false;
  private restartAtS = Infinity;
  private stopSource: Unsubscribe;

  constructor(
    private readonly faceSource: FaceSource,
    private readonly getTimeS: () => number,
    private readonly onSample: (sample: RawFaceSample, arrivalS: number) => void,
  ) {
    this.stopSource = this.startSource();
  }

  get isUnavailable(): boolean {
    return this.isInterrupted || this.hasFailed;
  }

  get isPhoneHot(): boolean {
    return this.thermalState === 'serious' || this.thermalState === 'critical';
  }

  restartIfDue(timeS: number): void {
    if (timeS < this.restartAtS) return;
    this.restartAtS = Infinity;
    this.isInterrupted = false;
    this.stopSource();
    this.stopSource = this.startSource();
  }

  stop(): void {
    this.stopSource();
  }

  private startSource(): Unsubscribe {
    return this.faceSource.start({
      onSample: (sample) => {
        this.hasFailed = false;
        this.onSample(sample, this.getTimeS());
      },
      onInterruptionChange: (isInterrupted) => {
        this.isInterrupted = isInterrupted;
      },
      onFailure: () => {
        this.hasFailed = true;
        this.restartAtS = this.getTimeS() + RESTART_DELAY_S;
      },
      onThermalStateChange: (thermalState) => {
        this.thermalState = thermalState;
      },
    });
  }
}
