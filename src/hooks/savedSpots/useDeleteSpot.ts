import { useCallback } from 'react';

import { useServices } from '@/contexts/ServicesContext';
import { useShowToast } from '@/contexts/toastStore';
import type { SavedSpot } from '@/domain/savedSpots/savedSpot';
import type { DeletedSpot } from '@/services/savedSpots/createSavedSpotRepository';

import { describeFailure } from './failureMessages';

/** Returns a function that deletes a spot and offers Undo. A failure is shown as a toast. */
export function useDeleteSpot(): (spot: SavedSpot) => Promise<void> {
  const { savedSpots } = useServices();
  const showToast = useShowToast();

  return useCallback(
    async ({ id, name }) => {
      function restoreSpot(deletedSpot: DeletedSpot) {
        savedSpots.restoreSpot(deletedSpot).catch((error: unknown) => {
          // The toast holds the only copy of the record, so it offers the restore again.
          const action = { label: 'Retry', onPress: () => restoreSpot(deletedSpot) };
          showToast({ tone: 'error', message: describeFailure(error), action });
        });
      }

      try {
        const deletedSpot = await savedSpots.deleteSpot(id);
        const action = { label: 'Undo', onPress: () => restoreSpot(deletedSpot) };
        showToast({ tone: 'info', message: `Deleted “${name}”`, action });
      } catch (error) {
        showToast({ tone: 'error', message: describeFailure(error) });
      }
    },
    [savedSpots, showToast],
  );
}
