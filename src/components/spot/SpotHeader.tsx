import { View } from 'react-native';

import { useLocalePreferences } from '@/contexts/LocalePreferencesContext';
import { formatCoordinates } from '@/domain/geo/coordinates';
import { formatLocalTime } from '@/domain/spot/formatSpotTimes';
import type { SpotReport } from '@/domain/spot/spotReport';
import { formatElevation } from '@/domain/spot/weatherDetails';
import { formatZoneLabel } from '@/domain/time/formatTime';

import { AppText } from '../ui/AppText';
import { IconButton } from '../ui/IconButton';

interface SpotHeaderProps {
  report: SpotReport;
  onClose: () => void;
}

export function SpotHeader({ report, onClose }: SpotHeaderProps) {
  const { coordinates, name, point, timeFormat, nowMs } = report;
  const { usesMiles } = useLocalePreferences();
  const position = formatCoordinates(coordinates);
  const title = name ?? position;
  const elevationM = point?.elevationM ?? null;
  const localTime = `${formatLocalTime(nowMs, timeFormat)} there now`;
  const subtitles = [
    ...(title === position ? [] : [position]),
    formatZoneLabel(timeFormat.zone, nowMs),
    elevationM === null
      ? localTime
      : `${localTime} · Elevation ${formatElevation(elevationM, usesMiles)}`,
  ];
  return (
    <View className="flex-row items-start gap-2">
      <View className="flex-1">
        <AppText role="heading" variant="heading">
          {/* A line break never separates a number from its hemisphere. */}
          {title.replaceAll('° ', '°\u00A0')}
        </AppText>
        {subtitles.map((subtitle) => (
          <AppText key={subtitle} variant="caption" color="secondary">
            {subtitle}
          </AppText>
        ))}
      </View>
      <IconButton icon="close" label="Close spot" onPress={onClose} />
    </View>
  );
}
