import { planImport } from '@/domain/savedSpots/planImport';

const FREE_SLOT_COUNT = 200;

function createWaypoint(name: string, lat = 54.45, lon = -3.05) {
  return { name, coordinates: { lat, lon } };
}

test('a waypoint at a saved spot is skipped, whatever its name', () => {
  const savedSpots = [{ lat: 54.450001, lon: -3.05 }];
  const { drafts, report } = planImport([createWaypoint('Other')], savedSpots, FREE_SLOT_COUNT);
  expect(drafts).toEqual([]);
  expect(report.skippedNames.alreadySaved).toEqual(['Other']);
});

test('a waypoint 50 m from a saved spot is added', () => {
  const savedSpots = [{ lat: 54.45045, lon: -3.05 }];
  const { report } = planImport([createWaypoint('Ridge')], savedSpots, FREE_SLOT_COUNT);
  expect(report.addedNames).toEqual(['Ridge']);
});

test('a position that the file repeats is added once', () => {
  const { report } = planImport([createWaypoint('A'), createWaypoint('B')], [], FREE_SLOT_COUNT);
  expect(report).toMatchObject({ addedNames: ['A'], skippedNames: { repeated: ['B'] } });
});

test('a waypoint without a name is named by its coordinates', () => {
  const { drafts, report } = planImport([createWaypoint(' ')], [], FREE_SLOT_COUNT);
  expect(drafts[0].name).toBe('54.450° N, 3.050° W');
  expect(report.generatedNames).toEqual([drafts[0].name]);
});

test('a long name is shortened and reported', () => {
  const { drafts, report } = planImport([createWaypoint('a'.repeat(60))], [], FREE_SLOT_COUNT);
  expect(drafts[0].name).toBe(`${'a'.repeat(39)}…`);
  expect(report.shortenedNames).toEqual([drafts[0].name]);
});

test('a name from a Latin-1 file is reported as misencoded', () => {
  const name = Buffer.from('Südtirol', 'latin1').toString('utf8');
  const { report } = planImport([createWaypoint(name)], [], FREE_SLOT_COUNT);
  expect(report.misencodedNames).toEqual([name]);
});

test('a waypoint with neither coordinates nor a name is reported by its number', () => {
  const waypoints = [createWaypoint('A'), { name: '', coordinates: null }];
  const { report } = planImport(waypoints, [], FREE_SLOT_COUNT);
  expect(report.skippedNames.invalidCoordinates).toEqual(['Waypoint 2']);
});

test('waypoints beyond the free slots are skipped in file order', () => {
  const waypoints = [createWaypoint('A', 1), createWaypoint('B', 2), createWaypoint('C', 3)];
  const { report } = planImport(waypoints, [], 2);
  expect(report).toMatchObject({ addedNames: ['A', 'B'], skippedNames: { limitReached: ['C'] } });
});
