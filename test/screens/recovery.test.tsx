import { screen } from '@testing-library/react-native';

import { createFakePhone } from '../support/createFakePhone';
import { FakeMapView } from '../support/FakeMapView';
import { pressButton, renderApp, waitForForecasts } from '../support/renderApp';

let isMapBroken;

function BreakableMapView(props) {
  if (isMapBroken) throw new Error('The map failed to render');
  return <FakeMapView {...props} />;
}

beforeEach(async () => {
  isMapBroken = true;
  // React logs each error that a boundary catches.
  jest.spyOn(console, 'error').mockImplementation(() => {});
  await renderApp({ phone: createFakePhone({ MapView: BreakableMapView }) });
});

afterEach(() => jest.restoreAllMocks());

it('shows the recovery screen after a render error', () => {
  expect(screen.getByRole('heading', { name: 'Something went wrong' })).toBeOnTheScreen();
});

it('returns to a working map', async () => {
  isMapBroken = false;
  await pressButton('Back to the map');
  await waitForForecasts();
  expect(screen.getByTestId('heatmap')).toBeOnTheScreen();
});
