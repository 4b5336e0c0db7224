import { screen } from 'expo-router/testing-library';

import { readCustomSites, renderEditor, renderStoredSite } from './editor-harness';
import { pressControl, typeText } from '../../support/render-app';
import { CUSTOM_SITE, RETAINED_SITE } from '../../support/sample-records';
import { injectFailure, readDatabaseSnapshot } from '../../support/store-harness';

describe('editing', () => {
  test('a change appears on Site Detail', async () => {
    await renderStoredSite();
    await pressControl('Edit');
    await typeText('Frequency', '101.1');
    await pressControl('Save');
    expect(screen).toHavePathname(`/site/${CUSTOM_SITE.id}`);
    expect(screen.getByRole('button', { name: /101\.1 MHz/ })).toBeVisible();
  });

  test('a renamed site keeps its id and its favourite', async () => {
    const { database } = await renderStoredSite();
    await pressControl('Edit');
    await typeText('Name', 'Ridge');
    await pressControl('Save');
    const { favourites } = await readDatabaseSnapshot(database);
    expect(await readCustomSites(database)).toMatchObject([{ id: CUSTOM_SITE.id, name: 'Ridge' }]);
    expect(favourites).toMatchObject([{ siteId: CUSTOM_SITE.id }]);
  });

  test('saving without changes alters no stored value', async () => {
    const { database } = await renderStoredSite();
    const expectedSnapshot = await readDatabaseSnapshot(database);
    await pressControl('Edit');
    await pressControl('Save');
    expect(screen).toHavePathname(`/site/${CUSTOM_SITE.id}`);
    expect(await readDatabaseSnapshot(database)).toEqual(expectedSnapshot);
  });

  test('optional fields can be cleared', async () => {
    const { database } = await renderStoredSite();
    await pressControl('Edit');
    await pressControl('Vertical', 'checkbox');
    await typeText('Notes (optional)', '');
    await pressControl('Save');
    const [{ transmitters }] = await readCustomSites(database);
    expect(transmitters).toMatchObject([{ polarisation: null, notes: null }]);
  });

  test.each([
    ['an official', RETAINED_SITE.id, 'This site can’t be edited'],
    ['an unknown', 'custom-0', 'No longer listed'],
  ])('%s siteId shows a message and no form', async (_, siteId, expectedTitle) => {
    await renderEditor({ query: `?siteId=${siteId}` });
    expect(screen.getByText(expectedTitle)).toBeVisible();
    expect(screen.queryByRole('button', { name: 'Save' })).toBeNull();
  });

  test('an official site offers neither Edit nor Delete', async () => {
    await renderStoredSite(`/site/${RETAINED_SITE.id}`);
    expect(screen.queryByRole('button', { name: /^(Edit|Delete)$/ })).toBeNull();
  });
});

describe('deleting', () => {
  async function deleteSite() {
    await pressControl('Delete');
    await pressControl('Delete site');
  }

  test('removes the site and its favourite', async () => {
    const { database } = await renderStoredSite();
    await deleteSite();
    expect(await readCustomSites(database)).toEqual([]);
    expect((await readDatabaseSnapshot(database)).favourites).toEqual([]);
  });

  test('"Keep site" deletes nothing', async () => {
    const { database } = await renderStoredSite();
    await pressControl('Delete');
    await pressControl('Keep site');
    expect(await readCustomSites(database)).toHaveLength(1);
  });

  test('also closes an Arrow screen that pointed at the site', async () => {
    await renderStoredSite(`/arrow?siteId=${CUSTOM_SITE.id}`);
    await pressControl(/^Hill test, FM/);
    await deleteSite();
    expect(screen).toHavePathname('/');
  });

  test('a failed write is reported and keeps the site', async () => {
    const { database } = await renderStoredSite();
    injectFailure(database, 0);
    await deleteSite();
    expect(screen.getByText(/^Couldn.t delete Hill test/)).toBeOnTheScreen();
    expect(await readCustomSites(database)).toHaveLength(1);
  });

  test('"Try again" repeats a failed deletion', async () => {
    const { database } = await renderStoredSite();
    injectFailure(database, 0);
    await deleteSite();
    await pressControl(/Try again/);
    expect(await readCustomSites(database)).toEqual([]);
  });
});
