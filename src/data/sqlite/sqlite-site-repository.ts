import type { SiteRepository, StoredSiteData } from '@/domain/ports/site-repository';
import type { Site, Transmitter } from '@/domain/sites/site';

import { replaceFavouriteData, selectFavouriteChanges, selectFavourites } from './favourite-rows';
import { migrateDatabase } from './migrations';
import {
  insertTransmitters,
  selectDatasetMeta,
  selectSites,
  selectTransmitters,
  upsertDatasetMeta,
  upsertSites,
} from './site-rows';
import type { SqlDatabase, SqlValue } from './sql-database';
import { rethrowSqlError } from './storage-errors';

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

async function selectSiteData(database: SqlDatabase): Promise<StoredSiteData> {
  return {
    sites: await selectSites(database),
    transmitters: await selectTransmitters(database),
    favourites: await selectFavourites(database),
    favouriteChanges: await selectFavouriteChanges(database),
    datasetMeta: await selectDatasetMeta(database),
  };
}

/** Migrates `database`. The repository must be the only user of that connection. */
export async function createSqliteSiteRepository(database: SqlDatabase): Promise<SiteRepository> {
  await migrateDatabase(database).catch(rethrowSqlError);
  // Enabled after the migrations, so that rebuilding a table in one does not cascade.
  await database.execAsync('PRAGMA foreign_keys = ON');

  function runTransaction(task: () => Promise<void>): Promise<void> {
    return database.withTransactionAsync(task).catch(rethrowSqlError);
  }

  async function runStatement(sql: string, parameters: SqlValue[]): Promise<void> {
    await database.runAsync(sql, parameters).catch(rethrowSqlError);
  }

  return {
    loadSiteData: () => selectSiteData(database).catch(rethrowSqlError),

    replaceOfficialDataset: ({ meta, sites, transmitters }, favouriteData) =>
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
        await replaceFavouriteData(database, favouriteData);
        await upsertDatasetMeta(database, meta);
      }),

    addFavourite: ({ siteId, addedAt }) =>
      runStatement(
        'INSERT INTO favourites (site_id, added_at) VALUES (?, ?) ON CONFLICT DO NOTHING',
        [siteId, addedAt],
      ),

    removeFavourite: (siteId) => runStatement('DELETE FROM favourites WHERE site_id = ?', [siteId]),

    deleteFavouriteChanges: () => runStatement('DELETE FROM favourite_changes', []),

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
