import { useStore } from 'zustand';

import { useServices } from '@/contexts/ServicesContext';
import type { CacheState } from '@/services/forecast/forecastCache';

export function useCacheState<Selected>(selector: (state: CacheState) => Selected): Selected {
  return useStore(useServices().forecasts.cache.store, selector);
}
