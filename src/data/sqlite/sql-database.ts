export type SqlValue = string | number | null;

/** The subset of expo-sqlite's `SQLiteDatabase` that the app uses. */
export interface SqlDatabase {
  execAsync(sql: string): Promise<void>;
  runAsync(sql: string, parameters: SqlValue[]): Promise<unknown>;
  getAllAsync<Row>(sql: string, parameters: SqlValue[]): Promise<Row[]>;
  /** Not exclusive: any statement that the connection runs meanwhile joins the transaction. */
  withTransactionAsync(task: () => Promise<void>): Promise<void>;
}

/** Each statement costs at least three native calls. SQLite allows 32,766 parameters in one. */
const ROWS_PER_STATEMENT = 500;

export async function insertInBatches(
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
