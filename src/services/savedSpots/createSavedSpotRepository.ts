import type { Waypoint } from '@/domain/gpx/waypoint';
import { type ImportReport, planImport } from '@/domain/savedSpots/planImport';
import {
  createSavedSpot,
  MAX_SPOT_COUNT,
  type SavedSpot,
  type SpotDraft,
} from '@/domain/savedSpots/savedSpot';
import { findNameProblem, normalizeName } from '@/domain/savedSpots/spotName';
import type { AppDependencies, ObservableValue } from '@/types/AppDependencies';

import { createSpotStore, type SavedSpotsState } from './createSpotStore';
import { SavedSpotError } from './SavedSpotError';
import { createRecord, listSpots, patchRecord, type SpotRecord } from './spotDocument';

/** What `restoreSpot` needs to undo a deletion. */
export interface DeletedSpot {
  record: SpotRecord;
  index: number;
}

/** Every method but `reload` rejects with a SavedSpotError when the change is not stored. */
export interface SavedSpotRepository {
  state: ObservableValue<SavedSpotsState>;
  reload: () => Promise<void>;
  addSpot: (draft: SpotDraft) => Promise<SavedSpot>;
  renameSpot: (id: string, name: string) => Promise<void>;
  deleteSpot: (id: string) => Promise<DeletedSpot>;
  restoreSpot: (deletedSpot: DeletedSpot) => Promise<void>;
  importWaypoints: (waypoints: readonly Waypoint[]) => Promise<ImportReport>;
  /** Replaces estimated zones with those that forecast responses named. */
  confirmTimezones: (timezonesById: ReadonlyMap<string, string>) => Promise<void>;
}

function parseName(text: string): string {
  const name = normalizeName(text);
  const problem = findNameProblem(name);
  if (problem) throw new SavedSpotError('invalidName', `name "${name}" is invalid: ${problem}`);
  return name;
}

function getRecord(records: readonly SpotRecord[], id: string): SpotRecord {
  const record = records.find(({ spot }) => spot?.id === id);
  if (!record) throw new SavedSpotError('notFound', `No saved spot has id "${id}"`);
  return record;
}

function assertFreeSlot(records: readonly SpotRecord[]): void {
  if (listSpots(records).length >= MAX_SPOT_COUNT) {
    throw new SavedSpotError('limitReached', `The limit of ${MAX_SPOT_COUNT} spots is reached`);
  }
}

/** Starts loading at once. */
export function createSavedSpotRepository({
  storage,
  clock,
  createUuid,
}: Pick<AppDependencies, 'storage' | 'clock' | 'createUuid'>): SavedSpotRepository {
  const { state, load, runTransaction } = createSpotStore(storage);
  const createSpot = (draft: SpotDraft) => createSavedSpot(draft, createUuid(), clock.getTimeMs());
  void load();

  return {
    state,
    reload: load,

    addSpot: (draft) =>
      runTransaction((records) => {
        assertFreeSlot(records);
        const spot = createSpot({ ...draft, name: parseName(draft.name) });
        return { records: [...records, createRecord(spot)], result: spot };
      }),

    renameSpot: (id, name) =>
      runTransaction((records) => {
        const target = getRecord(records, id);
        const updatedAt = new Date(clock.getTimeMs()).toISOString();
        const renamed = patchRecord(target, { name: parseName(name), updatedAt });
        return {
          records: records.map((record) => (record === target ? renamed : record)),
          result: undefined,
        };
      }),

    deleteSpot: (id) =>
      runTransaction((records) => {
        const target = getRecord(records, id);
        return {
          records: records.filter((record) => record !== target),
          result: { record: target, index: records.indexOf(target) },
        };
      }),

    restoreSpot: ({ record, index }) =>
      runTransaction((records) => {
        // Compares whole records: a different record with the same id must not block the undo.
        const text = JSON.stringify(record.value);
        if (records.some(({ value }) => JSON.stringify(value) === text))
          return { result: undefined };
        assertFreeSlot(records);
        return {
          records: [...records.slice(0, index), record, ...records.slice(index)],
          result: undefined,
        };
      }),

    importWaypoints: (waypoints) =>
      runTransaction((records) => {
        const spots = listSpots(records);
        const { drafts, report } = planImport(waypoints, spots, MAX_SPOT_COUNT - spots.length);
        if (drafts.length === 0) return { result: report };
        const addedRecords = drafts.map((draft) => createRecord(createSpot(draft)));
        return { records: [...records, ...addedRecords], result: report };
      }),

    confirmTimezones: (timezonesById) =>
      runTransaction((records) => ({
        records: records.map((record) => {
          const timezone = record.spot?.isTimezoneEstimated && timezonesById.get(record.spot.id);
          return timezone ? patchRecord(record, { timezone, isTimezoneEstimated: false }) : record;
        }),
        result: undefined,
      })),
  };
}
