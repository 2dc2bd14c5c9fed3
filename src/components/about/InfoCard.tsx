import type { PropsWithChildren, ReactNode } from 'react';
import { View } from 'react-native';

import type { ColorName } from '@/theme';

import { AppText } from '../ui/AppText';
import { Card } from '../ui/Card';
import { Icon, type IconName } from '../ui/Icon';

interface InfoCardProps extends PropsWithChildren {
  icon: IconName;
  color: ColorName;
  title: string;
}

export function InfoCard({ icon, color, title, children }: InfoCardProps) {
  return (
    <Card className="gap-3 p-4">
      <View className="flex-row items-center gap-3">
        <View className="h-10 w-10 items-center justify-center rounded-control bg-card">
          <Icon name={icon} size={22} color={color} />
        </View>
        <AppText role="heading" variant="subheading" className="flex-1">
          {title}
        </AppText>
      </View>
      {children}
    </Card>
  );
}

export function Paragraph({ children }: PropsWithChildren) {
  return <AppText color="secondary">{children}</AppText>;
}

interface DefinitionProps extends PropsWithChildren {
  marker: ReactNode;
  term: string;
}

/** A term and its explanation, under a divider. */
export function Definition({ marker, term, children }: DefinitionProps) {
  return (
    <View accessible className="flex-row gap-3 border-t border-white/10 pt-3">
      <View className="min-w-10 items-center pt-px">{marker}</View>
      <View className="flex-1 gap-0.5">
        <AppText variant="control">{term}</AppText>
        <AppText variant="caption" color="secondary">
          {children}
        </AppText>
      </View>
    </View>
  );
}
