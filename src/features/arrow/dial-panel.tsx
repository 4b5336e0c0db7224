import type { ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';

import { Dial } from './dial/dial';
import { GuidanceHeadline } from './guidance-headline';
import { GuidanceLine } from './guidance-line';
import type { Guidance } from './use-guidance';

const DIAL_WIDTH_RATIO = 0.71;
const DIAL_HEIGHT_RATIO = 0.34;
/** The dial's padding and alignment mark, in points. */
const DIAL_MARGIN = 36;
/** The headline, a one-line hint and the bearing, in points at the default text size. */
const TEXT_HEIGHT = 90;

interface DialPanelProps {
  guidance: Guidance;
  /** Rendered below the dial. */
  children: ReactNode;
}

/** A warning takes its height from the dial, so the content below this panel does not move. */
export function DialPanel({ guidance, children }: DialPanelProps): ReactNode {
  const { width, height, fontScale } = useWindowDimensions();
  const dialSize = Math.round(Math.min(width * DIAL_WIDTH_RATIO, height * DIAL_HEIGHT_RATIO));
  return (
    <View style={{ minHeight: dialSize + DIAL_MARGIN + TEXT_HEIGHT * fontScale }}>
      <GuidanceHeadline guidance={guidance} />
      <GuidanceLine guidance={guidance} />
      <Dial guidance={guidance} initialSize={dialSize} />
      {children}
    </View>
  );
}
