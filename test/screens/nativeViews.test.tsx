// Behaviour of native views that neither Jest nor the browser shows, pinned by the props that cause it.
import { StyleSheet } from 'react-native';

import { createFakePhone } from '../support/createFakePhone';
import { getSheet, renderSheet } from '../support/spotSheet';

it('gives the AM or PM of a time no line height, which Android would apply to the digits', async () => {
  const getLocalePreferences = () => ({ uses24HourClock: false, usesMiles: false });
  await renderSheet({ phone: createFakePhone({ getLocalePreferences }) });
  const [period] = getSheet().getAllByText('AM');
  expect(StyleSheet.flatten(period.props.style).lineHeight).toBeUndefined();
});
