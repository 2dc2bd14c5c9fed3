import * as Location from 'expo-location';

import { createLocationProvider } from '@/device/location';

jest.mock('expo-location', () => ({
  Accuracy: { Balanced: 3 },
  getForegroundPermissionsAsync: jest.fn(),
  requestForegroundPermissionsAsync: jest.fn(),
  hasServicesEnabledAsync: jest.fn(),
  getLastKnownPositionAsync: jest.fn(),
  getCurrentPositionAsync: jest.fn(),
}));

const createPosition = (latitude, longitude) => ({ coords: { latitude, longitude } });

beforeEach(() => {
  jest.useFakeTimers();
  Location.hasServicesEnabledAsync.mockResolvedValue(true);
  Location.getLastKnownPositionAsync.mockResolvedValue(null);
  Location.getCurrentPositionAsync.mockResolvedValue(createPosition(46.5, 11.7));
});

describe('the permission', () => {
  it.each([
    ['granted', { status: 'granted', granted: true, canAskAgain: true }],
    ['undetermined', { status: 'undetermined', granted: false, canAskAgain: true }],
    ['undetermined', { status: 'denied', granted: false, canAskAgain: true }],
    ['denied', { status: 'denied', granted: false, canAskAgain: false }],
  ])('is %s for %j', async (expectedPermission, response) => {
    Location.getForegroundPermissionsAsync.mockResolvedValue(response);
    expect(await createLocationProvider().getPermission()).toBe(expectedPermission);
  });

  it('stays denied after a refusal, although the system would ask again', async () => {
    const refusal = { status: 'denied', granted: false, canAskAgain: true };
    Location.requestForegroundPermissionsAsync.mockResolvedValue(refusal);
    Location.getForegroundPermissionsAsync.mockResolvedValue(refusal);
    const provider = createLocationProvider();
    expect(await provider.requestPermission()).toBe('denied');
    expect(await provider.getPermission()).toBe('denied');
  });
});

describe('the position', () => {
  const getPosition = () => createLocationProvider().getPosition();

  it('is the last known one when there is one', async () => {
    Location.getLastKnownPositionAsync.mockResolvedValue(createPosition(54.4, -3));
    expect(await getPosition()).toEqual({ status: 'found', coordinates: { lat: 54.4, lon: -3 } });
  });

  it('is measured when none is known', async () => {
    expect(await getPosition()).toEqual({ status: 'found', coordinates: { lat: 46.5, lon: 11.7 } });
  });

  it('reports disabled location services', async () => {
    Location.hasServicesEnabledAsync.mockResolvedValue(false);
    expect(await getPosition()).toEqual({ status: 'servicesDisabled' });
  });

  it('is unavailable when the measurement fails', async () => {
    Location.getCurrentPositionAsync.mockRejectedValue(new Error('Location unavailable'));
    expect(await getPosition()).toEqual({ status: 'unavailable' });
  });

  it('is unavailable after a 10 s timeout', async () => {
    Location.getCurrentPositionAsync.mockReturnValue(new Promise(() => {}));
    const position = getPosition();
    await jest.advanceTimersByTimeAsync(10_000);
    expect(await position).toEqual({ status: 'unavailable' });
  });
});
