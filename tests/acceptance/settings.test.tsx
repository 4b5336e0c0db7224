import { screen } from 'expo-router/testing-library';

import { loadFixtureDataset } from '../support/fixture-dataset';
import { pressControl, renderApp } from '../support/render-app';

const DARK_BACKGROUND = { backgroundColor: '#0C1412' };
const { meta, transmitters } = loadFixtureDataset();

test('11. Failed data update: an error toast appears and the version is unchanged', async () => {
  await renderApp({ route: '/settings', simulatorState: { isOnline: false } });
  await pressControl('Update data');
  expect(screen.getByTestId('toast')).toHaveTextContent(/Couldn’t download the update/);
  expect(screen.getByText(`Version ${meta.version}`)).toBeVisible();
});

describe('12. Appearance', () => {
  const [{ id: transmitterId, siteId }] = transmitters;
  let app;

  beforeEach(async () => {
    app = await renderApp({ route: '/settings', preferences: { appearance: 'light' } });
    await pressControl('Dark', 'radio');
  });

  test('Settings uses the dark palette at once', () => {
    expect(screen.getByTestId('screen')).toHaveStyle(DARK_BACKGROUND);
    expect(screen.getByRole('heading', { name: 'Settings' })).toHaveStyle({ color: '#EEF2EC' });
  });

  test("the system's keyboard and dialogs are set to dark", () => {
    expect(app.simulator.getState().appearanceOverride).toBe('dark');
  });

  test.each([
    '/',
    '/explore',
    '/favourites',
    '/arrow',
    '/site-editor',
    `/site/${siteId}`,
    `/transmitter/${transmitterId}?siteId=${siteId}`,
  ])('%s is dark after a restart', async (route) => {
    await app.restartApp(route);
    expect(screen).toHavePathname(route.split('?')[0]);
    expect(screen.getByTestId('screen')).toHaveStyle(DARK_BACKGROUND);
  });
});
