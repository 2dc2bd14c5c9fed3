import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';
import { Poppins_300Light } from '@expo-google-fonts/poppins/300Light';
import { Poppins_400Regular } from '@expo-google-fonts/poppins/400Regular';
import { Poppins_500Medium } from '@expo-google-fonts/poppins/500Medium';
import { Poppins_600SemiBold } from '@expo-google-fonts/poppins/600SemiBold';
import { useFonts } from 'expo-font';
import { useEffect, useState } from 'react';

import { loadSettings, type Settings } from '@/services/settings';
import type { AppDependencies } from '@/types/AppDependencies';

// Importing each weight from its own path keeps the other weights out of the bundle.
const FONT_SOURCES = {
  Poppins_300Light,
  Poppins_400Regular,
  Poppins_500Medium,
  Poppins_600SemiBold,
  ...MaterialCommunityIcons.font,
};

/** Null, behind the splash screen, until the stored settings and the fonts have loaded. */
export function useLaunchSettings({ storage, hideSplashScreen }: AppDependencies): Settings | null {
  const [areFontsLoaded, fontError] = useFonts(FONT_SOURCES);
  const [settings, setSettings] = useState<Settings | null>(null);
  const isReady = settings !== null && (areFontsLoaded || fontError !== null);

  useEffect(() => {
    void loadSettings(storage).then(setSettings);
  }, [storage]);

  useEffect(() => {
    if (isReady) hideSplashScreen();
  }, [isReady, hideSplashScreen]);

  return isReady ? settings : null;
}
