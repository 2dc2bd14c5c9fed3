import { screen } from '@testing-library/react-native';

import { MAX_GPX_SIZE_BYTES } from '@/domain/gpx/parseGpx';

import type { FakePhone } from '../../support/createFakePhone';
import { pressButton } from '../../support/renderApp';
import { createGpx, createSpot } from '../../support/savedSpots';

import { createPhoneWithSpots, failNextWrite, readStoredSpots, renderSavedScreen } from './helpers';

const RIDGE = createSpot('Ridge');
const TARN_WAYPOINT = '<wpt lat="54.5" lon="-3.1"><name>Tarn</name></wpt>';

function setPickedFile(phone: FakePhone, text: string, sizeBytes = text.length) {
  const file = { name: 'trip.gpx', sizeBytes, readText: jest.fn(async () => text) };
  jest.mocked(phone.dependencies.pickFile).mockResolvedValue(file);
  return file;
}

async function chooseMenuItem(label: string) {
  await pressButton('Import and export');
  await pressButton(label);
}

test('export shares the spots as a GPX file', async () => {
  const phone = await renderSavedScreen(createPhoneWithSpots([RIDGE]));
  await chooseMenuItem('Export GPX');
  expect(phone.dependencies.shareFile).toHaveBeenCalledWith({
    name: 'mistlight-spots.gpx',
    mimeType: 'application/gpx+xml',
    text: expect.stringContaining('<name>Ridge</name>'),
  });
});

test('a failed export is reported', async () => {
  const phone = await renderSavedScreen(createPhoneWithSpots([RIDGE]));
  jest.mocked(phone.dependencies.shareFile).mockRejectedValue(new Error('Disk full'));
  await chooseMenuItem('Export GPX');
  expect(screen.getByText(/Couldn’t share the GPX file/)).toBeOnTheScreen();
});

test('the empty state can import', async () => {
  const phone = await renderSavedScreen(createPhoneWithSpots([]));
  setPickedFile(phone, createGpx(TARN_WAYPOINT));
  await pressButton('Import GPX');
  expect(readStoredSpots(phone)).toMatchObject([{ name: 'Tarn', lat: 54.5, lon: -3.1 }]);
});

test('the result says what was added, shortened and skipped, and why', async () => {
  const phone = await renderSavedScreen(createPhoneWithSpots([RIDGE]));
  const waypoints = [
    TARN_WAYPOINT,
    `<wpt lat="54.6" lon="-3.1"><name>${'a'.repeat(50)}</name></wpt>`,
    `<wpt lat="${RIDGE.lat}" lon="${RIDGE.lon}"><name>Ridge</name></wpt>`,
    '<wpt lat="95" lon="0"><name>Nowhere</name></wpt>',
  ];
  setPickedFile(phone, createGpx(waypoints.join('')));
  await chooseMenuItem('Import GPX');
  expect(screen.getByText('2 spots imported')).toBeOnTheScreen();
  expect(screen.getByText('1 shortened to 40 characters')).toBeOnTheScreen();
  expect(screen.getByText('1 skipped: already saved')).toBeOnTheScreen();
  expect(screen.getByText('1 skipped: no valid coordinates')).toBeOnTheScreen();
});

test('a file over 10 MB is refused without being read', async () => {
  const phone = await renderSavedScreen(createPhoneWithSpots([RIDGE]));
  const file = setPickedFile(phone, createGpx(TARN_WAYPOINT), MAX_GPX_SIZE_BYTES + 1);
  await chooseMenuItem('Import GPX');
  expect(screen.getByText(/larger than 10 MB/)).toBeOnTheScreen();
  expect(file.readText).not.toHaveBeenCalled();
});

test('a file that is not GPX is refused with nothing changed', async () => {
  const phone = await renderSavedScreen(createPhoneWithSpots([RIDGE]));
  setPickedFile(phone, '<kml></kml>');
  await chooseMenuItem('Import GPX');
  expect(screen.getByText(/isn’t a GPX file/)).toBeOnTheScreen();
  expect(readStoredSpots(phone)).toEqual([RIDGE]);
});

test('a file that cannot be read is reported', async () => {
  const phone = await renderSavedScreen(createPhoneWithSpots([RIDGE]));
  setPickedFile(phone, '').readText.mockRejectedValue(new Error('No such file'));
  await chooseMenuItem('Import GPX');
  expect(screen.getByText(/The file couldn’t be read/)).toBeOnTheScreen();
});

test('an import that cannot be stored is not reported as added', async () => {
  const phone = await renderSavedScreen(createPhoneWithSpots([RIDGE]));
  setPickedFile(phone, createGpx(TARN_WAYPOINT));
  failNextWrite(phone);
  await chooseMenuItem('Import GPX');
  expect(screen.getByText('Nothing imported')).toBeOnTheScreen();
});

test('cancelling the file picker returns to the list', async () => {
  await renderSavedScreen(createPhoneWithSpots([RIDGE]));
  await chooseMenuItem('Import GPX');
  expect(screen.getByRole('button', { name: 'Import and export' })).toBeEnabled();
});

test('the result counts the waypoints that were not read', async () => {
  const phone = await renderSavedScreen(createPhoneWithSpots([RIDGE]));
  setPickedFile(phone, createGpx(TARN_WAYPOINT.repeat(2003)));
  await chooseMenuItem('Import GPX');
  expect(screen.getByText(/^3 more skipped/)).toBeOnTheScreen();
});
