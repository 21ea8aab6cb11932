import type { TargetSettings } from '@/lib/connection/target';
import type { NetworkState, Services, Unsubscribe } from '@/lib/services';
import type { TuningParams } from '@/lib/tracking/params';
import { TrackingPipeline } from '@/lib/tracking/pipeline';
import type { Center, Pose, RawFaceSample } from '@/lib/tracking/types';

import { CenterCountdown } from './center-countdown';
import { FaceCamera } from './face-camera';
import type { LiveStats, SessionRates } from './live-stats-store';
import { PoseTransmitter } from './pose-transmitter';
import { RateMeter } from './rate-meter';
import type { FaceEvent, SessionEvent } from './session-machine';
import { startTickLoop } from './tick-loop';

const FACE_LOST_AFTER_S = 0.3;
const FACE_TIMEOUT_S = 3;
/** Keeps React under 20 commits a second, with room for changes of status. */
const STATS_INTERVAL_S = 0.055;

export interface RunSettings {
  target: TargetSettings;
  params: TuningParams;
  storedCenter: Center | null;
  network: NetworkState;
}

export interface RunListener {
  /** Called on every tick with the current conditions, whether or not they changed. */
  onEvent: (event: SessionEvent) => void;
  onStats: (stats: LiveStats) => void;
  onCenterChange: (center: Center) => void;
}

/**
 * The camera, timer, socket and wake lock, from construction until `release`. Each tick sends its
 * packet before it notifies the listener, so a packet never waits for React.
 */
export class TrackingRun {
  private readonly pipeline: TrackingPipeline;
  private readonly transmitter: PoseTransmitter;
  private readonly camera: FaceCamera;
  private readonly rateMeter = new RateMeter<keyof SessionRates>();
  private readonly sampleCounts = { accepted: 0, gated: 0, untracked: 0, dropped: 0 };
  private readonly releaseWakeLock: Unsubscribe;
  private stopTickLoop: Unsubscribe;
  private countdown: CenterCountdown | null = null;
  private tickCount = 0;
  private lastFaceS = -Infinity;
  private nextStatsS = -Infinity;
  private hasUsedWifi: boolean;
  private isWifiLost = false;

  constructor(
    private readonly services: Services,
    { target, params, storedCenter, network }: RunSettings,
    private readonly listener: RunListener,
  ) {
    const { faceSource, tickSource, openPoseSink, wakeLock } = services;
    this.hasUsedWifi = network.isWifi;
    this.pipeline = new TrackingPipeline(params, storedCenter);
    this.transmitter = new PoseTransmitter(openPoseSink, target);
    this.camera = new FaceCamera(faceSource, tickSource.getTimeS, this.handleSample);
    this.stopTickLoop = startTickLoop(tickSource, target.sendRateHz, this.handleTick);
    this.releaseWakeLock = wakeLock.acquire();
    this.startCountdown();
  }

  setParams(params: TuningParams): void {
    this.pipeline.setParams(params);
  }

  setTarget(target: TargetSettings): void {
    this.transmitter.setEndpoint(target);
    this.stopTickLoop();
    this.stopTickLoop = startTickLoop(this.services.tickSource, target.sendRateHz, this.handleTick);
  }

  /** Also retries at the next tick, on a new socket. */
  setNetwork({ isWifi }: NetworkState): void {
    this.hasUsedWifi ||= isWifi;
    this.isWifiLost = this.hasUsedWifi && !isWifi;
    this.transmitter.closeSocket();
  }

  /** Without a face there is no pose to center on, so it starts the countdown instead. */
  recenter(): void {
    const hasFace = this.getFaceEvent(this.services.tickSource.getTimeS()) === 'faceTracked';
    if (hasFace) this.centerOnHead('immediate');
    else this.startCountdown();
  }

  startCountdown(): void {
    this.countdown = new CenterCountdown(this.services.tickSource.getTimeS());
  }

  /** May follow `release`: it then opens a socket for that one packet. */
  sendNeutralPose(): void {
    this.transmitter.closeWithNeutralPose();
  }

  /** Releases every resource, and sends nothing. */
  release(): void {
    this.stopTickLoop();
    this.camera.stop();
    this.transmitter.closeSocket();
    this.releaseWakeLock();
  }

  private readonly handleSample = (sample: RawFaceSample, arrivalS: number): void => {
    const status = this.pipeline.pushSample(sample, arrivalS);
    this.sampleCounts[status]++;
    if (status === 'accepted' || status === 'gated') this.lastFaceS = arrivalS;
  };

  private readonly handleTick = (tickS: number): void => {
    const pose = this.pipeline.computePose(tickS);
    this.transmitter.sendPose(pose, tickS);
    this.tickCount++;

    this.listener.onEvent(
      this.transmitter.error || this.isWifiLost ? 'sendFailed' : 'sendRecovered',
    );
    this.listener.onEvent(this.getFaceEvent(tickS));

    if (tickS < this.nextStatsS) return;
    this.nextStatsS = tickS + STATS_INTERVAL_S;
    const stats = this.createStats(tickS, pose);
    this.listener.onStats(stats);
    this.advanceCountdown(stats);
    this.camera.restartIfDue(tickS);
  };

  private getFaceEvent(timeS: number): FaceEvent {
    const faceAgeS = timeS - this.lastFaceS;
    if (faceAgeS <= FACE_LOST_AFTER_S) return 'faceTracked';
    return faceAgeS <= FACE_TIMEOUT_S ? 'faceLost' : 'faceTimedOut';
  }

  private createStats(timeS: number, pose: Pose): LiveStats {
    const { accepted, gated, untracked, dropped } = this.sampleCounts;
    return {
      ...this.pipeline.getTelemetry(),
      timeS,
      viewPose: { ...pose },
      rates: this.rateMeter.measureRates(timeS, {
        inputHz: accepted + gated + untracked + dropped,
        trackedHz: accepted + gated,
        gatedHz: gated,
        outputHz: this.tickCount,
        packetsPerS: this.transmitter.sentCount,
      }),
      isFaceDetected: this.getFaceEvent(timeS) === 'faceTracked',
      isCameraUnavailable: this.camera.isUnavailable,
      isPhoneHot: this.camera.isPhoneHot,
      countdownS: this.countdown?.getRemainingS(timeS) ?? null,
      lastError: this.transmitter.error?.message ?? null,
    };
  }

  private advanceCountdown({ timeS, headPose, isFaceDetected }: LiveStats): void {
    this.countdown?.recordPose(timeS, isFaceDetected ? headPose : null);
    if (this.countdown?.isReadyToCenter(timeS)) this.centerOnHead('blended');
  }

  private centerOnHead(transition: 'immediate' | 'blended'): void {
    const center = this.pipeline.recenter(transition);
    if (!center) return;
    this.countdown = null;
    this.listener.onCenterChange(center);
  }
}
