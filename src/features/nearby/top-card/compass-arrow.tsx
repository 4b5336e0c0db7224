import Compass from 'lucide-react-native/icons/compass';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { calculateBearingDeg, type Coordinates } from '@/domain/geo/geodesy';
import type { Position } from '@/domain/geo/position';
import { ArrowGlyph, BearingRotation } from '@/features/common/heading/bearing-arrow';
import { useCompassStatus } from '@/features/common/heading/heading-provider';
import { useAimingProblem } from '@/features/common/heading/use-aiming-problem';
import { Hint } from '@/features/common/ui/feedback/hint';
import { Icon } from '@/features/common/ui/icon';

interface AimingProps {
  position: Position;
  destination: Coordinates;
}

/** A small arrow that follows the phone, or a compass icon when its direction could be wrong. */
export function CompassArrow({
  position,
  destination,
  size,
}: AimingProps & { size: number }): ReactNode {
  const problem = useAimingProblem(position, destination);
  const { availability } = useCompassStatus();
  return (
    <View style={[styles.container, { width: size, height: size }]}>
      {problem && <Icon icon={Compass} size={size * 0.8} color="textSecondary" />}
      {!problem && availability === 'available' && (
        <BearingRotation
          testID="compass-arrow"
          bearingDeg={calculateBearingDeg(position, destination)}
        >
          <ArrowGlyph size={size} color="accent" />
        </BearingRotation>
      )}
    </View>
  );
}

/** The cause and remedy of a missing `CompassArrow`, for the problems that persist until the user acts. */
export function AimingWarning({ position, destination }: AimingProps): ReactNode {
  const problem = useAimingProblem(position, destination);
  if (problem?.kind !== 'approximate-position' && problem?.kind !== 'uncalibrated') return null;
  return (
    <Hint color="warning" style={styles.warning}>{`${problem.title}. ${problem.message}`}</Hint>
  );
}

const styles = StyleSheet.create({
  container: { alignItems: 'center', justifyContent: 'center' },
  warning: { paddingVertical: 4 },
});
