import { addNetworkStateListener, getNetworkStateAsync } from 'expo-network';
import { createStore } from 'zustand';

import type { ObservableValue } from '@/types/AppDependencies';

/**
 * True unless the system reports no connection. `isInternetReachable` is not used: it is false on
 * networks that only block Android's connectivity probe, where a request can still succeed.
 */
export function createNetworkStatus(): ObservableValue<boolean> {
  const store = createStore<boolean>(() => true);
  let hasReceivedEvent = false;

  addNetworkStateListener(({ isConnected }) => {
    hasReceivedEvent = true;
    store.setState(isConnected !== false);
  });

  // Android sends no event when the app starts offline.
  getNetworkStateAsync().then(
    ({ isConnected }) => {
      if (!hasReceivedEvent) store.setState(isConnected !== false);
    },
    (error: unknown) => console.warn('getNetworkStateAsync failed; assuming online', error),
  );

  return { getValue: store.getState, subscribe: store.subscribe };
}
