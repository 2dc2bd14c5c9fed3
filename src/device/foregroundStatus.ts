import { AppState } from 'react-native';

import type { ObservableValue } from '@/types/AppDependencies';

export const foregroundStatus: ObservableValue<boolean> = {
  // On iOS the app is `inactive`, yet visible, under a permission prompt or Control Centre.
  getValue: () => AppState.currentState !== 'background',
  subscribe(listener) {
    const subscription = AppState.addEventListener('change', listener);
    return () => subscription.remove();
  },
};
