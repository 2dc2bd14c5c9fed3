import { useMemo } from 'react';

import { useUiState } from '@/contexts/uiStore';
import { computeDestination, type Coordinates } from '@/domain/geo/coordinates';
import { getKilometersPerDp } from '@/domain/geo/viewport';
import { computeSolarTimes } from '@/domain/solar/solarTimes';
import { computeSunPosition } from '@/domain/solar/sunPosition';
import { getLocalDate } from '@/domain/time/localDate';
import { resolveZone } from '@/domain/time/resolveZone';
import { useSettledTimeMs } from '@/hooks/useSelectedTime';
import { colors } from '@/theme';
import type { MapLine } from '@/types/MapViewProps';

const LINE_LENGTH_DP = 140;
/** A longer great circle bends visibly away from its bearing. */
const MAX_LINE_LENGTH_KM = 1500;

function createSunLines(pin: Coordinates, zoom: number, timeMs: number): MapLine[] {
  const lengthKm = Math.min(LINE_LENGTH_DP * getKilometersPerDp(pin.lat, zoom), MAX_LINE_LENGTH_KM);
  const createLine = (id: string, azimuthDeg: number, color: string, width: number): MapLine => ({
    id,
    from: pin,
    to: computeDestination(pin, azimuthDeg, lengthKm),
    color,
    width,
  });
  const zone = resolveZone(pin, null, false);
  const { sunrise, sunset } = computeSolarTimes(pin, getLocalDate(timeMs, zone), zone);
  const eventLines = [sunrise, sunset]
    .filter((event) => event !== null)
    .map(({ kind, azimuthDeg }) => createLine(kind, azimuthDeg, colors[kind], 2.5));
  const sunAzimuthDeg = computeSunPosition(pin, timeMs).azimuthDeg;
  return [createLine('sun', sunAzimuthDeg, colors.sunLine, 1.5), ...eventLines];
}

/** From the pin toward the selected day's sunrise and sunset, and the sun at the selected hour. */
export function useSunLines(): MapLine[] {
  const pin = useUiState((state) => state.pin);
  const zoom = useUiState((state) => state.camera.zoom);
  const timeMs = useSettledTimeMs();
  return useMemo(() => (pin ? createSunLines(pin, zoom, timeMs) : []), [pin, zoom, timeMs]);
}
