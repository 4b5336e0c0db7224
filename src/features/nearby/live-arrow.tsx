import Compass from 'lucide-react-native/icons/compass';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { calculateBearingDeg, calculateDistanceKm, type Coordinates } from '../../domain/geodesy';
import { assessBearingQuality, type Position } from '../../domain/location';
import { ArrowGlyph, BearingRotation, useIsHeadingLive } from '../heading/bearing-arrow';
import { Icon } from '../ui/icon';

const SLOT_SIZE = 48;

interface LiveArrowProps {
  position: Position;
  destination: Coordinates;
  size: number;
}

/** A small arrow that follows the phone, or a compass icon when no direction can be trusted. */
export function LiveArrow({ position, destination, size }: LiveArrowProps): ReactNode {
  const isHeadingLive = useIsHeadingLive();
  const bearingQuality = assessBearingQuality(position, calculateDistanceKm(position, destination));
  return (
    <View style={styles.slot}>
      {isHeadingLive && bearingQuality !== 'too-close' ? (
        <BearingRotation
          testID="live-arrow"
          bearingDeg={calculateBearingDeg(position, destination)}
        >
          <ArrowGlyph size={size} color="accent" />
        </BearingRotation>
      ) : (
        <Icon icon={Compass} size={28} color="textSecondary" />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  slot: { width: SLOT_SIZE, height: SLOT_SIZE, alignItems: 'center', justifyContent: 'center' },
});
