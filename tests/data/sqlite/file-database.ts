import { Database } from 'node-sqlite3-wasm';

/** A `SqlDatabase` on the real file `filePath`. */
export function openFileDatabase(filePath) {
  const connection = new Database(filePath);
  return {
    execAsync: async (sql) => connection.exec(sql),
    runAsync: async (sql, parameters) => connection.run(sql, parameters),
    getAllAsync: async (sql, parameters) => connection.all(sql, parameters),
    async withTransactionAsync(task) {
      connection.exec('BEGIN');
      await task();
      connection.exec('COMMIT');
    },
    close: () => connection.close(),
  };
}
