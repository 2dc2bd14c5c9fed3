import { useQuery } from '@tanstack/react-query';
import { useCallback } from 'react';

import { useDependencies } from '@/contexts/DependenciesContext';
import { useServices } from '@/contexts/ServicesContext';
import type { ForecastProblem } from '@/domain/forecast/forecastProblem';
import {
  RateLimitError,
  RequestDroppedError,
  RequestFailedError,
} from '@/services/forecast/forecastErrors';

import { useObservableValue } from '../useObservableValue';

import type { ForecastQuery } from './forecastQuery';
import { useCacheState } from './useCacheState';

export const RETRY_INTERVAL_MS = 30_000;

interface ForecastRequestOptions {
  /** When the key changes, a request that still waits in the queue is dropped. */
  key: readonly string[];
  /** The cache lacks fresh data. */
  isNeeded: boolean;
  /** False while the request is being debounced. */
  isSettled?: boolean;
  load: (signal: AbortSignal) => Promise<void>;
}

/** Being offline and backing off end without a new request, so they are read live instead. */
function convertToProblem(error: Error | null): ForecastProblem | null {
  if (!error || error instanceof RequestDroppedError || error instanceof RateLimitError)
    return null;
  return { kind: error instanceof RequestFailedError ? error.kind : 'service' };
}

/**
 * Runs `load` when its data becomes needed, and then, while it stays needed, on reconnection, on
 * return to the foreground, after a back-off and at `RETRY_INTERVAL_MS`. The query holds only the
 * status of the request. The data is in the forecast cache.
 */
export function useForecastRequest({
  key,
  isNeeded,
  isSettled = true,
  load,
}: ForecastRequestOptions): Omit<ForecastQuery<unknown>, 'data'> {
  const isOnline = useObservableValue(useDependencies().isOnline);
  const resumeAtMs = useObservableValue(useServices().forecasts.resumeAtMs);
  const isRestored = useCacheState((state) => state.isRestored);

  const { error, isFetching, refetch } = useQuery({
    queryKey: ['forecast', ...key],
    queryFn: ({ signal }) => load(signal).then(() => null),
    enabled: isNeeded && isSettled && resumeAtMs === null,
    // A query that has data keeps its error during a retry, so the banner does not flicker.
    initialData: null,
    gcTime: 0,
    refetchOnReconnect: true,
    refetchOnWindowFocus: true,
    refetchInterval: RETRY_INTERVAL_MS,
  });

  const refresh = useCallback(async () => {
    await refetch({ cancelRefetch: false });
  }, [refetch]);

  if (!isRestored) return { isLoading: true, problem: null, refresh };
  if (!isOnline) return { isLoading: false, problem: { kind: 'offline' }, refresh };
  if (!isNeeded) return { isLoading: false, problem: null, refresh };
  if (resumeAtMs !== null) {
    return { isLoading: false, problem: { kind: 'backoff', resumeAtMs }, refresh };
  }
  return { isLoading: isFetching || !isSettled, problem: convertToProblem(error), refresh };
}
