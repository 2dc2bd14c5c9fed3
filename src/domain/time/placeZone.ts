import { secondsInHour } from 'date-fns/constants';

import { wrapLongitude } from '../geo/coordinates';

import { getIanaOffsetSec, isZoneSupported } from './ianaOffset';

/** The time zone in which a place's times are displayed. */
export type PlaceZone =
  | { kind: 'iana'; name: string; isApproximate: boolean }
  | { kind: 'fixed'; offsetSec: number; isApproximate: boolean };

const OCEAN_ZONE_PATTERN = /^Etc\/GMT([+-]\d+)?$/;

export function isOceanZone(ianaZone: string): boolean {
  return OCEAN_ZONE_PATTERN.test(ianaZone);
}

/** The estimate of one hour for each 15° of longitude. */
export function estimateZoneFromLongitude(lon: number): PlaceZone {
  // Adding 0 turns −0 into 0.
  const offsetSec = Math.round(wrapLongitude(lon) / 15) * secondsInHour + 0;
  return { kind: 'fixed', offsetSec, isApproximate: true };
}

interface ZoneSource {
  name: string;
  lon: number;
  /** Used when Intl rejects `name`. */
  utcOffsetSec?: number | null;
  isApproximate: boolean;
}

export function createPlaceZone({ name, lon, utcOffsetSec, isApproximate }: ZoneSource): PlaceZone {
  const oceanMatch = OCEAN_ZONE_PATTERN.exec(name);
  if (oceanMatch) {
    // POSIX sign convention: Etc/GMT+3 is UTC−3.
    const offsetSec = 0 - Number(oceanMatch[1] ?? 0) * secondsInHour;
    return { kind: 'fixed', offsetSec, isApproximate };
  }
  if (isZoneSupported(name)) return { kind: 'iana', name, isApproximate };
  if (utcOffsetSec === null || utcOffsetSec === undefined) return estimateZoneFromLongitude(lon);
  return { kind: 'fixed', offsetSec: utcOffsetSec, isApproximate: true };
}

export function getUtcOffsetSec(zone: PlaceZone, timeMs: number): number {
  return zone.kind === 'iana' ? getIanaOffsetSec(zone.name, timeMs) : zone.offsetSec;
}
