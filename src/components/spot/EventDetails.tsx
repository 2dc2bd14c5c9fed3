import { View } from 'react-native';

import { useLocalePreferences } from '@/contexts/LocalePreferencesContext';
import type { SunEvent } from '@/domain/solar/sunEvents';
import type { Conditions } from '@/domain/spot/conditions';
import { listWeatherDetails } from '@/domain/spot/weatherDetails';
import { useIsNarrowScreen } from '@/hooks/useIsNarrowScreen';

import { SUN_EVENT_APPEARANCE } from '../forecast/appearance';
import { AppText } from '../ui/AppText';
import { Button } from '../ui/Button';

/** Two columns on a narrow screen. Otherwise three, of which the first has the longest label. */
function getCellWidthClass(index: number, isNarrow: boolean): string {
  if (isNarrow) return 'w-1/2';
  return index % 3 === 0 ? 'w-[41%]' : 'w-[29%]';
}

interface EventDetailsProps {
  event: SunEvent;
  conditions: Conditions | null;
  onSelectTime: (timeMs: number) => void;
}

export function EventDetails({ event, conditions, onSelectTime }: EventDetailsProps) {
  const { usesMiles } = useLocalePreferences();
  const isNarrow = useIsNarrowScreen();
  const { icon, color } = SUN_EVENT_APPEARANCE[event.kind];
  return (
    <View className="gap-2.5 px-3 pb-3">
      {conditions && (
        <View className="flex-row flex-wrap gap-y-2 rounded-control bg-black/30 py-2.5 pl-3">
          {listWeatherDetails(conditions.weather, usesMiles).map(({ label, text }, index) => (
            <View
              key={label}
              accessible
              role="group"
              aria-label={`${label} ${text ?? 'not available'}`}
              className={`pr-1 ${getCellWidthClass(index, isNarrow)}`}
            >
              <AppText variant="micro" color="secondary">
                {label}
              </AppText>
              <AppText variant="control">{text ?? '—'}</AppText>
            </View>
          ))}
        </View>
      )}
      <Button
        label={`Set slider to this ${event.kind}`}
        variant="outline"
        icon={icon}
        iconColor={color}
        onPress={() => onSelectTime(event.timeMs)}
      />
    </View>
  );
}
