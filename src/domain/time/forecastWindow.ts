import { millisecondsInHour } from 'date-fns/constants';

import { clamp } from '../math';

/** The forecast window is [H, H + 72 h), where H is the current UTC hour. */
export const WINDOW_HOUR_COUNT = 72;
export const LAST_HOUR_INDEX = WINDOW_HOUR_COUNT - 1;
export const CONFIDENT_HOUR_COUNT = 24;

export function getWindowStartMs(nowMs: number): number {
  return Math.floor(nowMs / millisecondsInHour) * millisecondsInHour;
}

export function getWindowEndMs(nowMs: number): number {
  return getWindowStartMs(nowMs) + WINDOW_HOUR_COUNT * millisecondsInHour;
}

export function isInsideWindow(timeMs: number, nowMs: number): boolean {
  return timeMs >= getWindowStartMs(nowMs) && timeMs < getWindowEndMs(nowMs);
}

/** The slider step nearest `timeMs`, from 0 to 71. */
export function getNearestHourIndex(timeMs: number, nowMs: number): number {
  const hourIndex = Math.round((timeMs - getWindowStartMs(nowMs)) / millisecondsInHour);
  return clamp(hourIndex, 0, LAST_HOUR_INDEX);
}

export function getHourTimeMs(hourIndex: number, nowMs: number): number {
  return getWindowStartMs(nowMs) + hourIndex * millisecondsInHour;
}

/** The instant of the slider step nearest `timeMs`. */
export function getNearestStepMs(timeMs: number, nowMs: number): number {
  return getHourTimeMs(getNearestHourIndex(timeMs, nowMs), nowMs);
}

export function isLowConfidence(timeMs: number, nowMs: number): boolean {
  return timeMs - nowMs > CONFIDENT_HOUR_COUNT * millisecondsInHour;
}
