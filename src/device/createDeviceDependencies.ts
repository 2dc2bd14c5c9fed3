import AsyncStorage from '@react-native-async-storage/async-storage';
import Constants from 'expo-constants';
import * as SplashScreen from 'expo-splash-screen';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { v4 as createRandomUuid } from 'uuid';

import { OPEN_METEO_BASE_URL } from '@/services/forecast/openMeteoClient';
import type { AppDependencies } from '@/types/AppDependencies';

import { interceptBackButton } from './backButton';
import { cacheFile } from './cacheFile';
import { foregroundStatus } from './foregroundStatus';
import { haptics } from './haptics';
import { openMapsApp, openUrl } from './links';
import { getLocalePreferences } from './localePreferences';
import { createLocationProvider } from './location';
import { GoogleMapView } from './map/GoogleMapView';
import { createNetworkStatus } from './networkStatus';
import { pickFile, shareFile, shareText } from './sharing';

export function createDeviceDependencies(): AppDependencies {
  return {
    appVersion: Constants.expoConfig?.version ?? 'unknown',
    MapView: GoogleMapView,
    SafeAreaProvider,
    getWeatherBaseUrl: () => OPEN_METEO_BASE_URL,
    fetch: (url, options) => fetch(url, options),
    cacheFile,
    storage: AsyncStorage,
    location: createLocationProvider(),
    isOnline: createNetworkStatus(),
    isForeground: foregroundStatus,
    clock: { getTimeMs: () => Date.now() },
    getLocalePreferences,
    createUuid: () => createRandomUuid(),
    haptics,
    interceptBackButton,
    openUrl,
    openMapsApp,
    shareText,
    shareFile,
    pickFile,
    hideSplashScreen: SplashScreen.hide,
  };
}
