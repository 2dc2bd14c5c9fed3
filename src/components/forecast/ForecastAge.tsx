import { useLocalePreferences } from '@/contexts/LocalePreferencesContext';
import { FRESH_DURATION_MS, isFresh } from '@/domain/forecast/freshness';
import { formatAge, formatTimeRelativeToToday } from '@/domain/time/formatTime';
import type { PlaceZone } from '@/domain/time/placeZone';
import { useNowMs } from '@/hooks/useNow';

import { Chip } from '../ui/Chip';

import { ForecastNote } from './ForecastNote';

interface ForecastAgeProps {
  fetchedAtMs: number;
  zone: PlaceZone;
}

/** Null while the forecast is fresh. */
function useStaleLabel({ fetchedAtMs, zone }: ForecastAgeProps): string | null {
  const nowMs = useNowMs();
  const { uses24HourClock } = useLocalePreferences();
  if (isFresh(fetchedAtMs, nowMs)) return null;
  if (fetchedAtMs > nowMs) return 'Stale, age unknown';
  const staleSinceMs = fetchedAtMs + FRESH_DURATION_MS;
  return `Stale since ${formatTimeRelativeToToday(staleSinceMs, nowMs, zone, uses24HourClock)}`;
}

export function ForecastAge(props: ForecastAgeProps) {
  const nowMs = useNowMs();
  const staleLabel = useStaleLabel(props);
  return staleLabel ? (
    <ForecastNote icon="history" label={staleLabel} color="warning" />
  ) : (
    <ForecastNote icon="update" label={`Updated ${formatAge(nowMs - props.fetchedAtMs)}`} />
  );
}

export function StaleChip(props: ForecastAgeProps) {
  const staleLabel = useStaleLabel(props);
  return staleLabel ? <Chip icon="history" label={staleLabel} color="warning" /> : null;
}
