import { useState } from 'react';

import { useServices } from '@/contexts/ServicesContext';
import { useShowToast } from '@/contexts/toastStore';
import type { ForecastPoint } from '@/domain/forecast/forecastPoint';
import { type Coordinates, formatCoordinates } from '@/domain/geo/coordinates';
import { MAX_SPOT_COUNT } from '@/domain/savedSpots/savedSpot';
import { FAILURE_MESSAGES } from '@/hooks/savedSpots/failureMessages';
import type { SavedSpotsState } from '@/services/savedSpots/createSpotStore';

import { MessageDialog } from './MessageDialog';
import { NameDialog } from './NameDialog';

interface SaveSpotDialogProps {
  coordinates: Coordinates;
  /** The forecast at `coordinates`, which names the zone. Without one the zone is estimated. */
  point: ForecastPoint | null;
  onClose: () => void;
}

/** Why a save is certain to fail, so that the user does not type a name first. */
function findRefusal({ status, spots }: SavedSpotsState) {
  if (status === 'unreadable' || status === 'newerFormat') {
    return { title: 'Can’t save this spot', message: FAILURE_MESSAGES[status] };
  }
  if (spots.length >= MAX_SPOT_COUNT) {
    return { title: 'Your list is full', message: FAILURE_MESSAGES.limitReached };
  }
  return null;
}

export function SaveSpotDialog({ coordinates, point, onClose }: SaveSpotDialogProps) {
  const { savedSpots } = useServices();
  const showToast = useShowToast();
  // Read once: saving the last free slot must not turn the open dialog into a refusal.
  const [refusal] = useState(() => findRefusal(savedSpots.state.getValue()));

  async function saveSpot(name: string) {
    const { lat, lon } = coordinates;
    await savedSpots.addSpot({ name, lat, lon, timezone: point?.timezone ?? null });
    showToast({ tone: 'success', message: `Saved “${name}”` });
  }

  if (refusal) return <MessageDialog {...refusal} onClose={onClose} />;
  return (
    <NameDialog
      title="Name this spot"
      initialName={formatCoordinates(coordinates)}
      onSubmit={saveSpot}
      onClose={onClose}
    />
  );
}
