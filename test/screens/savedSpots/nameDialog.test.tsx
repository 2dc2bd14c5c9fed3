import { act, fireEvent, screen } from '@testing-library/react-native';
import { DeviceEventEmitter, KeyboardAvoidingView, Platform } from 'react-native';

import { type FakePhone, SCREEN_FRAME } from '../../support/createFakePhone';
import { LAKE_DISTRICT } from '../../support/locations';
import {
  pressBackButton,
  pressButton,
  renderApp,
  tapMap,
  waitForForecasts,
} from '../../support/renderApp';
import { createSpots } from '../../support/savedSpots';

import { createPhoneWithSpots, failNextWrite, readStoredSpots, submitName } from './helpers';

async function openSaveDialog(phone: FakePhone = createPhoneWithSpots([])) {
  await renderApp({ phone });
  await tapMap(LAKE_DISTRICT);
  await waitForForecasts();
  await pressButton('Save spot');
  return phone;
}

test('the name defaults to the coordinates', async () => {
  const phone = await openSaveDialog();
  await pressButton('Save');
  expect(readStoredSpots(phone)).toMatchObject([
    { name: '54.450° N, 3.050° W', ...LAKE_DISTRICT, isTimezoneEstimated: false },
  ]);
});

test('a spot can be saved offline, with an estimated zone', async () => {
  const phone = createPhoneWithSpots([]);
  phone.isOnline.setValue(false);
  await openSaveDialog(phone);
  await submitName('Ridge');
  expect(readStoredSpots(phone)).toMatchObject([
    { name: 'Ridge', timezone: 'Europe/London', isTimezoneEstimated: true },
  ]);
});

test.each([
  ['   ', 'Enter a name for this spot.'],
  ['a'.repeat(41), 'Use 40 characters or fewer.'],
])('the name %j shows "%s" and saves nothing', async (name, message) => {
  const phone = await openSaveDialog();
  await submitName(name);
  expect(screen.getByText(message)).toBeOnTheScreen();
  expect(readStoredSpots(phone)).toEqual([]);
});

test('a double tap on Save stores one spot', async () => {
  const phone = await openSaveDialog();
  const saveButton = screen.getByRole('button', { name: 'Save' });
  await act(async () => {
    fireEvent.press(saveButton);
    fireEvent.press(saveButton);
  });
  expect(readStoredSpots(phone)).toHaveLength(1);
});

test('a failed save keeps the typed name for another try', async () => {
  const phone = await openSaveDialog();
  failNextWrite(phone);
  await submitName('Ridge');
  expect(screen.getByText(/Couldn’t save the change/)).toBeOnTheScreen();
  await pressButton('Save');
  expect(readStoredSpots(phone)).toMatchObject([{ name: 'Ridge' }]);
});

test('a tap outside the dialog asks before discarding a typed name', async () => {
  await openSaveDialog();
  fireEvent.changeText(screen.getByLabelText('Name'), 'Ridge');
  fireEvent.press(screen.getByTestId('dialog-backdrop'));
  await pressButton('Keep editing');
  expect(screen.getByLabelText('Name')).toHaveDisplayValue('Ridge');
});

test('the back button closes an unedited dialog and leaves the sheet open', async () => {
  const phone = await openSaveDialog();
  await pressBackButton(phone);
  expect(screen.queryByLabelText('Name')).toBeNull();
  expect(screen.getByTestId('spot-sheet')).toBeOnTheScreen();
});

test('the dialog stays above the keyboard', async () => {
  await openSaveDialog();
  const keyboardHeight = 336;
  const endCoordinates = { screenY: SCREEN_FRAME.height - keyboardHeight, height: keyboardHeight };
  const [container] = screen.UNSAFE_getByType(KeyboardAvoidingView).findAllByType('View');
  await act(async () => {
    fireEvent(container, 'layout', { nativeEvent: { layout: SCREEN_FRAME }, persist: () => {} });
    const eventName = Platform.OS === 'ios' ? 'keyboardWillShow' : 'keyboardDidShow';
    DeviceEventEmitter.emit(eventName, { endCoordinates });
  });
  expect(container).toHaveStyle({ paddingBottom: keyboardHeight });
});

test('at 200 spots the dialog says so and asks for no name', async () => {
  await openSaveDialog(createPhoneWithSpots(createSpots(200)));
  expect(screen.getByText(/You have 200 saved spots/)).toBeOnTheScreen();
  expect(screen.queryByLabelText('Name')).toBeNull();
});
