import type { FallbackProps } from 'react-error-boundary';
import { View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { Icon } from '@/components/ui/Icon';
import { ScreenBackdrop } from '@/components/ui/ScreenBackdrop';
import { useAnnouncement } from '@/hooks/useAnnouncement';

const TITLE = 'Something went wrong';

/** Shown by the error boundary, outside the app's providers. */
export function RecoveryScreen({ resetErrorBoundary }: FallbackProps) {
  useAnnouncement(TITLE);
  return (
    <ScreenBackdrop>
      <EmptyState
        illustration={
          <View className="items-center gap-6">
            <View className="h-28 w-28 items-center justify-center rounded-full border border-cardBorder bg-card">
              <Icon name="weather-hazy" size={60} color="fog" />
            </View>
            <AppText variant="heading" role="heading" className="text-center">
              {TITLE}
            </AppText>
          </View>
        }
        message="Mistlight had to stop, but your saved spots are still on this phone."
      >
        <Button label="Back to the map" icon="refresh" onPress={() => resetErrorBoundary()} />
      </EmptyState>
    </ScreenBackdrop>
  );
}
