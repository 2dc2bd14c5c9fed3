import { useEffect, useRef, useState } from 'react';

import { useDependencies } from '@/contexts/DependenciesContext';
import { useShowToast } from '@/contexts/toastStore';
import { useUiStore } from '@/contexts/uiStore';
import type { LocationPermission } from '@/types/AppDependencies';

import { useObservableValue } from '../useObservableValue';

/** Shows the area within a dawn drive. */
const HOME_AREA_ZOOM = 8;

const MESSAGES = {
  denied: 'Location access is off. You can still pan the map by hand.',
  servicesDisabled: 'Location services are off. Turn them on in Settings, or pan the map by hand.',
  unavailable: 'Couldn’t find your position. Try again, or pan the map by hand.',
};

export interface LocateMe {
  /** False until the permission is known, and while it is denied. */
  isAvailable: boolean;
  isLocating: boolean;
  locateUser: () => void;
}

export function useLocateMe(): LocateMe {
  const { location, isForeground: foregroundStatus } = useDependencies();
  const isForeground = useObservableValue(foregroundStatus);
  const uiStore = useUiStore();
  const showToast = useShowToast();
  const [permission, setPermission] = useState<LocationPermission | null>(null);
  const [isLocating, setIsLocating] = useState(false);
  const hasExplainedDenial = useRef(false);

  useEffect(() => {
    if (!isForeground) return;
    location.getPermission().then(setPermission, () => setPermission('undetermined'));
  }, [isForeground, location]);

  useEffect(() => {
    if (permission !== 'denied' || hasExplainedDenial.current) return;
    hasExplainedDenial.current = true;
    showToast({ tone: 'info', message: MESSAGES.denied });
  }, [permission, showToast]);

  const moveToPosition = async () => {
    const answer = permission === 'granted' ? permission : await location.requestPermission();
    setPermission(answer);
    if (answer !== 'granted') return;
    const result = await location.getPosition();
    if (result.status !== 'found') {
      showToast({ tone: 'error', message: MESSAGES[result.status] });
      return;
    }
    const { camera, moveCamera } = uiStore.getState();
    moveCamera({ center: result.coordinates, zoom: Math.max(camera.zoom, HOME_AREA_ZOOM) });
  };

  const locateUser = () => {
    setIsLocating(true);
    moveToPosition()
      .catch(() => showToast({ tone: 'error', message: MESSAGES.unavailable }))
      .finally(() => setIsLocating(false));
  };

  return { isAvailable: permission !== null && permission !== 'denied', isLocating, locateUser };
}
