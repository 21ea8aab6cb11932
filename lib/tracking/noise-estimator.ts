import { clamp, computeDecay, interpolate } from './math';

// All empirical.
/** Camera noise is correlated, so it wanders this many times further than its mean step. */
const LEVEL_PER_STEP = 4;
/** Time constant of the mean. */
const NOISE_WINDOW_S = 1.5;
const MIN_LEVEL_FACTOR = 0.45;

/**
 * Estimates how far the samples of a still head wander, which differs between players and scenes.
 * The level starts at `maxLevel` and can fall to a fraction of it, so that a steady head in a clean
 * image gets a more sensitive filter.
 */
export class NoiseEstimator {
  level: number;

  constructor(private readonly maxLevel: number) {
    this.level = maxLevel;
  }

  /** `stepLength` is the distance between two consecutive samples of a head at rest. */
  recordRestStep(stepLength: number, intervalS: number): void {
    const decay = computeDecay(intervalS, NOISE_WINDOW_S);
    const level = interpolate(LEVEL_PER_STEP * stepLength, this.level, decay);
    this.level = clamp(level, MIN_LEVEL_FACTOR * this.maxLevel, this.maxLevel);
  }
}
