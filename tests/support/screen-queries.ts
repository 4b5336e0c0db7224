import { screen, within } from '@testing-library/react-native';
import { getAnimatedStyle } from 'react-native-reanimated';

import { calculateAngleDifferenceDeg } from '../../src/domain/angle';

/** The accessibility label of each mounted site row. Throws if there is none. */
export function getRowLabels() {
  return screen
    .getAllByTestId('site-row')
    .map((row) => within(row).getAllByRole('button')[0].props.accessibilityLabel);
}

/** The current rotation of an animated view, in [−180, 180). */
export function getRotationDeg(element) {
  const [{ rotate }] = getAnimatedStyle(element).transform;
  return calculateAngleDifferenceDeg(0, parseFloat(rotate));
}
