import { useWindowDimensions } from 'react-native';

/** The width, at the default text size, of the narrowest common phone. */
const MIN_REGULAR_WIDTH = 360;

/** Whether a small phone or enlarged text needs a line's secondary content to move or shrink. */
export function useIsWindowNarrow(): boolean {
  const { width, fontScale } = useWindowDimensions();
  return width / fontScale < MIN_REGULAR_WIDTH;
}
