import { useIsFocused } from '@react-navigation/native';
import { useMemo } from 'react';
import { View } from 'react-native';

import { CenterMark } from '@/components/map/CenterMark';
import { EdgeShade } from '@/components/map/EdgeShade';
import { ForecastMap } from '@/components/map/ForecastMap';
import { LoadingBar } from '@/components/map/LoadingBar';
import { MapBottomBar } from '@/components/map/MapBottomBar';
import { MapHeader } from '@/components/map/MapHeader';
import { computeMarkerObstacles, PANEL_MARGIN } from '@/components/map/mapLayout';
import { MapNotice } from '@/components/map/MapNotice';
import { MapPanel } from '@/components/map/MapPanel';
import { MapTopBar } from '@/components/map/MapTopBar';
import { useMapLayout } from '@/components/map/useMapLayout';
import { SpotSheet } from '@/components/spot/SpotSheet';
import { MaxFontScaleContext } from '@/components/ui/AppText';
import { useUiState } from '@/contexts/uiStore';
import { getOldestFetchTimeMs } from '@/domain/forecast/freshness';
import { getVisibleBounds } from '@/domain/geo/viewport';
import { useCenterForecast } from '@/hooks/forecast/useCenterForecast';
import { useGridForecast } from '@/hooks/forecast/useGridForecast';
import { useBestInView } from '@/hooks/map/useBestInView';
import { useLocateMe } from '@/hooks/map/useLocateMe';
import { useMapNoticeKind } from '@/hooks/map/useMapNoticeKind';
import { useVisiblePin } from '@/hooks/map/usePinActions';
import { useElementSize } from '@/hooks/useElementSize';
import type { ScreenProps } from '@/types/routes';

export function MapScreen({ navigation }: ScreenProps<'Map'>) {
  const isFocused = useIsFocused();
  const isNamingPin = useUiState((state) => state.isNamingPin);
  const locateMe = useLocateMe();
  const { size, layout, sheetHeight, setSheetHeight, handleHeaderCardLayout, handlePanelLayout } =
    useMapLayout();
  const { padding } = layout;
  useVisiblePin(size, padding, sheetHeight > 0);

  const camera = useUiState((state) => state.camera);
  const viewport = useMemo(() => ({ camera, size, padding }), [camera, size, padding]);
  const bounds = getVisibleBounds({ camera, ...layout.forecastArea });
  const forecast = useGridForecast(bounds, camera.zoom);
  const grid = forecast.data;
  const { point: centerPoint, zone } = useCenterForecast(camera.center);

  const noticeKind = useMapNoticeKind(forecast);
  const [headerSize, handleHeaderLayout] = useElementSize();
  const [noticeSize, handleNoticeLayout] = useElementSize();
  // "Nothing in view" has no kind. It follows from the markers, so it must not displace them.
  const noticeHeight = noticeKind ? noticeSize.height : 0;
  const obstacles = useMemo(
    () => computeMarkerObstacles(size, layout, headerSize.height, noticeHeight),
    [size, layout, headerSize.height, noticeHeight],
  );
  const best = useBestInView(grid, viewport, obstacles);

  return (
    // On Android the map stays mounted under the other screens, where TalkBack would find it.
    // Not collapsable: a change of `aria-hidden` would otherwise re-parent the native map.
    <View className="flex-1 bg-mapWater" collapsable={false} aria-hidden={!isFocused}>
      <View className="flex-1" collapsable={false} aria-hidden={isNamingPin}>
        <ForecastMap grid={forecast.overlayGrid} bestPlaces={best.places} padding={padding} />
        <EdgeShade edge="top" height={2 * layout.top} />
        <EdgeShade edge="bottom" height={padding.bottom} />
        <CenterMark viewport={viewport} best={best} />
        {forecast.isLoading && <LoadingBar width={size.width} />}
        <MaxFontScaleContext value={layout.maxFontScale}>
          {layout.isHeaderVisible && (
            <MapTopBar top={layout.top} onNavigate={(route) => navigation.navigate(route)}>
              <MapHeader
                center={camera.center}
                zone={zone}
                isCompact={layout.isCompact}
                fetchedAtMs={grid && getOldestFetchTimeMs(grid.points)}
                onLayout={handleHeaderLayout}
                onCardLayout={handleHeaderCardLayout}
              />
            </MapTopBar>
          )}
          {sheetHeight === 0 && (
            <MapBottomBar
              bottom={layout.panelBottom}
              notice={<MapNotice kind={noticeKind} forecast={forecast} best={best} zone={zone} />}
              onNoticeLayout={handleNoticeLayout}
              locateMe={locateMe}
            >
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
            </MapBottomBar>
          )}
        </MaxFontScaleContext>
      </View>
      <SpotSheet onHeightChange={setSheetHeight} />
    </View>
  );
}
