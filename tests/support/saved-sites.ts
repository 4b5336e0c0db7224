import { createSqliteSiteRepository } from '@/data/sqlite/sqlite-site-repository';

import { renderApp } from './render-app';
import { CURRENT_DATASET, CUSTOM_TRANSMITTERS } from './sample-records';
import { stubBundledDataset } from '../../dev/stub-bundled-dataset';

/**
 * `renderApp` on the ten sites of `CURRENT_DATASET`, relaunched after storing `customSites` and
 * then starring `favouriteSites` in order.
 */
export async function renderWithSavedSites({
  route = '/',
  customSites = [],
  favouriteSites = [],
  dependencies = {},
  ...options
}) {
  const app = await renderApp({
    ...options,
    route: '/favourites',
    dependencies: { bundledDataset: stubBundledDataset(CURRENT_DATASET), ...dependencies },
  });
  const repository = await createSqliteSiteRepository(app.database);
  for (const site of customSites) {
    const transmitter = { ...CUSTOM_TRANSMITTERS[0], id: `${site.id}-a`, siteId: site.id };
    await repository.saveCustomSite(site, [transmitter]);
  }
  for (const [index, site] of favouriteSites.entries()) {
    await repository.addFavourite({ siteId: site.id, addedAt: new Date(index).toISOString() });
  }
  await app.restartApp(route);
  return app;
}

/** Makes SQLite reject every later write to `database`. */
export function rejectWrites(database) {
  return database.execAsync('PRAGMA query_only = ON');
}

/** The `dependencies` of a build whose "Update data" downloads `dataset`. */
export function serveDataset(dataset) {
  return { datasetClient: { downloadDataset: async () => dataset } };
}
