import type { Viewport } from '@/domain/geo/viewport';
import { useEffect, useMemo, useState } from 'react';

import { getTilePath, type MapTile } from './mapTile';
import { listVisibleTiles, type PositionedTile, positionTiles } from './tileLayout';

const tileCache = new Map<string, MapTile>();

async function loadTile(url: string): Promise<MapTile> {
  const tile: MapTile = tileCache.get(url) ?? (await (await fetch(url)).json());
  tileCache.set(url, tile);
  return tile;
}

/** Keeps the previous tiles until all the visible ones have loaded. */
export function useMapTiles(
  origin: string,
  viewport: Viewport,
): { tiles: PositionedTile[]; isLoading: boolean } {
  const [loaded, setLoaded] = useState({ urlList: '', tiles: [] as MapTile[] });
  const urlList = listVisibleTiles(viewport)
    .map((address) => `${origin}/${getTilePath(address)}`)
    .join(' ');

  useEffect(() => {
    if (urlList === '') return;
    let isCurrent = true;
    Promise.all(urlList.split(' ').map(loadTile)).then(
      (tiles) => isCurrent && setLoaded({ urlList, tiles }),
      (error) => console.warn(`Failed to load the map tiles ${urlList}`, error),
    );
    return () => {
      isCurrent = false;
    };
  }, [urlList]);

  const tiles = useMemo(() => positionTiles(loaded.tiles, viewport), [loaded, viewport]);
  return { tiles, isLoading: loaded.urlList !== urlList };
}
