import '@expo/metro-runtime';
import { registerRootComponent } from 'expo';
import Constants from 'expo-constants';
import { randomUUID } from 'expo-crypto';
import * as SplashScreen from 'expo-splash-screen';
import type { ReactNode } from 'react';
import { Platform } from 'react-native';

import { bundledDataset } from '@/data/assets/bundled-dataset';
import { loadBundledTerrain } from '@/data/assets/bundled-terrain';
import { createConfiguredDatasetClient } from '@/data/dataset/http-dataset-client';
import {
  deviceAppearance,
  deviceSettings,
  expoHaptics,
  expoKeepAwake,
  systemClock,
} from '@/data/device/device-services';
import { logError } from '@/data/device/error-log';
import { expoCameraPermission } from '@/data/device/expo-camera-permission';
import { createExpoCompassSource } from '@/data/device/expo-compass-source';
import { expoConnectivity } from '@/data/device/expo-connectivity';
import { expoLocationSource } from '@/data/device/expo-location-source';
import { asyncStoragePreferencesRepository } from '@/data/device/preferences-repository';
import { openDeviceSiteRepository } from '@/data/sqlite/device-site-repository';
import type { AppDependencies } from '@/features/common/dependencies/app-dependencies';
import { DeviceHeadingSensor } from '@/features/common/heading/device-heading-sensor';
import { DeviceCameraPreview } from '@/features/explore/device-camera-preview';
import { GoogleTileMap } from '@/features/map/google/google-tile-map';
import { AppRoot } from '@/features/navigation/app-root';

const hasGoogleMapsKey = Constants.expoConfig?.extra?.hasGoogleMapsKey[Platform.OS] === true;

const dependencies: AppDependencies = {
  appVersion: Constants.expoConfig?.version ?? '',
  clock: systemClock,
  logError,
  createUuid: randomUUID,
  openSiteRepository: openDeviceSiteRepository,
  preferencesRepository: asyncStoragePreferencesRepository,
  bundledDataset,
  loadTerrain: loadBundledTerrain,
  datasetClient: createConfiguredDatasetClient(process.env.EXPO_PUBLIC_DATASET_URL),
  connectivity: expoConnectivity,
  locationSource: expoLocationSource,
  compassSource: createExpoCompassSource(),
  HeadingSensor: DeviceHeadingSensor,
  cameraPermission: expoCameraPermission,
  CameraPreview: DeviceCameraPreview,
  TileMap: hasGoogleMapsKey ? GoogleTileMap : null,
  haptics: expoHaptics,
  keepAwake: expoKeepAwake,
  systemAppearance: deviceAppearance,
  systemSettings: deviceSettings,
};

function App(): ReactNode {
  return <AppRoot dependencies={dependencies} />;
}

// `registerRootComponent` bypasses expo-router's splash handling. `StartupGuard` hides the splash.
void SplashScreen.preventAutoHideAsync();
registerRootComponent(App);
