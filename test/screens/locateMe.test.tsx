import { act, screen } from '@testing-library/react-native';

import { createFakePhone } from '../support/createFakePhone';
import { LAKE_DISTRICT } from '../support/locations';
import { advanceTime, getMapProps, pressButton, renderApp } from '../support/renderApp';

const DENIED_MESSAGE = /You can still pan the map by hand/;

const queryLocateButton = () => screen.queryByRole('button', { name: 'Locate me' });

function renderWithPermission(permission) {
  const phone = createFakePhone();
  phone.state.locationPermission = permission;
  return renderApp({ phone, center: null });
}

async function returnToForeground(phone) {
  await act(async () => phone.isForeground.setValue(false));
  await act(async () => phone.isForeground.setValue(true));
}

it('acceptance check 12: hides the button and shows a toast when permission is denied', async () => {
  await renderWithPermission('denied');
  expect(queryLocateButton()).toBeNull();
  expect(screen.getByText(DENIED_MESSAGE)).toBeOnTheScreen();
});

it('shows that toast once per launch', async () => {
  const phone = await renderWithPermission('denied');
  await advanceTime(6000);
  await returnToForeground(phone);
  expect(screen.queryByText(DENIED_MESSAGE)).toBeNull();
});

it('does not ask for permission at launch', async () => {
  const phone = await renderWithPermission('undetermined');
  expect(phone.dependencies.location.requestPermission).not.toHaveBeenCalled();
});

it('moves the map to the position once permission is granted', async () => {
  await renderWithPermission('undetermined');
  await pressButton('Locate me');
  expect(getMapProps().camera).toEqual({ center: LAKE_DISTRICT, zoom: 8 });
});

it('hides the button when the request is refused', async () => {
  const phone = await renderWithPermission('undetermined');
  phone.state.permissionAnswer = 'denied';
  await pressButton('Locate me');
  expect(queryLocateButton()).toBeNull();
});

it('shows the button again when permission is granted in Settings', async () => {
  const phone = await renderWithPermission('denied');
  phone.state.locationPermission = 'granted';
  await returnToForeground(phone);
  expect(queryLocateButton()).toBeOnTheScreen();
});

it.each([
  ['servicesDisabled', /^Location services are off/],
  ['unavailable', /^Couldn’t find your position/],
])('explains a position result of %s', async (status, message) => {
  const phone = await renderWithPermission('granted');
  phone.dependencies.location.getPosition.mockResolvedValue({ status });
  await pressButton('Locate me');
  expect(screen.getByText(message)).toBeOnTheScreen();
});
