import { BackHandler } from 'react-native';

import type { Unsubscribe } from '@/types/AppDependencies';

export function interceptBackButton(listener: () => void): Unsubscribe {
  const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
    listener();
    // True stops the event before it reaches earlier listeners, such as the navigator's.
    return true;
  });
  return () => subscription.remove();
}
