import { View } from 'react-native';

import { Card } from '../ui/Card';
import { Skeleton } from '../ui/Skeleton';

/** The placeholder for a row or for the best spot's card. */
export function SkeletonCard({ label }: { label: string }) {
  return (
    <Card accessible role="progressbar" aria-label={label} className="gap-3 p-4">
      <Skeleton width="50%" height={16} />
      <View className="flex-row items-center justify-between">
        <Skeleton width="60%" height={44} />
        <Skeleton width={72} height={44} />
      </View>
      <Skeleton width="80%" height={14} />
    </Card>
  );
}
