import { useShallow } from 'zustand/react/shallow';

import type { PlaceZone } from '@/domain/time/placeZone';

/** Returns the previous object while `zone` equals it, so that dependent memos stay valid. */
export function useStableZone(zone: PlaceZone): PlaceZone {
  return useShallow((value: PlaceZone) => value)(zone);
}
