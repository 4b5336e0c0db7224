import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import type { SharedValue } from 'react-native-reanimated';

import { MapAnchor } from './map-anchor';
import { MarkerGraphic, UserDot } from './marker-graphics';
import { describeMarker, USER_DOT_LABEL } from './marker-labels';
import type { MapCamera } from '../../domain/map-camera';
import { getMarkerOffsetY, getMarkerPriority, USER_DOT_SIZE } from '../../domain/map-markers';
import type { MapRendererProps } from '../dependencies/map-renderer-props';
import { TOUCH_TARGET } from '../ui/theme';
import { Touchable } from '../ui/touchable';

interface OfflineMarkersProps extends Pick<
  MapRendererProps,
  'markers' | 'userPoint' | 'onMarkerPress'
> {
  liveCamera: SharedValue<MapCamera>;
}

export function OfflineMarkers({
  markers,
  userPoint,
  liveCamera,
  onMarkerPress,
}: OfflineMarkersProps): ReactNode {
  return (
    <>
      {markers.map((marker) => (
        <MapAnchor
          key={marker.id}
          liveCamera={liveCamera}
          point={marker.point}
          size={{ width: TOUCH_TARGET, height: TOUCH_TARGET }}
          offsetX={marker.offsetX}
          offsetY={getMarkerOffsetY(marker)}
          style={{ zIndex: getMarkerPriority(marker) }}
        >
          <Touchable
            testID="map-marker"
            label={describeMarker(marker)}
            aria-selected={marker.kind === 'site' && marker.isSelected}
            onPress={() => onMarkerPress(marker)}
            style={styles.target}
          >
            <MarkerGraphic marker={marker} />
          </Touchable>
        </MapAnchor>
      ))}
      {userPoint && (
        <MapAnchor
          accessible
          role="img"
          aria-label={USER_DOT_LABEL}
          liveCamera={liveCamera}
          point={userPoint}
          size={{ width: USER_DOT_SIZE, height: USER_DOT_SIZE }}
          style={styles.userDot}
        >
          <UserDot />
        </MapAnchor>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  target: { alignItems: 'center' },
  userDot: { zIndex: 1, pointerEvents: 'none' },
});
