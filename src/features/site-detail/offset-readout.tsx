import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { calculateDeclinationDeg } from '@/domain/geo/declination';
import { calculateBearingDeg, type Coordinates } from '@/domain/geo/geodesy';
import type { Origin } from '@/domain/geo/origin';
import { useDependencies } from '@/features/common/dependencies/dependencies-context';
import { formatOffset } from '@/features/common/sites/site-labels';
import { formatDegrees } from '@/features/common/text/format';
import { useIsWindowNarrow } from '@/features/common/ui/layout/use-is-window-narrow';
import { Text } from '@/features/common/ui/text';

function Measurement({ label, value }: { label: string; value: string }): ReactNode {
  const isWindowNarrow = useIsWindowNarrow();
  return (
    <View accessible aria-label={`${label}: ${value}`} style={styles.measurement}>
      <Text variant={isWindowNarrow ? 'heading' : 'title'}>{value}</Text>
      <Text variant="caption" color="textSecondary">
        {label}
      </Text>
    </View>
  );
}

interface OffsetReadoutProps {
  origin: Origin;
  destination: Coordinates;
}

/** The distance, the true bearing and, if that is exact, the magnetic bearing. */
export function OffsetReadout({ origin, destination }: OffsetReadoutProps): ReactNode {
  const { clock } = useDependencies();
  const { distance, bearing, isBearingExact } = formatOffset(origin, destination);
  const declinationDeg = calculateDeclinationDeg(origin, clock.getCurrentDate());
  const magneticBearingDeg = calculateBearingDeg(origin, destination) - declinationDeg;
  return (
    <View style={styles.readout}>
      <Measurement label="Distance" value={distance} />
      <Measurement label="True" value={bearing} />
      {isBearingExact && <Measurement label="Magnetic" value={formatDegrees(magneticBearingDeg)} />}
    </View>
  );
}

const styles = StyleSheet.create({
  readout: { flexDirection: 'row', flexWrap: 'wrap', columnGap: 16, rowGap: 8 },
  measurement: { flexGrow: 1 },
});
