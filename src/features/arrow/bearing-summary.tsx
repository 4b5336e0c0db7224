import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { calculateBearingDeg, type Coordinates } from '@/domain/geo/geodesy';
import type { Origin } from '@/domain/geo/origin';
import { useDeclinationDeg } from '@/features/common/heading/use-declination';
import { formatOffset } from '@/features/common/sites/site-labels';
import { formatDegrees, joinDetails } from '@/features/common/text/format';
import { Text } from '@/features/common/ui/text';

interface BearingSummaryProps {
  origin: Origin;
  destination: Coordinates;
}

/** "3.8 km · 354° N", then the magnetic bearing unless the position error rules out degrees. */
export function BearingSummary({ origin, destination }: BearingSummaryProps): ReactNode {
  const declinationDeg = useDeclinationDeg(origin);
  const bearingDeg = calculateBearingDeg(origin, destination);
  const { distance, bearing, isBearingExact } = formatOffset(origin, destination);
  return (
    <View accessible style={styles.summary}>
      <Text variant="title" isCentred>
        {joinDetails(distance, bearing)}
      </Text>
      {isBearingExact && (
        <Text variant="detail" color="textSecondary">
          {formatDegrees(bearingDeg - declinationDeg)} magnetic
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  summary: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    justifyContent: 'center',
    columnGap: 8,
  },
});
