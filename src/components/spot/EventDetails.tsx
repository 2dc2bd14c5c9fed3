import { View } from 'react-native';

import { useLocalePreferences } from '@/contexts/LocalePreferencesContext';
import type { SunEvent } from '@/domain/solar/sunEvents';
import type { Conditions } from '@/domain/spot/conditions';
import { listWeatherDetails } from '@/domain/spot/weatherDetails';

import { SUN_EVENT_APPEARANCE } from '../forecast/appearance';
import { AppText } from '../ui/AppText';
import { Button } from '../ui/Button';

interface EventDetailsProps {
  event: SunEvent;
  conditions: Conditions | null;
  onSelectTime: (timeMs: number) => void;
}

export function EventDetails({ event, conditions, onSelectTime }: EventDetailsProps) {
  const { usesMiles } = useLocalePreferences();
  const { icon, color } = SUN_EVENT_APPEARANCE[event.kind];
  return (
    <View className="gap-2.5 px-3 pb-3">
      {conditions && (
        <View className="flex-row flex-wrap gap-y-2 rounded-control bg-black/30 py-2.5 pl-3">
          {listWeatherDetails(conditions.weather, usesMiles).map(({ label, text }) => (
            <View
              key={label}
              accessible
              role="group"
              aria-label={`${label} ${text ?? 'not available'}`}
              className="grow basis-[104px] pr-1"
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
