import type { ForecastProblem } from '@/domain/forecast/forecastProblem';
import { formatDuration } from '@/domain/time/formatTime';
import { useCountdownSeconds } from '@/hooks/useCountdown';

import { Banner } from '../ui/Banner';

const RETRY_BANNERS = {
  timeout: { icon: 'timer-sand', message: 'The forecast timed out' },
  unreachable: { icon: 'wifi-alert', message: 'Can’t reach the forecast service' },
  service: { icon: 'cloud-alert', message: 'Couldn’t load the forecast' },
} as const;

/** Longer back-offs count down in minutes. */
const MAX_COUNTDOWN_SECONDS = 120;

function BackoffBanner({ resumeAtMs }: { resumeAtMs: number }) {
  const seconds = useCountdownSeconds(resumeAtMs);
  const remaining =
    seconds <= MAX_COUNTDOWN_SECONDS ? `${seconds} s` : formatDuration(seconds * 1000);
  return (
    <Banner
      icon="timer-pause-outline"
      message="Forecast limit reached"
      detail={`Forecasts resume in ${remaining}`}
    />
  );
}

interface ForecastProblemBannerProps {
  problem: ForecastProblem;
  /** Whether an earlier forecast is on screen. */
  hasData: boolean;
  onRetry: () => void;
}

export function ForecastProblemBanner(props: ForecastProblemBannerProps) {
  const { problem, hasData, onRetry } = props;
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
      return <BackoffBanner resumeAtMs={problem.resumeAtMs} />;
    case 'clock':
      return (
        <Banner
          icon="clock-alert-outline"
          message={`Your phone’s clock is about ${Math.abs(problem.errorHours)} hours out`}
          detail="Correct it in Settings."
        />
      );
    default:
      return (
        <Banner {...RETRY_BANNERS[problem.kind]} action={{ label: 'Retry', onPress: onRetry }} />
      );
  }
}
