import { Overlay } from 'react-native-maps';
import { useDebounce } from 'use-debounce';

import type { MapOverlay } from '@/types/MapViewProps';

import { toOverlayBounds } from './conversions';

const IMAGE_INTERVAL_MS = 50;
const THROTTLE_OPTIONS = { leading: true, trailing: true, maxWait: IMAGE_INTERVAL_MS };

/**
 * Delivers about 20 images a second, and always the last. At a higher rate, iOS cancels each load
 * before it finishes and Android decodes the images out of order.
 */
export function HeatmapOverlays({ overlays }: { overlays: readonly MapOverlay[] }) {
  const [throttledOverlays] = useDebounce(overlays, IMAGE_INTERVAL_MS, THROTTLE_OPTIONS);
  return throttledOverlays.map(({ bounds, imageUri }) => {
    const overlayBounds = toOverlayBounds(bounds);
    // New bounds apply at once and a new image later, so a reused overlay would be stretched.
    return <Overlay key={overlayBounds.join()} bounds={overlayBounds} image={{ uri: imageUri }} />;
  });
}
