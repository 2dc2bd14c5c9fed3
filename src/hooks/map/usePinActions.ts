import { useCallback, useEffect } from 'react';

import { useDependencies } from '@/contexts/DependenciesContext';
import { useServices } from '@/contexts/ServicesContext';
import { useUiState, useUiStore } from '@/contexts/uiStore';
import type { ForecastPoint } from '@/domain/forecast/forecastPoint';
import { type Coordinates, roundCoordinates } from '@/domain/geo/coordinates';
import { type EdgeInsets, projectToScreen, type Size } from '@/domain/geo/viewport';

/** Keeps the pin clear of the chips and buttons, with room for part of each sun line. */
const PIN_MARGIN = { top: 64, bottom: 32, side: 72 };

/** With `knownPoint`, the sheet shows that forecast instead of requesting another model cell's. */
export type DropPin = (coordinates: Coordinates, knownPoint?: ForecastPoint) => void;

export function useDropPin(): DropPin {
  const { haptics } = useDependencies();
  const { cache } = useServices().forecasts;
  const setPin = useUiState((state) => state.setPin);
  return useCallback(
    (coordinates, knownPoint) => {
      haptics.playImpact();
      if (knownPoint) cache.putSpotPoints([knownPoint]);
      setPin(roundCoordinates(coordinates));
    },
    [haptics, cache, setPin],
  );
}

/** Centres the pin above the sheet, but only if it is hidden: moving the map costs API calls. */
export function useVisiblePin(size: Size, padding: EdgeInsets, isSheetOpen: boolean): void {
  const uiStore = useUiStore();
  const pin = useUiState((state) => state.pin);
  const { width, height } = size;
  const { top, right, bottom, left } = padding;
  useEffect(() => {
    if (!pin || !isSheetOpen) return;
    const { camera, moveCamera } = uiStore.getState();
    const viewport = { camera, size: { width, height }, padding: { top, right, bottom, left } };
    const { x, y } = projectToScreen(pin, viewport);
    const isVisible =
      x >= PIN_MARGIN.side &&
      x <= width - PIN_MARGIN.side &&
      y >= top + PIN_MARGIN.top &&
      y <= height - bottom - PIN_MARGIN.bottom;
    if (!isVisible) moveCamera({ center: pin, zoom: camera.zoom });
  }, [pin, isSheetOpen, width, height, top, right, bottom, left, uiStore]);
}
