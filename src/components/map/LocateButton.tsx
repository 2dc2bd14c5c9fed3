import type { LocateMe } from '@/hooks/map/useLocateMe';

import { IconButton } from '../ui/IconButton';

export function LocateButton({ isAvailable, isLocating, locateUser }: LocateMe) {
  if (!isAvailable) return null;
  return (
    <IconButton icon="crosshairs-gps" label="Locate me" isBusy={isLocating} onPress={locateUser} />
  );
}
