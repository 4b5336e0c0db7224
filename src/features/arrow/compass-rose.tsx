import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import Svg, { Path } from 'react-native-svg';

import { RADIANS_PER_DEGREE } from '../../domain/radians';
import { BearingRotation } from '../heading/bearing-arrow';
import { useHeadingDeg } from '../heading/heading-provider';
import { Text } from '../ui/text';
import { useTheme } from '../ui/theme';

/** Dial drawings use a radius of 100 around the origin. */
export const DIAL_VIEW_BOX = '-100 -100 200 200';

const CARDINAL_LETTERS = ['N', 'E', 'S', 'W'];
/** From the rim to a letter's centre, in points. It clears the ticks and the target dot. */
const LETTER_INSET = 32;
const TICK_OUTER_RADIUS = 96;

function createTickPath(stepDeg: number, innerRadius: number): string {
  return Array.from({ length: 360 / stepDeg }, (_, index) => {
    const sine = Math.sin(index * stepDeg * RADIANS_PER_DEGREE);
    const cosine = Math.cos(index * stepDeg * RADIANS_PER_DEGREE);
    const formatPoint = (radius: number): string =>
      `${(radius * sine).toFixed(2)} ${(radius * cosine).toFixed(2)}`;
    return `M${formatPoint(innerRadius)}L${formatPoint(TICK_OUTER_RADIUS)}`;
  }).join('');
}

const MINOR_TICK_PATH = createTickPath(5, 92);
const MAJOR_TICK_PATH = createTickPath(30, 87);

interface CardinalLetterProps {
  letter: string;
  bearingDeg: number;
  radius: number;
}

/** Orbits the dial's centre and stays upright. */
function CardinalLetter({ letter, bearingDeg, radius }: CardinalLetterProps): ReactNode {
  const headingDeg = useHeadingDeg();
  const orbitStyle = useAnimatedStyle(() => {
    const angleRad = (bearingDeg - headingDeg.get()) * RADIANS_PER_DEGREE;
    return {
      transform: [
        { translateX: radius * Math.sin(angleRad) },
        { translateY: -radius * Math.cos(angleRad) },
      ],
    };
  });
  return (
    <Animated.View aria-hidden style={[styles.letter, orbitStyle]}>
      <Text
        variant="bodyStrong"
        color={bearingDeg === 0 ? 'text' : 'textSecondary'}
        allowFontScaling={false}
      >
        {letter}
      </Text>
    </Animated.View>
  );
}

/** The ticks and cardinal letters, turned so that N faces north. Its parent centres its children. */
export function CompassRose({ size }: { size: number }): ReactNode {
  const { colors } = useTheme();
  return (
    <>
      <BearingRotation testID="compass-rose" bearingDeg={0} style={StyleSheet.absoluteFill}>
        <Svg width={size} height={size} viewBox={DIAL_VIEW_BOX}>
          <Path
            d={MINOR_TICK_PATH}
            stroke={colors.textSecondary}
            strokeOpacity={0.45}
            strokeWidth={0.7}
          />
          <Path d={MAJOR_TICK_PATH} stroke={colors.textSecondary} strokeWidth={1.4} />
        </Svg>
      </BearingRotation>
      {CARDINAL_LETTERS.map((letter, index) => (
        <CardinalLetter
          key={letter}
          letter={letter}
          bearingDeg={index * 90}
          radius={size / 2 - LETTER_INSET}
        />
      ))}
    </>
  );
}

const styles = StyleSheet.create({ letter: { position: 'absolute' } });
