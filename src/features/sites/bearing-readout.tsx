import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { formatBearing, formatDegrees, formatDistance } from '../../domain/format';
import { calculateBearingDeg, calculateDistanceKm, type Coordinates } from '../../domain/geodesy';
import { useDeclinationDeg } from '../heading/use-declination';
import { usePosition } from '../location/location-provider';
import { Text } from '../ui/text';

/** A narrower window cannot fit "122.8 km", "282° WNW" and "272°" on one line as titles. */
const MIN_TITLE_WINDOW_WIDTH = 360;

function Measurement({ label, value }: { label: string; value: string }): ReactNode {
  const { width } = useWindowDimensions();
  return (
    <View accessible aria-label={`${label}: ${value}`} style={styles.measurement}>
      <Text variant={width < MIN_TITLE_WINDOW_WIDTH ? 'heading' : 'title'}>{value}</Text>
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
  measurement: { flexGrow: 1, minWidth: 64, alignItems: 'center' },
});
