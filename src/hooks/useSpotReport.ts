import { useMemo } from 'react';

import { useLocalePreferences } from '@/contexts/LocalePreferencesContext';
import type { Pin } from '@/contexts/uiStore';
import type { ForecastPoint } from '@/domain/forecast/forecastPoint';
import { listSpotDays } from '@/domain/spot/spotDays';
import type { SpotReport } from '@/domain/spot/spotReport';

import type { ForecastQuery } from './forecast/forecastQuery';
import { usePinForecast } from './forecast/usePinForecast';
import { useSavedSpotAt } from './savedSpots/useSavedSpots';
import { useNowMs } from './useNow';

/** The report has solar times from the first render. Its `point` follows with the forecast. */
export function useSpotReport(pin: Pin): {
  report: SpotReport;
  forecast: ForecastQuery<ForecastPoint | null>;
} {
  const { zone, ...forecast } = usePinForecast(pin);
  const { uses24HourClock } = useLocalePreferences();
  const nowMs = useNowMs();
  const name = useSavedSpotAt(pin)?.name ?? null;
  const days = useMemo(() => listSpotDays(pin, zone, nowMs), [pin, zone, nowMs]);
  const coordinates = { lat: pin.lat, lon: pin.lon };
  const timeFormat = { zone, uses24HourClock };
  return { report: { coordinates, name, point: forecast.data, days, timeFormat, nowMs }, forecast };
}
