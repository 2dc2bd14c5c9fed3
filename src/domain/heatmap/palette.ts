import { ramps } from '@/theme';

import type { Metric } from '../forecast/forecastPoint';
import { clamp, interpolateLinear } from '../math';

const OVERLAY_OPACITY = 0.55;

/** The lowest value of each drawn band. Values below the first are transparent. */
export const BAND_MINIMUMS = [15, 20, 30, 40, 50, 60, 70, 80, 90] as const;

const RAMP_MIDDLE_VALUE = 60;
const FIRST_BAND_COVERAGE = 0.3;
/** Where both layers are dense, fog takes this share of the colour, so high cloud still shows. */
const FOG_SHARE_OVER_HIGH_CLOUD = 0.6;

/** Shades between two bands, which anti-alias their common edge. */
const SHADES_PER_BAND = 6;
export const SHADE_COUNT = BAND_MINIMUMS.length * SHADES_PER_BAND + 1;
/** Entries per percentage point in a table from `createShadeTable`. */
export const SHADE_TABLE_SCALE = 8;

type Rgb = [red: number, green: number, blue: number];

export interface LayerColor {
  rgb: Rgb;
  /** From 0 to 1, before the overlay's opacity. */
  coverage: number;
}

function parseHexColor(hexColor: string): Rgb {
  const value = parseInt(hexColor.slice(1), 16);
  return [value >> 16, (value >> 8) & 0xff, value & 0xff];
}

function mixRgb(from: Rgb, to: Rgb, fraction: number): Rgb {
  return [
    interpolateLinear(from[0], to[0], fraction),
    interpolateLinear(from[1], to[1], fraction),
    interpolateLinear(from[2], to[2], fraction),
  ];
}

/** Band 0 is transparent. Band n starts at `BAND_MINIMUMS[n - 1]`. */
export function getBandColor(metric: Metric, band: number): LayerColor {
  const [lowColor, middleColor, highColor] = ramps[metric];
  const value = BAND_MINIMUMS[band - 1];
  if (value === undefined) return { rgb: parseHexColor(lowColor), coverage: 0 };
  if (value >= RAMP_MIDDLE_VALUE) {
    const fraction = (value - RAMP_MIDDLE_VALUE) / (100 - RAMP_MIDDLE_VALUE);
    return {
      rgb: mixRgb(parseHexColor(middleColor), parseHexColor(highColor), fraction),
      coverage: 1,
    };
  }
  const fraction = (value - BAND_MINIMUMS[0]) / (RAMP_MIDDLE_VALUE - BAND_MINIMUMS[0]);
  return {
    rgb: mixRgb(parseHexColor(lowColor), parseHexColor(middleColor), fraction),
    coverage: interpolateLinear(FIRST_BAND_COVERAGE, 1, fraction),
  };
}

function listShadeColors(metric: Metric): LayerColor[] {
  return Array.from({ length: SHADE_COUNT }, (_, shade) => {
    const band = shade / SHADES_PER_BAND;
    const lower = getBandColor(metric, Math.floor(band));
    const upper = getBandColor(metric, Math.ceil(band));
    return {
      rgb: mixRgb(lower.rgb, upper.rgb, band % 1),
      coverage: interpolateLinear(lower.coverage, upper.coverage, band % 1),
    };
  });
}

function blendLayers(fog: LayerColor, high: LayerColor): LayerColor {
  const fogWeight = fog.coverage * interpolateLinear(1, FOG_SHARE_OVER_HIGH_CLOUD, high.coverage);
  const highWeight = high.coverage * (1 - fogWeight);
  const totalWeight = fogWeight + highWeight;
  return {
    rgb: totalWeight === 0 ? fog.rgb : mixRgb(high.rgb, fog.rgb, fogWeight / totalWeight),
    coverage: fog.coverage + high.coverage * (1 - fog.coverage),
  };
}

/** RGBA pixels, indexed by `fogShade * SHADE_COUNT + highShade`. */
export function createPixelTable(): Uint32Array {
  const highColors = listShadeColors('high');
  const channels = listShadeColors('fog').flatMap((fog) =>
    highColors.flatMap((high) => {
      const { rgb, coverage } = blendLayers(fog, high);
      return [...rgb, coverage * OVERLAY_OPACITY * 255];
    }),
  );
  return new Uint32Array(new Uint8ClampedArray(channels).buffer);
}

/**
 * Shades, indexed by `value * SHADE_TABLE_SCALE`. Each band fades in over the `edgeWidth`
 * percentage points below its minimum, so a value on the minimum has the band's own colour.
 */
export function createShadeTable(edgeWidth: number): Uint8Array {
  return Uint8Array.from({ length: 100 * SHADE_TABLE_SCALE + 1 }, (_, index) => {
    const value = index / SHADE_TABLE_SCALE;
    const band = BAND_MINIMUMS.reduce(
      (sum, minimum) => sum + clamp(1 + (value - minimum) / edgeWidth, 0, 1),
      0,
    );
    return Math.round(band * SHADES_PER_BAND);
  });
}
