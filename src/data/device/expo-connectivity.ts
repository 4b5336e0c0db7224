import { addNetworkStateListener, getNetworkStateAsync, type NetworkState } from 'expo-network';
import { AppState } from 'react-native';

import type { Connectivity } from '@/domain/ports/device';

import { logError } from './error-log';

export const expoConnectivity: Connectivity = {
  watchConnectivity(listener) {
    // An event that arrives during a read is newer than the result of that read.
    let isReadPending = false;

    function publishState(networkState: NetworkState): void {
      isReadPending = false;
      // Android reports `isConnected` on a Wi-Fi network that has no route to the internet.
      listener(networkState.isInternetReachable === true);
    }

    function readState(): void {
      isReadPending = true;
      getNetworkStateAsync().then(
        (networkState) => {
          if (isReadPending) publishState(networkState);
        },
        (error) => logError('Reading the network state failed', error),
      );
    }

    // Android emits no event on subscription, and can miss one in the background (expo#47846).
    const networkSubscription = addNetworkStateListener(publishState);
    const appStateSubscription = AppState.addEventListener('change', (appState) => {
      if (appState === 'active') readState();
    });
    readState();

    return () => {
      isReadPending = false;
      networkSubscription.remove();
      appStateSubscription.remove();
    };
  },
};
