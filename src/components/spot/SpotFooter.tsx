import { View } from 'react-native';

import { useDependencies } from '@/contexts/DependenciesContext';
import { useShowToast } from '@/contexts/toastStore';
import { formatCoordinates } from '@/domain/geo/coordinates';
import { createShareText } from '@/domain/spot/shareText';
import type { SpotReport } from '@/domain/spot/spotReport';

import { DataCredit } from '../forecast/DataCredit';
import { Button } from '../ui/Button';

/** Hands the spot to other apps, and credits the data. */
export function SpotFooter({ report }: { report: SpotReport }) {
  const { shareText, openMapsApp } = useDependencies();
  const showToast = useShowToast();
  const { coordinates, name } = report;

  const shareSpot = () =>
    shareText(createShareText(report)).catch(() =>
      showToast({ tone: 'error', message: 'Couldn’t share this spot' }),
    );
  const openSpotInMaps = () =>
    openMapsApp(coordinates, name ?? formatCoordinates(coordinates)).catch(() =>
      showToast({ tone: 'error', message: 'Couldn’t open a maps app' }),
    );

  return (
    <View>
      <View className="flex-row flex-wrap gap-2">
        <Button
          label="Share"
          variant="outline"
          icon="share-variant-outline"
          onPress={shareSpot}
          className="grow"
        />
        <Button
          label="Open in Maps"
          variant="outline"
          icon="directions"
          onPress={openSpotInMaps}
          className="grow"
        />
      </View>
      <DataCredit />
    </View>
  );
}
