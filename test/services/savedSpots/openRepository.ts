import { randomUUID } from 'node:crypto';
import { setImmediate } from 'node:timers/promises';

import { createSavedSpotRepository } from '@/services/savedSpots/createSavedSpotRepository';

export const NOW = '2027-10-11T20:04:00.000Z';
export const DRAFT = { name: 'Ridge', lat: 54.45, lon: -3.05, timezone: 'Europe/London' };

/** Opens a repository over storage that holds `initialText` and answers asynchronously. */
export async function openRepository(initialText: string | null = null) {
  const storage = {
    text: initialText,
    getItem: jest.fn(() => setImmediate(storage.text)),
    setItem: jest.fn(async (_key: string, text: string) => {
      storage.text = await setImmediate(text);
    }),
  };
  const repository = createSavedSpotRepository({
    storage,
    clock: { getTimeMs: () => Date.parse(NOW) },
    createUuid: randomUUID,
  });
  await repository.reload();
  return {
    repository,
    storage,
    getState: repository.state.getValue,
    listNames: () => repository.state.getValue().spots.map(({ name }) => name),
    readStoredRecords: () => JSON.parse(storage.text).spots,
  };
}
