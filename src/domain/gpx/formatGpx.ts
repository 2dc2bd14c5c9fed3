import XMLBuilder from 'fast-xml-builder';

import { type SavedSpot, SPOT_COORDINATE_DECIMALS } from '../savedSpots/savedSpot';

export const GPX_MIME_TYPE = 'application/gpx+xml';

/** Returns a GPX 1.1 document with one waypoint per spot. */
export function formatGpx(spots: readonly SavedSpot[]): string {
  return new XMLBuilder({ ignoreAttributes: false, format: true }).build({
    '?xml': { '@_version': '1.0', '@_encoding': 'UTF-8' },
    gpx: {
      '@_version': '1.1',
      '@_creator': 'Mistlight',
      '@_xmlns': 'http://www.topografix.com/GPX/1/1',
      wpt: spots.map(({ lat, lon, createdAt, name }) => ({
        // `toFixed`, because the schema's decimal type has no exponent.
        '@_lat': lat.toFixed(SPOT_COORDINATE_DECIMALS),
        '@_lon': lon.toFixed(SPOT_COORDINATE_DECIMALS),
        // The schema fixes the order of these elements.
        time: createdAt,
        name,
      })),
    },
  });
}
