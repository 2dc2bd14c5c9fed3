import { QueryClientProvider } from '@tanstack/react-query';
import { StatusBar } from 'expo-status-bar';
import type { ComponentType } from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import { GestureHandlerRootView } from 'react-native-gesture-handler';

import { ToastHost } from './components/ui/ToastHost';
import { AppProviders } from './contexts/AppProviders';
import { createQueryClient } from './hooks/forecast/createQueryClient';
import { useQueryTriggers } from './hooks/forecast/useQueryTriggers';
import { useRetainedForecasts } from './hooks/forecast/useRetainedForecasts';
import { useSavedSpots } from './hooks/savedSpots/useSavedSpots';
import { useLaunchSettings } from './hooks/useLaunchSettings';
import { RootNavigator } from './navigators/RootNavigator';
import { RecoveryScreen } from './screens/RecoveryScreen';
import { colors } from './theme';
import type { AppDependencies } from './types/AppDependencies';

function ForecastLifecycle() {
  const { spots, status } = useSavedSpots();
  useQueryTriggers();
  useRetainedForecasts(status === 'ready' ? spots : null);
  return null;
}

export function createApp(dependencies: AppDependencies): ComponentType {
  const { SafeAreaProvider } = dependencies;
  const queryClient = createQueryClient();

  function AppContent() {
    const initialSettings = useLaunchSettings(dependencies);
    if (!initialSettings) return null;
    return (
      <AppProviders dependencies={dependencies} initialSettings={initialSettings}>
        <QueryClientProvider client={queryClient}>
          <ForecastLifecycle />
          <RootNavigator />
          <ToastHost />
        </QueryClientProvider>
      </AppProviders>
    );
  }

  return function App() {
    return (
      <GestureHandlerRootView style={{ flex: 1, backgroundColor: colors.background }}>
        <StatusBar style="light" />
        <SafeAreaProvider>
          <ErrorBoundary
            FallbackComponent={RecoveryScreen}
            onError={dependencies.hideSplashScreen}
            onReset={() => queryClient.clear()}
          >
            <AppContent />
          </ErrorBoundary>
        </SafeAreaProvider>
      </GestureHandlerRootView>
    );
  };
}
