import { act, screen } from 'expo-router/testing-library';

import { flushAppUpdates, pressControl } from '../../support/render-app';
import {
  changeSite,
  createDatasetSlice,
  CURRENT_DATASET,
  NEWER_DATASET,
  OTHER_REMOVED_SITE,
  REMOVED_SITE,
  RETAINED_SITE,
} from '../../support/sample-records';
import { rejectWrites, renderWithSavedSites, serveDataset } from '../../support/saved-sites';
import { openTab } from '../../support/tab-bar';

const NOTICE_TITLE = 'Your favourites changed';
const RENAMED_DATASET = changeSite(CURRENT_DATASET, RETAINED_SITE.id, {
  id: 'acma-1',
  name: 'Wonga Peak',
});

/** Presses "Update data", then opens Favourites. */
async function downloadUpdate(favouriteSites, dataset = NEWER_DATASET) {
  const app = await renderWithSavedSites({
    route: '/settings',
    favouriteSites,
    dependencies: serveDataset(dataset),
  });
  await pressControl('Update data');
  await openTab('Favourites');
  return app;
}

test('the notice counts and names the removed favourites', async () => {
  await downloadUpdate([REMOVED_SITE, RETAINED_SITE, OTHER_REMOVED_SITE]);
  expect(screen.getByText('A data update removed 2 favourites.')).toBeVisible();
  expect(screen.getByText('Newman Area C Mine is no longer listed')).toBeVisible();
  expect(screen.getByText('Mount Magnet is no longer listed')).toBeVisible();
});

test('the notice gives the new name of a renamed favourite', async () => {
  await downloadUpdate([RETAINED_SITE], RENAMED_DATASET);
  expect(screen.getByText('Flowerdale is now Wonga Peak')).toBeVisible();
});

test('the notice gives the area that a removed favourite served', async () => {
  await downloadUpdate([RETAINED_SITE], createDatasetSlice(3, 12, '2026-12-15'));
  expect(screen.getByText(/^Flowerdale\/Hazeldene · /)).toBeVisible();
});

test('the notice persists across a restart', async () => {
  const { restartApp } = await downloadUpdate([REMOVED_SITE]);
  await restartApp('/favourites');
  expect(screen.getByText('Newman Area C Mine is no longer listed')).toBeVisible();
});

test('Dismiss closes the notice', async () => {
  await downloadUpdate([REMOVED_SITE]);
  await pressControl('Dismiss');
  expect(screen.queryByText(NOTICE_TITLE)).toBeNull();
});

test('a failed Dismiss is reported', async () => {
  const { database } = await downloadUpdate([REMOVED_SITE]);
  await rejectWrites(database);
  await pressControl('Dismiss');
  expect(screen.getByTestId('toast')).toHaveTextContent(/Couldn’t dismiss/);
});

test('an update that keeps every favourite shows no notice', async () => {
  await downloadUpdate([RETAINED_SITE]);
  expect(screen.getByText(RETAINED_SITE.name)).toBeVisible();
  expect(screen.queryByText(NOTICE_TITLE)).toBeNull();
});

test('an open Arrow follows its site to a new id', async () => {
  let finishDownload;
  await downloadUpdate([RETAINED_SITE], new Promise((resolve) => (finishDownload = resolve)));
  await pressControl(/^Flowerdale,/);

  act(() => finishDownload(RENAMED_DATASET));
  await flushAppUpdates();

  expect(screen).toHavePathname('/arrow');
  expect(screen.getByRole('button', { name: 'Wonga Peak, change site' })).toBeVisible();
});

test('Undo says that an update has since removed the site', async () => {
  let finishDownload;
  await downloadUpdate([OTHER_REMOVED_SITE], new Promise((resolve) => (finishDownload = resolve)));
  await pressControl('Remove Mount Magnet from favourites');
  act(() => finishDownload(NEWER_DATASET));
  await flushAppUpdates();

  await pressControl('Undo');

  expect(screen.getByTestId('toast')).toHaveTextContent('Mount Magnet is no longer listed');
});
