import { addNetworkStateListener, getNetworkStateAsync, type NetworkState } from 'expo-network';

import type { Connectivity } from '../domain/device';

/** Android reports `isConnected` on a Wi-Fi network that has no route to the internet. */
function isOnline(networkState: NetworkState): boolean {
  return networkState.isInternetReachable === true;
}

export const expoConnectivity: Connectivity = {
  watchConnectivity(listener) {
    // Android emits no event on subscription. An event that precedes the initial read is newer.
    let needsInitialState = true;
    const subscription = addNetworkStateListener((networkState) => {
      needsInitialState = false;
      listener(isOnline(networkState));
    });
    getNetworkStateAsync().then((networkState) => {
      if (needsInitialState) listener(isOnline(networkState));
    }, console.warn);
    return () => {
      needsInitialState = false;
      subscription.remove();
    };
  },
};
