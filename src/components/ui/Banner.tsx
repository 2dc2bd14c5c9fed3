import { Pressable, View } from 'react-native';

import { useAnnouncement } from '@/hooks/useAnnouncement';

import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';

export interface BannerProps {
  icon: IconName;
  message: string;
  /** A second line that may change often, such as a countdown. It is not announced. */
  detail?: string;
  tone?: 'warning' | 'info';
  /** `raised` stands out from the panels that a toast covers. */
  surface?: 'panel' | 'raised';
  action?: { label: string; accessibilityLabel?: string; onPress: () => void };
}

export function Banner({
  icon,
  message,
  detail,
  tone = 'warning',
  surface = 'panel',
  action,
}: BannerProps) {
  useAnnouncement(message);
  const isWarning = tone === 'warning';
  return (
    <View
      className={`min-h-12 flex-row items-center gap-2.5 rounded-card border pl-3.5 ${surface === 'raised' ? 'bg-toast' : 'bg-panel'} ${action ? 'pr-1' : 'pr-3.5'} ${isWarning ? 'border-warningBorder' : 'border-panelBorder'}`}
    >
      <Icon name={icon} color={isWarning ? 'warning' : 'secondary'} />
      <View className="flex-1 py-1.5">
        <AppText variant="label">{message}</AppText>
        {detail !== undefined && (
          <AppText variant="caption" color="secondary">
            {detail}
          </AppText>
        )}
      </View>
      {action && (
        <Pressable
          role="button"
          aria-label={action.accessibilityLabel ?? action.label}
          onPress={action.onPress}
          className="min-h-11 min-w-11 max-w-[40%] items-center justify-center rounded-2xl px-2.5 active:bg-day"
        >
          <AppText variant="strong" color={isWarning ? 'warning' : 'fog'} className="text-center">
            {action.label}
          </AppText>
        </Pressable>
      )}
    </View>
  );
}
