import { useLayoutEffect, useRef, useState, type ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { STACK_HEADER_HEIGHT } from '@/features/common/ui/layout/headers';

import { Dial, MIN_DIAL_SIZE } from './dial/dial';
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
  /** Rendered last. The dial shrinks if that brings the whole `footer` into view. */
  footer: ReactNode;
}

/** A warning takes its height from the dial, and moves `footer` only at `MIN_DIAL_SIZE`. */
export function DialPanel({ guidance, children, footer }: DialPanelProps): ReactNode {
  const { width, height, fontScale } = useWindowDimensions();
  const insets = useSafeAreaInsets();
  const footerRef = useRef<View>(null);
  const [footerHeight, setFooterHeight] = useState(0);

  // Measured only on mount, so that expanding part of `footer` does not move the pressed control.
  useLayoutEffect(() => {
    footerRef.current?.measure((_x, _y, _width, measuredHeight) => setFooterHeight(measuredHeight));
  }, []);

  const viewportHeight = height - insets.top - STACK_HEADER_HEIGHT - insets.bottom;
  const fixedHeight = DIAL_MARGIN + TEXT_HEIGHT * fontScale;
  const availableSize = viewportHeight - fixedHeight - footerHeight;
  const preferredSize = Math.round(Math.min(width * DIAL_WIDTH_RATIO, height * DIAL_HEIGHT_RATIO));
  const dialSize =
    availableSize >= MIN_DIAL_SIZE ? Math.min(availableSize, preferredSize) : preferredSize;

  return (
    <View>
      <View style={{ minHeight: dialSize + fixedHeight }}>
        <GuidanceHeadline guidance={guidance} />
        <GuidanceLine guidance={guidance} />
        <Dial key={dialSize} guidance={guidance} initialSize={dialSize} />
        {children}
      </View>
      <View ref={footerRef}>{footer}</View>
    </View>
  );
}
