import { View } from 'react-native';

import { Skeleton } from '../ui/Skeleton';

/** As tall as one line of caption text. */
export function ReasonSkeleton() {
  return (
    <View accessible role="progressbar" aria-label="Loading the forecast" className="py-1">
      <Skeleton width="75%" height={10} />
    </View>
  );
}
