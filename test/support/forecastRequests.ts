import { act } from '@testing-library/react-native';

import type { FakePhone } from './createFakePhone';
import { LAKE_DISTRICT } from './locations';
import { getMapProps, moveMap, waitForForecasts } from './renderApp';

/** 300 km south of `LAKE_DISTRICT`, in the same zone. At zoom 8 it needs a new grid. */
export const COTSWOLDS = { lat: LAKE_DISTRICT.lat - 2.7, lon: -2 };

export const getOverlay = () => getMapProps().overlays[0];

export function listGridRequests({ weather }: FakePhone) {
  return weather.requests.filter(({ url }) => url.includes('cell_selection=nearest'));
}

export async function moveMapAndWait(...parameters: Parameters<typeof moveMap>) {
  await moveMap(...parameters);
  await waitForForecasts();
}

export async function setOnline(phone: FakePhone, isOnline: boolean) {
  await act(async () => phone.isOnline.setValue(isOnline));
}

export async function setForeground(phone: FakePhone, isForeground: boolean) {
  await act(async () => phone.isForeground.setValue(isForeground));
}
