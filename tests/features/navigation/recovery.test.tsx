import { screen } from 'expo-router/testing-library';

import { RETAINED_SITE } from '../../data/sample-records';
import { pressControl } from '../../support/render-app';
import { renderWithSavedSites } from '../../support/saved-sites';
import { getRowLabels } from '../../support/screen-queries';

let consoleSpy;

afterEach(() => consoleSpy?.mockRestore());

describe('a database that fails to load', () => {
  let app;

  beforeEach(async () => {
    consoleSpy = jest.spyOn(console, 'warn').mockImplementation(() => {});
    app = await renderWithSavedSites({ favouriteSites: [RETAINED_SITE] });
    jest.spyOn(app.database, 'getAllAsync').mockRejectedValue(new Error('database is locked'));
    await app.restartApp();
  });

  test('shows the retry screen again after a failed retry', async () => {
    await pressControl('Try again');
    expect(screen.getByText(/open its data/)).toBeVisible();
  });

  test('opens with its favourites after a successful retry', async () => {
    app.database.getAllAsync.mockRestore();
    await pressControl('Try again');
    await pressControl('Favourites', 'tab');
    expect(getRowLabels()).toEqual([expect.stringContaining(RETAINED_SITE.name)]);
  });
});

describe('a render error', () => {
  const HeadingSensor = jest.fn();

  beforeEach(async () => {
    consoleSpy = jest.spyOn(console, 'error').mockImplementation(() => {});
    HeadingSensor.mockImplementation(() => {
      throw new Error('HeadingSensor failed to render');
    });
    await renderWithSavedSites({ dependencies: { HeadingSensor } });
  });

  test('shows the error screen', () => {
    expect(screen.getByText('Something went wrong')).toBeVisible();
  });

  test('ends with "Try again" once its cause is gone', async () => {
    HeadingSensor.mockImplementation(() => null);
    await pressControl('Try again');
    expect(screen.getByRole('heading', { name: 'Nearby' })).toBeVisible();
  });
});

describe('an unknown link', () => {
  test('opens Nearby', async () => {
    await renderWithSavedSites({ route: '/no/such/screen' });
    expect(screen.getByRole('heading', { name: 'Nearby' })).toBeVisible();
  });

  test('opens onboarding on a first launch', async () => {
    await renderWithSavedSites({
      route: '/no/such/screen',
      preferences: { hasCompletedOnboarding: false },
    });
    expect(screen).toHavePathname('/onboarding');
  });
});
