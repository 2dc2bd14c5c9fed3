import { pressButton, renderApp } from '../../support/renderApp';
import { createSpot } from '../../support/savedSpots';
import { getSheet } from '../../support/spotSheet';

import { createPhoneWithSpots } from './helpers';

it('shows a saved spot’s stored zone in its sheet while the response is pending', async () => {
  const spot = createSpot('Galicia', { lat: 43.2, lon: -8.5 });
  const phone = createPhoneWithSpots([spot]);
  phone.weather.mode = 'timeout';
  await renderApp({ phone, center: spot });
  await pressButton('Saved spot Galicia');
  expect(getSheet().getByText(/Europe\/Madrid · UTC\+2/)).toBeOnTheScreen();
});
