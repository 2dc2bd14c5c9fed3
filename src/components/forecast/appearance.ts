import type { Metric } from '@/domain/forecast/forecastPoint';
import type { Caution } from '@/domain/forecast/rating';
import type { SunEventKind } from '@/domain/solar/sunEvents';
import type { ColorName } from '@/theme';

import type { IconName } from '../ui/Icon';

interface Appearance {
  label: string;
  icon: IconName;
  color: ColorName;
}

export const METRIC_APPEARANCE: Record<Metric, Appearance> = {
  fog: { label: 'Fog', icon: 'weather-fog', color: 'fog' },
  high: { label: 'High cloud', icon: 'weather-cloudy', color: 'highCloud' },
};

export const SUN_EVENT_APPEARANCE: Record<SunEventKind, Appearance> = {
  sunrise: { label: 'Sunrise', icon: 'weather-sunset-up', color: 'sunrise' },
  sunset: { label: 'Sunset', icon: 'weather-sunset-down', color: 'sunset' },
};

export const CAUTION_APPEARANCE: Record<Caution, Appearance> = {
  rain: { label: 'Rain forecast', icon: 'weather-pouring', color: 'warning' },
  wind: { label: 'Wind may clear the fog', icon: 'weather-windy', color: 'warning' },
  obscured: { label: 'Lower cloud may hide the sky', icon: 'eye-off-outline', color: 'warning' },
};
