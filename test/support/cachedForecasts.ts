import { getExpectedFirstHourMs } from '@/domain/forecast/forecastHours';
import type { ForecastPoint } from '@/domain/forecast/forecastPoint';
import type { Coordinates } from '@/domain/geo/coordinates';
import { getVisibleBounds } from '@/domain/geo/viewport';
import { createGridView, type GridView, listGridNodes } from '@/domain/grid/lattice';
import { WEATHER_VARIABLES } from '@/services/forecast/weatherVariables';

export const NOW_MS = Date.parse('2027-10-11T20:04:00Z');

const COLUMNS = Object.fromEntries(WEATHER_VARIABLES.map((name) => [name, Array(75).fill(20)]));

/** The view of a 390×844 phone. */
export function createView(center: Coordinates, zoom = 8): GridView {
  const size = { width: 390, height: 844 };
  const padding = { top: 0, right: 0, bottom: 0, left: 0 };
  return createGridView(getVisibleBounds({ camera: { center, zoom }, size, padding }), zoom);
}

export function createCachedPoint(coordinates: Coordinates, fetchedAtMs = NOW_MS): ForecastPoint {
  return {
    ...coordinates,
    timezone: 'Europe/London',
    utcOffsetSec: 3600,
    elevationM: 100,
    fetchedAtMs,
    firstHourMs: getExpectedFirstHourMs(fetchedAtMs),
    columns: COLUMNS as ForecastPoint['columns'],
  };
}

export function createCachedGrid({ layout }: GridView, fetchedAtMs = NOW_MS) {
  const points = listGridNodes(layout).map((node) => createCachedPoint(node, fetchedAtMs));
  return { layout, points };
}

/** Distinct coordinates in the Alps. */
export function createSpotCoordinates(count: number, lat = 46): Coordinates[] {
  return Array.from({ length: count }, (_, index) => ({ lat, lon: (8000 + index) / 1000 }));
}
