import * as Location from 'expo-location';

import type { LocationProvider, PositionResult } from '@/types/AppDependencies';

const POSITION_TIMEOUT_MS = 10_000;
const MAX_POSITION_AGE_MS = 5 * 60_000;

async function readPosition(): Promise<PositionResult> {
  if (!(await Location.hasServicesEnabledAsync())) return { status: 'servicesDisabled' };
  const { coords } =
    (await Location.getLastKnownPositionAsync({ maxAge: MAX_POSITION_AGE_MS })) ??
    (await Location.getCurrentPositionAsync({ accuracy: Location.Accuracy.Balanced }));
  return { status: 'found', coordinates: { lat: coords.latitude, lon: coords.longitude } };
}

/** `getCurrentPositionAsync` has no timeout of its own and can stay pending indefinitely. */
function getPosition(): Promise<PositionResult> {
  return new Promise((resolve) => {
    const resolveUnavailable = () => resolve({ status: 'unavailable' });
    const timer = setTimeout(resolveUnavailable, POSITION_TIMEOUT_MS);
    void readPosition()
      .then(resolve, resolveUnavailable)
      .finally(() => clearTimeout(timer));
  });
}

export function createLocationProvider(): LocationProvider {
  let wasDeniedSinceLaunch = false;
  return {
    async getPermission() {
      const { granted, canAskAgain } = await Location.getForegroundPermissionsAsync();
      if (granted) return 'granted';
      // Android reports an expired "Only this time" grant as denied, although it will ask again.
      return canAskAgain && !wasDeniedSinceLaunch ? 'undetermined' : 'denied';
    },
    async requestPermission() {
      const { granted } = await Location.requestForegroundPermissionsAsync();
      wasDeniedSinceLaunch = !granted;
      return granted ? 'granted' : 'denied';
    },
    getPosition,
  };
}
