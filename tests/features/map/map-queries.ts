import { screen, within } from 'expo-router/testing-library';
import { getAnimatedStyle } from 'react-native-reanimated';

/** An FM site that has a pin of its own when the map opens in Berwick. */
export const NEARBY_PIN = /^Frankston pin/;

/** Where the offline map draws the marker with `label`, in whole points from its centre. */
export function getMarkerOffset(label) {
  let anchor = within(screen.getByTestId('offline-map')).getByLabelText(label);
  while (!anchor.props.jestAnimatedStyle) anchor = anchor.parent;
  const [{ translateX }, { translateY }] = getAnimatedStyle(anchor).transform;
  // Adding 0 turns −0 into 0.
  return { x: Math.round(translateX) + 0, y: Math.round(translateY) + 0 };
}

/** "TV at Halls Gap: Mount William, Fair estimate" */
export function getTvChipLabel() {
  return screen.getByLabelText(/^TV at /).props.accessibilityLabel;
}
