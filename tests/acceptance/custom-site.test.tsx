import { screen, within } from 'expo-router/testing-library';

import {
  fillFields,
  fillValidSite,
  readCustomSites,
  renderEditor,
} from '../features/site-editor/editor-harness';
import { pressControl, renderApp, typeText } from '../support/render-app';
import { getRowLabels } from '../support/screen-queries';
import { openTab } from '../support/tab-bar';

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
    await openTab('Nearby');
    await pressControl('Add a custom site');
    await fillValidSite();
    await pressControl('Save');
  });

  test('the site shows in the Nearby list', () => {
    expect(getRowLabels()).toContainEqual(expect.stringMatching(/^Hill test, 1\.1 km south, FM/));
  });

  test('the site shows on a Map that was already open', async () => {
    await openTab('Map');
    expect(screen.getByRole('button', { name: 'Hill test custom pin, FM' })).toBeOnTheScreen();
  });

  test('the site shows in Explore', async () => {
    await openTab('Explore');
    expect(screen.getByRole('button', { name: /^Hill test/ })).toBeVisible();
  });
});

describe('a custom TV transmitter on 529.5 MHz', () => {
  beforeEach(async () => {
    await renderEditor();
    await fillFields({
      Name: 'Hill test',
      Latitude: '-34, 151',
      'RF channel or frequency': '529.5',
    });
    await pressControl('Save');
  });

  test('shows RF 28 in Site Detail', async () => {
    await pressControl('View');
    expect(screen.getByRole('button', { name: /RF 28/ })).toBeVisible();
  });

  test('is found by a search for RF 28', async () => {
    await typeText('Search sites', 'RF 28');
    expect(getRowLabels()).toEqual([expect.stringMatching(/^Hill test/)]);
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
