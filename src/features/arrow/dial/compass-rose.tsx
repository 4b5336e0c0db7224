import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { RADIANS_PER_DEGREE } from '@/domain/geo/radians';
import { BearingRotation } from '@/features/common/heading/bearing-arrow';
import { Text } from '@/features/common/ui/text';
import { useTheme } from '@/features/common/ui/theme';

import { OrbitingView } from './orbiting-view';

/** Dial drawings use a radius of 100 around the origin. */
export const DIAL_VIEW_BOX = '-100 -100 200 200';

const CARDINAL_LETTERS = ['N', 'E', 'S', 'W'];
/** From the rim to a letter's centre, in points. It clears the ticks and the target dot. */
const LETTER_INSET = 35;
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
        <OrbitingView key={letter} bearingDeg={index * 90} radius={size / 2 - LETTER_INSET}>
          <Text
            aria-hidden
            variant={index === 0 ? 'bodyStrong' : 'body'}
            color={index === 0 ? 'text' : 'textSecondary'}
            allowFontScaling={false}
          >
            {letter}
          </Text>
        </OrbitingView>
      ))}
    </>
  );
}
