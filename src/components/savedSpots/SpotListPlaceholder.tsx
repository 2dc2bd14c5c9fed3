import { ScrollView, View } from 'react-native';
import { useSafeAreaFrame, useSafeAreaInsets } from 'react-native-safe-area-context';

import { useServices } from '@/contexts/ServicesContext';
import { FAILURE_MESSAGES } from '@/hooks/savedSpots/failureMessages';
import type { SavedSpotsState } from '@/services/savedSpots/createSpotStore';
import { SCREEN_MARGIN } from '@/theme';

import { Button } from '../ui/Button';
import { EmptyState } from '../ui/EmptyState';
import { Icon } from '../ui/Icon';
import { ScreenTitle } from '../ui/ScreenTitle';

import { InvalidRecordBanner } from './InvalidRecordBanner';
import { MistyValleyIllustration } from './MistyValleyIllustration';
import { SkeletonCard } from './SkeletonCard';

const ILLUSTRATION_HEIGHT_FRACTION = 0.21;

interface SpotListPlaceholderProps {
  status: SavedSpotsState['status'];
  onOpenMap: () => void;
  onImport: () => void;
}

/** The Saved screen while it has no spots to list: loading, empty or unable to read storage. */
export function SpotListPlaceholder({ status, onOpenMap, onImport }: SpotListPlaceholderProps) {
  const { savedSpots } = useServices();
  const frame = useSafeAreaFrame();
  const insets = useSafeAreaInsets();
  return (
    <ScrollView
      contentContainerStyle={{
        flexGrow: 1,
        paddingHorizontal: SCREEN_MARGIN,
        paddingBottom: insets.bottom,
      }}
    >
      <ScreenTitle title="Saved spots" subtitle="Compare your places at a glance" />
      <InvalidRecordBanner />
      {status === 'loading' && <SkeletonCard label="Loading saved spots" />}
      {status === 'ready' && (
        <EmptyState
          illustration={
            <MistyValleyIllustration height={frame.height * ILLUSTRATION_HEIGHT_FRACTION} />
          }
          message="No saved spots yet — tap the map to drop a pin."
        >
          <View className="w-56 gap-2">
            <Button label="Go to the map" icon="map-marker-outline" onPress={onOpenMap} />
            <Button
              label="Import GPX"
              icon="tray-arrow-down"
              variant="outline"
              onPress={onImport}
            />
          </View>
        </EmptyState>
      )}
      {status !== 'loading' && status !== 'ready' && (
        <EmptyState
          illustration={
            <View className="h-24 w-24 items-center justify-center rounded-full border border-warningBorder bg-warningTint">
              <Icon name="database-alert-outline" size={44} color="warning" />
            </View>
          }
          message={FAILURE_MESSAGES[status]}
        >
          <Button label="Try again" icon="refresh" onPress={savedSpots.reload} />
        </EmptyState>
      )}
    </ScrollView>
  );
}
