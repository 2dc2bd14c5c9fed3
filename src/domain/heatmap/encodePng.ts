import { toBase64 } from '@exodus/bytes/base64.js';
import { buf as computeCrc32 } from 'crc-32';
import { zlibSync } from 'fflate';

// The PNG libraries on npm need Node's zlib or a Latin-1 TextDecoder, and Hermes has neither.
// Format: https://www.w3.org/TR/png-3/

export interface RgbaImage {
  width: number;
  height: number;
  /** Four bytes per pixel, row by row from the top. */
  bytes: Uint8Array;
}

const SIGNATURE = Uint8Array.of(0x89, 0x50, 0x4e, 0x47, 0x0d, 0x0a, 0x1a, 0x0a);
const BIT_DEPTH = 8;
const COLOR_TYPE_RGBA = 6;

function encodeUint32(value: number): Uint8Array {
  return Uint8Array.of(value >>> 24, value >>> 16, value >>> 8, value);
}

function concatenateBytes(parts: Uint8Array[]): Uint8Array {
  const bytes = new Uint8Array(parts.reduce((length, part) => length + part.length, 0));
  let offset = 0;
  for (const part of parts) {
    bytes.set(part, offset);
    offset += part.length;
  }
  return bytes;
}

function createChunk(type: string, data: Uint8Array): Uint8Array {
  const typeBytes = Uint8Array.from(type, (character) => character.charCodeAt(0));
  const checksum = computeCrc32(data, computeCrc32(typeBytes));
  return concatenateBytes([encodeUint32(data.length), typeBytes, data, encodeUint32(checksum)]);
}

/** Each scanline starts with its filter type, which is 0 for none. */
function createScanlines({ width, height, bytes }: RgbaImage): Uint8Array {
  const rowLength = width * 4;
  const scanlines = new Uint8Array((rowLength + 1) * height);
  for (let row = 0; row < height; row++) {
    scanlines.set(
      bytes.subarray(row * rowLength, (row + 1) * rowLength),
      row * (rowLength + 1) + 1,
    );
  }
  return scanlines;
}

export function encodePngDataUri(image: RgbaImage): string {
  const header = concatenateBytes([
    encodeUint32(image.width),
    encodeUint32(image.height),
    Uint8Array.of(BIT_DEPTH, COLOR_TYPE_RGBA, 0, 0, 0),
  ]);
  const png = concatenateBytes([
    SIGNATURE,
    createChunk('IHDR', header),
    // Not compressed: the image never leaves memory, and compression would dominate the frame.
    createChunk('IDAT', zlibSync(createScanlines(image), { level: 0 })),
    createChunk('IEND', new Uint8Array(0)),
  ]);
  return `data:image/png;base64,${toBase64(png)}`;
}
