import { fireEvent, screen } from 'expo-router/testing-library';

import { CUSTOM_SITE, RETAINED_SITE } from '../../data/sample-records';
import { advanceTime } from '../../support/app-lifecycle';
import { pressControl } from '../../support/render-app';
import { rejectWrites, renderWithSavedSites } from '../../support/saved-sites';
import { getRowLabels } from '../../support/screen-queries';

const WITH_TWO_CUSTOM_SITES = {
  route: '/settings',
  customSites: [CUSTOM_SITE, { ...CUSTOM_SITE, id: 'custom-2', name: 'Shed test' }],
  favouriteSites: [CUSTOM_SITE, RETAINED_SITE],
};

async function deleteAllCustomSites() {
  await pressControl('Delete all custom sites');
  await pressControl('Delete 2 custom sites');
}

test('the button is disabled without a custom site', async () => {
  await renderWithSavedSites({ route: '/settings' });
  expect(screen.getByRole('button', { name: 'Delete all custom sites' })).toBeDisabled();
});

test('cancelling the confirmation keeps the sites', async () => {
  await renderWithSavedSites(WITH_TWO_CUSTOM_SITES);
  await pressControl('Delete all custom sites');
  await pressControl('Cancel');
  expect(screen.getByLabelText('Added by you: 2 sites')).toBeVisible();
});

test('the second tap of a double tap does not confirm', async () => {
  await renderWithSavedSites(WITH_TWO_CUSTOM_SITES);
  fireEvent.press(screen.getByRole('button', { name: 'Delete all custom sites' }));
  await advanceTime(150);
  await pressControl('Delete 2 custom sites');
  expect(screen.getByLabelText('Added by you: 2 sites')).toBeOnTheScreen();
});

test('a confirmed deletion survives a restart', async () => {
  const { restartApp } = await renderWithSavedSites(WITH_TWO_CUSTOM_SITES);
  await deleteAllCustomSites();
  await restartApp('/settings');
  expect(screen.getByLabelText('Added by you: None')).toBeVisible();
});

test('a deletion leaves only the official favourites', async () => {
  await renderWithSavedSites(WITH_TWO_CUSTOM_SITES);
  await deleteAllCustomSites();
  await pressControl('Favourites', 'tab');
  expect(getRowLabels()).toEqual([expect.stringContaining(RETAINED_SITE.name)]);
});

test('a failed write is reported and keeps the sites', async () => {
  const { database } = await renderWithSavedSites(WITH_TWO_CUSTOM_SITES);
  await rejectWrites(database);
  await deleteAllCustomSites();
  expect(screen.getByTestId('toast')).toHaveTextContent(/Couldn’t delete your custom sites/);
  expect(screen.getByLabelText('Added by you: 2 sites')).toBeVisible();
});
