import { useEffect, useState } from 'react';

import { useDependencies } from '@/contexts/DependenciesContext';

/** The whole seconds until `endMs`, never negative. */
export function useCountdownSeconds(endMs: number): number {
  const { clock } = useDependencies();
  const [nowMs, setNowMs] = useState(clock.getTimeMs);
  useEffect(() => {
    const intervalId = setInterval(() => setNowMs(clock.getTimeMs()), 1000);
    return () => clearInterval(intervalId);
  }, [clock]);
  return Math.max(0, Math.ceil((endMs - nowMs) / 1000));
}
