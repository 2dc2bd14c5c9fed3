import { useEffect, useEffectEvent } from 'react';

import { useDependencies } from '@/contexts/DependenciesContext';

/** While `isEnabled`, Android's back button calls `onBack`. The latest to be enabled wins. */
export function useBackButton(isEnabled: boolean, onBack: () => void): void {
  const { interceptBackButton } = useDependencies();
  const handleBack = useEffectEvent(onBack);
  useEffect(
    () => (isEnabled ? interceptBackButton(() => handleBack()) : undefined),
    [isEnabled, interceptBackButton],
  );
}
