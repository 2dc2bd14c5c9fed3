import { useCallback } from 'react';

import { useUiState } from '@/contexts/uiStore';
import { getNearestStepMs } from '@/domain/time/forecastWindow';

import { useWindowStartMs } from './useNow';

/** The slider's instant. Changes on every step of a drag. */
export function useSelectedTimeMs(): number {
  const windowStartMs = useWindowStartMs();
  return useUiState((state) => getNearestStepMs(state.selectedTimeMs, windowStartMs));
}

/** The slider's instant, which changes only when the slider comes to rest. */
export function useSettledTimeMs(): number {
  const windowStartMs = useWindowStartMs();
  return useUiState((state) => getNearestStepMs(state.settledTimeMs, windowStartMs));
}

/** Returns a function that selects the slider step nearest its argument. */
export function useSelectTime(): (timeMs: number) => void {
  const windowStartMs = useWindowStartMs();
  const selectTime = useUiState((state) => state.selectTime);
  return useCallback(
    (timeMs) => selectTime(getNearestStepMs(timeMs, windowStartMs)),
    [selectTime, windowStartMs],
  );
}
