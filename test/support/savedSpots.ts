import type { SavedSpot } from '@/domain/savedSpots/savedSpot';
import { lookUpZoneName } from '@/domain/time/resolveZone';

export function createSpot(name: string, fields: Partial<SavedSpot> = {}): SavedSpot {
  const { lat = 54.45, lon = -3.05 } = fields;
  return {
    id: `id-${name}`,
    name,
    lat,
    lon,
    timezone: lookUpZoneName({ lat, lon }),
    isTimezoneEstimated: false,
    createdAt: '2026-09-01T06:00:00.000Z',
    updatedAt: '2026-09-01T06:00:00.000Z',
    ...fields,
  };
}

/** "Spot 1" to "Spot <spotCount>", spread over England and Wales. */
export function createSpots(spotCount: number): SavedSpot[] {
  return Array.from({ length: spotCount }, (_, index) =>
    createSpot(`Spot ${index + 1}`, {
      lat: (5460 - (index % 10) * 35) / 100,
      lon: (-320 + Math.floor(index / 10) * 15) / 100,
    }),
  );
}

export function formatSpotDocument(records: readonly unknown[]): string {
  return JSON.stringify({ version: 1, spots: records });
}

export function createGpx(content: string): string {
  return `<?xml version="1.0" encoding="UTF-8"?>\n<gpx version="1.1">\n${content}\n</gpx>\n`;
}
