import type { ViewStyle } from 'react-native';

import type { MapSize } from './geometry/map-viewport';

/** Puts a view's centre on the map's centre, which is the origin of every screen offset. */
export function createCentredStyle({ width, height }: MapSize): ViewStyle {
  return {
    position: 'absolute',
    left: '50%',
    top: '50%',
    width,
    height,
    marginLeft: -width / 2,
    marginTop: -height / 2,
  };
}
