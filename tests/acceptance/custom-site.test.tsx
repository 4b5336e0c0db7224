import { screen, within } from 'expo-router/testing-library';

import { fillValidSite, readCustomSites } from '../features/site-editor/editor-harness';
import { pressControl, renderApp } from '../support/render-app';
import { getRowLabels } from '../support/screen-queries';

describe('8. Custom site creation, offline', () => {
  beforeEach(async () => {
    await renderApp({
      route: '/map',
      simulatorState: {
        isOnline: false,
        position: { latitude: -33.99, longitude: 151 },
        trueHeadingDeg: 180,
        cameraPermission: 'granted',
      },
      preferences: { exploreRadiusKm: 25 },
    });
    await pressControl('Nearby', 'tab');
    await pressControl('Add a custom site');
    await fillValidSite();
    await pressControl('Save');
  });

  test('the site shows in the Nearby list', () => {
    expect(getRowLabels()).toContainEqual(expect.stringMatching(/^Hill test, 1\.1 km south, FM/));
  });

  test('the site shows on a Map that was already open', async () => {
    await pressControl('Map', 'tab');
    expect(screen.getByRole('button', { name: 'Hill test custom pin, FM' })).toBeOnTheScreen();
  });

  test('the site shows in Explore', async () => {
    await pressControl('Explore', 'tab');
    expect(screen.getByRole('button', { name: /^Hill test/ })).toBeVisible();
  });
});

test('9. Frequency validation: FM 120 MHz shows an inline error and saves nothing', async () => {
  const { database } = await renderApp({ route: '/site-editor' });
  await fillValidSite({ Frequency: '120 MHz' });
  await pressControl('Save');
  expect(within(screen.getByTestId('transmitter-card')).getByRole('alert')).toHaveTextContent(
    'Enter a frequency from 87.5 to 108 MHz, or change the type.',
  );
  expect(await readCustomSites(database)).toEqual([]);
});
