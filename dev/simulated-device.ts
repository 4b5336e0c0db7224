import type { AppDependencies } from '@/features/common/dependencies/app-dependencies';

import { createSimulatedCamera } from './simulated-camera';
import { createSimulatedClock } from './simulated-clock';
import { createSimulatedCompassSource } from './simulated-compass-source';
import { createSimulatedHeadingSensor } from './simulated-heading-sensor';
import { createSimulatedLocationSource } from './simulated-location-source';
import { createSimulatedConnectivity } from './simulated-network';
import { createSimulatedPermission } from './simulated-permission';
import type { SimulatorStore } from './simulator-store';
import { version } from '../package.json';

type StorageDependency =
  | 'logError'
  | 'openSiteRepository'
  | 'preferencesRepository'
  | 'bundledDataset'
  | 'loadTerrain'
  | 'datasetClient';

/** The hardware half of `AppDependencies`, for the preview and the tests. */
export function createSimulatedDevice(
  simulatorStore: SimulatorStore,
): Omit<AppDependencies, StorageDependency> {
  const { setState } = simulatorStore;
  const clock = createSimulatedClock(simulatorStore);
  return {
    appVersion: version,
    clock,
    createUuid: () => crypto.randomUUID(),
    connectivity: createSimulatedConnectivity(simulatorStore),
    locationSource: createSimulatedLocationSource(simulatorStore),
    compassSource: createSimulatedCompassSource(simulatorStore),
    HeadingSensor: createSimulatedHeadingSensor(simulatorStore, clock),
    cameraPermission: createSimulatedPermission(simulatorStore, 'cameraPermission'),
    CameraPreview: createSimulatedCamera(simulatorStore),
    TileMap: null,
    haptics: {
      playOnTargetPulse: () =>
        setState((state) => ({ hapticPulseCount: state.hapticPulseCount + 1 })),
    },
    keepAwake: {
      acquireWakeLock() {
        setState({ isWakeLockHeld: true });
        return () => setState({ isWakeLockHeld: false });
      },
    },
    systemAppearance: { setAppearance: (appearanceOverride) => setState({ appearanceOverride }) },
    systemSettings: {
      openAppSettings: async () =>
        setState((state) => ({ settingsOpenCount: state.settingsOpenCount + 1 })),
    },
  };
}
