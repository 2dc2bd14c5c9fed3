import { z } from 'zod';

import { WEATHER_SERVER_MODES } from './weatherServer/modes';

export const DEFAULT_WEATHER_SERVER_PORT = 8787;

export const SERVER_MODES = [...WEATHER_SERVER_MODES, 'live'] as const;
export const LOCATION_PERMISSIONS = ['undetermined', 'granted', 'denied'] as const;
export const PERMISSION_ANSWERS = ['granted', 'denied'] as const;
export const POSITION_RESULTS = ['found', 'servicesDisabled', 'unavailable'] as const;
export const STORAGE_FAULTS = ['none', 'read', 'write'] as const;

/** The preview's URL parameters. */
const launchParametersSchema = z.object({
  lat: z.coerce.number().min(-90).max(90).optional(),
  lon: z.coerce.number().min(-180).max(180).optional(),
  zoom: z.coerce.number().optional(),
  clockTime: z
    .union([z.iso.datetime({ offset: true }), z.iso.datetime({ offset: true, precision: -1 })])
    .optional(),
  /** How far the phone's clock is ahead of the weather server's. */
  clockErrorHours: z.coerce.number().default(0),
  weatherServerMode: z.enum(SERVER_MODES).default('ok'),
  weatherServerPort: z.coerce.number().int().optional(),
  locationPermission: z.enum(LOCATION_PERMISSIONS).default('undetermined'),
  /** What the user answers when the app requests the location permission. */
  permissionAnswer: z.enum(PERMISSION_ANSWERS).default('granted'),
  positionResult: z.enum(POSITION_RESULTS).default('found'),
  uses24HourClock: z.stringbool().default(true),
  usesMiles: z.stringbool().default(false),
  /** Which operations on the key-value storage and the cache file reject. */
  storageFault: z.enum(STORAGE_FAULTS).default('none'),
  /** Makes the map throw while rendering, which shows the error boundary. */
  isMapCrashing: z.stringbool().default(false),
});

export type LaunchParameters = z.infer<typeof launchParametersSchema>;

/** Throws an error that names each invalid parameter. */
export function parseLaunchParameters(url: URL): LaunchParameters {
  const result = launchParametersSchema.safeParse(Object.fromEntries(url.searchParams));
  if (!result.success) throw new Error(`Invalid URL parameter\n${z.prettifyError(result.error)}`);
  return result.data;
}
