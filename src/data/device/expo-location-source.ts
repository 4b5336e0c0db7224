import * as Location from 'expo-location';
import { Linking, Platform } from 'react-native';

import type { Position } from '@/domain/geo/position';
import type { LocationSource } from '@/domain/ports/location-source';

import { logError } from './error-log';
import { startExpoLocationWatch } from './expo-location-watch';
import { convertPermissionResponse } from './permission-response';

const WATCH_OPTIONS: Location.LocationOptions = {
  // Balanced accuracy depends on Wi-Fi and cell towers.
  accuracy: Location.Accuracy.High,
  // Android requires both intervals and iOS ignores `timeInterval`, so the domain filters the fixes.
  distanceInterval: 0,
  timeInterval: 2000,
  // Declining Google's dialog would prevent GPS from starting.
  mayShowUserSettingsDialog: false,
};

function convertLocation({ coords, timestamp }: Location.LocationObject): Position {
  // An unknown accuracy is 0 on Android and negative on iOS.
  const accuracyM = coords.accuracy !== null && coords.accuracy > 0 ? coords.accuracy : null;
  return {
    latitude: coords.latitude,
    longitude: coords.longitude,
    accuracyM,
    timestampMs: timestamp,
  };
}

export const expoLocationSource: LocationSource = {
  getPermission: () => Location.getForegroundPermissionsAsync().then(convertPermissionResponse),
  requestPermission: () =>
    Location.requestForegroundPermissionsAsync().then(convertPermissionResponse),
  areServicesEnabled: Location.hasServicesEnabledAsync,

  async openServicesSettings() {
    if (Platform.OS !== 'android') return false;
    try {
      await Linking.sendIntent('android.settings.LOCATION_SOURCE_SETTINGS');
      return true;
    } catch (error) {
      logError('Opening the location services settings failed', error);
      return false;
    }
  },

  async getLastKnownPosition(maxAgeMs) {
    const location = await Location.getLastKnownPositionAsync({ maxAge: maxAgeMs });
    return location ? convertLocation(location) : null;
  },

  watchPosition(onPosition, onError) {
    return startExpoLocationWatch<Location.LocationObject>({
      subscribe: (onEvent, onStreamError) =>
        Location.watchPositionAsync(WATCH_OPTIONS, onEvent, onStreamError),
      onEvent: (location) => onPosition(convertLocation(location)),
      onRejection: onError,
      onStreamError: onError,
    });
  },
};
