import { fireEvent, screen } from 'expo-router/testing-library';
import { StyleSheet } from 'react-native';
import { Path } from 'react-native-svg';

import { DARK_MAP_COLORS } from '../../src/features/map/map-colors';
import { renderMap } from '../features/map/render-map';
import { calculateContrastRatio } from '../support/contrast';
import { pressControl, settleApp, typeText } from '../support/render-app';

describe('7. Favourite', () => {
  async function starSiteOnMap() {
    const app = await renderMap();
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

test('searching for Bundaberg names Mount Goonaneman as its TV site', async () => {
  await renderMap({ simulatorState: { isOnline: false } });
  await typeText('Search the map', 'Bundaberg');
  await pressControl('Bundaberg, town in QLD');
  expect(screen.getByText('TV at map centre: Mount Goonaneman')).toBeVisible();
});

describe("the keyboard's search key", () => {
  async function submitSearch(text) {
    await renderMap();
    await typeText('Search the map', text);
    fireEvent(screen.getByLabelText('Search the map'), 'submitEditing');
    await settleApp();
  }

  test('goes to a town with a unique name', async () => {
    await submitSearch('bundaberg');
    expect(screen.getByText('TV at map centre: Mount Goonaneman')).toBeVisible();
  });

  test('keeps the list when two towns share the name', async () => {
    await submitSearch('Maryborough');
    expect(screen.getAllByRole('button', { name: /^Maryborough, town in/ })).toHaveLength(2);
  });
});

describe('12. Appearance: the dark Map', () => {
  const { land } = DARK_MAP_COLORS;

  beforeEach(async () => {
    await renderMap({ preferences: { appearance: 'light' } });
    await pressControl('Settings', 'tab');
    await pressControl('Dark', 'radio');
    await pressControl('Map', 'tab');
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
