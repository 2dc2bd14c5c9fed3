import { z } from 'zod';

import { MAX_ZOOM, MIN_ZOOM } from '@/domain/geo/viewport';
import { clamp } from '@/domain/math';
import { SPOT_SORT_ORDERS } from '@/domain/savedSpots/rankSpots';
import type { KeyValueStorage } from '@/types/AppDependencies';

export const SETTINGS_KEY = 'mistlight.settings';
const SETTINGS_VERSION = 1;

const WORLD_CAMERA = { center: { lat: 25, lon: 10 }, zoom: MIN_ZOOM };

// Each field has its own default, so one invalid field does not reset the others.
const settingsSchema = z.object({
  camera: z
    .object({
      center: z.object({ lat: z.number().min(-90).max(90), lon: z.number().min(-180).max(180) }),
      zoom: z.number().transform((zoom) => clamp(zoom, MIN_ZOOM, MAX_ZOOM)),
    })
    .catch(WORLD_CAMERA),
  layer: z.enum(['fog', 'high', 'both']).catch('both'),
  spotSortOrder: z.enum(SPOT_SORT_ORDERS).catch('fog'),
});

export type Settings = z.infer<typeof settingsSchema>;

/** Missing or unreadable settings load as the defaults. */
export async function loadSettings(storage: KeyValueStorage): Promise<Settings> {
  try {
    return settingsSchema.parse(JSON.parse((await storage.getItem(SETTINGS_KEY)) ?? '{}'));
  } catch {
    return settingsSchema.parse({});
  }
}

/** A failed write is not reported: the settings still hold for this launch. */
export async function saveSettings(storage: KeyValueStorage, settings: Settings): Promise<void> {
  const { camera, layer, spotSortOrder } = settings;
  const text = JSON.stringify({ version: SETTINGS_VERSION, camera, layer, spotSortOrder });
  await storage.setItem(SETTINGS_KEY, text).catch(() => undefined);
}
