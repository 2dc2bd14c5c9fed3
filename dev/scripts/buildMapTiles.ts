import { clipPolygon, clipPolyline } from 'lineclip';
import { existsSync, mkdirSync, writeFileSync } from 'node:fs';
import path from 'node:path';

import {
  getTilePath,
  type MapTile,
  TILE_DIRECTORY,
  TILE_EXTENT,
  TILE_LEVELS,
  type TileAddress,
  type Town,
} from '../map/mapTile';

import { loadShapes, loadTowns, type Point, type Shapes } from './loadMapSources';

const PUBLIC_DIRECTORY = path.join(__dirname, '../public');
const COMPLETION_MARKER = path.join(PUBLIC_DIRECTORY, TILE_DIRECTORY, 'complete.txt');
/** Land overlaps the adjacent tile by this fraction of its width, which hides the seam. */
const LAND_OVERLAP = 1 / 128;

interface TileContent {
  shapes: Shapes;
  towns: Town[];
}

function clipContent({ shapes, towns }: TileContent, address: TileAddress): TileContent {
  const { tileZoom, column, row } = address;
  const size = 1 / 2 ** tileZoom;
  const getBox = (overlap: number): [number, number, number, number] => [
    (column - overlap) * size,
    (row - overlap) * size,
    (column + 1 + overlap) * size,
    (row + 1 + overlap) * size,
  ];
  const clipRings = (rings: Point[][]) =>
    rings.map((ring) => clipPolygon(ring, getBox(LAND_OVERLAP))).filter((ring) => ring.length > 2);
  const clipLines = (lines: Point[][]) => lines.flatMap((line) => clipPolyline(line, getBox(0)));
  return {
    shapes: {
      land: clipRings(shapes.land),
      lakes: clipRings(shapes.lakes),
      rivers: clipLines(shapes.rivers),
      borders: clipLines(shapes.borders),
      coasts: clipLines(shapes.coasts),
    },
    towns: towns.filter(
      ([, x, y]) => Math.floor(x / size) === column && Math.floor(y / size) === row,
    ),
  };
}

function encodeTile({ shapes, towns }: TileContent, address: TileAddress): MapTile {
  const convertToTileUnits = ([x, y]: Point): Point => [
    Math.round((x * 2 ** address.tileZoom - address.column) * TILE_EXTENT),
    Math.round((y * 2 ** address.tileZoom - address.row) * TILE_EXTENT),
  ];
  const encodePath = (lines: Point[][]) =>
    lines.map((line) => `M${line.map(convertToTileUnits).join(' ')}`).join('');
  return {
    ...address,
    paths: {
      land: encodePath(shapes.land),
      lakes: encodePath(shapes.lakes),
      rivers: encodePath(shapes.rivers),
      borders: encodePath(shapes.borders),
      coasts: encodePath(shapes.coasts),
    },
    towns: towns.map(([name, x, y, ...rank]) => [name, ...convertToTileUnits([x, y]), ...rank]),
  };
}

/** Subdivides `address` down to `targetZoom`, so that each clip reads only its parent's content. */
function writeTiles(content: TileContent, address: TileAddress, targetZoom: number): void {
  if (address.tileZoom === targetZoom) {
    const filePath = path.join(PUBLIC_DIRECTORY, getTilePath(address));
    writeFileSync(filePath, JSON.stringify(encodeTile(content, address)));
    return;
  }
  for (const column of [address.column * 2, address.column * 2 + 1]) {
    for (const row of [address.row * 2, address.row * 2 + 1]) {
      const child = { tileZoom: address.tileZoom + 1, column, row };
      writeTiles(clipContent(content, child), child, targetZoom);
    }
  }
}

/** Writes the preview map's tiles from the installed data packages, unless they already exist. */
export function buildMapTiles(): void {
  if (existsSync(COMPLETION_MARKER)) return;
  console.log('Building the preview map’s tiles…');
  mkdirSync(path.dirname(COMPLETION_MARKER), { recursive: true });
  const allTowns = loadTowns();
  TILE_LEVELS.forEach(({ tileZoom }, levelIndex) => {
    const nextLevelZoom = TILE_LEVELS[levelIndex + 1]?.minZoom ?? Infinity;
    const towns = allTowns.filter(([, , , minZoom]) => minZoom < nextLevelZoom);
    const content = { shapes: loadShapes(tileZoom), towns };
    writeTiles(content, { tileZoom: 0, column: 0, row: 0 }, tileZoom);
  });
  writeFileSync(COMPLETION_MARKER, '');
}
