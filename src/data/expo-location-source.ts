import * as Location from 'expo-location';
import { Linking, Platform } from 'react-native';

import { startExpoLocationWatch } from './expo-location-watch';
import { convertPermissionResponse } from './permission-response';
import { type LocationSource, MAX_POSITION_AGE_MS, type Position } from '../domain/location';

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
  async getPermission() {
    return convertPermissionResponse(await Location.getForegroundPermissionsAsync());
  },

  async requestPermission() {
    return convertPermissionResponse(await Location.requestForegroundPermissionsAsync());
  },

  areServicesEnabled() {
    return Location.hasServicesEnabledAsync();
  },

  async openServicesSettings() {
    if (Platform.OS !== 'android') return false;
    try {
      await Linking.sendIntent('android.settings.LOCATION_SOURCE_SETTINGS');
      return true;
    } catch {
      return false;
    }
  },

  async getLastKnownPosition(maxAgeMs) {
    const location = await Location.getLastKnownPositionAsync({ maxAge: maxAgeMs });
    return location ? convertLocation(location) : null;
  },

  watchPosition(onPosition, onError) {
    let firstTimestampMs: number | undefined;
    return startExpoLocationWatch<Location.LocationObject>({
      subscribe: (onEvent, onStreamError) =>
        Location.watchPositionAsync(WATCH_OPTIONS, onEvent, onStreamError),
      onEvent(location) {
        // A watch can begin with a cached fix of any age. Later fixes are live, and are not
        // compared with the system clock, which may be wrong.
        firstTimestampMs ??= location.timestamp;
        const isStale =
          location.timestamp === firstTimestampMs &&
          Date.now() - location.timestamp > MAX_POSITION_AGE_MS;
        if (!isStale) onPosition(convertLocation(location));
      },
      onRejection: onError,
      onStreamError: onError,
    });
  },
};
