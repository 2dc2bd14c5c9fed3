import type { SunEvent } from '../solar/sunEvents';
import { isInsideWindow, isLowConfidence } from '../time/forecastWindow';

export type EventTiming = 'passed' | 'confident' | 'lowConfidence' | 'beyondWindow';

export function getEventTiming({ timeMs }: SunEvent, nowMs: number): EventTiming {
  if (timeMs < nowMs) return 'passed';
  if (!isInsideWindow(timeMs, nowMs)) return 'beyondWindow';
  return isLowConfidence(timeMs, nowMs) ? 'lowConfidence' : 'confident';
}

/** Only such an event has forecast values and a slider step. */
export function isForecastable(timing: EventTiming): boolean {
  return timing === 'confident' || timing === 'lowConfidence';
}
