import { DatasetUpdateError } from '@/domain/dataset/dataset-update';
import type { DatasetClient } from '@/domain/ports/dataset-client';
import type { Connectivity } from '@/domain/ports/device';

import type { SimulatorStore } from './simulator-store';

export function createSimulatedConnectivity(simulatorStore: SimulatorStore): Connectivity {
  return {
    watchConnectivity(listener) {
      listener(simulatorStore.getState().isOnline);
      return simulatorStore.subscribe((state, previousState) => {
        if (state.isOnline !== previousState.isOnline) listener(state.isOnline);
      });
    },
  };
}

/** Makes `datasetClient` fail while the simulated phone is offline. */
export function simulateNetworkLoss(
  simulatorStore: SimulatorStore,
  datasetClient: DatasetClient,
): DatasetClient {
  return {
    async downloadDataset(onProgress) {
      if (!simulatorStore.getState().isOnline) {
        throw new DatasetUpdateError('network', 'The simulator has isOnline set to false');
      }
      return datasetClient.downloadDataset(onProgress);
    },
  };
}
