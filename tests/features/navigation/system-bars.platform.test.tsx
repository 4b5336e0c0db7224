import { NavigationBar } from 'expo-navigation-bar';
import { screen } from 'expo-router/testing-library';
import { StatusBar } from 'expo-status-bar';

import { pressControl } from '../../support/render-app';
import { renderWithSavedSites } from '../../support/saved-sites';

test.each([
  ['Dark', 'light'],
  ['Light', 'dark'],
])('the %s appearance gives both system bars %s icons', async (appearance, expected) => {
  await renderWithSavedSites({ route: '/settings' });
  await pressControl(appearance, 'radio');
  expect(screen.UNSAFE_getByType(StatusBar).props.style).toBe(expected);
  expect(screen.UNSAFE_getByType(NavigationBar).props.style).toBe(expected);
});
