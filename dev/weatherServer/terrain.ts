import { geoEquirectangular, geoPath } from 'd3-geo';
import { polygonContains } from 'd3-polygon';
import { readFileSync } from 'node:fs';
import { feature } from 'topojson-client';
import type { GeometryCollection, Topology } from 'topojson-specification';

import type { Coordinates } from '../../src/domain/geo/coordinates';

import { sampleNoise } from './noise';

type Ring = [x: number, y: number][];

const TERRAIN_SEED = 0;
const MEDIAN_ELEVATION_M = 220;

const projection = geoEquirectangular().precision(0);

/** Projecting cuts the coastlines at the antimeridian, which allows a fast planar containment test. */
function loadCoastlines(): Ring[] {
  const path = require.resolve('world-atlas/land-50m.json');
  const topology: Topology<{ land: GeometryCollection }> = JSON.parse(readFileSync(path, 'utf8'));
  const rings: Ring[] = [];
  geoPath(projection, {
    moveTo: (x, y) => rings.push([[x, y]]),
    lineTo: (x, y) => rings.at(-1)?.push([x, y]),
    beginPath: () => {},
    closePath: () => {},
    arc: () => {},
  })(feature(topology, topology.objects.land));
  return rings;
}

const coastlines = loadCoastlines();

function isOnLand({ lat, lon }: Coordinates): boolean {
  const point = projection([lon, lat]);
  // A point inside two rings is in an inland sea.
  return !!point && coastlines.filter((ring) => polygonContains(ring, point)).length % 2 === 1;
}

/** Returns 0 at sea, and an invented height on land. */
export function getElevationM(coordinates: Coordinates): number {
  if (!isOnLand(coordinates)) return 0;
  return Math.ceil(MEDIAN_ELEVATION_M * Math.exp(sampleNoise(coordinates, TERRAIN_SEED)));
}
