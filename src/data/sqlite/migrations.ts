import { findChannel } from '@/domain/sites/frequency-bands';
import type { Transmitter } from '@/domain/sites/site';

import type { SqlDatabase } from './sql-database';

type Migration = (database: SqlDatabase) => Promise<void>;

const VERSION_1_SCHEMA = `
  CREATE TABLE sites (
    id TEXT PRIMARY KEY,
    source TEXT NOT NULL CHECK (source IN ('official', 'custom')),
    name TEXT NOT NULL,
    official_name TEXT,
    latitude REAL NOT NULL,
    longitude REAL NOT NULL,
    licence_area TEXT,
    state TEXT,
    created_at TEXT NOT NULL,
    updated_at TEXT NOT NULL
  ) STRICT;

  CREATE TRIGGER reject_site_source_change
  BEFORE UPDATE OF source ON sites WHEN NEW.source <> OLD.source
  BEGIN
    SELECT RAISE(ABORT, 'An official site and a custom site cannot share an id');
  END;

  CREATE TABLE transmitters (
    id TEXT PRIMARY KEY,
    site_id TEXT NOT NULL REFERENCES sites (id) ON DELETE CASCADE,
    sort_index INTEGER NOT NULL,
    record_json TEXT NOT NULL
  ) STRICT;

  CREATE INDEX transmitters_by_site_id ON transmitters (site_id, sort_index);

  CREATE TABLE favourites (
    site_id TEXT PRIMARY KEY REFERENCES sites (id) ON DELETE CASCADE,
    added_at TEXT NOT NULL
  ) STRICT;

  CREATE TABLE dataset_meta (
    id INTEGER PRIMARY KEY CHECK (id = 1),
    version TEXT NOT NULL,
    published_at TEXT NOT NULL,
    site_count INTEGER NOT NULL,
    transmitter_count INTEGER NOT NULL
  ) STRICT;
`;

const FAVOURITE_CHANGES_SCHEMA = `
  CREATE TABLE favourite_changes (
    id INTEGER PRIMARY KEY,
    previous_name TEXT NOT NULL,
    new_name TEXT,
    site_details TEXT NOT NULL
  ) STRICT;
`;

/** In version 1, every custom transmitter has a null `channel`. */
async function addCustomChannels(database: SqlDatabase): Promise<void> {
  const rows = await database.getAllAsync<{ recordJson: string }>(
    `SELECT record_json AS recordJson FROM transmitters
     WHERE site_id IN (SELECT id FROM sites WHERE source = 'custom')`,
    [],
  );
  for (const { recordJson } of rows) {
    const { id, type, frequencyValue } = JSON.parse(recordJson) as Transmitter;
    await database.runAsync(
      "UPDATE transmitters SET record_json = json_set(record_json, '$.channel', ?) WHERE id = ?",
      [findChannel(type, frequencyValue), id],
    );
  }
}

/** Append only: `PRAGMA user_version` counts the migrations that a database has run. */
const MIGRATIONS: Migration[] = [
  (database) => database.execAsync(VERSION_1_SCHEMA),
  async (database) => {
    await database.execAsync(FAVOURITE_CHANGES_SCHEMA);
    await addCustomChannels(database);
  },
];

/** Runs each pending migration in a transaction. Rejects a newer database without writing to it. */
export async function migrateDatabase(database: SqlDatabase): Promise<void> {
  const [row] = await database.getAllAsync<{ user_version: number }>('PRAGMA user_version', []);
  const storedVersion = row?.user_version ?? 0;
  if (storedVersion > MIGRATIONS.length) {
    throw new Error(
      `Database user_version is ${storedVersion}, but this release supports up to ${MIGRATIONS.length}`,
    );
  }
  for (const [index, runMigration] of MIGRATIONS.entries()) {
    if (index < storedVersion) continue;
    await database.withTransactionAsync(async () => {
      await runMigration(database);
      await database.execAsync(`PRAGMA user_version = ${index + 1}`);
    });
  }
}
