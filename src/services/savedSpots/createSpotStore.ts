import { createStore } from 'zustand/vanilla';

import type { SavedSpot } from '@/domain/savedSpots/savedSpot';
import type { KeyValueStorage, ObservableValue } from '@/types/AppDependencies';

import { type LoadFailure, SavedSpotError } from './SavedSpotError';
import {
  listSpots,
  readDocument,
  type ReadResult,
  SAVED_SPOTS_KEY,
  type SpotRecord,
  writeDocument,
} from './spotDocument';

export interface SavedSpotsState {
  status: 'loading' | 'ready' | LoadFailure;
  /** What storage holds, oldest first. A change appears only after its write has succeeded. */
  spots: readonly SavedSpot[];
  /** Records that stay in storage but cannot be shown. */
  invalidRecordCount: number;
}

/** Returns the new records, or no `records` when there is nothing to write. */
type Transaction<Result> = (records: readonly SpotRecord[]) => {
  records?: readonly SpotRecord[];
  result: Result;
};

interface SpotStore {
  state: ObservableValue<SavedSpotsState>;
  load: () => Promise<void>;
  runTransaction: <Result>(transaction: Transaction<Result>) => Promise<Result>;
}

/** Runs reads and writes of the stored document one at a time, and publishes what is stored. */
export function createSpotStore(storage: KeyValueStorage): SpotStore {
  const store = createStore<SavedSpotsState>(() => ({
    status: 'loading',
    spots: [],
    invalidRecordCount: 0,
  }));
  let lastTask: Promise<unknown> = Promise.resolve();

  function enqueueTask<Result>(task: () => Promise<Result>): Promise<Result> {
    const promise = lastTask.then(task);
    // The caller handles the rejection; the next task runs regardless.
    lastTask = promise.catch(() => undefined);
    return promise;
  }

  function publishResult(result: ReadResult): void {
    const records = result.status === 'ready' ? result.document.records : [];
    const spots = listSpots(records);
    const invalidRecordCount = records.length - spots.length;
    store.setState({ status: result.status, spots, invalidRecordCount });
  }

  async function loadDocument(): Promise<void> {
    publishResult(await readDocument(storage));
  }

  async function applyTransaction<Result>(transaction: Transaction<Result>): Promise<Result> {
    const stored = await readDocument(storage);
    if (stored.status !== 'ready') {
      publishResult(stored);
      throw new SavedSpotError(stored.status, `${SAVED_SPOTS_KEY} has status "${stored.status}"`);
    }
    const { records, result } = transaction(stored.document.records);
    if (!records) return result;
    const document = { ...stored.document, records };
    try {
      await writeDocument(storage, document);
    } catch (cause) {
      await loadDocument();
      throw new SavedSpotError('writeFailed', `setItem failed for ${SAVED_SPOTS_KEY}`, { cause });
    }
    publishResult({ status: 'ready', document });
    return result;
  }

  return {
    state: { getValue: store.getState, subscribe: store.subscribe },
    load: () => enqueueTask(loadDocument),
    runTransaction: (transaction) => enqueueTask(() => applyTransaction(transaction)),
  };
}
