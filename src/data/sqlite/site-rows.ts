import type { DatasetMeta } from '@/domain/dataset/dataset';
import type { Site, Transmitter } from '@/domain/sites/site';

import { insertInBatches, type SqlDatabase } from './sql-database';

/** Joins the `record_json` of each row of `query`, so that one value crosses the native boundary. */
async function selectJsonRecords<Row>(database: SqlDatabase, query: string): Promise<Row[]> {
  const [row] = await database.getAllAsync<{ arrayJson: string | null }>(
    `SELECT '[' || group_concat(record_json) || ']' AS arrayJson FROM (${query})`,
    [],
  );
  return JSON.parse(row?.arrayJson ?? '[]') as Row[];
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
  // `json_object` rounds a REAL to 15 digits, whereas `quote` keeps them all.
  return selectJsonRecords<Site>(
    database,
    `SELECT json_object('id', id, 'source', source, 'name', name, 'officialName', official_name,
       'latitude', json(quote(latitude)), 'longitude', json(quote(longitude)),
       'licenceArea', licence_area, 'state', state, 'createdAt', created_at, 'updatedAt', updated_at
     ) AS record_json FROM sites`,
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

export function selectTransmitters(database: SqlDatabase): Promise<Transmitter[]> {
  return selectJsonRecords<Transmitter>(
    database,
    'SELECT record_json FROM transmitters ORDER BY site_id, sort_index',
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
