import { screen } from 'expo-router/testing-library';

import { createSqliteSiteRepository } from '@/data/sqlite/sqlite-site-repository';

import { createSqlJsDatabase } from '../../../dev/sql-js-database';
import { stubBundledDataset } from '../../../dev/stub-bundled-dataset';
import { flushAppUpdates, pressControl, renderApp } from '../../support/render-app';
import { CURRENT_DATASET, RETAINED_SITE } from '../../support/sample-records';
import { renderWithSavedSites } from '../../support/saved-sites';
import { getRowLabels } from '../../support/screen-queries';
import { interceptStatements, readDatabaseSnapshot } from '../../support/store-harness';
import { openTab } from '../../support/tab-bar';

let consoleSpy;

afterEach(() => consoleSpy?.mockRestore());

describe('a database that fails to load', () => {
  let app;

  beforeEach(async () => {
    app = await renderWithSavedSites({ favouriteSites: [RETAINED_SITE] });
    jest.spyOn(app.database, 'getAllAsync').mockRejectedValue(new Error('database is locked'));
    await app.restartApp();
  });

  test.each([
    ['database or disk is full', /free space/],
    ['file is not a database', /restart your phone/],
  ])('after the error "%s", advises %s', async (errorMessage, expectedAdvice) => {
    app.database.getAllAsync.mockRejectedValue(new Error(errorMessage));
    await pressControl('Try again');
    expect(screen.getByText(expectedAdvice)).toBeVisible();
  });

  test('opens with its favourites after a successful retry', async () => {
    app.database.getAllAsync.mockRestore();
    await pressControl('Try again');
    await openTab('Favourites');
    expect(getRowLabels()).toEqual([expect.stringContaining(RETAINED_SITE.name)]);
  });
});

describe('a first dataset write that fails after onboarding has opened', () => {
  let database;

  beforeEach(async () => {
    jest.useRealTimers();
    database = await createSqlJsDatabase();
    let rejectWrite;
    const blockWrite = jest
      .fn()
      .mockReturnValueOnce(new Promise((_resolve, reject) => (rejectWrite = reject)));
    interceptStatements(database, (sql) => sql.includes('INSERT INTO sites') && blockWrite());
    await renderApp({
      preferences: { hasCompletedOnboarding: false },
      dependencies: {
        bundledDataset: stubBundledDataset(CURRENT_DATASET),
        openSiteRepository: () => createSqliteSiteRepository(database),
      },
    });
    expect(screen).toHavePathname('/onboarding');
    rejectWrite(new Error('database or disk is full'));
    await flushAppUpdates();
  });

  test('advises about free space', () => {
    expect(screen.getByText(/free space/)).toBeVisible();
  });

  test('is repeated by "Try again"', async () => {
    await pressControl('Try again');
    const { datasetMeta } = await readDatabaseSnapshot(database);
    expect(datasetMeta).toEqual(CURRENT_DATASET.meta);
  });

  test('does not prevent onboarding from opening Nearby after "Try again"', async () => {
    await pressControl('Try again');
    await pressControl('Continue');
    expect(screen.getByRole('heading', { name: 'Nearby' })).toBeVisible();
  });
});

describe('a render error', () => {
  const HeadingSensor = jest.fn();
  const error = new Error('HeadingSensor failed to render');
  let app;

  beforeEach(async () => {
    consoleSpy = jest.spyOn(console, 'error').mockImplementation(() => {});
    HeadingSensor.mockImplementation(() => {
      throw error;
    });
    app = await renderWithSavedSites({ dependencies: { HeadingSensor } });
  });

  test('shows the error screen', () => {
    expect(screen.getByText('Something went wrong')).toBeVisible();
  });

  test('is logged', () => {
    expect(app.logError).toHaveBeenCalledWith('Failed to render the app', error);
  });

  test('is cleared by a successful retry', async () => {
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
