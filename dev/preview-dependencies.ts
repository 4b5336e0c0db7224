import { Asset } from 'expo-asset';

import { bundledDataset } from '@/data/assets/bundled-dataset';
import { createHttpDatasetClient } from '@/data/dataset/http-dataset-client';
import { logError } from '@/data/device/error-log';
import { asyncStoragePreferencesRepository } from '@/data/device/preferences-repository';
import { openDeviceSiteRepository } from '@/data/sqlite/device-site-repository';
import type { SiteRepository } from '@/domain/ports/site-repository';
import { parseTerrain, type Terrain } from '@/domain/reception/terrain';
import type { AppDependencies } from '@/features/common/dependencies/app-dependencies';

import type { PreviewOptions } from './preview-options';
import { createSimulatedDevice } from './simulated-device';
import { simulateNetworkLoss } from './simulated-network';
import type { SimulatorStore } from './simulator-store';
import { stubBundledDataset } from './stub-bundled-dataset';

/** Served by `npm run dev:data`. */
const DEFAULT_DATASET_URL = 'http://127.0.0.1:8083/dataset.json';

function openBrokenRepository(): Promise<never> {
  return Promise.reject(new Error('The isDatabaseBroken preview option is set'));
}

async function openObservedRepository(): Promise<SiteRepository> {
  const repository = await openDeviceSiteRepository();
  return {
    ...repository,
    replaceOfficialDataset(dataset, favouriteData) {
      window.cooeeDatasetWrite = repository.replaceOfficialDataset(dataset, favouriteData);
      return window.cooeeDatasetWrite;
    },
  };
}

/** expo-file-system, which reads the asset on a phone, is a stub in a browser. */
async function fetchTerrain({ terrainFault }: PreviewOptions): Promise<Terrain> {
  if (terrainFault === 'error') throw new Error('The terrainFault preview option is "error"');
  if (terrainFault === 'stall') return new Promise(() => {});
  const response = await fetch(Asset.fromModule(require('../assets/data/terrain.zip')).uri);
  return parseTerrain(new Uint8Array(await response.arrayBuffer()));
}

/** Simulated hardware with the production storage and HTTP client. */
export function createPreviewDependencies(
  simulatorStore: SimulatorStore,
  options: PreviewOptions,
): AppDependencies {
  const { bundledDatasetJson } = options;
  const datasetClient = createHttpDatasetClient({ url: options.datasetUrl ?? DEFAULT_DATASET_URL });
  return {
    ...createSimulatedDevice(simulatorStore),
    logError,
    openSiteRepository: options.isDatabaseBroken ? openBrokenRepository : openObservedRepository,
    preferencesRepository: asyncStoragePreferencesRepository,
    bundledDataset: bundledDatasetJson
      ? stubBundledDataset(JSON.parse(bundledDatasetJson))
      : bundledDataset,
    loadTerrain: () => fetchTerrain(options),
    datasetClient: simulateNetworkLoss(simulatorStore, datasetClient),
  };
}
