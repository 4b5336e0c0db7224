import RadioTower from 'lucide-react-native/icons/radio-tower';
import Smartphone from 'lucide-react-native/icons/smartphone';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View, type LayoutChangeEvent } from 'react-native';
import Svg, { Circle, Path } from 'react-native-svg';

import { ArrowGlyph, BearingRotation } from '@/features/common/heading/bearing-arrow';
import { Icon } from '@/features/common/ui/icon';
import { Text } from '@/features/common/ui/text';
import { useTheme, type ColorToken } from '@/features/common/ui/theme';

import { getArrowColor, hasArrow, type Guidance, type GuidanceMode } from '../use-guidance';
import { AlignmentMark } from './alignment-mark';
import { CompassRose, DIAL_VIEW_BOX } from './compass-rose';
import { DialMarkers } from './dial-markers';

export const MIN_DIAL_SIZE = 188;
const ARROW_SIZE_RATIO = 0.68;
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

/** The bearing on a north-up dial: a line, since an arrow would appear to follow the phone. */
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

/** A person's shadow, which falls towards the top of the phone. */
function ShadowPicture({ size }: { size: number }): ReactNode {
  const { colors } = useTheme();
  return (
    <Svg width={size} height={size} viewBox={DIAL_VIEW_BOX}>
      <Circle cx={0} cy={-70} r={11} fill={colors.border} />
      <Path
        d="M-9 -56H9Q22 -56 21 -42L17 8H13L9 82H2L0 20L-2 82H-9L-13 8H-17L-21 -42Q-22 -56 -9 -56Z"
        fill={colors.border}
      />
    </Svg>
  );
}

function DialCentre({ mode, size }: { mode: GuidanceMode; size: number }): ReactNode {
  return (
    <View style={styles.layer}>
      {mode === 'no-position' && (
        <Text variant="label" color="textSecondary" maxFontSizeMultiplier={1.4}>
          Magnetic
        </Text>
      )}
      {mode === 'too-close' && <Icon icon={RadioTower} size={size / 4} color="accent" />}
      {mode === 'unusable-pose' && <Icon icon={Smartphone} size={size / 4} color="textSecondary" />}
      {mode === 'shadow' && <ShadowPicture size={size} />}
    </View>
  );
}

function DialFace({ guidance, size }: { guidance: Guidance; size: number }): ReactNode {
  const { colors } = useTheme();
  const { mode, bearingDeg, isOnTarget } = guidance;
  const discStyle = {
    borderRadius: size / 2,
    borderWidth: isOnTarget ? 4 : 1,
    borderColor: isOnTarget ? colors.success : colors.border,
    backgroundColor: colors.surface,
  };
  return (
    <View style={[styles.face, { width: size, height: size }]}>
      <View style={[styles.layer, discStyle]} />
      <DialCentre mode={mode} size={size} />
      <CompassRose size={size} />
      {mode === 'no-compass' && (
        <BearingRotation bearingDeg={bearingDeg} style={styles.layer}>
          <BearingLine size={size} />
        </BearingRotation>
      )}
      {hasArrow(guidance) && (
        <BearingRotation testID="guidance-arrow" bearingDeg={bearingDeg} style={styles.layer}>
          <TargetPointer size={size} color={getArrowColor(guidance)} />
        </BearingRotation>
      )}
      <DialMarkers guidance={guidance} size={size} />
    </View>
  );
}

interface DialProps {
  guidance: Guidance;
  /** The diameter until the first layout. */
  initialSize: number;
}

/** Its diameter is the height that its siblings leave. */
export function Dial({ guidance, initialSize }: DialProps): ReactNode {
  const [size, setSize] = useState(initialSize);

  function measureArea({ nativeEvent: { layout } }: LayoutChangeEvent): void {
    setSize(Math.max(MIN_DIAL_SIZE, Math.round(layout.height)));
  }

  return (
    <View style={styles.container}>
      {guidance.mode === 'no-compass' ? (
        <Text variant="caption" color="textSecondary">
          North is at the top
        </Text>
      ) : (
        <AlignmentMark />
      )}
      <View onLayout={measureArea} style={[styles.area, { width: size }]}>
        <DialFace guidance={guidance} size={size} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  // The corners of the rotating layers would otherwise widen the scrolling area.
  container: { flexGrow: 1, alignItems: 'center', overflow: 'hidden', paddingTop: 8 },
  area: { flexGrow: 1, minHeight: MIN_DIAL_SIZE, marginBottom: 12 },
  // Absolute, so that its size does not affect the measured area.
  face: { position: 'absolute', alignItems: 'center', justifyContent: 'center' },
  layer: { position: 'absolute', inset: 0, alignItems: 'center', justifyContent: 'center' },
  targetDot: { position: 'absolute', top: 5, width: 16, height: 16, borderRadius: 8 },
});
