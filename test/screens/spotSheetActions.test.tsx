import { fireEvent, screen } from '@testing-library/react-native';

import { createFakePhone } from '../support/createFakePhone';
import { LAKE_DISTRICT } from '../support/locations';
import { getHeader, getSlider } from '../support/mapScreen';
import { advanceTime, getMapProps, pressBackButton, pressButton } from '../support/renderApp';
import { getSelectedHour, getSheet, openEventDetails, renderSheet } from '../support/spotSheet';

const rejectRequest = () => Promise.reject(new Error('No activity found'));

async function saveSpot(name: string) {
  await pressButton('Save spot');
  fireEvent.changeText(screen.getByLabelText('Name'), name);
  await pressButton('Save');
  await advanceTime(100);
}

describe('setting the slider', () => {
  it('selects the hour nearest the next sunrise', async () => {
    await renderSheet();
    await pressButton('Set slider to sunrise');
    expect(getSelectedHour().getByText('Tue 08:00')).toBeOnTheScreen();
    expect(getHeader().getByText('08:00')).toBeOnTheScreen();
  });

  it('selects the hour nearest any other event', async () => {
    await renderSheet();
    await openEventDetails('Wednesday 13 Oct', /^Sunset/);
    await pressButton('Set slider to this sunset');
    expect(getSelectedHour().getByText('Wed 18:00')).toBeOnTheScreen();
    expect(getSelectedHour().getByText('Low confidence')).toBeOnTheScreen();
  });
});

describe('the open sheet', () => {
  it('pads the map by its height', async () => {
    await renderSheet();
    expect(getMapProps().padding.bottom).toBe(380);
  });

  it('gives way to the slider when closed', async () => {
    await renderSheet();
    await pressButton('Close spot');
    expect(screen.queryByTestId('spot-sheet')).toBeNull();
    expect(getSlider()).toBeOnTheScreen();
  });

  it('closes with the back button', async () => {
    const phone = await renderSheet();
    await pressBackButton(phone);
    expect(screen.queryByTestId('spot-sheet')).toBeNull();
  });

  it('stays open when the back button closes the name dialog', async () => {
    const phone = await renderSheet();
    await pressButton('Save spot');
    await pressBackButton(phone);
    expect(screen.queryByLabelText('Name')).toBeNull();
    expect(screen.getByTestId('spot-sheet')).toBeOnTheScreen();
  });

  it('leaves the back button to a screen that covers the map', async () => {
    const phone = await renderSheet();
    await pressButton('Saved spots');
    expect(await pressBackButton(phone)).toBe(false);
  });
});

describe('a saved spot', () => {
  it('shows its name above its coordinates', async () => {
    await renderSheet();
    await saveSpot('Ridge');
    expect(getSheet().getByRole('heading', { name: 'Ridge' })).toBeOnTheScreen();
    expect(getSheet().getByText('54.450° N, 3.050° W')).toBeOnTheScreen();
  });

  it('leads to the saved list instead of saving again', async () => {
    await renderSheet();
    await saveSpot('Ridge');
    expect(getSheet().queryByRole('button', { name: 'Save spot' })).toBeNull();
    await pressButton('Saved. Open saved spots');
    expect(screen.getByRole('heading', { name: 'Saved spots' })).toBeOnTheScreen();
  });
});

describe('other apps', () => {
  it('receive the spot as text with its local times', async () => {
    const phone = await renderSheet();
    await pressButton('Share');
    expect(phone.dependencies.shareText).toHaveBeenCalledWith(
      expect.stringMatching(/^54\.450° N, 3\.050° W\n.*Europe\/London.*Sunrise 07:34/s),
    );
  });

  it('receive the coordinates and the name for a map', async () => {
    const phone = await renderSheet();
    await saveSpot('Ridge');
    await pressButton('Open in Maps');
    expect(phone.dependencies.openMapsApp).toHaveBeenCalledWith(LAKE_DISTRICT, 'Ridge');
  });

  it.each([
    ['Share', 'Couldn’t share this spot'],
    ['Open in Maps', 'Couldn’t open a maps app'],
  ])('cause a toast when "%s" fails', async (button, message) => {
    const phone = createFakePhone({ shareText: rejectRequest, openMapsApp: rejectRequest });
    await renderSheet({ phone });
    await pressButton(button);
    expect(screen.getByText(message)).toBeOnTheScreen();
  });
});
