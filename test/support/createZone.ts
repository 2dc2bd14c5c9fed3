import type { PlaceZone } from '@/domain/time/placeZone';

/** A confirmed IANA zone. */
export function createZone(name: string): PlaceZone {
  return { kind: 'iana', name, isApproximate: false };
}
