import { useCallback } from 'react';

import { useDependencies } from '@/contexts/DependenciesContext';
import { getHourTimeMs, getNearestHourIndex } from '@/domain/time/forecastWindow';

import { useWindowStartMs } from '../useNow';
import { useSelectedTimeMs, useSelectTime } from '../useSelectedTime';

/** The slider's step, and a function that selects another with a haptic tick. */
export function useHourSelection(): [number, (hourIndex: number) => void] {
  const { haptics } = useDependencies();
  const windowStartMs = useWindowStartMs();
  const selectTime = useSelectTime();
  const selectHour = useCallback(
    (hourIndex: number) => {
      haptics.playTick();
      selectTime(getHourTimeMs(hourIndex, windowStartMs));
    },
    [haptics, selectTime, windowStartMs],
  );
  return [getNearestHourIndex(useSelectedTimeMs(), windowStartMs), selectHour];
}
