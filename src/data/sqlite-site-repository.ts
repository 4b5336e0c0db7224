import { Mutex } from 'async-mutex';

import { migrateDatabase } from './migrations';
import {
  insertTransmitters,
  selectDatasetMeta,
  selectFavourites,
  selectSites,
  selectTransmitters,
  upsertDatasetMeta,
  upsertSites,
} from './site-rows';
import type { SqlDatabase, SqlValue } from './sql-database';
import type { Site, Transmitter } from '../domain/site';
import type { SiteRepository } from '../domain/site-repository';

function assertCustomSite(site: Site, transmitters: readonly Transmitter[]): void {
  if (site.source !== 'custom') {
    throw new Error(`Site "${site.id}" has source "${site.source}", expected "custom"`);
  }
  for (const { id, siteId } of transmitters) {
    if (siteId !== site.id) {
      throw new Error(`Transmitter "${id}" has siteId "${siteId}", expected "${site.id}"`);
    }
  }
}

/** Migrates `database`. The repository must be the only user of that connection. */
export async function createSqliteSiteRepository(database: SqlDatabase): Promise<SiteRepository> {
  await migrateDatabase(database);
  // Enabled after the migrations, so that rebuilding a table in one does not cascade.
  await database.execAsync('PRAGMA foreign_keys = ON');

  // Without the mutex, a statement issued during a transaction would join it and its rollback.
  const mutex = new Mutex();

  function runTransaction(task: () => Promise<void>): Promise<void> {
    return mutex.runExclusive(() => database.withTransactionAsync(task));
  }

  async function runStatement(sql: string, parameters: SqlValue[]): Promise<void> {
    await mutex.runExclusive(() => database.runAsync(sql, parameters));
  }

  return {
    loadSiteData: () =>
      mutex.runExclusive(async () => ({
        sites: await selectSites(database),
        transmitters: await selectTransmitters(database),
        favourites: await selectFavourites(database),
        datasetMeta: await selectDatasetMeta(database),
      })),

    replaceOfficialDataset: ({ meta, sites, transmitters }) =>
      runTransaction(async () => {
        await database.execAsync(
          `DELETE FROM transmitters
           WHERE site_id IN (SELECT id FROM sites WHERE source = 'official')`,
        );
        await upsertSites(database, sites);
        await database.runAsync(
          `DELETE FROM sites
           WHERE source = 'official' AND id NOT IN (SELECT value FROM json_each(?))`,
          [JSON.stringify(sites.map((site) => site.id))],
        );
        await insertTransmitters(database, transmitters);
        await upsertDatasetMeta(database, meta);
      }),

    addFavourite: ({ siteId, addedAt }) =>
      runStatement(
        'INSERT INTO favourites (site_id, added_at) VALUES (?, ?) ON CONFLICT DO NOTHING',
        [siteId, addedAt],
      ),

    removeFavourite: (siteId) => runStatement('DELETE FROM favourites WHERE site_id = ?', [siteId]),

    saveCustomSite: (site, transmitters) =>
      runTransaction(async () => {
        assertCustomSite(site, transmitters);
        await upsertSites(database, [site]);
        await database.runAsync('DELETE FROM transmitters WHERE site_id = ?', [site.id]);
        await insertTransmitters(database, transmitters);
      }),

    deleteCustomSite: (siteId) =>
      runStatement("DELETE FROM sites WHERE source = 'custom' AND id = ?", [siteId]),

    deleteAllCustomSites: () => runStatement("DELETE FROM sites WHERE source = 'custom'", []),
  };
}
