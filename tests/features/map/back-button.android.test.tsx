import { act, screen } from 'expo-router/testing-library';
import { DeviceEventEmitter } from 'react-native';

import { NEARBY_PIN } from './map-queries';
import { renderMap } from './render-map';
import { flushAppUpdates, pressControl, typeText } from '../../support/render-app';

async function pressBackButton() {
  act(() => DeviceEventEmitter.emit('hardwareBackPress'));
  await flushAppUpdates();
}

describe('with a callout open, the Back button', () => {
  beforeEach(async () => {
    await renderMap();
    await pressControl(NEARBY_PIN);
  });

  test('closes the callout', async () => {
    await pressBackButton();
    expect(screen).toHavePathname('/map');
    expect(screen.queryByTestId('site-callout')).toBeNull();
  });

  test('leaves the tab on the second press', async () => {
    await pressBackButton();
    await pressBackButton();
    expect(screen).toHavePathname('/');
  });

  test('closes a search first', async () => {
    await typeText('Search the map', 'Bundaberg');
    await pressBackButton();
    expect(screen.getByTestId('site-callout')).toBeVisible();
  });

  test('closes a screen above the map first', async () => {
    await pressControl('Details');
    await pressBackButton();
    expect(screen.getByTestId('site-callout')).toBeVisible();
  });
});
