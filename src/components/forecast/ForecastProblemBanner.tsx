import { useLocalePreferences } from '@/contexts/LocalePreferencesContext';
import type { ForecastProblem } from '@/domain/forecast/forecastProblem';
import { formatDuration, formatTimeRelativeToToday } from '@/domain/time/formatTime';
import type { PlaceZone } from '@/domain/time/placeZone';
import { useCountdownSeconds } from '@/hooks/useCountdown';
import { useNowMs } from '@/hooks/useNow';

import { Banner } from '../ui/Banner';

const RETRY_BANNERS = {
  timeout: { icon: 'timer-sand', message: 'The forecast timed out' },
  unreachable: { icon: 'wifi-alert', message: 'Can’t reach the forecast service' },
  service: { icon: 'cloud-alert', message: 'Couldn’t load the forecast' },
} as const;

/** Longer back-offs show the time of day instead of seconds. */
const MAX_COUNTDOWN_SECONDS = 120;

function BackoffBanner({ resumeAtMs, zone }: { resumeAtMs: number; zone: PlaceZone }) {
  const nowMs = useNowMs();
  const { uses24HourClock } = useLocalePreferences();
  const seconds = useCountdownSeconds(resumeAtMs);
  const resumeTime = formatTimeRelativeToToday(resumeAtMs, nowMs, zone, uses24HourClock);
  return (
    <Banner
      icon="timer-pause-outline"
      message="Forecast limit reached"
      detail={
        seconds <= MAX_COUNTDOWN_SECONDS
          ? `Forecasts resume in ${seconds} s`
          : `Forecasts resume in ${formatDuration(seconds * 1000)} (${resumeTime})`
      }
    />
  );
}

interface ForecastProblemBannerProps {
  problem: ForecastProblem;
  /** Whether an earlier forecast is on screen. */
  hasData: boolean;
  zone: PlaceZone;
  onRetry: () => void;
}

export function ForecastProblemBanner(props: ForecastProblemBannerProps) {
  const { problem, hasData, zone, onRetry } = props;
  switch (problem.kind) {
    case 'offline':
      return (
        <Banner
          icon="cloud-off-outline"
          message={
            hasData ? 'Offline — showing the last forecast' : 'Offline — forecasts unavailable'
          }
        />
      );
    case 'backoff':
      return <BackoffBanner resumeAtMs={problem.resumeAtMs} zone={zone} />;
    case 'clock':
      return (
        <Banner
          icon="clock-alert-outline"
          message={`Your phone’s clock is about ${Math.abs(problem.errorHours)} hours out`}
          detail="Set the date and time automatically in Settings."
        />
      );
    default:
      return (
        <Banner {...RETRY_BANNERS[problem.kind]} action={{ label: 'Retry', onPress: onRetry }} />
      );
  }
}
