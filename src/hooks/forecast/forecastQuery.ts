import type { ForecastProblem } from '@/domain/forecast/forecastProblem';

export interface ForecastQuery<Data> {
  /** From the cache, even when stale. Keeps its identity while unchanged. */
  data: Data;
  /** The cache is being restored, or a request is waiting or in flight. */
  isLoading: boolean;
  /** `offline` is reported even with fresh data. A failure stays reported during its retry. */
  problem: ForecastProblem | null;
  /** Never rejects: a failure appears as `problem`. */
  refresh: () => Promise<void>;
}
