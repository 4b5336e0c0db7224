import type { ReactNode } from 'react';
import Svg, { Path } from 'react-native-svg';

import { useTheme } from '@/features/common/ui/theme';

/** The fixed triangle that marks the phone's heading. */
export function AlignmentMark({ size = 16 }: { size?: number }): ReactNode {
  const { colors } = useTheme();
  return (
    <Svg testID="alignment-mark" width={size} height={size} viewBox="0 0 16 16">
      <Path d="M0 1H16L8 15Z" fill={colors.text} />
    </Svg>
  );
}
