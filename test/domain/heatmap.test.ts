import { PNG } from 'pngjs';

import { latitudeToMercatorY } from '@/domain/geo/viewport';
import { BAND_MINIMUMS, getBandColor } from '@/domain/heatmap/palette';
import { renderHeatmap } from '@/domain/heatmap/renderHeatmap';

import { createView } from '../support/cachedForecasts';
import { createGrid, GRID_TIME_MS } from '../support/createGrid';
import { FOGGY_WEATHER } from '../support/weatherSamples';

const FULL_ALPHA = Math.round(0.55 * 255);

/** Decodes the frame with an independent PNG library, which also verifies its checksums. */
function renderImage(grid, layer = 'high', resolution = 'full') {
  const { bounds, imageUri } = renderHeatmap(grid, layer, GRID_TIME_MS, resolution);
  const { width, height, data } = PNG.sync.read(Buffer.from(imageUri.split(',')[1], 'base64'));
  const getPixel = (x, y) => [...data.subarray((y * width + x) * 4).subarray(0, 4)];
  const getNodePixel = (row, column) => {
    const [top, bottom, nodeY] = [bounds.north, bounds.south, grid.layout.latitudes[row]].map(
      latitudeToMercatorY,
    );
    const xFraction = (grid.layout.longitudes[column] - bounds.west) / (bounds.east - bounds.west);
    const yFraction = (nodeY - top) / (bottom - top);
    return getPixel(Math.floor(xFraction * width), Math.floor(yFraction * height));
  };
  return { bounds, width, height, data, getPixel, getNodePixel };
}

const renderUniformPixel = (weather, layer = 'high') =>
  renderImage(
    createGrid(() => weather),
    layer,
  ).getNodePixel(3, 3);

it('is transparent below 15%', () => {
  expect(renderUniformPixel({ highCloud: 12 })[3]).toBe(0);
});

it('draws 60% in the ramp’s middle colour at 0.55 opacity', () => {
  expect(renderUniformPixel({ highCloud: 60 })).toEqual([0xff, 0x50, 0x82, FULL_ALPHA]);
});

it('uses one colour within a band of 10', () => {
  expect(renderUniformPixel({ highCloud: 77 })).toEqual(renderUniformPixel({ highCloud: 71 }));
});

it('leaves out the layer that is switched off', () => {
  expect(renderUniformPixel(FOGGY_WEATHER, 'high')[3]).toBe(0);
});

it('colours an area with both layers unlike an area with either', () => {
  const weather = { ...FOGGY_WEATHER, highCloud: 80 };
  const pixels = ['fog', 'high', 'both'].map((layer) => renderUniformPixel(weather, layer).join());
  expect(new Set(pixels).size).toBe(3);
});

it('keeps the opacity at 0.55 where both layers are dense', () => {
  expect(renderUniformPixel({ ...FOGGY_WEATHER, highCloud: 100 }, 'both')[3]).toBe(FULL_ALPHA);
});

it.each([
  ['mid latitudes', createView({ lat: 54, lon: -3 }), 'full'],
  ['mid latitudes, as a draft', createView({ lat: 54, lon: -3 }), 'draft'],
  ['high latitudes', createView({ lat: 72, lon: 20 }, 4), 'full'],
  ['the antimeridian', createView({ lat: -17, lon: 179.9 }), 'full'],
])('draws a node’s value at that node at %s', (_, view, resolution) => {
  const grid = createGrid(
    (row, column) => ({ highCloud: row === 4 && column === 1 ? 65 : 0 }),
    view,
  );
  const image = renderImage(grid, 'high', resolution);
  expect(image.getNodePixel(4, 1)).toEqual([0xff, 0x50, 0x82, FULL_ALPHA]);
  expect(image.getNodePixel(2, 5)[3]).toBe(0);
});

it('never draws a value above every sample', () => {
  const grid = createGrid((row, column) => ({ highCloud: row % 4 < 2 && column % 4 < 2 ? 0 : 58 }));
  const alphas = renderImage(grid).data.filter((_, index) => index % 4 === 3);
  expect(alphas.reduce((max, alpha) => Math.max(max, alpha))).toBe(
    renderUniformPixel({ highCloud: 55 })[3],
  );
});

describe('a node with no value', () => {
  const grid = createGrid((row, column) => ({ highCloud: row === 3 && column === 3 ? null : 65 }));

  it('is a transparent cell', () => {
    expect(renderImage(grid).getNodePixel(3, 3)[3]).toBe(0);
  });

  it('does not lower the values around it', () => {
    const { width, height, getPixel } = renderImage(grid);
    const justOutsideCellX = Math.ceil((width * 4) / 7) + 1;
    expect(getPixel(justOutsideCellX, height / 2)).toEqual(renderUniformPixel({ highCloud: 65 }));
  });
});

it('fades out at the outer edge', () => {
  const { height, getPixel } = renderImage(createGrid(() => ({ highCloud: 100 })));
  expect(getPixel(0, height / 2)[3]).toBe(0);
});

it('spans under 180° at the widest zoom bucket', () => {
  const { bounds } = renderImage(createGrid(() => ({}), createView({ lat: 0, lon: 0 }, 1.7)));
  expect(bounds.east - bounds.west).toBeLessThan(180);
});

it('gives no frame for an hour that the grid does not cover', () => {
  const grid = createGrid(() => FOGGY_WEATHER);
  expect(renderHeatmap(grid, 'both', GRID_TIME_MS + 3_600_000, 'full')).toBeNull();
});

// Machado, Oliveira and Fernandes (2009), at full severity, applied to linear RGB.
describe.each([
  ['protanopia', [0.152, 1.053, -0.205, 0.115, 0.786, 0.099, -0.004, -0.048, 1.052]],
  ['deuteranopia', [0.367, 0.861, -0.228, 0.28, 0.673, 0.047, -0.012, 0.043, 0.969]],
])('with %s', (_, matrix) => {
  function simulateBandColor(metric, value) {
    const { rgb } = getBandColor(metric, BAND_MINIMUMS.indexOf(value) + 1);
    const linear = rgb.map((channel) => (channel / 255) ** 2.2);
    return [0, 3, 6].map((offset) => {
      const mixed = linear.reduce(
        (sum, channel, index) => sum + channel * matrix[offset + index],
        0,
      );
      return 255 * Math.min(1, Math.max(0, mixed)) ** (1 / 2.2);
    });
  }

  it.each([30, 40, 50, 60, 70, 80, 90])('the ramps differ clearly at %d%%', (value) => {
    const high = simulateBandColor('high', value);
    const differences = simulateBandColor('fog', value).map((fog, index) => fog - high[index]);
    expect(Math.hypot(...differences)).toBeGreaterThan(60);
  });
});
