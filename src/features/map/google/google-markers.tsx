import { useEffect, useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { Marker, type MapMarkerProps } from 'react-native-maps';

import { useTheme } from '@/features/common/ui/theme';

import { calculateWorldPoint } from '../geometry/map-camera';
import { unprojectPoint } from '../geometry/map-projection';
import { LabelText } from '../labels/label-text';
import type { MapLabel } from '../labels/map-labels';
import { getMarkerPriority, isPin, isPressable, type MapMarker } from '../markers/map-markers';
import { describeMarker } from '../markers/marker-descriptions';
import { getPinType, PIN_COLORS, renderMarkerGraphic } from '../markers/marker-graphics';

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
  onPress: () => void;
}

export function GoogleMarker({ marker, zoom, onPress }: GoogleMarkerProps): ReactNode {
  const { colors, colorScheme } = useTheme();
  const priority = getMarkerPriority(marker);
  const point = calculateWorldPoint({ ...marker.point, zoom }, { x: marker.offsetX, y: 0 });
  const props: MapMarkerProps = {
    coordinate: unprojectPoint(point),
    zIndex: priority,
    tappable: isPressable(marker),
    accessibilityLabel: describeMarker(marker),
    onPress,
  };
  if (marker.kind === 'site' && priority === 0) {
    const pinColor = colors[PIN_COLORS[getPinType(marker)]];
    return <Marker pinColor={pinColor} tracksViewChanges={false} {...props} />;
  }
  return (
    <ViewMarker
      // An untracked view is never redrawn, so a change of appearance needs a new marker.
      key={`${colorScheme} ${priority} ${marker.kind === 'site' && marker.type}`}
      anchor={isPin(marker) ? BOTTOM_ANCHOR : CENTRE_ANCHOR}
      {...props}
    >
      {renderMarkerGraphic(marker)}
    </ViewMarker>
  );
}

/** The view is centred on the label's point, so the text keeps its offset during a pinch. */
export function GoogleLabel({
  label,
  onPress,
}: {
  label: MapLabel;
  onPress: () => void;
}): ReactNode {
  const { colorScheme } = useTheme();
  const { kind, text, point, offset, width, height } = label;
  const padding = {
    paddingLeft: Math.max(0, 2 * offset.x),
    paddingRight: Math.max(0, -2 * offset.x),
    paddingTop: Math.max(0, 2 * offset.y),
    paddingBottom: Math.max(0, -2 * offset.y),
  };
  return (
    <ViewMarker
      key={`${colorScheme} ${kind} ${text} ${offset.x} ${offset.y}`}
      coordinate={unprojectPoint(point)}
      anchor={CENTRE_ANCHOR}
      zIndex={-1}
      tappable={false}
      onPress={onPress}
    >
      <View style={padding}>
        <View style={{ width, height }}>
          <LabelText kind={kind} text={text} />
        </View>
      </View>
    </ViewMarker>
  );
}
