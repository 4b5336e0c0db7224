import type { SqlDatabase, SqlValue } from './sql-database';
import type { DatasetMeta } from '../domain/dataset';
import type { Favourite, Site, Transmitter } from '../domain/site';

/** Each statement costs at least three native calls. SQLite allows 32,766 parameters in one. */
const ROWS_PER_STATEMENT = 500;

async function insertInBatches(
  database: SqlDatabase,
  buildStatement: (placeholders: string) => string,
  rows: SqlValue[][],
): Promise<void> {
  for (let offset = 0; offset < rows.length; offset += ROWS_PER_STATEMENT) {
    const batch = rows.slice(offset, offset + ROWS_PER_STATEMENT);
    const placeholders = batch.map((row) => `(${row.map(() => '?').join()})`).join();
    await database.runAsync(buildStatement(placeholders), batch.flat());
  }
}

/** Updates existing rows in place: `INSERT OR REPLACE` would cascade to their favourites. */
export function upsertSites(database: SqlDatabase, sites: readonly Site[]): Promise<void> {
  return insertInBatches(
    database,
    (placeholders) => `
      INSERT INTO sites (id, source, name, official_name, latitude, longitude, licence_area, state,
        created_at, updated_at)
      VALUES ${placeholders}
      ON CONFLICT (id) DO UPDATE SET
        source = excluded.source, name = excluded.name, official_name = excluded.official_name,
        latitude = excluded.latitude, longitude = excluded.longitude,
        licence_area = excluded.licence_area, state = excluded.state,
        created_at = excluded.created_at, updated_at = excluded.updated_at`,
    sites.map((site) => [
      site.id,
      site.source,
      site.name,
      site.officialName,
      site.latitude,
      site.longitude,
      site.licenceArea,
      site.state,
      site.createdAt,
      site.updatedAt,
    ]),
  );
}

export function selectSites(database: SqlDatabase): Promise<Site[]> {
  return database.getAllAsync<Site>(
    `SELECT id, source, name, official_name AS officialName, latitude, longitude,
       licence_area AS licenceArea, state, created_at AS createdAt, updated_at AS updatedAt
     FROM sites`,
    [],
  );
}

export function insertTransmitters(
  database: SqlDatabase,
  transmitters: readonly Transmitter[],
): Promise<void> {
  return insertInBatches(
    database,
    (placeholders) =>
      `INSERT INTO transmitters (id, site_id, sort_index, record_json) VALUES ${placeholders}`,
    transmitters.map((transmitter, index) => [
      transmitter.id,
      transmitter.siteId,
      index,
      JSON.stringify(transmitter),
    ]),
  );
}

/** One string per row crosses the native boundary, and `JSON.parse` runs as native code. */
export async function selectTransmitters(database: SqlDatabase): Promise<Transmitter[]> {
  const rows = await database.getAllAsync<{ recordJson: string }>(
    'SELECT record_json AS recordJson FROM transmitters ORDER BY site_id, sort_index',
    [],
  );
  return rows.map(({ recordJson }) => JSON.parse(recordJson) as Transmitter);
}

/** Only a restored favourite can tie on `added_at`: it has the later row, but was added first. */
export function selectFavourites(database: SqlDatabase): Promise<Favourite[]> {
  return database.getAllAsync<Favourite>(
    'SELECT site_id AS siteId, added_at AS addedAt FROM favourites ORDER BY added_at, rowid DESC',
    [],
  );
}

export async function upsertDatasetMeta(database: SqlDatabase, meta: DatasetMeta): Promise<void> {
  await database.runAsync(
    `INSERT OR REPLACE INTO dataset_meta (id, version, published_at, site_count, transmitter_count)
     VALUES (1, ?, ?, ?, ?)`,
    [meta.version, meta.publishedAt, meta.siteCount, meta.transmitterCount],
  );
}

export async function selectDatasetMeta(database: SqlDatabase): Promise<DatasetMeta | null> {
  const [meta] = await database.getAllAsync<DatasetMeta>(
    `SELECT version, published_at AS publishedAt, site_count AS siteCount,
       transmitter_count AS transmitterCount
     FROM dataset_meta`,
    [],
  );
  return meta ?? null;
}
