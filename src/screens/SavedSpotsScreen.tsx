import { useCallback, useEffect, useState } from 'react';
import { View } from 'react-native';

import { type OpenDialog, SavedSpotsDialog } from '@/components/savedSpots/SavedSpotsDialog';
import { SpotList } from '@/components/savedSpots/SpotList';
import { SpotListPlaceholder } from '@/components/savedSpots/SpotListPlaceholder';
import { IconButton } from '@/components/ui/IconButton';
import { ScreenBackdrop } from '@/components/ui/ScreenBackdrop';
import { ScreenToolbar } from '@/components/ui/ScreenToolbar';
import { useUiState } from '@/contexts/uiStore';
import type { BestSpot } from '@/domain/savedSpots/rankSpots';
import type { SavedSpot } from '@/domain/savedSpots/savedSpot';
import { useGpxImport } from '@/hooks/savedSpots/useGpxImport';
import { useSavedSpots } from '@/hooks/savedSpots/useSavedSpots';
import { useSelectTime } from '@/hooks/useSelectedTime';
import type { ScreenProps } from '@/types/routes';

export function SavedSpotsScreen({ navigation }: ScreenProps<'SavedSpots'>) {
  const { spots, status } = useSavedSpots();
  const openSpot = useUiState((state) => state.openSpot);
  const selectTime = useSelectTime();
  const [dialog, setDialog] = useState<OpenDialog | null>(null);
  const { isImporting, startImport } = useGpxImport((outcome) =>
    setDialog({ kind: 'importResult', outcome }),
  );
  const hasDialog = dialog !== null;

  // iOS's back swipe would close the screen under a dialog and lose its text.
  useEffect(() => navigation.setOptions({ gestureEnabled: !hasDialog }), [navigation, hasDialog]);

  const handleOpenSpot = useCallback(
    (spot: SavedSpot) => {
      openSpot(spot);
      navigation.goBack();
    },
    [navigation, openSpot],
  );

  function handleOpenBestSpot({ outlook, event }: BestSpot) {
    selectTime(event.timeMs);
    handleOpenSpot(outlook.spot);
  }

  return (
    <View className="flex-1">
      {/* Not collapsable: a change of `aria-hidden` would otherwise re-parent the native list. */}
      <View className="flex-1" collapsable={false} aria-hidden={hasDialog}>
        <ScreenBackdrop>
          <ScreenToolbar onBack={navigation.goBack}>
            {status === 'ready' && (
              <IconButton
                icon="dots-horizontal"
                label="Import and export"
                isBusy={isImporting}
                onPress={() => setDialog({ kind: 'fileMenu' })}
              />
            )}
          </ScreenToolbar>
          {spots.length > 0 ? (
            <SpotList
              spots={spots}
              onOpenSpot={handleOpenSpot}
              onOpenBestSpot={handleOpenBestSpot}
              onOpenDialog={setDialog}
            />
          ) : (
            <SpotListPlaceholder
              status={status}
              onOpenMap={navigation.goBack}
              onImport={startImport}
            />
          )}
        </ScreenBackdrop>
      </View>
      {dialog && <SavedSpotsDialog dialog={dialog} onChange={setDialog} onImport={startImport} />}
    </View>
  );
}
