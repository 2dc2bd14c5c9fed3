import { listGridNodes } from '@/domain/grid/lattice';

import { createView } from './cachedForecasts';
import { createPointFromHours, DRY_WEATHER } from './weatherSamples';

const GRID_HOUR = '2027-10-12T06:00:00Z';
export const GRID_TIME_MS = Date.parse(GRID_HOUR);

/** A grid of one hour. `getWeather(row, column)` overrides dry weather, from the south-west. */
export function createGrid(getWeather, view = createView({ lat: 54, lon: -3 })) {
  const { layout } = view;
  const columnCount = layout.longitudes.length;
  const points = listGridNodes(layout).map((node, index) => {
    const weather = getWeather(Math.floor(index / columnCount), index % columnCount);
    return { ...createPointFromHours(GRID_HOUR, [{ ...DRY_WEATHER, ...weather }]), ...node };
  });
  return { layout, points };
}
