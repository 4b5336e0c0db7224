import type { ReactNode } from 'react';
import Svg, { Path, Rect } from 'react-native-svg';

import { useTheme } from '@/features/common/ui/theme';

/** The motion that calibrates a compass. */
export function FigureEightPicture(): ReactNode {
  const { colors } = useTheme();
  return (
    <Svg width={72} height={44} viewBox="0 0 72 44">
      <Path
        d="M36 22C48 2 68 6 68 22S48 42 36 22S4 6 4 22S24 42 36 22M52 4.5L58 9L52.5 14M19 4.5L13 9.5L19 13.5"
        fill="none"
        stroke={colors.warning}
        strokeWidth={2.5}
        strokeLinecap="round"
        strokeLinejoin="round"
      />
      <Rect
        x={29.5}
        y={11}
        width={13}
        height={22}
        rx={3}
        fill={colors.surface}
        stroke={colors.text}
        strokeWidth={2}
      />
    </Svg>
  );
}
