import Sun from 'lucide-react-native/icons/sun';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { calculateAngleDifferenceDeg } from '@/domain/geo/angle';
import { RADIANS_PER_DEGREE } from '@/domain/geo/radians';
import { ChoiceNumber } from '@/features/common/reception/choice-number';
import { formatDirection } from '@/features/common/text/format';
import { Touchable } from '@/features/common/ui/controls/touchable';
import { Icon } from '@/features/common/ui/icon';
import { useTheme } from '@/features/common/ui/theme';

import type { Guidance } from '../use-guidance';
import { OrbitingView } from './orbiting-view';

const MARKER_SIZE = 26;

/** A marker sits inside the rim, and one step further in for each earlier marker that it would cover. */
function calculateOrbitRadius(
  dialSize: number,
  bearingDeg: number,
  earlierMarkers: readonly { bearingDeg: number }[],
): number {
  const rimRadius = (dialSize - MARKER_SIZE) / 2 - 2;
  const markerAngleDeg = MARKER_SIZE / rimRadius / RADIANS_PER_DEGREE;
  const overlapCount = earlierMarkers.filter(
    (marker) =>
      Math.abs(calculateAngleDifferenceDeg(marker.bearingDeg, bearingDeg)) < markerAngleDeg,
  ).length;
  return rimRadius - overlapCount * MARKER_SIZE;
}

function SunMarker({ onPress }: { onPress: (() => void) | null }): ReactNode {
  const { colors } = useTheme();
  const icon = (
    <View style={[styles.sun, { backgroundColor: colors.surface }]}>
      <Icon icon={Sun} size={22} color="warning" />
    </View>
  );
  if (onPress === null) return icon;
  return (
    <Touchable label="Sun. Aim by your shadow" onPress={onPress} style={styles.sunButton}>
      {icon}
    </Touchable>
  );
}

/** The other TV choices and the sun, at their bearings. */
export function DialMarkers({ guidance, size }: { guidance: Guidance; size: number }): ReactNode {
  const { mode, otherChoices, sunBearingDeg, toggleShadowMode } = guidance;
  // The dial has no heading in these modes, so a marker would point the wrong way.
  if (mode === 'starting-compass' || mode === 'unusable-pose') return null;
  return (
    <>
      {otherChoices.map(({ recommendation: { site }, number, bearingDeg }, index) => (
        <OrbitingView
          key={site.id}
          testID={`choice-marker-${number}`}
          bearingDeg={bearingDeg}
          radius={calculateOrbitRadius(size, bearingDeg, otherChoices.slice(0, index))}
        >
          <View
            accessible
            aria-label={`Choice ${number}, ${site.name}, ${formatDirection(bearingDeg)}`}
          >
            <ChoiceNumber number={number} />
          </View>
        </OrbitingView>
      ))}
      {sunBearingDeg !== null && (
        <OrbitingView
          testID="sun-marker"
          bearingDeg={sunBearingDeg}
          radius={calculateOrbitRadius(size, sunBearingDeg, otherChoices)}
        >
          <SunMarker onPress={mode === 'shadow' ? null : toggleShadowMode} />
        </OrbitingView>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  sun: { padding: 2, borderRadius: MARKER_SIZE / 2 },
  sunButton: { alignItems: 'center' },
});
