import { createSqlJsDatabase } from '../../../../dev/sql-js-database';
import { CURRENT_DATASET, RETAINED_SITE } from '../../../support/sample-records';
import {
  createStore,
  interceptStatements,
  readDatabaseSnapshot,
} from '../../../support/store-harness';

/** Resolves once the first launch is blocked on writing the bundled sites. */
async function launchWithBlockedWrite() {
  const database = await createSqlJsDatabase();
  const store = createStore(database);
  const resumeWrite = await new Promise((resolveBlocked) => {
    interceptStatements(
      database,
      (sql) => sql.includes('INSERT INTO sites') && new Promise(resolveBlocked),
    );
    store.getState().loadSites();
  });
  return { database, store, resumeWrite };
}

test('the bundled sites are ready before they are written', async () => {
  const { store } = await launchWithBlockedWrite();
  const { status, siteIndex } = store.getState();
  expect([status, siteIndex.sites.length]).toEqual(['ready', CURRENT_DATASET.sites.length]);
});

test('a favourite added during that write is stored', async () => {
  const { database, store, resumeWrite } = await launchWithBlockedWrite();
  const pendingFavourite = store.getState().addFavourite(RETAINED_SITE.id);
  resumeWrite();
  await pendingFavourite;
  const { favourites } = await readDatabaseSnapshot(database);
  expect(favourites).toMatchObject([{ siteId: RETAINED_SITE.id }]);
});
