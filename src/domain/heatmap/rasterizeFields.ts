import type { RgbaImage } from './encodePng';
import { createColumnInterpolator, type NodeField } from './interpolateField';
import { createPixelTable, SHADE_COUNT, SHADE_TABLE_SCALE } from './palette';
import type { PixelAxis } from './pixelAxis';

/** The share of the image's width and height over which each edge fades out. */
const EDGE_FADE_FRACTION = 0.06;

const PIXEL_TABLE = createPixelTable();

function fadeEdges({ width, height, bytes }: RgbaImage): void {
  const scaleAlpha = (firstPixel: number, stride: number, pixelCount: number, factor: number) => {
    const byteStride = stride * 4;
    const firstIndex = firstPixel * 4 + 3;
    const endIndex = firstIndex + pixelCount * byteStride;
    for (let index = firstIndex; index < endIndex; index += byteStride) bytes[index]! *= factor;
  };
  const fadeHeight = Math.round(height * EDGE_FADE_FRACTION);
  for (let row = 0; row < fadeHeight; row++) {
    scaleAlpha(row * width, 1, width, row / fadeHeight);
    scaleAlpha((height - 1 - row) * width, 1, width, row / fadeHeight);
  }
  const fadeWidth = Math.round(width * EDGE_FADE_FRACTION);
  for (let column = 0; column < fadeWidth; column++) {
    scaleAlpha(column, width, height, column / fadeWidth);
    scaleAlpha(width - 1 - column, width, height, column / fadeWidth);
  }
}

interface RasterInput {
  /** Null for a layer that is switched off. */
  fog: NodeField | null;
  high: NodeField | null;
  xAxis: PixelAxis;
  yAxis: PixelAxis;
  shadeTable: Uint8Array;
}

/** Interpolates the values of both layers, then colours each pixel. */
export function rasterizeFields({ fog, high, xAxis, yAxis, shadeTable }: RasterInput): RgbaImage {
  const width = xAxis.pixelCount;
  const height = yAxis.pixelCount;
  const emptyColumn = new Uint16Array(height);
  const createColumnReader = (field: NodeField | null) =>
    field ? createColumnInterpolator(field, SHADE_TABLE_SCALE, xAxis, yAxis) : () => emptyColumn;
  const readFogColumn = createColumnReader(fog);
  const readHighColumn = createColumnReader(high);

  const pixels = new Uint32Array(width * height);
  // Metro compiles an import to a getter, which the loop would call for every pixel.
  const shadeCount = SHADE_COUNT;
  for (let x = 0; x < width; x++) {
    const fogColumn = readFogColumn(x);
    const highColumn = readHighColumn(x);
    for (let y = 0, index = x; y < height; y++, index += width) {
      const fogShade = shadeTable[fogColumn[y]!]!;
      const highShade = shadeTable[highColumn[y]!]!;
      pixels[index] = PIXEL_TABLE[fogShade * shadeCount + highShade]!;
    }
  }
  const image = { width, height, bytes: new Uint8Array(pixels.buffer) };
  fadeEdges(image);
  return image;
}
