import { act, fireEvent, screen } from '@testing-library/react-native';

import { createFakePhone } from '../support/createFakePhone';
import { pressButton, renderApp } from '../support/renderApp';

async function openAbout(overrides = {}) {
  const phone = await renderApp({ phone: createFakePhone(overrides) });
  await pressButton('About');
  return phone;
}

async function pressLink(name: string) {
  await act(async () => fireEvent.press(screen.getByRole('link', { name })));
}

test('shows the version of the app', async () => {
  await openAbout({ appVersion: '2.3.4' });

  expect(screen.getByText('Version 2.3.4')).toBeOnTheScreen();
});

test('gives the share of each input of the fog score', async () => {
  await openAbout();

  expect(screen.root).toHaveTextContent(/35%Dew-point.*25%Humidity.*20%Low cloud.*20%Visibility/);
});

test('says what the forecast and the sun times cannot tell', async () => {
  await openAbout();

  expect(screen.getByText(/cannot see a single valley/)).toBeOnTheScreen();
  expect(screen.getByText(/more than 24 hours ahead is marked low confidence/)).toBeOnTheScreen();
  expect(screen.getByText('Times assume a flat horizon')).toBeOnTheScreen();
});

test('gives the threshold of each caution', async () => {
  await openAbout();

  expect(screen.getByText(/^From 0.1 mm/)).toBeOnTheScreen();
  expect(screen.getByText(/^Wind above 22 km\/h/)).toBeOnTheScreen();
  expect(screen.getByText(/^Low or mid cloud of 70% or more/)).toBeOnTheScreen();
});

test('gives thresholds in miles on a phone that uses them', async () => {
  await openAbout({ getLocalePreferences: () => ({ uses24HourClock: false, usesMiles: true }) });

  expect(screen.getByText(/^Wind above 14 mph/)).toBeOnTheScreen();
  expect(screen.getByText(/in full under 0.6 mi/)).toBeOnTheScreen();
});

test('says that the app collects nothing, and what the two services receive', async () => {
  await openAbout();

  expect(screen.getByText(/^Mistlight collects nothing/)).toBeOnTheScreen();
  expect(screen.getByText(/^Receives your IP address/)).toBeOnTheScreen();
  expect(screen.getByText(/collects device and usage data/)).toBeOnTheScreen();
});

test.each([
  ['Weather data by Open-Meteo.com', 'https://open-meteo.com/'],
  ['Weather licence: CC BY 4.0', 'https://creativecommons.org/licenses/by/4.0/'],
])('the link %j opens %s', async (name, url) => {
  const phone = await openAbout();
  await pressLink(name);

  expect(phone.dependencies.openUrl).toHaveBeenCalledWith(url);
});

test('a link that cannot be opened is reported', async () => {
  await openAbout({ openUrl: () => Promise.reject(new Error('No browser is installed.')) });
  await pressLink('Weather licence: CC BY 4.0');

  expect(screen.getByText(/^Couldn’t open https:\/\/creativecommons/)).toBeOnTheScreen();
});
