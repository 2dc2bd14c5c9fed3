import { useMemo } from 'react';

import { useLocalePreferences } from '@/contexts/LocalePreferencesContext';
import type { ForecastPoint } from '@/domain/forecast/forecastPoint';
import type { Coordinates } from '@/domain/geo/coordinates';
import { listSpotDays } from '@/domain/spot/spotDays';
import type { SpotReport } from '@/domain/spot/spotReport';

import type { ForecastQuery } from './forecast/forecastQuery';
import { usePinForecast } from './forecast/usePinForecast';
import { useSavedSpotAt } from './savedSpots/useSavedSpots';
import { useNowMs } from './useNow';

/** The report has solar times from the first render. Its `point` follows with the forecast. */
export function useSpotReport(pin: Coordinates): {
  report: SpotReport;
  forecast: ForecastQuery<ForecastPoint | null>;
} {
  const savedSpot = useSavedSpotAt(pin);
  const { zone, ...forecast } = usePinForecast(pin, savedSpot);
  const { uses24HourClock } = useLocalePreferences();
  const nowMs = useNowMs();
  const name = savedSpot?.name ?? null;
  const days = useMemo(() => listSpotDays(pin, zone, nowMs), [pin, zone, nowMs]);
  const coordinates = { lat: pin.lat, lon: pin.lon };
  const timeFormat = { zone, uses24HourClock };
  return { report: { coordinates, name, point: forecast.data, days, timeFormat, nowMs }, forecast };
}
