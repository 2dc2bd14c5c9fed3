import { useMemo } from 'react';
import { type LayoutChangeEvent, View } from 'react-native';

import type { EventOutlook } from '@/domain/bestPlaces/listEventOutlooks';
import type { ForecastPoint } from '@/domain/forecast/forecastPoint';
import { sampleGridSeries, samplePointSeries } from '@/domain/forecast/metricSeries';
import type { Coordinates } from '@/domain/geo/coordinates';
import type { ForecastGrid } from '@/domain/grid/forecastGrid';
import type { PlaceZone } from '@/domain/time/placeZone';
import { useWindowStartMs } from '@/hooks/useNow';

import { HourStepButton } from '../timeSlider/HourStepButton';
import { TimeChips } from '../timeSlider/TimeChips';
import { TimeSlider } from '../timeSlider/TimeSlider';

import { LayerToggle } from './LayerToggle';
import { Legend } from './Legend';
import { SamplingLine } from './SamplingLine';

const BORDER_WIDTH = 1;
const CHART_HEIGHT = 30;

interface MapPanelProps {
  grid: ForecastGrid | null;
  isLoading: boolean;
  center: Coordinates;
  centerPoint: ForecastPoint | null;
  zone: PlaceZone;
  outlooks: EventOutlook[];
  width: number;
  isCompact: boolean;
  onLayout: (event: LayoutChangeEvent) => void;
}

/** The floating bottom panel: what the map shows, and for when. */
export function MapPanel(props: MapPanelProps) {
  const { grid, isLoading, center, centerPoint, zone, outlooks, width, isCompact } = props;
  const windowStartMs = useWindowStartMs();
  // The grid comes first, so that the curves agree with the colour under the crosshair.
  const series = useMemo(
    () =>
      (grid && sampleGridSeries(grid, center, windowStartMs)) ??
      (centerPoint && samplePointSeries(centerPoint, windowStartMs)),
    [grid, center, centerPoint, windowStartMs],
  );
  return (
    <View
      testID="map-panel"
      onLayout={props.onLayout}
      className="gap-1.5 self-center rounded-panel border-panelBorder bg-panel py-2"
      style={{ width, borderWidth: BORDER_WIDTH }}
    >
      <View className="px-2">
        <LayerToggle />
      </View>
      <View className="px-4 pt-0.5">
        <Legend />
        <SamplingLine grid={grid} isLoading={isLoading} />
      </View>
      <TimeSlider
        center={center}
        zone={zone}
        series={series}
        chartHeight={isCompact ? 0 : CHART_HEIGHT}
        width={width - 2 * BORDER_WIDTH}
      />
      <View className="flex-row items-center gap-1.5 px-2">
        <HourStepButton step={-1} />
        <TimeChips outlooks={outlooks} zone={zone} />
        <HourStepButton step={1} />
      </View>
    </View>
  );
}
