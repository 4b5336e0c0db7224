import type { ComponentType } from 'react';

import type { BundledDataset } from '@/domain/ports/bundled-dataset';
import type { CompassSource } from '@/domain/ports/compass-source';
import type { DatasetClient } from '@/domain/ports/dataset-client';
import type {
  Clock,
  Connectivity,
  Haptics,
  KeepAwake,
  LogError,
  Permission,
  SystemAppearance,
  SystemSettings,
} from '@/domain/ports/device';
import type { LocationSource } from '@/domain/ports/location-source';
import type { PreferencesRepository } from '@/domain/ports/preferences';
import type { SiteRepository } from '@/domain/ports/site-repository';
import type { Terrain } from '@/domain/reception/terrain';
import type { MapRendererProps } from '@/features/map/map-renderer-props';

import type { CameraPreviewProps } from './camera-preview-props';
import type { HeadingSensorProps } from './heading-sensor-props';

/** Storage, network and hardware. An entry point or a test supplies them. */
export interface AppDependencies {
  appVersion: string;
  clock: Clock;
  logError: LogError;
  createUuid: () => string;
  openSiteRepository: () => Promise<SiteRepository>;
  preferencesRepository: PreferencesRepository;
  bundledDataset: BundledDataset;
  loadTerrain: () => Promise<Terrain>;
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
