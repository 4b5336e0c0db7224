import { screen } from 'expo-router/testing-library';
import { StyleSheet } from 'react-native';
import { Path } from 'react-native-svg';

import { DARK_MAP_COLORS } from '@/features/map/map-colors';

import { getTvChipLabel } from '../features/map/map-queries';
import { chooseLocality, renderMap } from '../features/map/render-map';
import { calculateContrastRatio } from '../support/contrast';
import { pressControl } from '../support/render-app';
import { openTab } from '../support/tab-bar';

describe('7. Favourite', () => {
  async function starSiteOnMap() {
    const app = await renderMap();
    await pressControl(/^Frankston pin/);
    await pressControl('Add Frankston to favourites');
    return app;
  }

  test('a site starred on Map appears in Favourites', async () => {
    await starSiteOnMap();
    await openTab('Favourites');
    expect(screen.getByRole('button', { name: /^Frankston, / })).toBeVisible();
  });

  test('it persists across a restart', async () => {
    const { restartApp } = await starSiteOnMap();
    await restartApp('/favourites');
    expect(screen.getByRole('button', { name: /^Frankston, / })).toBeVisible();
  });
});

test('offline, choosing Bundaberg names Mount Goonaneman as its TV site', async () => {
  await renderMap({ simulatorState: { isOnline: false } });
  await chooseLocality('Bundaberg');
  expect(getTvChipLabel()).toMatch(/^TV at Bundaberg: Mount Goonaneman/);
});

describe('12. Appearance: the dark Map', () => {
  const { land } = DARK_MAP_COLORS;

  beforeEach(async () => {
    await renderMap({ preferences: { appearance: 'light' } });
    await openTab('Settings');
    await pressControl('Dark', 'radio');
    await openTab('Map');
  });

  test('draws dark land', () => {
    expect(screen.root.findAllByProps({ fill: land })).not.toHaveLength(0);
  });

  test('has readable pins', () => {
    const [outline] = screen.getByRole('button', { name: /^Frankston pin/ }).findAllByType(Path);
    expect(calculateContrastRatio(outline.props.fill, land)).toBeGreaterThan(4.5);
  });

  test('has readable town names', () => {
    const { style } = screen.getByText('Melbourne', { includeHiddenElements: true }).props;
    expect(calculateContrastRatio(StyleSheet.flatten(style).color, land)).toBeGreaterThan(4.5);
  });
});
