import { OPEN_METEO_BASE_URL } from '@/services/forecast/openMeteoClient';
import type { AppDependencies, ObservableValue, TextFileStore } from '@/types/AppDependencies';
import type { MapViewProps } from '@/types/MapViewProps';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { millisecondsInHour } from 'date-fns/constants';
import { Fragment } from 'react';
import { Linking } from 'react-native';
import { v4 as createUuid } from 'uuid';
import { useStore } from 'zustand';

import { version } from '../../package.json';
import type { Controls, ControlStore } from '../controlStore';
import { SvgMapView } from '../map/SvgMapView';
import { createWeatherBaseUrl } from '../weatherServer/modes';

import { createLocationStandIn } from './createLocationStandIn';
import { createLoggingFetch } from './createLoggingFetch';
import type { HostDependencies } from './hostDependencies';

const EMPTY_CACHE_FILE: TextFileStore = { readText: async () => null, writeText: async () => {} };

interface DevEnvironment {
  controls: ControlStore;
  host: HostDependencies;
  previewOrigin: string;
  weatherServerOrigin: string;
  /** Uses the real service and no cache file, so that sample and live weather never mix. */
  isLive: boolean;
}

export function createDevDependencies(environment: DevEnvironment): AppDependencies {
  const { controls, host, previewOrigin, weatherServerOrigin, isLive } = environment;
  const cacheFile = isLive ? EMPTY_CACHE_FILE : host.cacheFile;

  function observeControl<Value>(selectValue: (state: Controls) => Value): ObservableValue<Value> {
    return {
      getValue: () => selectValue(controls.getState()),
      subscribe: (listener) =>
        controls.subscribe(
          (state, previous) => selectValue(state) !== selectValue(previous) && listener(),
        ),
    };
  }

  async function accessStorage<Result>(kind: 'read' | 'write', access: () => Promise<Result>) {
    if (controls.getState().storageFault === kind) throw new Error(`storageFault is "${kind}"`);
    return access();
  }

  function recordExternalAction(action: string) {
    controls.setState((state) => ({ externalActions: [...state.externalActions, action] }));
  }

  async function openUrl(url: string) {
    recordExternalAction(url);
    await Linking.openURL(url);
  }

  function MapView(props: MapViewProps) {
    const isCrashing = useStore(controls, (state) => state.isMapCrashing);
    if (isCrashing) throw new Error('isMapCrashing is true');
    return <SvgMapView tileOrigin={previewOrigin} {...props} />;
  }

  return {
    ...host,
    appVersion: version,
    MapView,
    // PreviewShell provides the frame and the insets.
    SafeAreaProvider: Fragment,
    getWeatherBaseUrl: () => {
      if (isLive) return OPEN_METEO_BASE_URL;
      const { weatherServerMode, clockOffsetMs } = controls.getState();
      const mode = weatherServerMode === 'live' ? 'offline' : weatherServerMode;
      return createWeatherBaseUrl(weatherServerOrigin, mode, clockOffsetMs);
    },
    fetch: createLoggingFetch(controls),
    cacheFile: {
      readText: () => accessStorage('read', cacheFile.readText),
      writeText: (text) => accessStorage('write', () => cacheFile.writeText(text)),
    },
    storage: {
      getItem: (key) => accessStorage('read', () => AsyncStorage.getItem(key)),
      setItem: (key, value) => accessStorage('write', () => AsyncStorage.setItem(key, value)),
    },
    location: createLocationStandIn(controls),
    isOnline: observeControl((state) => state.weatherServerMode !== 'offline'),
    isForeground: observeControl((state) => state.isForeground),
    clock: {
      getTimeMs: () => {
        const { clockOffsetMs, clockErrorHours } = controls.getState();
        return Date.now() + clockOffsetMs + clockErrorHours * millisecondsInHour;
      },
    },
    getLocalePreferences: () => {
      const { uses24HourClock, usesMiles } = controls.getState();
      return { uses24HourClock, usesMiles };
    },
    createUuid,
    openUrl,
    openMapsApp: ({ lat, lon }) =>
      openUrl(`https://www.google.com/maps/search/?api=1&query=${lat},${lon}`),
    shareText: (text) => {
      recordExternalAction(text);
      return host.shareText(text);
    },
    hideSplashScreen: () => {},
  };
}
