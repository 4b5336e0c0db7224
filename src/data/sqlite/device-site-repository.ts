import { openDatabaseAsync } from 'expo-sqlite';

import type { SiteRepository } from '@/domain/ports/site-repository';

import { createSqliteSiteRepository } from './sqlite-site-repository';

const DATABASE_NAME = 'cooee.db';
/** After a remount, the previous connection can still be saving an update. */
const BUSY_TIMEOUT_MS = 10_000;

/** Called again in the same process when the app remounts, as after a font size change. */
export async function openDeviceSiteRepository(): Promise<SiteRepository> {
  // On Android, a cached connection closes when its first user is garbage collected (expo#48999).
  const database = await openDatabaseAsync(DATABASE_NAME, { useNewConnection: true });
  try {
    await database.execAsync(`PRAGMA busy_timeout = ${BUSY_TIMEOUT_MS}`);
    return await createSqliteSiteRepository(database);
  } catch (error) {
    await database.closeAsync();
    throw error;
  }
}
