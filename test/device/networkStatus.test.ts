import { addNetworkStateListener, getNetworkStateAsync } from 'expo-network';

import { createNetworkStatus } from '@/device/networkStatus';

jest.mock('expo-network', () => ({
  addNetworkStateListener: jest.fn(),
  getNetworkStateAsync: jest.fn(),
}));

const emitNetworkState = (state) => addNetworkStateListener.mock.lastCall[0](state);

async function startNetworkStatus(initialState) {
  getNetworkStateAsync.mockResolvedValue(initialState);
  const status = createNetworkStatus();
  await Promise.resolve();
  return status;
}

it('is offline when the app starts with no connection', async () => {
  const status = await startNetworkStatus({ isConnected: false });
  expect(status.getValue()).toBe(false);
});

it('is online when only the connectivity probe fails', async () => {
  const status = await startNetworkStatus({ isConnected: true, isInternetReachable: false });
  expect(status.getValue()).toBe(true);
});

it('notifies a subscriber once for each change', async () => {
  const status = await startNetworkStatus({ isConnected: true });
  const values = [];
  status.subscribe(() => values.push(status.getValue()));
  [false, false, true].forEach((isConnected) => emitNetworkState({ isConnected }));
  expect(values).toEqual([false, true]);
});

it('prefers an event to an initial state that arrives later', async () => {
  const pendingStatus = startNetworkStatus({ isConnected: false });
  emitNetworkState({ isConnected: true });
  expect((await pendingStatus).getValue()).toBe(true);
});
