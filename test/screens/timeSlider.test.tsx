import { act, fireEvent, screen } from '@testing-library/react-native';
import { millisecondsInHour } from 'date-fns/constants';
import { getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

import { LAKE_DISTRICT } from '../support/locations';
import { dragSliderThrough, getHeader, getHeatmapUri, getSlider } from '../support/mapScreen';
import { advanceTime, pressButton, renderApp, tapMap } from '../support/renderApp';
import { getSelectedHour } from '../support/spotSheet';

describe('acceptance check 6: dragging to +40 h', () => {
  it('re-colours the overlay with no request', async () => {
    const phone = await renderApp({ zoom: 5 });
    const requestCount = phone.weather.requests.length;
    const imageUri = getHeatmapUri();
    await dragSliderThrough(0, 20, 40);
    await advanceTime(2000);
    expect(getSlider()).toHaveAccessibilityValue({ now: 40 });
    expect(getHeatmapUri()).toMatch(/^data:image\/png/);
    expect(getHeatmapUri()).not.toBe(imageUri);
    expect(phone.weather.requests).toHaveLength(requestCount);
  });

  it('shows the low-confidence marker', async () => {
    await renderApp();
    await dragSliderThrough(0, 40);
    expect(getHeader().getByText('Low confidence')).toBeOnTheScreen();
  });

  it('shows a golden and a blue band at each dawn and dusk', async () => {
    await renderApp();
    await dragSliderThrough(0, 40);
    expect(screen.getAllByTestId('golden-band')).toHaveLength(6);
    expect(screen.getAllByTestId('blue-band')).toHaveLength(6);
  });
});

it('has no low-confidence marker at +24 h', async () => {
  await renderApp();
  await dragSliderThrough(0, 24);
  expect(getHeader().queryByText('Low confidence')).toBeNull();
});

it('plays one haptic tick per step', async () => {
  const phone = await renderApp();
  await dragSliderThrough(0, 1, 1.2, 2, 3);
  expect(phone.dependencies.haptics.playTick).toHaveBeenCalledTimes(3);
});

it('stops at +71 h when dragged past the end', async () => {
  await renderApp();
  await dragSliderThrough(60, 90);
  expect(getSlider()).toHaveAccessibilityValue({ now: 71 });
});

it('steps with the hour buttons', async () => {
  await renderApp();
  await pressButton('One hour forward');
  await pressButton('One hour forward');
  await pressButton('One hour back');
  expect(getHeader().getByText('22:00')).toBeOnTheScreen();
});

it('disables the back button at the current hour', async () => {
  await renderApp();
  expect(screen.getByRole('button', { name: 'One hour back' })).toBeDisabled();
});

it('can be adjusted by a screen reader', async () => {
  await renderApp();
  const event = { nativeEvent: { actionName: 'increment' } };
  await act(async () => fireEvent(getSlider(), 'accessibilityAction', event));
  expect(getSlider()).toHaveAccessibilityValue({ text: 'Mon 22:00' });
});

it('selects the hour nearest a sunrise from its chip', async () => {
  await renderApp();
  await pressButton(/^Sunrise Tue 07:3\d/);
  expect(getSlider()).toHaveAccessibilityValue({ text: 'Tue 08:00' });
});

it('returns to the current hour from the Now chip', async () => {
  await renderApp();
  await dragSliderThrough(0, 30);
  await pressButton('Now');
  expect(getSlider()).toHaveAccessibilityValue({ now: 0 });
});

it('keeps the selected instant when the window advances', async () => {
  await renderApp();
  await dragSliderThrough(0, 10);
  jest.setSystemTime(Date.now() + 2 * millisecondsInHour);
  await advanceTime(2000);
  expect(getSlider()).toHaveAccessibilityValue({ now: 8, text: 'Tue 07:00' });
});

it('moves to the current hour when the selected instant has passed', async () => {
  await renderApp();
  await dragSliderThrough(0, 1);
  jest.setSystemTime(Date.now() + 3 * millisecondsInHour);
  await advanceTime(2000);
  expect(getSlider()).toHaveAccessibilityValue({ now: 0, text: 'Tue 00:00' });
});

it('explains the absence of sunrises in polar day', async () => {
  await renderApp({ center: { lat: 78.2, lon: 15.6 }, time: '2027-06-21T10:00:00Z' });
  expect(screen.getByText('Sun does not set')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: /^Sunrise/ })).toBeNull();
});

it('ends a drag when a second finger opens the sheet', async () => {
  await renderApp();
  const { handlers } = getByGestureTestId('time-slider-pan');
  await act(async () => handlers.onBegin({ x: 1000 }));
  await advanceTime(100);
  await tapMap(LAKE_DISTRICT);
  await advanceTime(1500);
  expect(getSelectedHour().getByText('Thu 20:00')).toBeOnTheScreen();
});
