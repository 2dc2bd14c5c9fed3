import { useCallback } from 'react';

import { useUiState } from '@/contexts/uiStore';
import { getHourTimeMs, getNearestHourIndex } from '@/domain/time/forecastWindow';

import { useWindowStartMs } from './useNow';

function snapToStep(timeMs: number, windowStartMs: number): number {
  return getHourTimeMs(getNearestHourIndex(timeMs, windowStartMs), windowStartMs);
}

/** The slider's instant. Changes on every step of a drag. */
export function useSelectedTimeMs(): number {
  const windowStartMs = useWindowStartMs();
  return useUiState((state) => snapToStep(state.selectedTimeMs, windowStartMs));
}

/** The slider's instant, which changes only when the slider comes to rest. */
export function useSettledTimeMs(): number {
  const windowStartMs = useWindowStartMs();
  return useUiState((state) => snapToStep(state.settledTimeMs, windowStartMs));
}

/** Returns a function that selects the slider step nearest its argument. */
export function useSelectTime(): (timeMs: number) => void {
  const windowStartMs = useWindowStartMs();
  const selectTime = useUiState((state) => state.selectTime);
  return useCallback(
    (timeMs) => selectTime(snapToStep(timeMs, windowStartMs)),
    [selectTime, windowStartMs],
  );
}
