import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { formatBearing, formatDegrees, formatDistance } from '../../domain/format';
import { calculateBearingDeg, calculateDistanceKm, type Coordinates } from '../../domain/geodesy';
import { useDeclinationDeg } from '../heading/use-declination';
import { usePosition } from '../location/location-provider';
import { Text } from '../ui/text';

function Measurement({ label, value }: { label: string; value: string }): ReactNode {
  return (
    <View accessible aria-label={`${label}: ${value}`} style={styles.measurement}>
      <Text variant="title">{value}</Text>
      <Text variant="caption" color="textSecondary">
        {label}
      </Text>
    </View>
  );
}

/** The distance, true bearing and magnetic bearing from the user. Empty without a position. */
export function BearingReadout({ destination }: { destination: Coordinates }): ReactNode {
  const position = usePosition();
  const declinationDeg = useDeclinationDeg();
  if (position === null || declinationDeg === null) return null;
  const bearingDeg = calculateBearingDeg(position, destination);
  return (
    <View style={styles.readout}>
      <Measurement
        label="Distance"
        value={formatDistance(calculateDistanceKm(position, destination))}
      />
      <Measurement label="True" value={formatBearing(bearingDeg)} />
      <Measurement label="Magnetic" value={formatDegrees(bearingDeg - declinationDeg)} />
    </View>
  );
}

const styles = StyleSheet.create({
  readout: { flexDirection: 'row', flexWrap: 'wrap', gap: 8 },
  measurement: { flexGrow: 1, minWidth: 80, alignItems: 'center' },
});
