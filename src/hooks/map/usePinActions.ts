import { useCallback, useEffect } from 'react';

import { useDependencies } from '@/contexts/DependenciesContext';
import { type Pin, useUiState, useUiStore } from '@/contexts/uiStore';

export function useDropPin(): (pin: Pin) => void {
  const { haptics } = useDependencies();
  const setPin = useUiState((state) => state.setPin);
  return useCallback(
    (pin) => {
      haptics.playImpact();
      setPin(pin);
    },
    [haptics, setPin],
  );
}

/** Centres the pin in the area above the sheet, whenever either of them moves. */
export function usePinCentering(sheetHeight: number): void {
  const uiStore = useUiStore();
  const pin = useUiState((state) => state.pin);
  useEffect(() => {
    if (!pin || sheetHeight === 0) return;
    const { camera, moveCamera } = uiStore.getState();
    moveCamera({ center: { lat: pin.lat, lon: pin.lon }, zoom: camera.zoom });
  }, [pin, sheetHeight, uiStore]);
}
