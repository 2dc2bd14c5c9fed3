import * as fc from 'fast-check';

import { wrapLongitude } from '@/domain/geo/coordinates';
import { createGridView, listGridNodes } from '@/domain/grid/lattice';
import { computeSampleSpacingKm } from '@/domain/grid/sampleSpacing';

import { createView } from '../support/cachedForecasts';

const ROUNDING_TOLERANCE = 1e-9;

const arbitraryView = fc
  .record({
    lat: fc.integer({ min: -85_000, max: 85_000 }),
    lon: fc.integer({ min: -180_000, max: 180_000 }),
    zoom: fc.integer({ min: 200, max: 1600 }),
  })
  .map(({ lat, lon, zoom }) => createView({ lat: lat / 1000, lon: lon / 1000 }, zoom / 100));

function assertForEveryView(assertView) {
  fc.assert(fc.property(arbitraryView, assertView), { seed: 7049, numRuns: 500 });
}

describe('for every view', () => {
  it('has at most 49 nodes, all distinct', () => {
    assertForEveryView(({ layout }) => {
      const keys = listGridNodes(layout).map(({ lat, lon }) => `${lat},${lon}`);
      expect(new Set(keys).size).toBe(keys.length);
      expect(keys.length).toBeLessThanOrEqual(49);
    });
  });

  it('has only nodes that the service accepts', () => {
    assertForEveryView(({ layout }) => {
      const isInvalid = ({ lat, lon }) => Math.abs(lat) > 85 || lon < -180 || lon >= 180;
      expect(listGridNodes(layout).filter(isInvalid)).toEqual([]);
    });
  });

  it('contains the clipped view', () => {
    assertForEveryView(({ layout, bounds }) => {
      expect(layout.bounds.south).toBeLessThanOrEqual(bounds.south + ROUNDING_TOLERANCE);
      expect(layout.bounds.north).toBeGreaterThanOrEqual(bounds.north - ROUNDING_TOLERANCE);
      const westMargin = wrapLongitude(bounds.west - layout.bounds.west);
      const eastMargin = wrapLongitude(layout.bounds.east - bounds.east);
      expect(Math.min(westMargin, eastMargin)).toBeGreaterThanOrEqual(-ROUNDING_TOLERANCE);
    });
  });

  it('puts nodes on multiples of the step, or on the latitude limit', () => {
    assertForEveryView(({ layout }) => {
      const isOffLattice = ({ lat, lon }) =>
        lon % layout.lonStep !== 0 ||
        (lat % layout.latStep !== 0 && ![70, 85].includes(Math.abs(lat)));
      expect(listGridNodes(layout).filter(isOffLattice)).toEqual([]);
    });
  });
});

it('chooses, per axis, the smallest step of which six span the view', () => {
  const { layout } = createGridView({ south: 50, north: 53, west: 0, east: 3.01 }, 8);
  expect([layout.latStep, layout.lonStep]).toEqual([0.5, 0.75]);
});

it('keeps the key across a small pan', () => {
  const { layout } = createView({ lat: 54.5, lon: -3 });
  expect(createView({ lat: 54.55, lon: -2.95 }).layout.key).toBe(layout.key);
});

it('gives both sides of the antimeridian the same grid', () => {
  const { layout } = createView({ lat: -17, lon: 179.99 });
  expect(createView({ lat: -17, lon: -179.99 }).layout).toEqual(layout);
});

it('wraps the nodes beyond the antimeridian', () => {
  const { layout } = createGridView({ south: 0, north: 6, west: 176, east: 182 }, 7);
  const firstRow = listGridNodes(layout).slice(0, 7);
  expect(firstRow.map(({ lon }) => lon)).toEqual([176, 177, 178, 179, -180, -179, -178]);
});

it('samples the rows beyond 85° once, at the limit', () => {
  const { layout } = createGridView({ south: 81.5, north: 89, west: 0, east: 20 }, 6);
  expect(layout.latitudes).toEqual([81, 81.75, 82.5, 83.25, 84, 84.75, 85]);
});

it('stays within ±70° below zoom 3', () => {
  const { layout } = createView({ lat: 0, lon: 10 }, 2);
  expect(layout.latitudes).toEqual([-70, -48, -24, 0, 24, 48, 70]);
});

it('reports the larger of the row and column spacings', () => {
  const { layout } = createGridView({ south: 58.5, north: 61.5, west: 0, east: 12 }, 7);
  expect(computeSampleSpacingKm(layout)).toBeCloseTo(111.2);
});
