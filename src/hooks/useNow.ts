import { useStore } from 'zustand';

import { useTimeStore } from '@/contexts/timeStore';
import { getWindowStartMs } from '@/domain/time/forecastWindow';

/** The current time, rounded down to the minute. */
export function useNowMs(): number {
  return useStore(useTimeStore());
}

/** The current UTC hour. */
export function useWindowStartMs(): number {
  return useStore(useTimeStore(), getWindowStartMs);
}
