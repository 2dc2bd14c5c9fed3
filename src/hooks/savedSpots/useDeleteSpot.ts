import { useCallback } from 'react';

import { useServices } from '@/contexts/ServicesContext';
import { type Toast, useToastStore } from '@/contexts/toastStore';
import type { SavedSpot } from '@/domain/savedSpots/savedSpot';
import type { DeletedSpot } from '@/services/savedSpots/createSavedSpotRepository';

import { describeFailure } from './failureMessages';

/** The spots that each toast's Undo restores, newest deletion first. */
const deletionsByToast = new WeakMap<Toast, DeletedSpot[]>();

/**
 * Returns a function that deletes a spot and offers Undo. Deletions made while that toast shows
 * join its Undo. A failure is shown as a toast.
 */
export function useDeleteSpot(): (spot: SavedSpot) => Promise<void> {
  const { savedSpots } = useServices();
  const toastStore = useToastStore();

  return useCallback(
    async ({ id, name }) => {
      const { showToast } = toastStore.getState();

      async function restoreSpots(newestFirst: DeletedSpot[]) {
        try {
          for (const deletedSpot of newestFirst) await savedSpots.restoreSpot(deletedSpot);
        } catch (error) {
          // The toast holds the only copy of the records, so it offers the restore again.
          const action = { label: 'Retry', onPress: () => restoreSpots(newestFirst) };
          showToast({ tone: 'error', message: describeFailure(error), action });
        }
      }

      try {
        const deletedSpot = await savedSpots.deleteSpot(id);
        const shownToast = toastStore.getState().toast;
        const earlier = (shownToast && deletionsByToast.get(shownToast)) ?? [];
        const newestFirst = [deletedSpot, ...earlier];
        const toast: Toast = {
          tone: 'info',
          message: earlier.length > 0 ? `Deleted ${newestFirst.length} spots` : `Deleted “${name}”`,
          action: { label: 'Undo', onPress: () => restoreSpots(newestFirst) },
        };
        deletionsByToast.set(toast, newestFirst);
        showToast(toast);
      } catch (error) {
        showToast({ tone: 'error', message: describeFailure(error) });
      }
    },
    [savedSpots, toastStore],
  );
}
