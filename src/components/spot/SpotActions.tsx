import { useNavigation } from '@react-navigation/native';
import { View } from 'react-native';

import { listComingEvents } from '@/domain/spot/spotDays';
import type { SpotReport } from '@/domain/spot/spotReport';
import { isInsideWindow } from '@/domain/time/forecastWindow';
import { useIsNarrowScreen } from '@/hooks/useIsNarrowScreen';
import type { ScreenProps } from '@/types/routes';

import { SUN_EVENT_APPEARANCE } from '../forecast/appearance';
import { Button } from '../ui/Button';

interface SpotActionsProps {
  report: SpotReport;
  onSave: () => void;
  onSelectTime: (timeMs: number) => void;
}

export function SpotActions({ report, onSave, onSelectTime }: SpotActionsProps) {
  const { name, days, nowMs } = report;
  const navigation = useNavigation<ScreenProps<'Map'>['navigation']>();
  const hasIcons = !useIsNarrowScreen();
  const sunrise = listComingEvents(days, nowMs).find(
    ({ kind, timeMs }) => kind === 'sunrise' && isInsideWindow(timeMs, nowMs),
  );
  return (
    <View className="flex-row flex-wrap gap-2">
      {name === null ? (
        <Button
          label="Save spot"
          icon={hasIcons ? 'bookmark-plus-outline' : undefined}
          onPress={onSave}
          className="grow"
        />
      ) : (
        <Button
          label="Saved"
          accessibilityLabel="Saved. Open saved spots"
          variant="outline"
          icon="bookmark-check"
          iconColor="badgeHigh"
          onPress={() => navigation.navigate('SavedSpots')}
          className="grow"
        />
      )}
      <Button
        label="Set slider to sunrise"
        variant="outline"
        icon={hasIcons ? SUN_EVENT_APPEARANCE.sunrise.icon : undefined}
        iconColor={SUN_EVENT_APPEARANCE.sunrise.color}
        isDisabled={!sunrise}
        onPress={() => sunrise && onSelectTime(sunrise.timeMs)}
        className="grow"
      />
    </View>
  );
}
