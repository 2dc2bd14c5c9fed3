import { Linking, Platform } from 'react-native';

import { type Coordinates, roundCoordinates } from '@/domain/geo/coordinates';

export async function openUrl(url: string): Promise<void> {
  await Linking.openURL(url);
}

/** Opens Apple Maps on iOS, and the user's choice of map app on Android. */
export function openMapsApp(coordinates: Coordinates, label: string): Promise<void> {
  const { lat, lon } = roundCoordinates(coordinates);
  // Parentheses delimit the label of a geo: URI, and encodeURIComponent leaves them unescaped.
  const encodedLabel = encodeURIComponent(label).replaceAll('(', '%28').replaceAll(')', '%29');
  return openUrl(
    Platform.OS === 'ios'
      ? `https://maps.apple.com/?ll=${lat},${lon}&q=${encodedLabel}`
      : `geo:${lat},${lon}?q=${lat},${lon}(${encodedLabel})`,
  );
}
