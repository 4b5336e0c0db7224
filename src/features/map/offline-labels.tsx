import { memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { SharedValue } from 'react-native-reanimated';

import { loadTowns } from './basemap-assets';
import { createCentredStyle } from './centred-style';
import { MapAnchor } from './map-anchor';
import type { MapCamera } from '../../domain/map-camera';
import { LABEL_FONT_SIZE, LABEL_HEIGHT, placeMapLabels } from '../../domain/map-labels';
import type { MapRendererProps } from '../dependencies/map-renderer-props';
import { Text } from '../ui/text';
import { useTheme } from '../ui/theme';

interface OfflineLabelsProps extends Pick<MapRendererProps, 'viewport' | 'markers' | 'userPoint'> {
  liveCamera: SharedValue<MapCamera>;
}

export const OfflineLabels = memo(function OfflineLabels({
  viewport,
  markers,
  userPoint,
  liveCamera,
}: OfflineLabelsProps): ReactNode {
  const { colors } = useTheme();
  const labels = placeMapLabels(loadTowns(), markers, viewport, userPoint);
  return labels.map(({ id, kind, text, point, offset, width }) => (
    <MapAnchor
      key={id}
      testID={`${kind}-label`}
      aria-hidden
      liveCamera={liveCamera}
      point={point}
      size={{ width, height: LABEL_HEIGHT }}
      offsetX={offset.x}
      offsetY={offset.y}
      style={styles.label}
    >
      {kind === 'town' && (
        <View
          style={[
            styles.townDot,
            { backgroundColor: colors.textSecondary },
            { transform: [{ translateX: -offset.x }, { translateY: -offset.y }] },
          ]}
        />
      )}
      <Text
        variant="caption"
        color={kind === 'town' ? 'textSecondary' : 'text'}
        isCentred
        numberOfLines={1}
        allowFontScaling={false}
        style={styles.text}
      >
        {text}
      </Text>
    </MapAnchor>
  ));
});

const styles = StyleSheet.create({
  label: { pointerEvents: 'none' },
  text: { fontSize: LABEL_FONT_SIZE, lineHeight: LABEL_HEIGHT },
  townDot: { ...createCentredStyle({ width: 4, height: 4 }), borderRadius: 2 },
});
