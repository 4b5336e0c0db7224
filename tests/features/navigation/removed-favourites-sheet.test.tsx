import { screen } from 'expo-router/testing-library';

import {
  CURRENT_DATASET,
  NEWER_DATASET,
  OTHER_REMOVED_SITE,
  REMOVED_SITE,
  RETAINED_SITE,
} from '../../data/sample-records';
import { pressControl } from '../../support/render-app';
import { renderWithSavedSites, serveDataset } from '../../support/saved-sites';

const NOTICE_TITLE = 'Your favourites changed';

async function downloadUpdate(favouriteSites) {
  await renderWithSavedSites({
    route: '/settings',
    favouriteSites,
    dependencies: serveDataset(NEWER_DATASET),
  });
  await pressControl('Update data');
}

test('a downloaded update counts and names the removed favourites', async () => {
  await downloadUpdate([REMOVED_SITE, RETAINED_SITE, OTHER_REMOVED_SITE]);
  const expected = `2 favourites were removed because their sites are no longer listed: ${REMOVED_SITE.name} and ${OTHER_REMOVED_SITE.name}.`;
  expect(screen.getByText(expected)).toBeVisible();
});

test('a bundled update names the removed favourite at launch', async () => {
  const loadBundledDataset = jest.fn(() => CURRENT_DATASET);
  const { restartApp } = await renderWithSavedSites({
    favouriteSites: [REMOVED_SITE, RETAINED_SITE],
    dependencies: { loadBundledDataset },
  });
  loadBundledDataset.mockReturnValue(NEWER_DATASET);
  await restartApp();
  const expected = `1 favourite was removed because its site is no longer listed: ${REMOVED_SITE.name}.`;
  expect(screen.getByText(expected)).toBeVisible();
});

test('OK closes the notice', async () => {
  await downloadUpdate([REMOVED_SITE]);
  await pressControl('OK');
  expect(screen.queryByText(NOTICE_TITLE)).toBeNull();
});

test('an update that keeps every favourite shows no notice', async () => {
  await downloadUpdate([RETAINED_SITE]);
  expect(screen.getByText(NEWER_DATASET.meta.version)).toBeVisible();
  expect(screen.queryByText(NOTICE_TITLE)).toBeNull();
});
