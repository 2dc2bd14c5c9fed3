import {
  getCenterPoint,
  getWorldSize,
  latitudeToMercatorY,
  type ScreenPoint,
  type Viewport,
} from '@/domain/geo/viewport';

import { type MapTile, TILE_EXTENT, TILE_LEVELS, type TileAddress } from './mapTile';

/** A tile with the screen position of its origin, and its scale in dp per tile unit. */
export interface PositionedTile extends ScreenPoint {
  key: string;
  tile: MapTile;
  scale: number;
}

/** Returns the screen position of the world's north-west corner. */
function getWorldOrigin(viewport: Viewport): ScreenPoint {
  const { center, zoom } = viewport.camera;
  const { x, y } = getCenterPoint(viewport);
  return {
    x: x - (center.lon / 360 + 0.5) * getWorldSize(zoom),
    y: y - latitudeToMercatorY(center.lat) * getWorldSize(zoom),
  };
}

function listIntersectingIndexes(origin: number, tileSize: number, length: number): number[] {
  const firstIndex = Math.floor(-origin / tileSize);
  const lastIndex = Math.floor((length - origin) / tileSize);
  return Array.from({ length: lastIndex - firstIndex + 1 }, (_, offset) => firstIndex + offset);
}

/** Lists the tiles of one level that intersect the view, once for each copy of the world. */
function listTileSlots(viewport: Viewport, tileZoom: number) {
  const tileCount = 2 ** tileZoom;
  const tileSize = getWorldSize(viewport.camera.zoom) / tileCount;
  const origin = getWorldOrigin(viewport);
  const rows = listIntersectingIndexes(origin.y, tileSize, viewport.size.height).filter(
    (row) => row >= 0 && row < tileCount,
  );
  return listIntersectingIndexes(origin.x, tileSize, viewport.size.width).flatMap((column) =>
    rows.map((row) => ({
      key: `${tileZoom}-${column}-${row}`,
      address: { tileZoom, column: ((column % tileCount) + tileCount) % tileCount, row },
      x: origin.x + column * tileSize,
      y: origin.y + row * tileSize,
      scale: tileSize / TILE_EXTENT,
    })),
  );
}

export function listVisibleTiles(viewport: Viewport): TileAddress[] {
  const level = TILE_LEVELS.findLast(({ minZoom }) => minZoom <= viewport.camera.zoom);
  return listTileSlots(viewport, level?.tileZoom ?? 0).map(({ address }) => address);
}

/** `tiles` share one level, which is the previous level while the current one loads. */
export function positionTiles(tiles: readonly MapTile[], viewport: Viewport): PositionedTile[] {
  if (!tiles[0]) return [];
  return listTileSlots(viewport, tiles[0].tileZoom).flatMap(({ address, ...position }) => {
    const tile = tiles.find(({ column, row }) => column === address.column && row === address.row);
    return tile ? [{ ...position, tile }] : [];
  });
}
