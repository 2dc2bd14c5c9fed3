// Behaviour of native views that neither Jest nor the browser shows, pinned by the props that cause it.
import { screen } from '@testing-library/react-native';
import { StyleSheet } from 'react-native';

import { createFakePhone } from '../support/createFakePhone';
import { pressButton, renderApp } from '../support/renderApp';
import { getSheet, renderSheet } from '../support/spotSheet';

it('gives the AM or PM of a time no line height, which Android would apply to the digits', async () => {
  const getLocalePreferences = () => ({ uses24HourClock: false, usesMiles: false });
  await renderSheet({ phone: createFakePhone({ getLocalePreferences }) });
  const [period] = getSheet().getAllByText('AM');
  expect(StyleSheet.flatten(period.props.style).lineHeight).toBeUndefined();
});

it('hides the map behind another screen without re-parenting it', async () => {
  await renderApp();
  await pressButton('About');
  const hiddenMapParents = screen.UNSAFE_root.findAll(
    (node) =>
      node.type === 'View' &&
      node.props['aria-hidden'] &&
      node.findAllByProps({ testID: 'map-view' }).length > 0,
  );
  expect(hiddenMapParents.at(-1).props.collapsable).toBe(false);
});

describe('the dialog that saves a pin', () => {
  it('is modal for VoiceOver', async () => {
    await renderSheet();
    await pressButton('Save spot');
    expect(screen.getByLabelText('Name this spot')).toHaveProp('accessibilityViewIsModal', true);
  });

  it('hides the map’s buttons from screen readers', async () => {
    await renderSheet();
    await pressButton('Save spot');
    expect(screen.queryByRole('button', { name: 'Countries' })).toBeNull();
  });

  it('shows them again when it closes', async () => {
    await renderSheet();
    await pressButton('Save spot');
    await pressButton('Cancel');
    expect(screen.getByRole('button', { name: 'Countries' })).toBeOnTheScreen();
  });
});
