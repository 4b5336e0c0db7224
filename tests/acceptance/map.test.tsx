import { screen } from 'expo-router/testing-library';

import { fillValidSite } from '../features/site-editor/editor-harness';
import { pressControl, renderApp, typeText } from '../support/render-app';

describe('7. Favourite', () => {
  async function starSiteOnMap() {
    const app = await renderApp({ route: '/map' });
    await pressControl(/^Frankston pin/);
    await pressControl('Add Frankston to favourites');
    return app;
  }

  test('a site starred on Map appears in Favourites', async () => {
    await starSiteOnMap();
    await pressControl('Favourites', 'tab');
    expect(screen.getByRole('button', { name: /^Frankston, / })).toBeVisible();
  });

  test('it survives a restart', async () => {
    const { restartApp } = await starSiteOnMap();
    await restartApp('/favourites');
    expect(screen.getByRole('button', { name: /^Frankston, / })).toBeVisible();
  });
});

test('8. Custom site creation: a site added offline shows on an open Map', async () => {
  await renderApp({
    route: '/map',
    simulatorState: { isOnline: false, position: { latitude: -33.99, longitude: 151 } },
  });
  await pressControl('Nearby', 'tab');
  await pressControl('Add a custom site');
  await fillValidSite();
  await pressControl('Save');
  await pressControl('Map', 'tab');
  expect(screen.getByRole('button', { name: 'Hill test custom pin, FM' })).toBeOnTheScreen();
});

test('searching for Bundaberg names Mount Goonaneman as its TV site', async () => {
  await renderApp({ route: '/map', simulatorState: { isOnline: false } });
  await typeText('Search the map', 'Bundaberg');
  await pressControl('Bundaberg, town in QLD');
  expect(screen.getByText('TV at map centre: Mount Goonaneman')).toBeVisible();
});
