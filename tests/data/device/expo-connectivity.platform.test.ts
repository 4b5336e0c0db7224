import { addNetworkStateListener, getNetworkStateAsync } from 'expo-network';

import { expoConnectivity } from '@/data/device/expo-connectivity';

import { mockAppState } from '../../support/app-lifecycle';

jest.mock('expo-network', () => ({
  addNetworkStateListener: jest.fn(() => ({ remove: jest.fn() })),
  getNetworkStateAsync: jest.fn(),
}));

function startWatch(initialState) {
  const listener = jest.fn();
  const setAppState = mockAppState();
  getNetworkStateAsync.mockResolvedValue(initialState);
  const unsubscribe = expoConnectivity.watchConnectivity(listener);
  return {
    listener,
    unsubscribe,
    setAppState,
    emitState: addNetworkStateListener.mock.lastCall[0],
  };
}

test('Wi-Fi with no route to the internet is offline', async () => {
  const { listener } = startWatch({ isConnected: true, isInternetReachable: false });
  await getNetworkStateAsync();
  expect(listener.mock.calls).toEqual([[false]]);
});

test('a late initial read does not overwrite a newer event', async () => {
  const { listener, emitState } = startWatch({ isInternetReachable: false });
  emitState({ isInternetReachable: true });
  await getNetworkStateAsync();
  expect(listener.mock.calls).toEqual([[true]]);
});

test('the state is read again on return to the foreground (expo#47846)', async () => {
  const { listener, setAppState } = startWatch({ isInternetReachable: false });
  await setAppState('background');
  getNetworkStateAsync.mockResolvedValue({ isInternetReachable: true });
  await setAppState('active');
  expect(listener.mock.calls).toEqual([[false], [true]]);
});

test('nothing is reported after unsubscribing', async () => {
  const { listener, unsubscribe } = startWatch({ isInternetReachable: true });
  unsubscribe();
  await getNetworkStateAsync();
  expect(listener).not.toHaveBeenCalled();
});
