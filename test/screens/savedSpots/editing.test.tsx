import { fireEvent, screen } from '@testing-library/react-native';

import { pressButton, relaunchApp, renderApp, tapMap } from '../../support/renderApp';
import { createSpot } from '../../support/savedSpots';

import {
  createPhoneWithSpots,
  failNextWrite,
  listRowNames,
  longPressRow,
  openSavedScreen,
  readStoredSpots,
  renderSavedScreen,
  runRowAction,
  submitName,
  swipeRow,
} from './helpers';

const RIDGE = createSpot('Ridge');

test('acceptance check 9: saving, renaming and deleting update the list and survive a relaunch', async () => {
  const phone = await renderApp();
  async function expectRowsAcrossRelaunch(expectedNames: string[]) {
    expect(listRowNames()).toEqual(expectedNames);
    await relaunchApp(phone);
    await openSavedScreen();
    expect(listRowNames()).toEqual(expectedNames);
  }

  await tapMap(RIDGE);
  await pressButton('Save spot');
  await submitName('Ridge');
  await pressButton('Close spot');
  await openSavedScreen();
  await expectRowsAcrossRelaunch(['Ridge']);

  await longPressRow('Ridge');
  await submitName('Ridge east');
  await expectRowsAcrossRelaunch(['Ridge east']);

  await swipeRow('Ridge east');
  await pressButton('Delete');
  await expectRowsAcrossRelaunch([]);
});

test('Undo restores a deleted spot', async () => {
  const phone = await renderSavedScreen(createPhoneWithSpots([RIDGE]));
  await runRowAction('Ridge', 'delete');
  await pressButton('Undo');
  expect(listRowNames()).toEqual(['Ridge']);
  expect(readStoredSpots(phone)).toEqual([RIDGE]);
});

test('Undo restores every spot deleted while its toast showed', async () => {
  const spots = [RIDGE, createSpot('Tarn'), createSpot('Fell')];
  const phone = await renderSavedScreen(createPhoneWithSpots(spots));
  await runRowAction('Ridge', 'delete');
  await runRowAction('Fell', 'delete');
  await pressButton('Undo');
  expect(readStoredSpots(phone)).toEqual(spots);
});

test('tapping the toast dismisses it without undoing', async () => {
  const phone = await renderSavedScreen(createPhoneWithSpots([RIDGE]));
  await runRowAction('Ridge', 'delete');
  fireEvent.press(screen.getByText('Deleted “Ridge”'));
  expect(screen.queryByRole('button', { name: 'Undo' })).toBeNull();
  expect(readStoredSpots(phone)).toEqual([]);
});

test('a failed Undo can be retried', async () => {
  const phone = await renderSavedScreen(createPhoneWithSpots([RIDGE]));
  await runRowAction('Ridge', 'delete');
  failNextWrite(phone);
  await pressButton('Undo');
  await pressButton('Retry');
  expect(readStoredSpots(phone)).toEqual([RIDGE]);
});

test('a failed delete is reported, and the row stays', async () => {
  const phone = await renderSavedScreen(createPhoneWithSpots([RIDGE]));
  failNextWrite(phone);
  await runRowAction('Ridge', 'delete');
  expect(screen.getByText(/Couldn’t save the change/)).toBeOnTheScreen();
  expect(listRowNames()).toEqual(['Ridge']);
});

test('a row’s button renames without a gesture', async () => {
  await renderSavedScreen(createPhoneWithSpots([RIDGE]));
  await pressButton('Rename or delete Ridge');
  await pressButton('Rename');
  await submitName('Ridge east');
  expect(listRowNames()).toEqual(['Ridge east']);
});

test('a row’s button deletes without a gesture', async () => {
  const phone = await renderSavedScreen(createPhoneWithSpots([RIDGE]));
  await pressButton('Rename or delete Ridge');
  await pressButton('Delete');
  expect(readStoredSpots(phone)).toEqual([]);
});

test('a screen reader’s Rename action opens the dialog with the current name', async () => {
  await renderSavedScreen(createPhoneWithSpots([RIDGE]));
  await runRowAction('Ridge', 'rename');
  expect(screen.getByLabelText('Name')).toHaveDisplayValue('Ridge');
});
