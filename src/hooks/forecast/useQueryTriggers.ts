import { focusManager, onlineManager } from '@tanstack/react-query';
import { useEffect } from 'react';

import { useDependencies } from '@/contexts/DependenciesContext';

import { useObservableValue } from '../useObservableValue';

/** Without this, react-query assumes that a phone is always online and in the foreground. */
export function useQueryTriggers(): void {
  const dependencies = useDependencies();
  const isOnline = useObservableValue(dependencies.isOnline);
  const isForeground = useObservableValue(dependencies.isForeground);
  useEffect(() => onlineManager.setOnline(isOnline), [isOnline]);
  useEffect(() => focusManager.setFocused(isForeground), [isForeground]);
}
