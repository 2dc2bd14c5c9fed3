import type { ForecastPoint } from '../forecast/forecastPoint';
import { computeDistanceKm } from '../geo/coordinates';
import { projectToScreen, type ScreenPoint, type Viewport } from '../geo/viewport';
import type { ForecastGrid } from '../grid/forecastGrid';
import { isOceanZone } from '../time/placeZone';

export interface ScreenRectangle {
  left: number;
  top: number;
  right: number;
  bottom: number;
}

/** A grid node that is on land and on the screen. */
export interface Candidate {
  point: ForecastPoint;
  row: number;
  column: number;
  screenPoint: ScreenPoint;
}

/** Half the size of a marker, in dp. */
const CLEARANCE = { x: 40, y: 18 };

/** The service reports an elevation of 0 at sea, including coastal water in a land zone. */
function isOnLand({ elevationM, timezone }: ForecastPoint): boolean {
  return elevationM !== 0 && !(timezone !== null && isOceanZone(timezone));
}

function isInsidePadding({ x, y }: ScreenPoint, { size, padding }: Viewport): boolean {
  return x >= 0 && x <= size.width && y >= padding.top && y <= size.height - padding.bottom;
}

/** The visible nodes on land. Nearest the centre first, which decides between equal values. */
export function listCandidates(grid: ForecastGrid, viewport: Viewport): Candidate[] {
  const columnCount = grid.layout.longitudes.length;
  const getCenterDistanceKm = ({ point }: Candidate) =>
    computeDistanceKm(viewport.camera.center, point);
  return grid.points
    .map((point, index) => ({
      point,
      row: Math.floor(index / columnCount),
      column: index % columnCount,
      screenPoint: projectToScreen(point, viewport),
    }))
    .filter(({ point, screenPoint }) => isOnLand(point) && isInsidePadding(screenPoint, viewport))
    .sort((first, second) => getCenterDistanceKm(first) - getCenterDistanceKm(second));
}

/** Whether a marker at `candidate` would be whole on the screen and clear of `obstacles`. */
export function hasRoomForMarker(
  { screenPoint: { x, y } }: Candidate,
  screenWidth: number,
  obstacles: readonly ScreenRectangle[],
): boolean {
  const left = x - CLEARANCE.x;
  const right = x + CLEARANCE.x;
  const overlapsMarker = (obstacle: ScreenRectangle) =>
    right >= obstacle.left &&
    left <= obstacle.right &&
    y + CLEARANCE.y >= obstacle.top &&
    y - CLEARANCE.y <= obstacle.bottom;
  return left >= 0 && right <= screenWidth && !obstacles.some(overlapsMarker);
}
