import type { AppDependencies } from '@/types/AppDependencies';

import type { ControlStore, LoggedRequest } from '../controlStore';

/** Open-Meteo charges one call for each point of a request. */
export function countRequestPoints(url: string): number {
  return new URL(url).searchParams.get('latitude')?.split(',').length ?? 0;
}

export function createLoggingFetch(controls: ControlStore): AppDependencies['fetch'] {
  return async (url, options) => {
    const { requests, clockOffsetMs } = controls.getState();
    const id = requests.length;
    const request = { id, timeMs: Date.now() + clockOffsetMs, pointCount: countRequestPoints(url) };
    const recordOutcome = (outcome: LoggedRequest['outcome']) =>
      controls.setState((state) => ({
        requests: [
          ...state.requests.slice(0, id),
          { ...request, outcome },
          ...state.requests.slice(id + 1),
        ],
      }));

    recordOutcome('pending');
    try {
      const response = await fetch(url, options);
      recordOutcome(response.status);
      return response;
    } catch (error) {
      recordOutcome('failed');
      throw error;
    }
  };
}
