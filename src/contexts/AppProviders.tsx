import { type PropsWithChildren, useEffect, useState } from 'react';

import { createServices } from '@/services/createServices';
import { saveSettings, type Settings } from '@/services/settings';
import type { AppDependencies } from '@/types/AppDependencies';

import { DependenciesContext } from './DependenciesContext';
import { LocalePreferencesContext } from './LocalePreferencesContext';
import { ServicesContext } from './ServicesContext';
import { createTimeStore, startTimeUpdates, TimeStoreContext } from './timeStore';
import { createToastStore, ToastStoreContext } from './toastStore';
import { createUiStore, UiStoreContext } from './uiStore';

interface AppProvidersProps {
  dependencies: AppDependencies;
  initialSettings: Settings;
}

/** Creates the services and stores of one launch, and connects them to each other. */
export function AppProviders(props: PropsWithChildren<AppProvidersProps>) {
  const { dependencies, initialSettings, children } = props;
  const [services] = useState(() => createServices(dependencies));
  const [uiStore] = useState(() => createUiStore(initialSettings));
  const [timeStore] = useState(() => createTimeStore(dependencies.clock));
  const [toastStore] = useState(createToastStore);
  const [localePreferences, setLocalePreferences] = useState(dependencies.getLocalePreferences);

  useEffect(() => services.forecasts.start(), [services]);

  useEffect(() => startTimeUpdates(timeStore, dependencies), [timeStore, dependencies]);

  // The user can change the clock format or the units while the app is in the background.
  useEffect(
    () =>
      dependencies.isForeground.subscribe(() =>
        setLocalePreferences(dependencies.getLocalePreferences()),
      ),
    [dependencies],
  );

  useEffect(
    () =>
      uiStore.subscribe((state, previous) => {
        if (state.isDragging !== previous.isDragging) {
          services.forecasts.setInteracting(state.isDragging);
        }
        const { camera, layer, spotSortOrder } = previous;
        if (
          state.camera !== camera ||
          state.layer !== layer ||
          state.spotSortOrder !== spotSortOrder
        ) {
          void saveSettings(dependencies.storage, state);
        }
      }),
    [uiStore, services, dependencies],
  );

  return (
    <DependenciesContext value={dependencies}>
      <ServicesContext value={services}>
        <LocalePreferencesContext value={localePreferences}>
          <TimeStoreContext value={timeStore}>
            <UiStoreContext value={uiStore}>
              <ToastStoreContext value={toastStore}>{children}</ToastStoreContext>
            </UiStoreContext>
          </TimeStoreContext>
        </LocalePreferencesContext>
      </ServicesContext>
    </DependenciesContext>
  );
}
