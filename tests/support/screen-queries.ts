import { screen, within } from '@testing-library/react-native';
import { Text } from 'react-native';
import { getAnimatedStyle } from 'react-native-reanimated';

import { calculateAngleDifferenceDeg } from '@/domain/geo/angle';

const renderText = Text.prototype.render;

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

/** The content of every `Text` that React renders while `action` runs. */
export async function recordRenderedTexts(action) {
  const renderSpy = jest.spyOn(Text.prototype, 'render');
  const renderedTexts = [];
  renderSpy.mockImplementation(function recordRender() {
    renderedTexts.push(this.props.children);
    return renderText.call(this);
  });
  await action();
  renderSpy.mockRestore();
  return renderedTexts;
}
