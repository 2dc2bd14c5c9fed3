import { createStore, type StoreApi } from 'zustand';

import type { LaunchParameters } from './launchParameters';

type LaunchOnlyParameter = 'lat' | 'lon' | 'zoom' | 'clockTime' | 'weatherServerPort';

export interface LoggedRequest {
  id: number;
  timeMs: number;
  pointCount: number;
  /** The HTTP status, once the headers have arrived. */
  outcome: 'pending' | 'failed' | number;
}

/** The simulated world, which the control panel and the browser tests change while the app runs. */
export interface Controls extends Omit<LaunchParameters, LaunchOnlyParameter> {
  /** Simulated time minus real time. */
  clockOffsetMs: number;
  isForeground: boolean;
  /** Changing it restarts the app. */
  launchIndex: number;
  requests: LoggedRequest[];
  /** URLs that the app opened and text that it shared, oldest first. */
  externalActions: string[];
}

export type ControlStore = StoreApi<Controls>;

declare global {
  var previewControls: ControlStore;
}

export function createControlStore(parameters: LaunchParameters): ControlStore {
  const { lat, lon, zoom, weatherServerPort, clockTime, ...controls } = parameters;
  return createStore<Controls>(() => ({
    ...controls,
    clockOffsetMs: clockTime ? Date.parse(clockTime) - Date.now() : 0,
    isForeground: true,
    launchIndex: 0,
    requests: [],
    externalActions: [],
  }));
}
