import { useLocalePreferences } from '@/contexts/LocalePreferencesContext';
import { findNextMarkedOutlook } from '@/domain/bestPlaces/listEventOutlooks';
import { MEDIUM_LEVEL_MIN } from '@/domain/forecast/rating';
import type { ForecastGrid } from '@/domain/grid/forecastGrid';
import { formatWeekdayAndTime } from '@/domain/time/formatTime';
import type { PlaceZone } from '@/domain/time/placeZone';
import type { ForecastQuery } from '@/hooks/forecast/forecastQuery';
import type { BestInView } from '@/hooks/map/useBestInView';
import type { MapNoticeKind } from '@/hooks/map/useMapNoticeKind';
import { useSelectTime, useSettledTimeMs } from '@/hooks/useSelectedTime';

import { SUN_EVENT_APPEARANCE } from '../forecast/appearance';
import { ForecastProblemBanner } from '../forecast/ForecastProblemBanner';
import { Banner } from '../ui/Banner';

function NothingInViewBanner({ best, zone }: { best: BestInView; zone: PlaceZone }) {
  const { uses24HourClock } = useLocalePreferences();
  const selectTime = useSelectTime();
  const next = findNextMarkedOutlook(best.outlooks, useSettledTimeMs());
  const message = `No spot here reaches ${MEDIUM_LEVEL_MIN}%`;
  if (!next) {
    const detail = best.outlooks.length > 0 ? 'Nor at any sunrise or sunset' : undefined;
    return <Banner tone="info" icon="weather-night" message={message} detail={detail} />;
  }
  const time = formatWeekdayAndTime(next.event.timeMs, zone, uses24HourClock);
  const { label, icon } = SUN_EVENT_APPEARANCE[next.event.kind];
  return (
    <Banner
      tone="info"
      icon={icon}
      message={message}
      action={{
        label: `Try ${time}`,
        accessibilityLabel: `Try ${label.toLowerCase()} ${time}`,
        onPress: () => selectTime(next.stepTimeMs),
      }}
    />
  );
}

interface MapNoticeProps {
  kind: MapNoticeKind | null;
  forecast: ForecastQuery<ForecastGrid | null>;
  best: BestInView;
  zone: PlaceZone;
}

/** The one most important thing to say about the map. */
export function MapNotice({ kind, forecast, best, zone }: MapNoticeProps) {
  const { data, problem, refresh } = forecast;
  if (kind === 'problem' && problem) {
    return <ForecastProblemBanner problem={problem} hasData={data !== null} onRetry={refresh} />;
  }
  if (kind === 'hourNotCovered') {
    return (
      <Banner
        icon="calendar-remove-outline"
        message="The last forecast doesn’t cover this hour"
        detail={problem?.kind === 'offline' ? 'Go online to update it.' : undefined}
      />
    );
  }
  if (kind === 'valuesMissing') {
    return (
      <Banner icon="cloud-question-outline" message="The forecast has no values for this hour" />
    );
  }
  if (kind === 'worldView') {
    return (
      <Banner
        tone="info"
        icon="magnify-plus-outline"
        message="Zoom in, pick a country, or use your location to start"
      />
    );
  }
  const isNothingInView = best.ratings.length > 0 && best.places.length === 0;
  return isNothingInView ? <NothingInViewBanner best={best} zone={zone} /> : null;
}
