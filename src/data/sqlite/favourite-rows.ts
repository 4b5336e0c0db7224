import type { FavouriteChange, FavouriteData } from '@/domain/dataset/dataset-update';
import type { Favourite } from '@/domain/sites/site';

import { insertInBatches, type SqlDatabase } from './sql-database';

/** Only a restored favourite can tie on `added_at`: it has the later row, but was added first. */
export function selectFavourites(database: SqlDatabase): Promise<Favourite[]> {
  return database.getAllAsync<Favourite>(
    'SELECT site_id AS siteId, added_at AS addedAt FROM favourites ORDER BY added_at, rowid DESC',
    [],
  );
}

export function selectFavouriteChanges(database: SqlDatabase): Promise<FavouriteChange[]> {
  return database.getAllAsync<FavouriteChange>(
    `SELECT previous_name AS previousName, new_name AS newName, site_details AS siteDetails
     FROM favourite_changes ORDER BY id`,
    [],
  );
}

export async function replaceFavouriteData(
  database: SqlDatabase,
  { favourites, favouriteChanges }: FavouriteData,
): Promise<void> {
  await database.execAsync('DELETE FROM favourites; DELETE FROM favourite_changes');
  await insertInBatches(
    database,
    (placeholders) => `INSERT INTO favourites (site_id, added_at) VALUES ${placeholders}`,
    // Reversed, because `selectFavourites` breaks a tie by descending rowid.
    favourites.map(({ siteId, addedAt }) => [siteId, addedAt]).reverse(),
  );
  await insertInBatches(
    database,
    (placeholders) =>
      `INSERT INTO favourite_changes (previous_name, new_name, site_details) VALUES ${placeholders}`,
    favouriteChanges.map(({ previousName, newName, siteDetails }) => [
      previousName,
      newName,
      siteDetails,
    ]),
  );
}
