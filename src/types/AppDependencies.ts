import type { ComponentType, PropsWithChildren } from 'react';

import type { Coordinates } from '@/domain/geo/coordinates';

import type { MapViewProps } from './MapViewProps';

export type Unsubscribe = () => void;

export interface ObservableValue<Value> {
  getValue: () => Value;
  subscribe: (listener: () => void) => Unsubscribe;
}

export interface TextFileStore {
  /** Resolves to null when the file does not exist. */
  readText: () => Promise<string | null>;
  /** Replaces the whole file. A failed write leaves the previous content. */
  writeText: (text: string) => Promise<void>;
}

export interface KeyValueStorage {
  getItem: (key: string) => Promise<string | null>;
  setItem: (key: string, value: string) => Promise<void>;
}

export type LocationPermission = 'undetermined' | 'granted' | 'denied';

export type PositionResult =
  | { status: 'found'; coordinates: Coordinates }
  | { status: 'servicesDisabled' }
  | { status: 'unavailable' };

export interface LocationProvider {
  getPermission: () => Promise<LocationPermission>;
  requestPermission: () => Promise<LocationPermission>;
  /** Never rejects. A timeout resolves to `unavailable`. */
  getPosition: () => Promise<PositionResult>;
}

export interface LocalePreferences {
  uses24HourClock: boolean;
  usesMiles: boolean;
}

export interface Clock {
  getTimeMs: () => number;
}

export interface PickedFile {
  name: string;
  sizeBytes: number;
  readText: () => Promise<string>;
}

export interface SharedFile {
  name: string;
  mimeType: string;
  text: string;
}

/** Everything that the app needs from outside. Each entry point passes its own to `createApp`. */
export interface AppDependencies {
  appVersion: string;
  MapView: ComponentType<MapViewProps>;
  SafeAreaProvider: ComponentType<PropsWithChildren>;
  /** The part of the forecast URL before `/v1/forecast`. Read for each request. */
  getWeatherBaseUrl: () => string;
  fetch: (url: string, options: { signal: AbortSignal }) => Promise<Response>;
  cacheFile: TextFileStore;
  storage: KeyValueStorage;
  location: LocationProvider;
  isOnline: ObservableValue<boolean>;
  isForeground: ObservableValue<boolean>;
  clock: Clock;
  getLocalePreferences: () => LocalePreferences;
  createUuid: () => string;
  haptics: { playTick: () => void; playImpact: () => void };
  /** Until unsubscribed, Android's back button calls `listener` instead of navigating. */
  interceptBackButton: (listener: () => void) => Unsubscribe;
  openUrl: (url: string) => Promise<void>;
  openMapsApp: (coordinates: Coordinates, label: string) => Promise<void>;
  shareText: (text: string) => Promise<void>;
  shareFile: (file: SharedFile) => Promise<void>;
  /** Resolves to null when the user cancels. */
  pickFile: () => Promise<PickedFile | null>;
  hideSplashScreen: () => void;
}
