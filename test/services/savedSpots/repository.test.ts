import { createSpot, createSpots, formatSpotDocument } from '../../support/savedSpots';

import { DRAFT, NOW, openRepository } from './openRepository';

const RIDGE = createSpot('Ridge');
const TARN = createSpot('Tarn', { lat: 54.5 });

test('a saved spot is stored with a trimmed name and the format version', async () => {
  const { repository, storage } = await openRepository();
  await repository.addSpot({ ...DRAFT, name: '  Ridge ' });
  expect(JSON.parse(storage.text)).toEqual({
    version: 1,
    spots: [{ ...RIDGE, id: expect.any(String), createdAt: NOW, updatedAt: NOW }],
  });
});

test('two spots can have the same name', async () => {
  const { repository, listNames } = await openRepository(formatSpotDocument([RIDGE]));
  await repository.addSpot({ ...DRAFT, lat: 50 });
  expect(listNames()).toEqual(['Ridge', 'Ridge']);
});

test.each([' ', 'a'.repeat(41)])('the name %j is refused', async (name) => {
  const { repository } = await openRepository();
  await expect(repository.addSpot({ ...DRAFT, name })).rejects.toMatchObject({
    failure: 'invalidName',
  });
});

test('of two simultaneous saves at 199 spots, only the first is stored', async () => {
  const { repository, readStoredRecords } = await openRepository(
    formatSpotDocument(createSpots(199)),
  );
  const results = await Promise.allSettled([repository.addSpot(DRAFT), repository.addSpot(DRAFT)]);
  expect(results).toMatchObject([{ status: 'fulfilled' }, { reason: { failure: 'limitReached' } }]);
  expect(readStoredRecords()).toHaveLength(200);
});

test('a rename changes only the name and the update time', async () => {
  const { repository, readStoredRecords } = await openRepository(formatSpotDocument([RIDGE]));
  await repository.renameSpot(RIDGE.id, 'Ridge east');
  expect(readStoredRecords()).toEqual([{ ...RIDGE, name: 'Ridge east', updatedAt: NOW }]);
});

test('renaming a deleted spot does not bring it back', async () => {
  const { repository } = await openRepository(formatSpotDocument([RIDGE]));
  await repository.deleteSpot(RIDGE.id);
  await expect(repository.renameSpot(RIDGE.id, 'X')).rejects.toMatchObject({ failure: 'notFound' });
});

test('undo restores the same record at the same index', async () => {
  const text = formatSpotDocument([{ ...RIDGE, note: 'unknown field' }, TARN]);
  const { repository, storage } = await openRepository(text);
  await repository.restoreSpot(await repository.deleteSpot(RIDGE.id));
  expect(storage.text).toBe(text);
});

test('a second undo adds no copy', async () => {
  const { repository, readStoredRecords } = await openRepository(formatSpotDocument([RIDGE]));
  const deletedSpot = await repository.deleteSpot(RIDGE.id);
  await Promise.all([repository.restoreSpot(deletedSpot), repository.restoreSpot(deletedSpot)]);
  expect(readStoredRecords()).toEqual([RIDGE]);
});

test('rapid saves, renames and deletes all take effect', async () => {
  const { repository, readStoredRecords } = await openRepository(formatSpotDocument([RIDGE, TARN]));
  await Promise.all([
    repository.addSpot({ ...DRAFT, name: 'First' }),
    repository.renameSpot(RIDGE.id, 'Ridge east'),
    repository.deleteSpot(TARN.id),
    repository.addSpot({ ...DRAFT, name: 'Second' }),
  ]);
  expect(readStoredRecords().map(({ name }) => name)).toEqual(['Ridge east', 'First', 'Second']);
});

test('a response’s zone replaces an estimated zone, and only an estimated one', async () => {
  const { repository, readStoredRecords } = await openRepository(
    formatSpotDocument([{ ...RIDGE, isTimezoneEstimated: true }, TARN]),
  );
  await repository.confirmTimezones(new Map([RIDGE, TARN].map(({ id }) => [id, 'Europe/Dublin'])));
  expect(readStoredRecords()).toEqual([{ ...RIDGE, timezone: 'Europe/Dublin' }, TARN]);
});

test('an import fills the free slots and leaves the saved spots unchanged', async () => {
  const spots = createSpots(199);
  const { repository, readStoredRecords } = await openRepository(formatSpotDocument(spots));
  await repository.importWaypoints([
    { name: 'Fits', coordinates: { lat: 1, lon: 1 } },
    { name: 'Does not fit', coordinates: { lat: 2, lon: 2 } },
  ]);
  expect(readStoredRecords()).toEqual([...spots, expect.objectContaining({ name: 'Fits' })]);
});
