import { NEUTRAL_EYES, type EyeCoefficients, type RawFaceSample } from './types';

/** Beyond any real position (m), angle (rad) or coefficient, and too small to overflow a stage. */
const MAX_MAGNITUDE = 100;
/** Admits Unix time. Far larger values cannot resolve a frame interval. */
const MAX_TIME_S = 1e11;

const EYE_FIELDS = Object.keys(NEUTRAL_EYES) as (keyof EyeCoefficients)[];

// Each comparison is false for NaN.
const isValidValue = (value: number) => Math.abs(value) <= MAX_MAGNITUDE;
const isValidTime = (timeS: number) => Math.abs(timeS) <= MAX_TIME_S;

/** Returns whether every number of a tracked sample is finite and of a usable magnitude. */
export function isValidSample(sample: RawFaceSample, arrivalS: number): boolean {
  return (
    isValidTime(sample.timeS) &&
    isValidTime(arrivalS) &&
    sample.positionM.every(isValidValue) &&
    sample.rotationRad.every(isValidValue) &&
    EYE_FIELDS.every((field) => isValidValue(sample[field]))
  );
}
