/** A tile's width in its own units. The origin is its north-west corner, in Web Mercator. */
export const TILE_EXTENT = 16384;

/** Relative to dev/public/. Change the suffix with the format, so that the tiles are rebuilt. */
export const TILE_DIRECTORY = 'tiles-v1';

/** Each level has 2^tileZoom tiles a side, and is drawn from `minZoom` until the next level. */
export const TILE_LEVELS = [
  { minZoom: 0, tileZoom: 0 },
  { minZoom: 3, tileZoom: 2 },
  { minZoom: 6, tileZoom: 5 },
] as const;

export interface TileAddress {
  tileZoom: number;
  column: number;
  row: number;
}

export type ShapeLayer = 'land' | 'lakes' | 'rivers' | 'borders' | 'coasts';

export type Town = [name: string, x: number, y: number, minZoom: number, population: number];

export interface MapTile extends TileAddress {
  /** SVG path data. */
  paths: Record<ShapeLayer, string>;
  towns: Town[];
}

export function getTilePath({ tileZoom, column, row }: TileAddress): string {
  return `${TILE_DIRECTORY}/${tileZoom}-${column}-${row}.json`;
}
