import storedVersion1 from '../../fixtures/savedSpots.v1.json';
import { createSpot, formatSpotDocument } from '../../support/savedSpots';

import { DRAFT, openRepository } from './openRepository';

const RIDGE = createSpot('Ridge');
const INVALID_RECORDS = [null, 'text', { ...createSpot('Broken'), lat: 123 }, { ...RIDGE, lat: 1 }];

test('the stored sample of format version 1 opens', async () => {
  const { getState } = await openRepository(JSON.stringify(storedVersion1));
  expect(getState()).toEqual({
    status: 'ready',
    spots: storedVersion1.spots,
    invalidRecordCount: 0,
  });
});

test('a fresh install is an empty list, and writes nothing', async () => {
  const { getState, storage } = await openRepository();
  expect(getState()).toMatchObject({ status: 'ready', spots: [] });
  expect(storage.text).toBeNull();
});

test('invalid records do not discard the valid ones', async () => {
  const { getState } = await openRepository(formatSpotDocument([RIDGE, ...INVALID_RECORDS]));
  expect(getState()).toEqual({ status: 'ready', spots: [RIDGE], invalidRecordCount: 4 });
});

test('a write keeps invalid records', async () => {
  const { repository, readStoredRecords } = await openRepository(
    formatSpotDocument([RIDGE, ...INVALID_RECORDS]),
  );
  await repository.renameSpot(RIDGE.id, 'Ridge east');
  expect(readStoredRecords().slice(1)).toEqual(INVALID_RECORDS);
});

test('undo restores a spot whose id another record repeats', async () => {
  const records = [RIDGE, { ...RIDGE, lat: 1 }];
  const { repository, readStoredRecords } = await openRepository(formatSpotDocument(records));
  await repository.restoreSpot(await repository.deleteSpot(RIDGE.id));
  expect(readStoredRecords()).toEqual(records);
});

test('a write keeps unknown fields of the document and of a renamed record', async () => {
  const { repository, storage } = await openRepository(
    JSON.stringify({ version: 1, tags: ['fog'], spots: [{ ...RIDGE, note: 'steep' }] }),
  );
  await repository.renameSpot(RIDGE.id, 'Ridge east');
  expect(JSON.parse(storage.text)).toMatchObject({ tags: ['fog'], spots: [{ note: 'steep' }] });
});

test.each([
  ['truncated JSON', formatSpotDocument([RIDGE]).slice(0, -10), 'unreadable'],
  ['a document without a version', JSON.stringify([RIDGE]), 'unreadable'],
  ['a document whose spots are not a list', '{"version":1,"spots":{}}', 'unreadable'],
  ['a newer format', '{"version":2,"places":[]}', 'newerFormat'],
])('%s is never overwritten', async (_, text, failure) => {
  const { repository, storage, getState } = await openRepository(text);
  await expect(repository.addSpot(DRAFT)).rejects.toMatchObject({ failure });
  expect(getState().status).toBe(failure);
  expect(storage.text).toBe(text);
});

test('a failed read is not taken for an empty list', async () => {
  const { repository, storage, readStoredRecords } = await openRepository(
    formatSpotDocument([RIDGE]),
  );
  storage.getItem.mockRejectedValueOnce(new Error('Database is locked'));
  await expect(repository.addSpot(DRAFT)).rejects.toMatchObject({ failure: 'readFailed' });
  expect(readStoredRecords()).toEqual([RIDGE]);
});

test('a reload recovers from a failed read', async () => {
  const { repository, storage, listNames } = await openRepository(formatSpotDocument([RIDGE]));
  storage.getItem.mockRejectedValueOnce(new Error('Database is locked'));
  await repository.reload();
  await repository.reload();
  expect(listNames()).toEqual(['Ridge']);
});

test('a failed write is reported, and the list shows what is stored', async () => {
  const { repository, storage, listNames } = await openRepository(formatSpotDocument([RIDGE]));
  storage.setItem.mockRejectedValueOnce(new Error('Disk full'));
  await expect(repository.deleteSpot(RIDGE.id)).rejects.toMatchObject({ failure: 'writeFailed' });
  expect(listNames()).toEqual(['Ridge']);
});

test('a failed write does not stop the next one', async () => {
  const { repository, storage, listNames } = await openRepository();
  storage.setItem.mockRejectedValueOnce(new Error('Disk full'));
  await Promise.allSettled([
    repository.addSpot({ ...DRAFT, name: 'Failed' }),
    repository.addSpot({ ...DRAFT, name: 'Stored' }),
  ]);
  expect(listNames()).toEqual(['Stored']);
});
