import { screen } from 'expo-router/testing-library';

import { CURRENT_DATASET, NEWER_DATASET } from '../../data/sample-records';
import { pressControl, renderApp } from '../../support/render-app';
import { rejectWrites, renderWithSavedSites, serveDataset } from '../../support/saved-sites';

const route = '/settings';

test("shows the bundled dataset's date and counts", async () => {
  await renderApp({ route });
  expect(screen.getByLabelText('Published: 15 October 2026')).toBeVisible();
  expect(screen.getByLabelText('Sites: 2,015')).toBeVisible();
  expect(screen.getByLabelText('Transmitters: 6,029')).toBeVisible();
});

test('an update shows the new edition', async () => {
  await renderWithSavedSites({ route, dependencies: serveDataset(NEWER_DATASET) });
  await pressControl('Update data');
  expect(screen.getByTestId('toast')).toHaveTextContent(/updated to the 15 December 2026 edition/);
  expect(screen.getByText(NEWER_DATASET.meta.version)).toBeVisible();
});

test('a repeated update replaces the first message with "up to date"', async () => {
  await renderWithSavedSites({ route, dependencies: serveDataset(NEWER_DATASET) });
  await pressControl('Update data');
  await pressControl('Update data');
  expect(screen.getByTestId('toast')).toHaveTextContent('Your transmitter data is up to date.');
});

test('a failed write is reported and keeps the version', async () => {
  const { database } = await renderWithSavedSites({
    route,
    dependencies: serveDataset(NEWER_DATASET),
  });
  await rejectWrites(database);
  await pressControl('Update data');
  expect(screen.getByTestId('toast')).toHaveTextContent(/Couldn’t save the update/);
  expect(screen.getByText(CURRENT_DATASET.meta.version)).toBeVisible();
});

test.each([
  [0, null, 'Connecting…'],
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
