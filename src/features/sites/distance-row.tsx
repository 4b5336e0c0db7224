import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { formatBearing, formatDistance } from '../../domain/format';
import { calculateBearingDeg, calculateDistanceKm, type Coordinates } from '../../domain/geodesy';
import { Text } from '../ui/text';
import { useIsTextLarge } from '../ui/use-is-text-large';

interface DistanceRowProps {
  origin: Coordinates | null;
  destination: Coordinates;
  children: ReactNode;
}

/** `children` with the distance and bearing beside them, or below them when text is large. */
export function DistanceRow({ origin, destination, children }: DistanceRowProps): ReactNode {
  const styles = useIsTextLarge() ? stackedStyles : inlineStyles;
  return (
    <View style={styles.container}>
      <View style={styles.content}>{children}</View>
      {origin && (
        <View style={styles.measurements}>
          <Text variant="bodyStrong">
            {formatDistance(calculateDistanceKm(origin, destination))}
          </Text>
          <Text variant="detail" color="textSecondary">
            {formatBearing(calculateBearingDeg(origin, destination))}
          </Text>
        </View>
      )}
    </View>
  );
}

const inlineStyles = StyleSheet.create({
  container: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: 12 },
  content: { flex: 1 },
  measurements: { alignItems: 'flex-end' },
});

const stackedStyles = StyleSheet.create({
  container: { flex: 1 },
  content: { paddingBottom: 4 },
  measurements: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'baseline', columnGap: 12 },
});
