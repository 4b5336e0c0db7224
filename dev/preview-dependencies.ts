import type { PreviewOptions } from './preview-options';
import { createSimulatedDevice } from './simulated-device';
import { simulateNetworkLoss } from './simulated-network';
import type { SimulatorStore } from './simulator-store';
import { loadBundledDataset } from '../src/data/bundled-dataset';
import { systemClock } from '../src/data/device-services';
import { openDeviceSiteRepository } from '../src/data/device-site-repository';
import { createHttpDatasetClient } from '../src/data/http-dataset-client';
import { asyncStoragePreferencesRepository } from '../src/data/preferences-repository';
import type { AppDependencies } from '../src/features/dependencies/app-dependencies';

/** Served by `npm run dev:data`. */
const DEFAULT_DATASET_URL = 'http://127.0.0.1:8083/dataset.json';

function openBrokenRepository(): Promise<never> {
  return Promise.reject(new Error('The isDatabaseBroken preview option is set'));
}

/** Simulated hardware with the production storage and HTTP client. */
export function createPreviewDependencies(
  simulatorStore: SimulatorStore,
  options: PreviewOptions,
): AppDependencies {
  const datasetClient = createHttpDatasetClient({ url: options.datasetUrl ?? DEFAULT_DATASET_URL });
  return {
    ...createSimulatedDevice(simulatorStore, systemClock),
    openSiteRepository: options.isDatabaseBroken ? openBrokenRepository : openDeviceSiteRepository,
    preferencesRepository: asyncStoragePreferencesRepository,
    loadBundledDataset,
    datasetClient: simulateNetworkLoss(simulatorStore, datasetClient),
  };
}
