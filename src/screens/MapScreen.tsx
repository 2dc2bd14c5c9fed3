import { useIsFocused } from '@react-navigation/native';
import { useMemo, useState } from 'react';
import { View } from 'react-native';
import { useSafeAreaFrame, useSafeAreaInsets } from 'react-native-safe-area-context';

import { DataCredit } from '@/components/forecast/DataCredit';
import { CenterMark } from '@/components/map/CenterMark';
import { EdgeShade } from '@/components/map/EdgeShade';
import { ForecastMap } from '@/components/map/ForecastMap';
import { LoadingBar } from '@/components/map/LoadingBar';
import { LocateButton } from '@/components/map/LocateButton';
import { MapHeader } from '@/components/map/MapHeader';
import {
  computeMapLayout,
  computeMarkerObstacles,
  ESTIMATED_HEADER_SIZE,
  ESTIMATED_PANEL_SIZE,
  PANEL_MARGIN,
} from '@/components/map/mapLayout';
import { MapNotice } from '@/components/map/MapNotice';
import { MapPanel } from '@/components/map/MapPanel';
import { SpotSheet } from '@/components/spot/SpotSheet';
import { IconButton } from '@/components/ui/IconButton';
import { useUiState } from '@/contexts/uiStore';
import { getOldestFetchTimeMs } from '@/domain/forecast/freshness';
import { getVisibleBounds } from '@/domain/geo/viewport';
import { useCenterForecast } from '@/hooks/forecast/useCenterForecast';
import { useGridForecast } from '@/hooks/forecast/useGridForecast';
import { useBestInView } from '@/hooks/map/useBestInView';
import { useLocateMe } from '@/hooks/map/useLocateMe';
import { useMapNoticeKind } from '@/hooks/map/useMapNoticeKind';
import { usePinCentering } from '@/hooks/map/usePinActions';
import { useElementSize } from '@/hooks/useElementSize';
import type { ScreenProps } from '@/types/routes';

export function MapScreen({ navigation }: ScreenProps<'Map'>) {
  const isFocused = useIsFocused();
  const size = useSafeAreaFrame();
  const insets = useSafeAreaInsets();
  const [{ height: headerHeight }, handleHeaderLayout] = useElementSize(ESTIMATED_HEADER_SIZE);
  const [{ height: panelHeight }, handlePanelLayout] = useElementSize(ESTIMATED_PANEL_SIZE);
  const [sheetHeight, setSheetHeight] = useState(0);
  const layout = useMemo(
    () => computeMapLayout({ size, insets, headerHeight, panelHeight, sheetHeight }),
    [size, insets, headerHeight, panelHeight, sheetHeight],
  );
  usePinCentering(sheetHeight);

  const camera = useUiState((state) => state.camera);
  const viewport = useMemo(
    () => ({ camera, size, padding: layout.padding }),
    [camera, size, layout],
  );
  const bounds = getVisibleBounds({ camera, ...layout.forecastArea });
  const forecast = useGridForecast(bounds, camera.zoom);
  const grid = forecast.data;
  const { point: centerPoint, zone } = useCenterForecast(camera.center);

  const noticeKind = useMapNoticeKind(forecast);
  const hasNotice = noticeKind !== null;
  const obstacles = useMemo(
    () => computeMarkerObstacles(size, layout, hasNotice),
    [size, layout, hasNotice],
  );
  const best = useBestInView(grid, viewport, obstacles);
  const locateMe = useLocateMe();

  return (
    // On Android the map stays mounted under the other screens, where TalkBack would find it.
    <View className="flex-1 bg-mapWater" aria-hidden={!isFocused}>
      <ForecastMap grid={grid} bestPlaces={best.places} padding={layout.padding} />
      <EdgeShade edge="top" height={2 * layout.top} />
      <EdgeShade edge="bottom" height={layout.panelBottom + panelHeight} />
      <CenterMark viewport={viewport} ratings={best.ratings} />
      {forecast.isLoading && <LoadingBar top={insets.top} width={size.width} />}

      {layout.isHeaderVisible && (
        <View
          pointerEvents="box-none"
          className="absolute left-4 right-4 flex-row items-start gap-2"
          style={{ top: layout.top }}
        >
          <MapHeader
            center={camera.center}
            zone={zone}
            isCompact={layout.isCompact}
            fetchedAtMs={grid && getOldestFetchTimeMs(grid.points)}
            onCardLayout={handleHeaderLayout}
          />
          <View pointerEvents="box-none" className="gap-2">
            <IconButton
              icon="earth"
              label="Countries"
              onPress={() => navigation.navigate('Countries')}
            />
            <IconButton
              icon="bookmark-outline"
              label="Saved spots"
              onPress={() => navigation.navigate('SavedSpots')}
            />
            <IconButton
              icon="information-variant"
              label="About"
              onPress={() => navigation.navigate('About')}
            />
          </View>
        </View>
      )}

      {sheetHeight === 0 && (
        <View
          pointerEvents="box-none"
          className="absolute left-0 right-0"
          style={{ bottom: layout.panelBottom }}
        >
          <View pointerEvents="box-none" className="z-10 -mb-4 flex-row items-end gap-2 px-4">
            <View pointerEvents="box-none" className="flex-1">
              <MapNotice kind={noticeKind} forecast={forecast} best={best} zone={zone} />
            </View>
            <LocateButton {...locateMe} />
          </View>
          <View pointerEvents="box-none" className="items-end px-4 pb-1">
            <DataCredit isOverMap />
          </View>
          <MapPanel
            grid={grid}
            isLoading={forecast.isLoading}
            center={camera.center}
            centerPoint={centerPoint}
            zone={zone}
            outlooks={best.outlooks}
            width={size.width - 2 * PANEL_MARGIN}
            isCompact={layout.isCompact}
            onLayout={handlePanelLayout}
          />
        </View>
      )}
      <SpotSheet onHeightChange={setSheetHeight} />
    </View>
  );
}
