import { useCallback, useState } from 'react';
import { FlatList, RefreshControl } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import type { BestSpot } from '@/domain/savedSpots/rankSpots';
import type { SavedSpot } from '@/domain/savedSpots/savedSpot';
import { useSpotRanking } from '@/hooks/savedSpots/useSpotRanking';
import { colors, SCREEN_MARGIN } from '@/theme';

import { DataCredit } from '../forecast/DataCredit';

import type { OpenDialog } from './SavedSpotsDialog';
import { SpotListHeader } from './SpotListHeader';
import { SpotRow } from './SpotRow';

/** Enough rows to fill the tallest phone below the header. */
const INITIAL_ROW_COUNT = 5;
/** In screen heights. Each row holds an SVG and two gestures, so the default of 21 is costly. */
const RENDER_WINDOW_SIZE = 7;

interface SpotListProps {
  spots: readonly SavedSpot[];
  onOpenSpot: (spot: SavedSpot) => void;
  onOpenBestSpot: (bestSpot: BestSpot) => void;
  onOpenDialog: (dialog: OpenDialog) => void;
}

export function SpotList({ spots, onOpenSpot, onOpenBestSpot, onOpenDialog }: SpotListProps) {
  const insets = useSafeAreaInsets();
  const ranking = useSpotRanking(spots);
  const [isRefreshing, setIsRefreshing] = useState(false);
  const [swipedSpotId, setSwipedSpotId] = useState<string | null>(null);

  const handleSwipedChange = useCallback((spotId: string, isSwiped: boolean) => {
    if (isSwiped) setSwipedSpotId(spotId);
    else setSwipedSpotId((currentId) => (currentId === spotId ? null : currentId));
  }, []);

  async function handleRefresh() {
    setIsRefreshing(true);
    await ranking.refresh();
    setIsRefreshing(false);
  }

  return (
    <FlatList
      testID="saved-spot-list"
      data={ranking.data.outlooks}
      keyExtractor={({ spot }) => spot.id}
      renderItem={({ item: outlook }) => (
        <SpotRow
          outlook={outlook}
          metric={ranking.data.metric}
          isLoading={ranking.isLoading && !outlook.point}
          isSwiped={outlook.spot.id === swipedSpotId}
          onSwipedChange={handleSwipedChange}
          onOpenSpot={onOpenSpot}
          onOpenDialog={onOpenDialog}
        />
      )}
      ListHeaderComponent={<SpotListHeader ranking={ranking} onOpenBestSpot={onOpenBestSpot} />}
      ListFooterComponent={<DataCredit />}
      refreshControl={
        <RefreshControl
          refreshing={isRefreshing}
          onRefresh={handleRefresh}
          tintColor={colors.secondary}
          colors={[colors.fog]}
          progressBackgroundColor={colors.raised}
        />
      }
      onScrollBeginDrag={() => setSwipedSpotId(null)}
      initialNumToRender={INITIAL_ROW_COUNT}
      windowSize={RENDER_WINDOW_SIZE}
      indicatorStyle="white"
      contentContainerStyle={{ paddingHorizontal: SCREEN_MARGIN, paddingBottom: insets.bottom }}
    />
  );
}
