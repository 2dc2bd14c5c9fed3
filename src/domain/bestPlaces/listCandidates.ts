import type { ForecastPoint } from '../forecast/forecastPoint';
import { computeDistanceKm, type Coordinates } from '../geo/coordinates';
import {
  projectToScreen,
  type ScreenPoint,
  type Size,
  unprojectFromScreen,
  type Viewport,
} from '../geo/viewport';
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
  /** The middle of the node's marker. */
  screenPoint: ScreenPoint;
  markerCoordinates: Coordinates;
}

/** Half the size of a marker, in dp. */
const MARKER_REACH = { x: 40, y: 16 };
/** A marker can shift to clear an edge or a panel, as long as it still covers its node. */
const MARKER_SHIFTS = [0, -1, 1]
  .flatMap((y) =>
    [0, -0.5, 0.5, -1, 1].map((x) => ({ x: x * MARKER_REACH.x, y: y * MARKER_REACH.y })),
  )
  .sort((first, second) => Math.hypot(first.x, first.y) - Math.hypot(second.x, second.y));

/** The service reports an elevation of 0 at sea, including coastal water in a land zone. */
function isOnLand({ elevationM, timezone }: ForecastPoint): boolean {
  return elevationM !== 0 && !(timezone !== null && isOceanZone(timezone));
}

function hasRoomForMarker(
  { x, y }: ScreenPoint,
  { width, height }: Size,
  obstacles: readonly ScreenRectangle[],
): boolean {
  const left = x - MARKER_REACH.x;
  const right = x + MARKER_REACH.x;
  const top = y - MARKER_REACH.y;
  const bottom = y + MARKER_REACH.y;
  const overlaps = (obstacle: ScreenRectangle) =>
    right > obstacle.left &&
    left < obstacle.right &&
    bottom > obstacle.top &&
    top < obstacle.bottom;
  return left >= 0 && right <= width && top >= 0 && bottom <= height && !obstacles.some(overlaps);
}

export function isUnderMarker({ x, y }: ScreenPoint, { screenPoint }: Candidate): boolean {
  return (
    Math.abs(x - screenPoint.x) < MARKER_REACH.x && Math.abs(y - screenPoint.y) < MARKER_REACH.y
  );
}

/** The visible nodes on land. Nearest the centre first, which decides between equal values. */
export function listCandidates(
  grid: ForecastGrid,
  viewport: Viewport,
  obstacles: readonly ScreenRectangle[],
): Candidate[] {
  const columnCount = grid.layout.longitudes.length;
  const getCenterDistanceKm = ({ point }: Candidate) =>
    computeDistanceKm(viewport.camera.center, point);
  return grid.points
    .flatMap((point, index) => {
      const node = projectToScreen(point, viewport);
      const screenPoint = MARKER_SHIFTS.map(({ x, y }) => ({ x: node.x + x, y: node.y + y })).find(
        (position) => hasRoomForMarker(position, viewport.size, obstacles),
      );
      if (!screenPoint || !isOnLand(point)) return [];
      const markerCoordinates = unprojectFromScreen(screenPoint, viewport);
      const row = Math.floor(index / columnCount);
      return [{ point, row, column: index % columnCount, screenPoint, markerCoordinates }];
    })
    .sort((first, second) => getCenterDistanceKm(first) - getCenterDistanceKm(second));
}
