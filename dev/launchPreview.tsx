import { createApp } from '@/createApp';
import { loadSettings, saveSettings } from '@/services/settings';
import AsyncStorage from '@react-native-async-storage/async-storage';
import type { ReactElement } from 'react';
import { AppState, Linking } from 'react-native';
import { useStore } from 'zustand';

import { createControlStore } from './controlStore';
import {
  DEFAULT_WEATHER_SERVER_PORT,
  type LaunchParameters,
  parseLaunchParameters,
} from './launchParameters';
import { PreviewShell } from './shell/PreviewShell';
import { createDevDependencies } from './standIns/createDevDependencies';
import type { HostDependencies } from './standIns/hostDependencies';

/** The zoom for a URL that has `lat` or `lon` but no `zoom`. */
const DEFAULT_ZOOM = 7;

async function seedCamera({ lat, lon, zoom }: LaunchParameters): Promise<void> {
  if (lat === undefined && lon === undefined && zoom === undefined) return;
  const settings = await loadSettings(AsyncStorage);
  const { center } = settings.camera;
  const camera = {
    center: { lat: lat ?? center.lat, lon: lon ?? center.lon },
    zoom: zoom ?? DEFAULT_ZOOM,
  };
  await saveSettings(AsyncStorage, { ...settings, camera });
}

/** Builds the app from stand-ins, as configured by the URL that opened the preview. */
export async function launchPreview(host: HostDependencies): Promise<ReactElement> {
  // Expo Go opens exp://host:port, which is the dev server's address.
  const url = new URL(String(await Linking.getInitialURL()).replace(/^exp:/, 'http:'));
  const parameters = parseLaunchParameters(url);
  await seedCamera(parameters);

  const controls = createControlStore(parameters);
  globalThis.previewControls = controls;
  AppState.addEventListener('change', (state) =>
    controls.setState({ isForeground: state === 'active' }),
  );

  const weatherServerPort =
    parameters.weatherServerPort ??
    process.env.EXPO_PUBLIC_WEATHER_SERVER_PORT ??
    DEFAULT_WEATHER_SERVER_PORT;
  const environment = {
    controls,
    host,
    previewOrigin: url.origin,
    weatherServerOrigin: `http://${url.hostname}:${weatherServerPort}`,
  };
  const SampleApp = createApp(createDevDependencies({ ...environment, isLive: false }));
  const LiveApp = createApp(createDevDependencies({ ...environment, isLive: true }));

  function SelectedApp() {
    const isLive = useStore(controls, (state) => state.weatherServerMode === 'live');
    const launchIndex = useStore(controls, (state) => state.launchIndex);
    return isLive ? <LiveApp key={launchIndex} /> : <SampleApp key={launchIndex} />;
  }

  return (
    <PreviewShell controls={controls}>
      <SelectedApp />
    </PreviewShell>
  );
}
