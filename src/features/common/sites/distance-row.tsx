import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Coordinates } from '@/domain/geo/geodesy';
import { Text } from '@/features/common/ui/text';
import { useIsTextLarge } from '@/features/common/ui/use-is-text-large';

import { formatOffset } from './site-labels';

interface DistanceRowProps {
  origin: Coordinates | null;
  destination: Coordinates;
  children: ReactNode;
}

/** `children` with the distance and bearing beside them, or below them when text is large. */
export function DistanceRow({ origin, destination, children }: DistanceRowProps): ReactNode {
  const styles = useIsTextLarge() ? stackedStyles : inlineStyles;
  const offset = origin && formatOffset(origin, destination);
  return (
    <View style={styles.container}>
      <View style={styles.content}>{children}</View>
      {offset && (
        <View style={styles.measurements}>
          <Text variant="bodyStrong">{offset.distance}</Text>
          <Text variant="detail" color="textSecondary">
            {offset.bearing}
          </Text>
        </View>
      )}
    </View>
  );
}

const inlineStyles = StyleSheet.create({
  container: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: 8 },
  content: { flex: 1 },
  measurements: { alignItems: 'flex-end' },
});

const stackedStyles = StyleSheet.create({
  container: { flex: 1 },
  content: { paddingBottom: 4 },
  measurements: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'baseline', columnGap: 12 },
});
