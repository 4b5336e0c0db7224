import { StorageError } from '@/domain/ports/site-repository';

/** expo-sqlite exposes SQLite's message, but no result code. */
const STORAGE_FAILURE_MESSAGES = [
  'database or disk is full',
  'disk I/O error',
  'attempt to write a readonly database',
  'unable to open database file',
  // On a full disk SQLite can roll back by itself, and the failed ROLLBACK then hides the cause.
  'cannot rollback - no transaction is active',
];

/** Rethrows `error`, as a `StorageError` if SQLite could not read or write its file. */
export function rethrowSqlError(error: unknown): never {
  const message = String(error);
  const isStorageFailure = STORAGE_FAILURE_MESSAGES.some((text) => message.includes(text));
  throw isStorageFailure ? new StorageError(message, { cause: error }) : error;
}
