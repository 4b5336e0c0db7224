import { screen } from 'expo-router/testing-library';
import { StyleSheet } from 'react-native';
import * as Reanimated from 'react-native-reanimated';
import { ScreenStack, ScreenStackItem } from 'react-native-screens';

import { DARK_THEME } from '@/features/common/ui/theme';

import { renderWithSavedSites } from '../../support/saved-sites';
import { getTab, openTab } from '../../support/tab-bar';

function findBackgroundColor(element) {
  return (
    StyleSheet.flatten(element.props.style)?.backgroundColor ?? findBackgroundColor(element.parent)
  );
}

describe('in dark mode', () => {
  const { background } = DARK_THEME.colors;

  beforeEach(() => renderWithSavedSites({ preferences: { appearance: 'dark' } }));

  test("the stack's native container is dark", () => {
    const { nativeContainerStyle } = screen.UNSAFE_getByType(ScreenStack).props;
    expect(nativeContainerStyle).toEqual({ backgroundColor: background });
  });

  test('the view behind the stack is dark', () => {
    expect(findBackgroundColor(screen.UNSAFE_getByType(ScreenStack))).toBe(background);
  });
});

test.each([
  [false, 'default'],
  [true, 'none'],
])('with reduced motion %s, the screen transition is %s', async (isMotionReduced, expected) => {
  jest.spyOn(Reanimated, 'useReducedMotion').mockReturnValue(isMotionReduced);
  await renderWithSavedSites({});
  expect(screen.UNSAFE_getByType(ScreenStackItem).props.stackAnimation).toBe(expected);
});

test('a screen reader finds the open tab selected', async () => {
  await renderWithSavedSites({});
  await openTab('Favourites');
  expect(getTab('Favourites')).toBeSelected();
});
