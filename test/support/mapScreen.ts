import { act, fireEvent, screen, within } from '@testing-library/react-native';
import { State } from 'react-native-gesture-handler';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

import { SCREEN_FRAME } from './createFakePhone';
import { getOverlay } from './forecastRequests';
import { advanceTime } from './renderApp';

const TRACK_START_X = 16;
/** The screen less the panel's margin, its border and the track's inset, on both sides. */
const TRACK_WIDTH = SCREEN_FRAME.width - 2 * (8 + 1 + TRACK_START_X);

export const getHeader = () => within(screen.getByTestId('map-header'));
export const getSlider = () => screen.getByRole('adjustable', { name: 'Forecast time' });
export const getHeatmapUri = () => getOverlay()?.imageUri;
export const listBestPlaceMarkers = () =>
  screen.queryAllByRole('button', { name: /^Best in view/ });

/** Drags the slider's thumb through each of `hourIndexes`, then releases it. */
export async function dragSliderThrough(...hourIndexes: number[]) {
  const positions = hourIndexes.map((index) => ({ x: TRACK_START_X + (index / 71) * TRACK_WIDTH }));
  await act(async () =>
    fireGestureHandler(getByGestureTestId('time-slider-pan'), [
      { state: State.BEGAN, ...positions[0] },
      { state: State.ACTIVE, ...positions[0] },
      ...positions,
      { state: State.END, ...positions.at(-1) },
    ]),
  );
  await advanceTime(100);
}

export async function selectLayer(name: 'Fog' | 'High cloud' | 'Both') {
  await act(async () => fireEvent.press(screen.getByRole('radio', { name })));
}
