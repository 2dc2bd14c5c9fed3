import { useDependencies } from '@/contexts/DependenciesContext';
import { useUiState } from '@/contexts/uiStore';
import type { RatedPlace } from '@/domain/bestPlaces/findBestPlaces';
import type { EdgeInsets } from '@/domain/geo/viewport';
import type { ForecastGrid } from '@/domain/grid/forecastGrid';
import { useHeatmapOverlays } from '@/hooks/map/useHeatmapOverlays';
import { useDropPin } from '@/hooks/map/usePinActions';

import { useMapMarkers } from './useMapMarkers';
import { useSunLines } from './useSunLines';

interface ForecastMapProps {
  grid: ForecastGrid | null;
  bestPlaces: readonly RatedPlace[];
  padding: EdgeInsets;
}

export function ForecastMap({ grid, bestPlaces, padding }: ForecastMapProps) {
  const { MapView } = useDependencies();
  const cameraTarget = useUiState((state) => state.cameraTarget);
  const recordCamera = useUiState((state) => state.recordCamera);
  const overlays = useHeatmapOverlays(grid);
  const markers = useMapMarkers(bestPlaces);
  const lines = useSunLines();
  const dropPin = useDropPin();
  return (
    <MapView
      camera={cameraTarget}
      overlays={overlays}
      markers={markers}
      lines={lines}
      padding={padding}
      onPress={dropPin}
      onRegionChangeComplete={recordCamera}
    />
  );
}
