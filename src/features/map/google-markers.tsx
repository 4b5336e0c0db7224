import { useEffect, useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { Marker, type MapMarkerProps } from 'react-native-maps';

import { getPinColor, getPinType, MarkerGraphic, UserDot } from './marker-graphics';
import { describeMarker, USER_DOT_LABEL } from './marker-labels';
import { calculateWorldPoint } from '../../domain/map-camera';
import type { MapMarker } from '../../domain/map-clusters';
import { getMarkerPriority } from '../../domain/map-markers';
import { unprojectPoint, type WorldPoint } from '../../domain/map-projection';
import { useTheme } from '../ui/theme';

/** Long enough for a marker's view to be laid out and drawn. */
const VIEW_TRACKING_DURATION_MS = 500;
const CENTRE_ANCHOR = { x: 0.5, y: 0.5 };
const BOTTOM_ANCHOR = { x: 0.5, y: 1 };

/** The SDK rasterises a tracked view continually, so tracking stops after the first drawing. */
function ViewMarker({ children, ...props }: MapMarkerProps): ReactNode {
  const [isTracking, setIsTracking] = useState(true);
  useEffect(() => {
    const timer = setTimeout(() => setIsTracking(false), VIEW_TRACKING_DURATION_MS);
    return () => clearTimeout(timer);
  }, []);
  return (
    <Marker tracksViewChanges={isTracking} {...props}>
      <View collapsable={false}>{children}</View>
    </Marker>
  );
}

interface GoogleMarkerProps {
  marker: MapMarker;
  zoom: number;
  onPress: (marker: MapMarker) => void;
}

export function GoogleMarker({ marker, zoom, onPress }: GoogleMarkerProps): ReactNode {
  const { colors, colorScheme } = useTheme();
  const priority = getMarkerPriority(marker);
  const point = calculateWorldPoint({ ...marker.point, zoom }, { x: marker.offsetX, y: 0 });
  const props: MapMarkerProps = {
    identifier: marker.id,
    coordinate: unprojectPoint(point),
    zIndex: priority,
    accessibilityRole: 'button',
    accessibilityLabel: describeMarker(marker),
    onPress: () => onPress(marker),
  };
  if (marker.kind === 'site' && priority === 0) {
    const pinColor = colors[getPinColor(getPinType(marker.site))];
    return <Marker pinColor={pinColor} tracksViewChanges={false} {...props} />;
  }
  return (
    <ViewMarker
      // An untracked view is never redrawn, so a change of appearance needs a new marker.
      key={`${colorScheme} ${priority}`}
      anchor={marker.kind === 'site' ? BOTTOM_ANCHOR : CENTRE_ANCHOR}
      {...props}
    >
      <MarkerGraphic marker={marker} />
    </ViewMarker>
  );
}

/** Replaces `showsUserLocation`, which would let Google's SDK read the phone's location. */
export function GoogleUserMarker({ point }: { point: WorldPoint }): ReactNode {
  const { colorScheme } = useTheme();
  return (
    <ViewMarker
      key={colorScheme}
      coordinate={unprojectPoint(point)}
      anchor={CENTRE_ANCHOR}
      zIndex={-1}
      accessibilityLabel={USER_DOT_LABEL}
    >
      <UserDot />
    </ViewMarker>
  );
}
