import initSqlJs from 'sql.js';

import type { SqlDatabase, SqlValue } from '@/data/sqlite/sql-database';

export interface SqlJsDatabase extends SqlDatabase {
  closeAsync(): Promise<void>;
  /** Returns the database file, which `createSqlJsDatabase` opens to simulate a restart. */
  exportBytes(): Uint8Array;
}

/** Opens an in-memory SQLite database: empty, or a copy of the database file `bytes`. */
export async function createSqlJsDatabase(bytes?: Uint8Array): Promise<SqlJsDatabase> {
  const { Database } = await initSqlJs();
  const connection = new Database(bytes && new Uint8Array(bytes));

  const database: SqlJsDatabase = {
    async execAsync(sql) {
      connection.exec(sql);
    },

    async runAsync(sql, parameters) {
      connection.run(sql, parameters);
    },

    async getAllAsync<Row>(sql: string, parameters: SqlValue[]) {
      const statement = connection.prepare(sql, parameters);
      try {
        const rows: Row[] = [];
        while (statement.step()) rows.push(statement.getAsObject() as Row);
        return rows;
      } finally {
        statement.free();
      }
    },

    // As in expo-sqlite, nothing is locked, and a failed BEGIN is also followed by ROLLBACK.
    async withTransactionAsync(task) {
      try {
        await database.execAsync('BEGIN');
        await task();
        await database.execAsync('COMMIT');
      } catch (error) {
        await database.execAsync('ROLLBACK');
        throw error;
      }
    },

    closeAsync: async () => connection.close(),

    // sql.js reopens the connection to export it, which resets `PRAGMA foreign_keys`.
    exportBytes() {
      const foreignKeys = connection.exec('PRAGMA foreign_keys')[0]?.values[0]?.[0];
      const exportedBytes = connection.export();
      connection.exec(`PRAGMA foreign_keys = ${foreignKeys}`);
      return exportedBytes;
    },
  };
  return database;
}
