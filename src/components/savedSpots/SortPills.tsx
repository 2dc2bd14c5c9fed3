import { Pressable, View } from 'react-native';

import { useUiState } from '@/contexts/uiStore';
import type { SpotSortOrder } from '@/domain/savedSpots/rankSpots';

import { AppText } from '../ui/AppText';

const SORT_OPTIONS: readonly { sortOrder: SpotSortOrder; label: string }[] = [
  { sortOrder: 'fog', label: 'Best fog' },
  { sortOrder: 'sky', label: 'Best sky' },
  { sortOrder: 'newest', label: 'Newest' },
];

export function SortPills() {
  const selectedOrder = useUiState((state) => state.spotSortOrder);
  const setSortOrder = useUiState((state) => state.setSpotSortOrder);
  return (
    <View role="radiogroup" aria-label="Sort by" className="flex-row flex-wrap gap-2">
      {SORT_OPTIONS.map(({ sortOrder, label }) => {
        const isSelected = sortOrder === selectedOrder;
        return (
          <Pressable
            key={sortOrder}
            role="radio"
            aria-checked={isSelected}
            onPress={() => setSortOrder(sortOrder)}
            className={`min-h-11 justify-center rounded-control border px-4 active:opacity-60 ${isSelected ? 'border-primary bg-primary' : 'border-white/20 bg-transparent'}`}
          >
            <AppText variant="label" color={isSelected ? 'inverse' : 'primary'}>
              {label}
            </AppText>
          </Pressable>
        );
      })}
    </View>
  );
}
