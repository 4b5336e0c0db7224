import { fireEvent, screen } from 'expo-router/testing-library';

import { advanceTime } from '../../support/app-lifecycle';
import { pressControl } from '../../support/render-app';
import { CUSTOM_SITE, RETAINED_SITE } from '../../support/sample-records';
import { rejectWrites, renderWithSavedSites } from '../../support/saved-sites';
import { getRowLabels } from '../../support/screen-queries';
import { openTab } from '../../support/tab-bar';
import { fillValidSite } from '../site-editor/editor-harness';

const WITH_TWO_CUSTOM_SITES = {
  route: '/settings',
  customSites: [CUSTOM_SITE, { ...CUSTOM_SITE, id: 'custom-2', name: 'Shed test' }],
  favouriteSites: [CUSTOM_SITE, RETAINED_SITE],
};

async function deleteAllCustomSites() {
  await pressControl('Delete all custom sites');
  await pressControl('Delete 2 custom sites');
}

test('"Added by you" lists the custom sites, however distant', async () => {
  await renderWithSavedSites(WITH_TWO_CUSTOM_SITES);
  await pressControl('Added by you');
  expect(getRowLabels().map((label) => label.split(',')[0])).toEqual(['Hill test', 'Shed test']);
});

test('a listed site opens Site Detail', async () => {
  await renderWithSavedSites(WITH_TWO_CUSTOM_SITES);
  await pressControl('Added by you');
  await pressControl(/^Shed test,/);
  expect(screen).toHavePathname('/site/custom-2');
});

test('without a custom site, the row opens the editor', async () => {
  await renderWithSavedSites({ route: '/settings' });
  await pressControl('Add your first site');
  expect(screen).toHavePathname('/site-editor');
});

test('the delete button is disabled without a custom site', async () => {
  await renderWithSavedSites({ route: '/settings' });
  expect(screen.getByRole('button', { name: 'Delete all custom sites' })).toBeDisabled();
});

test('cancelling the confirmation keeps the sites', async () => {
  await renderWithSavedSites(WITH_TWO_CUSTOM_SITES);
  await pressControl('Delete all custom sites');
  await pressControl('Cancel');
  expect(screen.getByText('2 sites')).toBeVisible();
});

test('the second tap of a double tap does not confirm', async () => {
  await renderWithSavedSites(WITH_TWO_CUSTOM_SITES);
  fireEvent.press(screen.getByRole('button', { name: 'Delete all custom sites' }));
  await advanceTime(150);
  await pressControl('Delete 2 custom sites');
  expect(screen.getByText('2 sites')).toBeOnTheScreen();
});

test('a confirmed deletion persists across a restart', async () => {
  const { restartApp } = await renderWithSavedSites(WITH_TWO_CUSTOM_SITES);
  await deleteAllCustomSites();
  await restartApp('/settings');
  expect(screen.getByText('Add your first site')).toBeVisible();
});

test('a deletion leaves only the official favourites', async () => {
  await renderWithSavedSites(WITH_TWO_CUSTOM_SITES);
  await deleteAllCustomSites();
  await openTab('Favourites');
  expect(getRowLabels()).toEqual([expect.stringContaining(RETAINED_SITE.name)]);
});

test('a deletion ends the offer to view a new site', async () => {
  await renderWithSavedSites({ route: '/settings' });
  await pressControl('Add your first site');
  await fillValidSite();
  await pressControl('Save');
  await pressControl('Delete all custom sites');
  await pressControl('Delete 1 custom site');
  expect(screen.getByTestId('toast')).toHaveTextContent('Deleted 1 custom site');
});

test('a failed write is reported and keeps the sites', async () => {
  const { database } = await renderWithSavedSites(WITH_TWO_CUSTOM_SITES);
  await rejectWrites(database);
  await deleteAllCustomSites();
  expect(screen.getByTestId('toast')).toHaveTextContent(/Couldn’t delete your custom sites/);
  expect(screen.getByText('2 sites')).toBeVisible();
});
