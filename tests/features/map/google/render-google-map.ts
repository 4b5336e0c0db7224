import { fireEvent, screen } from 'expo-router/testing-library';
import { UIManager } from 'react-native';

import { LOCALITIES } from '../../../../dev/localities';
import { flushAppUpdates } from '../../../support/render-app';
import { renderMap } from '../render-map';

jest.mock('react-native-maps/src/specs/NativeAirMapsModule', () => ({}));
// react-native-maps checks for its native views on import.
UIManager.hasViewManagerConfig = () => true;
export const { default: MapView, Polyline } = jest.requireActual('react-native-maps');

const { GoogleTileMap } = jest.requireActual('@/features/map/google/google-tile-map');

export const HOBART_REGION = { ...LOCALITIES.Hobart, latitudeDelta: 0.2, longitudeDelta: 0.2 };

export function queryNativeMap() {
  return screen.queryByTestId('google-map', { includeHiddenElements: true });
}

export async function emitMapEvent(eventName, nativeEvent = {}) {
  fireEvent(queryNativeMap(), eventName, { nativeEvent });
  await flushAppUpdates();
}

export function renderLoadingMap(options = {}) {
  return renderMap({ dependencies: { TileMap: GoogleTileMap }, ...options });
}

export async function renderReadyMap(options = {}) {
  const app = await renderLoadingMap(options);
  await emitMapEvent('mapReady');
  return app;
}
