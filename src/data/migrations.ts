import type { SqlDatabase } from './sql-database';

const MIGRATION_1 = `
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

/** Append only: `PRAGMA user_version` counts the migrations that a database has run. */
const MIGRATIONS = [MIGRATION_1];

/** Runs each pending migration in a transaction. Rejects a newer database without writing to it. */
export async function migrateDatabase(database: SqlDatabase): Promise<void> {
  const [row] = await database.getAllAsync<{ user_version: number }>('PRAGMA user_version', []);
  const storedVersion = row?.user_version ?? 0;
  if (storedVersion > MIGRATIONS.length) {
    throw new Error(
      `Database user_version is ${storedVersion}, but this release supports up to ${MIGRATIONS.length}`,
    );
  }
  for (const [index, migration] of MIGRATIONS.entries()) {
    if (index < storedVersion) continue;
    await database.withTransactionAsync(async () => {
      await database.execAsync(migration);
      await database.execAsync(`PRAGMA user_version = ${index + 1}`);
    });
  }
}
