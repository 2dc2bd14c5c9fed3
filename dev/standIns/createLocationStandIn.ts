import type { LocationProvider } from '@/types/AppDependencies';

import type { ControlStore } from '../controlStore';

/** Ambleside, in the Lake District. */
const POSITION = { lat: 54.429, lon: -2.961 };

export function createLocationStandIn(controls: ControlStore): LocationProvider {
  return {
    getPermission: async () => controls.getState().locationPermission,
    requestPermission: async () => {
      const { locationPermission, permissionAnswer } = controls.getState();
      if (locationPermission !== 'undetermined') return locationPermission;
      controls.setState({ locationPermission: permissionAnswer });
      return permissionAnswer;
    },
    getPosition: async () => {
      const status = controls.getState().positionResult;
      return status === 'found' ? { status, coordinates: POSITION } : { status };
    },
  };
}
