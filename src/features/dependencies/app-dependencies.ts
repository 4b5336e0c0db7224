import type { ComponentType } from 'react';

import type { CameraPreviewProps } from './camera-preview-props';
import type { HeadingSensorProps } from './heading-sensor-props';
import type { MapRendererProps } from './map-renderer-props';
import type { CompassSource } from '../../domain/compass';
import type { Dataset } from '../../domain/dataset';
import type { DatasetClient } from '../../domain/dataset-update';
import type {
  Clock,
  Connectivity,
  Haptics,
  KeepAwake,
  Permission,
  SystemAppearance,
  SystemSettings,
} from '../../domain/device';
import type { LocationSource } from '../../domain/location';
import type { PreferencesRepository } from '../../domain/preferences';
import type { SiteRepository } from '../../domain/site-repository';

/** Everything that touches the device. An entry point or a test supplies it. */
export interface AppDependencies {
  appVersion: string;
  clock: Clock;
  createUuid: () => string;
  openSiteRepository: () => Promise<SiteRepository>;
  preferencesRepository: PreferencesRepository;
  loadBundledDataset: () => Dataset;
  /** `null` in a build without a dataset URL. */
  datasetClient: DatasetClient | null;
  connectivity: Connectivity;
  locationSource: LocationSource;
  compassSource: CompassSource;
  HeadingSensor: ComponentType<HeadingSensorProps>;
  cameraPermission: Permission;
  CameraPreview: ComponentType<CameraPreviewProps>;
  /** `null` in a build without a map key. */
  TileMap: ComponentType<MapRendererProps> | null;
  haptics: Haptics;
  keepAwake: KeepAwake;
  systemAppearance: SystemAppearance;
  systemSettings: SystemSettings;
}
