import { act, screen } from 'expo-router/testing-library';

import { flushAppUpdates, pressControl } from '../../support/render-app';
import { CURRENT_DATASET, NEWER_DATASET, REMOVED_SITE } from '../../support/sample-records';
import { rejectWrites, renderWithSavedSites, serveDataset } from '../../support/saved-sites';
import { readDatabaseSnapshot } from '../../support/store-harness';

const route = '/settings';

function createClock(isoDate) {
  return { getCurrentDate: () => new Date(isoDate) };
}

test("shows the edition's date and version", async () => {
  await renderWithSavedSites({ route });
  expect(screen.getByText('Published 15 October 2026')).toBeVisible();
  expect(screen.getByText('Version 2026-10-15.20270107')).toBeVisible();
});

test.each([
  ['2027-10-15', 0],
  ['2027-10-16', 1],
])('on %s, the number of age warnings is %i', async (isoDate, expectedCount) => {
  await renderWithSavedSites({ route, dependencies: { clock: createClock(isoDate) } });
  expect(screen.queryAllByText(/over a year old/)).toHaveLength(expectedCount);
});

test('an update shows the new edition in a notice, not a toast', async () => {
  await renderWithSavedSites({ route, dependencies: serveDataset(NEWER_DATASET) });
  await pressControl('Update data');
  expect(screen.getByText('You now have the 15 December 2026 edition.')).toBeVisible();
  expect(screen.queryByTestId('toast')).toBeNull();
});

test('the notice counts the favourites that the update removed', async () => {
  await renderWithSavedSites({
    route,
    favouriteSites: [REMOVED_SITE],
    dependencies: serveDataset(NEWER_DATASET),
  });
  await pressControl('Update data');
  expect(screen.getByText(/It removed 1 favourite\./)).toBeVisible();
});

test('a repeated update replaces the notice with "up to date"', async () => {
  await renderWithSavedSites({ route, dependencies: serveDataset(NEWER_DATASET) });
  await pressControl('Update data');
  await pressControl('Update data');
  expect(screen.getByRole('alert')).toHaveTextContent(/^Your data is up to date/);
});

test('a clock that is 60 days slow is named as the cause', async () => {
  await renderWithSavedSites({
    route,
    dependencies: { ...serveDataset(NEWER_DATASET), clock: createClock('2026-11-08') },
  });
  await pressControl('Update data');
  expect(screen.getByTestId('toast')).toHaveTextContent(/Check your phone’s date and time/);
});

test('a download that finishes after a remount is not installed', async () => {
  let finishDownload;
  const { database, restartApp } = await renderWithSavedSites({
    route,
    dependencies: serveDataset(new Promise((resolve) => (finishDownload = resolve))),
  });
  await pressControl('Update data');
  await restartApp(route);

  act(() => finishDownload(NEWER_DATASET));
  await flushAppUpdates();

  expect((await readDatabaseSnapshot(database)).datasetMeta).toEqual(CURRENT_DATASET.meta);
});

test('a failed write is reported and keeps the version', async () => {
  const { database } = await renderWithSavedSites({
    route,
    dependencies: serveDataset(NEWER_DATASET),
  });
  await rejectWrites(database);
  await pressControl('Update data');
  expect(screen.getByTestId('toast')).toHaveTextContent(/Couldn’t save the update/);
  expect(screen.getByText(`Version ${CURRENT_DATASET.meta.version}`)).toBeVisible();
});

describe('a failed update', () => {
  let app;

  beforeEach(async () => {
    app = await renderWithSavedSites({ route, simulatorState: { isOnline: false } });
    await pressControl('Update data');
  });

  test('is still reported after its toast has expired', async () => {
    await pressControl('Hide message');
    expect(screen.getByText('The update failed. Your data hasn’t changed.')).toBeVisible();
  });

  test('leaves no toast after a successful retry', async () => {
    await app.setSimulatorState({ isOnline: true });
    await pressControl('Update data');
    expect(screen.queryByTestId('toast')).toBeNull();
  });
});

test('a download without a first chunk shows "Connecting…"', async () => {
  await renderWithSavedSites({ route, dependencies: serveDataset(new Promise(jest.fn())) });
  await pressControl('Update data');
  expect(screen.getByRole('progressbar', { name: 'Updating data' })).toHaveTextContent(
    'Connecting…',
  );
});

test.each([
  [1_200_000, null, 'Downloaded 1.2 MB'],
  [1_200_000, 3_400_000, 'Downloaded 1.2 MB of 3.4 MB'],
])('progress of %d bytes out of %p shows "%s"', async (receivedBytes, totalBytes, expected) => {
  const downloadDataset = (onProgress) =>
    new Promise(() => onProgress({ receivedBytes, totalBytes }));
  await renderWithSavedSites({ route, dependencies: { datasetClient: { downloadDataset } } });
  await pressControl('Update data');
  expect(screen.getByRole('progressbar', { name: 'Updating data' })).toHaveTextContent(expected);
});

test('a build without a dataset URL explains why it has no button', async () => {
  await renderWithSavedSites({ route, dependencies: { datasetClient: null } });
  expect(screen.getByText(/New transmitter data comes with app updates/)).toBeVisible();
  expect(screen.queryByRole('button', { name: 'Update data' })).toBeNull();
});
