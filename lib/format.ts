/** Rounds for display, with a true minus sign and no negative zero. */
export function formatNumber(value: number, decimalCount = 0): string {
  const digits = Math.abs(value).toFixed(decimalCount);
  return value < 0 && Number(digits) !== 0 ? `−${digits}` : digits;
}

export function formatGain(gain: number): string {
  return `${formatNumber(gain, 2)}×`;
}

export function formatAngle(angleDeg: number, decimalCount = 0): string {
  return `${formatNumber(angleDeg, decimalCount)}°`;
}

export function formatSpeed(speedDegPerS: number): string {
  return `${formatAngle(speedDegPerS)}/s`;
}

/** Shown instead of a value that has not been measured. */
export const NO_VALUE = '–';
