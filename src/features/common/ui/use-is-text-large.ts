import { useWindowDimensions } from 'react-native';

/** Side-by-side text needs this many points of width at the default text size. */
const MIN_INLINE_WIDTH = 300;

/** Whether the system text size leaves too little width for text to sit side by side. */
export function useIsTextLarge(): boolean {
  const { width, fontScale } = useWindowDimensions();
  return width / fontScale < MIN_INLINE_WIDTH;
}
