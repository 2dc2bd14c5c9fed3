import { DarkTheme, NavigationContainer } from '@react-navigation/native';
import {
  createNativeStackNavigator,
  type NativeStackNavigationOptions,
} from '@react-navigation/native-stack';
import { Platform } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

import { AboutScreen } from '@/screens/AboutScreen';
import { CountriesScreen } from '@/screens/CountriesScreen';
import { MapScreen } from '@/screens/MapScreen';
import { SavedSpotsScreen } from '@/screens/SavedSpotsScreen';
import { colors } from '@/theme';
import type { RootStackParamList } from '@/types/routes';

const Stack = createNativeStackNavigator<RootStackParamList>();

const THEME = { ...DarkTheme, colors: { ...DarkTheme.colors, background: colors.background } };

export function RootNavigator() {
  const isMotionReduced = useReducedMotion();
  const pushedScreenOptions: NativeStackNavigationOptions = {
    // On Android an opaque screen detaches the map, which then restores its first children.
    presentation: Platform.OS === 'android' ? 'transparentModal' : 'card',
    animation: isMotionReduced ? 'none' : 'slide_from_right',
  };
  return (
    <NavigationContainer theme={THEME} documentTitle={{ enabled: false }}>
      <Stack.Navigator screenOptions={{ headerShown: false }}>
        <Stack.Screen name="Map" component={MapScreen} />
        <Stack.Group screenOptions={pushedScreenOptions}>
          <Stack.Screen name="SavedSpots" component={SavedSpotsScreen} />
          <Stack.Screen name="Countries" component={CountriesScreen} />
          <Stack.Screen name="About" component={AboutScreen} />
        </Stack.Group>
      </Stack.Navigator>
    </NavigationContainer>
  );
}
