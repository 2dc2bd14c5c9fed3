import { memo } from 'react';
import { type AccessibilityActionEvent, Pressable, View } from 'react-native';

import { useDependencies } from '@/contexts/DependenciesContext';
import { useLocalePreferences } from '@/contexts/LocalePreferencesContext';
import type { Metric } from '@/domain/forecast/forecastPoint';
import type { SavedSpot } from '@/domain/savedSpots/savedSpot';
import type { SpotOutlook } from '@/domain/savedSpots/spotOutlook';
import { useDeleteSpot } from '@/hooks/savedSpots/useDeleteSpot';
import { useNowMs } from '@/hooks/useNow';

import { IconButton } from '../ui/IconButton';

import { createRowText, describeRow } from './rowText';
import type { OpenDialog } from './SavedSpotsDialog';
import { SpotSummary } from './SpotSummary';
import { SwipeToDelete } from './SwipeToDelete';

const ACCESSIBILITY_ACTIONS = [
  { name: 'rename', label: 'Rename' },
  { name: 'delete', label: 'Delete' },
];

interface SpotRowProps {
  outlook: SpotOutlook;
  metric: Metric;
  /** True while this spot has no forecast and one is on its way. */
  isLoading: boolean;
  isSwiped: boolean;
  onSwipedChange: (spotId: string, isSwiped: boolean) => void;
  onOpenSpot: (spot: SavedSpot) => void;
  onOpenDialog: (dialog: OpenDialog) => void;
}

export const SpotRow = memo(function SpotRow(props: SpotRowProps) {
  const { outlook, metric, isLoading, isSwiped, onSwipedChange, onOpenSpot, onOpenDialog } = props;
  const { spot } = outlook;
  const { haptics } = useDependencies();
  const { uses24HourClock } = useLocalePreferences();
  const deleteSpot = useDeleteSpot();
  const text = createRowText(outlook, metric, useNowMs(), uses24HourClock);

  function handleRename() {
    haptics.playImpact();
    onOpenDialog({ kind: 'rename', spot });
  }

  async function handleDelete() {
    await deleteSpot(spot);
    // The row is still there if the write failed.
    onSwipedChange(spot.id, false);
  }

  function handleAccessibilityAction({ nativeEvent }: AccessibilityActionEvent) {
    if (nativeEvent.actionName === 'rename') handleRename();
    if (nativeEvent.actionName === 'delete') void handleDelete();
  }

  return (
    <View className="pt-3">
      <SwipeToDelete
        isSwiped={isSwiped}
        onSwipedChange={(isNowSwiped) => onSwipedChange(spot.id, isNowSwiped)}
        onDelete={handleDelete}
      >
        <Pressable
          role="button"
          testID="saved-spot-row"
          aria-label={describeRow(outlook, text)}
          accessibilityHint="Opens the spot on the map"
          accessibilityActions={ACCESSIBILITY_ACTIONS}
          onAccessibilityAction={handleAccessibilityAction}
          disabled={isSwiped}
          onPress={() => onOpenSpot(spot)}
          onLongPress={handleRename}
          className="select-none rounded-card border border-cardBorder bg-cardOpaque px-4 py-3 active:bg-night"
        >
          <SpotSummary outlook={outlook} text={text} isLoading={isLoading} />
        </Pressable>
        {/* A sibling of the card, because a screen reader cannot reach a button inside a button. */}
        <View className="absolute right-1 top-0.5">
          <IconButton
            icon="dots-horizontal"
            variant="plain"
            label={`Rename or delete ${spot.name}`}
            isDisabled={isSwiped}
            onPress={() => onOpenDialog({ kind: 'spotMenu', spot })}
          />
        </View>
      </SwipeToDelete>
    </View>
  );
});
