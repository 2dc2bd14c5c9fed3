export function clamp(value: number, minimum: number, maximum: number): number {
  return Math.min(Math.max(value, minimum), maximum);
}

export function interpolateLinear(from: number, to: number, fraction: number): number {
  return from + (to - from) * fraction;
}

export function toRadians(degrees: number): number {
  return (degrees * Math.PI) / 180;
}

export function toDegrees(radians: number): number {
  return (radians * 180) / Math.PI;
}

export function roundToDecimals(value: number, decimalCount: number): number {
  // Adding 0 turns −0 into 0.
  return Number(value.toFixed(decimalCount)) + 0;
}
