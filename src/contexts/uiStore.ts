import { createStore, type StoreApi, useStore } from 'zustand';

import type { Layer } from '@/domain/forecast/forecastPoint';
import type { Coordinates } from '@/domain/geo/coordinates';
import type { Camera } from '@/domain/geo/viewport';
import type { SpotSortOrder } from '@/domain/savedSpots/rankSpots';
import type { Settings } from '@/services/settings';

import { createRequiredContext } from './createRequiredContext';

/** The lowest zoom at which a spot opened from a list is shown. */
const SPOT_ZOOM = 9;

export interface UiState extends Settings {
  /** The last camera that the app asked the map to move to. `camera` is where the map is. */
  cameraTarget: Camera;
  /** The instant of the slider's step. Read it with `useSelectedTimeMs`, which bounds it. */
  selectedTimeMs: number;
  /** `selectedTimeMs` as of the last time that the slider was at rest. */
  settledTimeMs: number;
  isDragging: boolean;
  pin: Coordinates | null;
  /** True while the dialog that saves the pin is open. */
  isNamingPin: boolean;

  setLayer: (layer: Layer) => void;
  setSpotSortOrder: (spotSortOrder: SpotSortOrder) => void;
  recordCamera: (camera: Camera) => void;
  moveCamera: (camera: Camera) => void;
  selectTime: (timeMs: number) => void;
  startDrag: () => void;
  endDrag: () => void;
  setPin: (pin: Coordinates | null) => void;
  setIsNamingPin: (isNamingPin: boolean) => void;
  /** Drops a pin and moves the map to it, close enough to read the surroundings. */
  openSpot: (coordinates: Coordinates) => void;
}

export function createUiStore(settings: Settings): StoreApi<UiState> {
  return createStore<UiState>((set, get) => ({
    ...settings,
    cameraTarget: settings.camera,
    selectedTimeMs: 0,
    settledTimeMs: 0,
    isDragging: false,
    pin: null,
    isNamingPin: false,

    setLayer: (layer) => set({ layer }),
    setSpotSortOrder: (spotSortOrder) => set({ spotSortOrder }),
    recordCamera: (camera) => set({ camera }),
    // `camera` changes at once, because an offline map may never report the move.
    moveCamera: (camera) => set({ camera, cameraTarget: { ...camera } }),
    selectTime: (timeMs) =>
      set(({ isDragging, settledTimeMs }) => ({
        selectedTimeMs: timeMs,
        settledTimeMs: isDragging ? settledTimeMs : timeMs,
      })),
    startDrag: () => set({ isDragging: true }),
    endDrag: () =>
      set(({ selectedTimeMs }) => ({ isDragging: false, settledTimeMs: selectedTimeMs })),
    setPin: (pin) => set({ pin, isNamingPin: false }),
    setIsNamingPin: (isNamingPin) => set({ isNamingPin }),
    openSpot: ({ lat, lon }) => {
      const { camera, moveCamera, setPin } = get();
      moveCamera({ center: { lat, lon }, zoom: Math.max(camera.zoom, SPOT_ZOOM) });
      setPin({ lat, lon });
    },
  }));
}

export const [UiStoreContext, useUiStore] =
  createRequiredContext<StoreApi<UiState>>('UiStoreContext');

export function useUiState<Selected>(selector: (state: UiState) => Selected): Selected {
  return useStore(useUiStore(), selector);
}
