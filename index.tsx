import '@expo/metro-runtime';
import { registerRootComponent } from 'expo';
import Constants from 'expo-constants';
import { randomUUID } from 'expo-crypto';
import * as SplashScreen from 'expo-splash-screen';
import type { ReactNode } from 'react';
import { Platform } from 'react-native';

import { loadBundledDataset } from './src/data/bundled-dataset';
import {
  deviceAppearance,
  deviceSettings,
  expoHaptics,
  expoKeepAwake,
  systemClock,
} from './src/data/device-services';
import { openDeviceSiteRepository } from './src/data/device-site-repository';
import { expoCameraPermission } from './src/data/expo-camera-permission';
import { createExpoCompassSource } from './src/data/expo-compass-source';
import { expoConnectivity } from './src/data/expo-connectivity';
import { expoLocationSource } from './src/data/expo-location-source';
import { createConfiguredDatasetClient } from './src/data/http-dataset-client';
import { asyncStoragePreferencesRepository } from './src/data/preferences-repository';
import type { AppDependencies } from './src/features/dependencies/app-dependencies';
import { DeviceCameraPreview } from './src/features/explore/device-camera-preview';
import { DeviceHeadingSensor } from './src/features/heading/device-heading-sensor';
import { GoogleTileMap } from './src/features/map/google-tile-map';
import { AppRoot } from './src/features/navigation/app-root';

const hasGoogleMapsKey = Constants.expoConfig?.extra?.hasGoogleMapsKey[Platform.OS] === true;

const dependencies: AppDependencies = {
  appVersion: Constants.expoConfig?.version ?? '',
  clock: systemClock,
  createUuid: randomUUID,
  openSiteRepository: openDeviceSiteRepository,
  preferencesRepository: asyncStoragePreferencesRepository,
  loadBundledDataset,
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
