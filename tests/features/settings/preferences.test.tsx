import AsyncStorage from '@react-native-async-storage/async-storage';
import { screen } from 'expo-router/testing-library';

import { pressControl } from '../../support/render-app';
import { renderWithSavedSites } from '../../support/saved-sites';

const route = '/settings';

test('distance units are kilometres', async () => {
  await renderWithSavedSites({ route });
  expect(screen.getByLabelText('Distance units: Kilometres')).toBeVisible();
});

test('a build without a tile map has no offline map switch', async () => {
  await renderWithSavedSites({ route, dependencies: { TileMap: null } });
  expect(screen.queryByRole('switch')).toBeNull();
});

test('the offline map switch persists across a restart', async () => {
  const { restartApp } = await renderWithSavedSites({
    route,
    dependencies: { TileMap: () => null },
  });
  await pressControl('Always use offline map', 'switch');
  await restartApp(route);
  expect(screen.getByRole('switch')).toBeChecked();
});

test('a failed preference write is reported', async () => {
  await renderWithSavedSites({ route });
  AsyncStorage.setItem.mockRejectedValueOnce(new Error('Storage is full'));
  await pressControl('Dark', 'radio');
  expect(screen.getByTestId('toast')).toHaveTextContent(/lasts only until you close Cooee/);
});
