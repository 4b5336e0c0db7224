import RadioTower from 'lucide-react-native/icons/radio-tower';
import Smartphone from 'lucide-react-native/icons/smartphone';
import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import type { SharedValue } from 'react-native-reanimated';
import Svg, { Circle, Path } from 'react-native-svg';

import { CompassRose, DIAL_VIEW_BOX } from './compass-rose';
import { OnTargetSwitch } from './on-target-switch';
import type { Guidance } from './use-guidance';
import { ArrowGlyph, BearingRotation } from '../heading/bearing-arrow';
import { Icon } from '../ui/icon';
import { Text } from '../ui/text';
import { useTheme, type ColorToken } from '../ui/theme';

const MAX_WIDTH_RATIO = 0.78;
const MAX_HEIGHT_RATIO = 0.36;
const ARROW_SIZE_RATIO = 0.64;
/** From the rim to the arrow's tip, in points. It clears the cardinal letters. */
const MIN_ARROW_INSET = 44;

function TargetPointer({ size, color }: { size: number; color: ColorToken }): ReactNode {
  const { colors } = useTheme();
  const arrowSize = Math.min(size * ARROW_SIZE_RATIO, size - 2 * MIN_ARROW_INSET);
  return (
    <>
      <View style={[styles.targetDot, { backgroundColor: colors[color] }]} />
      <ArrowGlyph size={arrowSize} color={color} />
    </>
  );
}

/** The bearing as a line on a north-up dial, so that it cannot be mistaken for a live arrow. */
function BearingLine({ size }: { size: number }): ReactNode {
  const { colors } = useTheme();
  return (
    <Svg width={size} height={size} viewBox={DIAL_VIEW_BOX}>
      <Path
        d="M0 -10V-58"
        stroke={colors.accent}
        strokeWidth={2.5}
        strokeDasharray="1 6"
        strokeLinecap="round"
      />
      <Circle cx={0} cy={-93} r={5} fill={colors.accent} />
      <Circle cx={0} cy={0} r={4} fill={colors.text} />
    </Svg>
  );
}

interface DialProps {
  guidance: Guidance;
  isOnTarget: SharedValue<boolean>;
}

export function Dial({ guidance, isOnTarget }: DialProps): ReactNode {
  const { colors } = useTheme();
  const { width, height } = useWindowDimensions();
  const size = Math.round(Math.min(width * MAX_WIDTH_RATIO, height * MAX_HEIGHT_RATIO));
  const circle = { width: size, height: size, borderRadius: size / 2 };
  return (
    <View style={styles.container}>
      <Svg width={16} height={14} viewBox="0 0 16 14">
        <Path d="M0 0H16L8 14Z" fill={colors.text} />
      </Svg>
      <View style={styles.dial}>
        <View
          style={[
            circle,
            styles.face,
            { backgroundColor: colors.surface, borderColor: colors.border },
          ]}
        />
        <CompassRose size={size} />
        <View style={styles.centre}>
          {guidance.mode === 'no-position' && (
            <Text variant="label" color="textSecondary">
              Magnetic
            </Text>
          )}
          {guidance.mode === 'too-close' && (
            <Icon icon={RadioTower} size={size / 4} color="accent" />
          )}
          {guidance.mode === 'unusable-pose' && (
            <Icon icon={Smartphone} size={size / 4} color="textSecondary" />
          )}
        </View>
        {guidance.mode === 'no-compass' && (
          <BearingRotation bearingDeg={guidance.bearingDeg} style={StyleSheet.absoluteFill}>
            <BearingLine size={size} />
          </BearingRotation>
        )}
        {guidance.mode === 'live' && (
          <BearingRotation
            testID="guidance-arrow"
            bearingDeg={guidance.bearingDeg}
            style={StyleSheet.absoluteFill}
          >
            <OnTargetSwitch
              isOnTarget={isOnTarget}
              offTargetContent={<TargetPointer size={size} color="accent" />}
              onTargetContent={
                <>
                  <View style={[circle, styles.ring, { borderColor: colors.success }]} />
                  <TargetPointer size={size} color="success" />
                </>
              }
            />
          </BearingRotation>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  // The corners of the rotating layers would otherwise widen the scrolling area.
  container: { alignItems: 'center', overflow: 'hidden', pointerEvents: 'none' },
  dial: { alignItems: 'center', justifyContent: 'center' },
  face: { borderWidth: 1 },
  ring: { position: 'absolute', borderWidth: 4 },
  targetDot: { position: 'absolute', top: 5, width: 14, height: 14, borderRadius: 7 },
  centre: { position: 'absolute' },
});
