import { openDatabaseAsync } from 'expo-sqlite';

import { createSqliteSiteRepository } from './sqlite-site-repository';
import type { SiteRepository } from '../domain/site-repository';

const DATABASE_NAME = 'cooee.db';

export async function openDeviceSiteRepository(): Promise<SiteRepository> {
  const database = await openDatabaseAsync(DATABASE_NAME);
  try {
    return await createSqliteSiteRepository(database);
  } catch (error) {
    // expo-sqlite caches open connections by path, so a retry would otherwise reuse this one.
    await database.closeAsync();
    throw error;
  }
}
