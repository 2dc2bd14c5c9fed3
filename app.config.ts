import type { ExpoConfig } from 'expo/config';
import { type ConfigPlugin, type ModPlatform, withDangerousMod } from 'expo/config-plugins';

import { version } from './package.json';

const APPLICATION_ID = 'com.mistlight.app';
/** Equal to `colors.background` in src/theme.ts, so that launch shows no flash. */
const BACKGROUND_COLOR = '#000000';

const MAPS_KEY_VARIABLES = {
  ios: 'GOOGLE_MAPS_IOS_API_KEY',
  android: 'GOOGLE_MAPS_ANDROID_API_KEY',
} as const;

/** Mods run only in `expo prebuild`, so `expo export` needs no key. */
const withRequiredMapsKey: ConfigPlugin<ModPlatform> = (baseConfig, platform) =>
  withDangerousMod(baseConfig, [
    platform,
    (modConfig) => {
      const variableName = MAPS_KEY_VARIABLES[platform];
      if (!process.env[variableName]) {
        throw new Error(`${variableName} is not set. Copy .env.example to .env and add the key.`);
      }
      return modConfig;
    },
  ]);

const config: ExpoConfig = {
  name: 'Mistlight',
  slug: 'mistlight',
  version,
  platforms: ['ios', 'android'],
  orientation: 'portrait',
  userInterfaceStyle: 'dark',
  backgroundColor: BACKGROUND_COLOR,
  icon: './assets/icon.png',
  ios: {
    bundleIdentifier: APPLICATION_ID,
    supportsTablet: false,
    config: { usesNonExemptEncryption: false },
  },
  android: {
    package: APPLICATION_ID,
    allowBackup: false,
    adaptiveIcon: {
      foregroundImage: './assets/adaptive-foreground.png',
      backgroundImage: './assets/adaptive-background.png',
      monochromeImage: './assets/adaptive-monochrome.png',
    },
    blockedPermissions: [
      'android.permission.ACCESS_WIFI_STATE',
      'android.permission.READ_EXTERNAL_STORAGE',
      'android.permission.SYSTEM_ALERT_WINDOW',
      'android.permission.WRITE_EXTERNAL_STORAGE',
    ],
  },
  plugins: [
    [
      'react-native-maps',
      {
        iosGoogleMapsApiKey: process.env[MAPS_KEY_VARIABLES.ios],
        androidGoogleMapsApiKey: process.env[MAPS_KEY_VARIABLES.android],
      },
    ],
    [
      'expo-location',
      {
        locationWhenInUsePermission:
          'Mistlight uses your location to move the map to where you are, when you tap the locate button.',
        locationAlwaysPermission: false,
        locationAlwaysAndWhenInUsePermission: false,
        motionUsagePermission: false,
      },
    ],
    // The app is in English only, and a mirrored layout would reverse the time slider.
    ['expo-localization', { supportsRTL: false }],
    [
      'expo-splash-screen',
      { image: './assets/splash.png', imageWidth: 200, backgroundColor: BACKGROUND_COLOR },
    ],
  ],
};

export default withRequiredMapsKey(withRequiredMapsKey(config, 'ios'), 'android');
