import { z } from 'zod';

import { type SavedSpot, savedSpotSchema } from '@/domain/savedSpots/savedSpot';
import type { KeyValueStorage } from '@/types/AppDependencies';

import type { LoadFailure } from './SavedSpotError';

export const SAVED_SPOTS_KEY = 'mistlight.savedSpots';
const FORMAT_VERSION = 1;

const versionSchema = z.object({ version: z.number() });
const documentSchema = z.looseObject({
  version: z.literal(FORMAT_VERSION),
  spots: z.array(z.unknown()),
});

/** `value` is the record as stored, with any unknown fields. `spot` is null if it is invalid. */
export interface SpotRecord {
  value: unknown;
  spot: SavedSpot | null;
}

export interface SpotDocument {
  /** The top-level fields as stored, including unknown ones. */
  fields: Record<string, unknown>;
  records: readonly SpotRecord[];
}

export type ReadResult = { status: 'ready'; document: SpotDocument } | { status: LoadFailure };

/** A record that repeats an earlier id is invalid, so that an id names one spot. */
function parseRecords(values: readonly unknown[]): SpotRecord[] {
  const ids = new Set<string>();
  return values.map((value) => {
    const { data: spot } = savedSpotSchema.safeParse(value);
    if (!spot || ids.has(spot.id)) return { value, spot: null };
    ids.add(spot.id);
    return { value, spot };
  });
}

function parseDocument(text: string): ReadResult {
  let json: unknown;
  try {
    json = JSON.parse(text);
  } catch {
    return { status: 'unreadable' };
  }
  const version = versionSchema.safeParse(json).data?.version ?? 0;
  if (version > FORMAT_VERSION) return { status: 'newerFormat' };
  const { data: fields } = documentSchema.safeParse(json);
  if (!fields) return { status: 'unreadable' };
  return { status: 'ready', document: { fields, records: parseRecords(fields.spots) } };
}

/** Never rejects. A missing key is an empty document. */
export async function readDocument(storage: KeyValueStorage): Promise<ReadResult> {
  let text: string | null;
  try {
    text = await storage.getItem(SAVED_SPOTS_KEY);
  } catch {
    return { status: 'readFailed' };
  }
  return parseDocument(text ?? JSON.stringify({ version: FORMAT_VERSION, spots: [] }));
}

export function writeDocument(storage: KeyValueStorage, document: SpotDocument): Promise<void> {
  const spots = document.records.map(({ value }) => value);
  return storage.setItem(SAVED_SPOTS_KEY, JSON.stringify({ ...document.fields, spots }));
}

export function listSpots(records: readonly SpotRecord[]): SavedSpot[] {
  return records.flatMap(({ spot }) => spot ?? []);
}

export function createRecord(spot: SavedSpot): SpotRecord {
  return { value: spot, spot };
}

/** Applies `changes` to a valid record and keeps its unknown fields. */
export function patchRecord(record: SpotRecord, changes: Partial<SavedSpot>): SpotRecord {
  const value = Object.assign({}, record.value, changes);
  return { value, spot: savedSpotSchema.parse(value) };
}
