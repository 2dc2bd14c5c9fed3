import { act, fireEvent, screen } from '@testing-library/react-native';

import { SAVED_SPOTS_KEY } from '@/services/savedSpots/spotDocument';

import { createFakePhone, type FakePhone } from '../../support/createFakePhone';
import { advanceTime, pressButton, renderApp, waitForForecasts } from '../../support/renderApp';
import { formatSpotDocument } from '../../support/savedSpots';

export function createPhoneWithSpots(records: readonly unknown[]): FakePhone {
  const phone = createFakePhone();
  phone.storedItems.set(SAVED_SPOTS_KEY, formatSpotDocument(records));
  return phone;
}

export async function openSavedScreen() {
  await pressButton('Saved spots');
  await waitForForecasts();
}

export async function renderSavedScreen(phone: FakePhone, time?: string) {
  await renderApp({ phone, time });
  await openSavedScreen();
  return phone;
}

export function listRowLabels(): string[] {
  return screen.queryAllByTestId('saved-spot-row').map(({ props }) => props.accessibilityLabel);
}

export function listRowNames(): string[] {
  return listRowLabels().map((label) => label.split('. ')[0]);
}

export function getRow(name: string) {
  return screen.getAllByTestId('saved-spot-row')[listRowNames().indexOf(name)];
}

export function readStoredSpots(phone: FakePhone) {
  return JSON.parse(phone.storedItems.get(SAVED_SPOTS_KEY)).spots;
}

export function failNextWrite(phone: FakePhone) {
  jest.mocked(phone.dependencies.storage.setItem).mockRejectedValueOnce(new Error('Disk full'));
}

export async function submitName(name: string) {
  fireEvent.changeText(screen.getByLabelText('Name'), name);
  await pressButton('Save');
}

export async function longPressRow(name: string) {
  await act(async () => fireEvent(getRow(name), 'longPress'));
}

export async function runRowAction(name: string, actionName: 'rename' | 'delete') {
  const event = { nativeEvent: { actionName } };
  await act(async () => fireEvent(getRow(name), 'accessibilityAction', event));
}

/** Starts a swipe, which reveals the Delete button. Jest has no layout, so nothing moves. */
export async function swipeRow(name: string) {
  await act(async () => fireEvent(getRow(name), 'swipeableOpenStartDrag'));
  await advanceTime(100);
}
