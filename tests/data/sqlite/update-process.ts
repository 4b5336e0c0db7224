// The child process of killed-update.test.ts. It installs `datasetPath` in `filePath`, and
// kills itself after `killAfterWriteCount` changes to the database file or its journal. If it
// is not killed, it prints the number of changes.
import fs from 'node:fs';

import { createSqliteSiteRepository } from '@/data/sqlite/sqlite-site-repository';
import { createSitesStore } from '@/features/common/sites-store/sites-store';

import { openFileDatabase } from './file-database';
import { stubBundledDataset } from '../../../dev/stub-bundled-dataset';
import { CURRENT_DATASET } from '../../support/sample-records';

const [filePath, datasetPath, killAfterWriteCount] = process.argv.slice(2);
let writeCount = 0;

for (const methodName of ['writeSync', 'unlinkSync']) {
  const originalMethod = fs[methodName];
  fs[methodName] = (...parameters) => {
    const result = originalMethod(...parameters);
    if (++writeCount === Number(killAfterWriteCount)) process.kill(process.pid, 'SIGKILL');
    return result;
  };
}

async function runUpdate() {
  const store = createSitesStore({
    openSiteRepository: () => createSqliteSiteRepository(openFileDatabase(filePath)),
    bundledDataset: stubBundledDataset(CURRENT_DATASET),
    datasetClient: {
      downloadDataset: async () => JSON.parse(fs.readFileSync(datasetPath, 'utf8')),
    },
    clock: { getCurrentDate: () => new Date('2027-01-07') },
    logError: console.error,
  });
  await store.getState().loadSites();
  await store.getState().updateDataset();
  process.stdout.write(String(writeCount));
}

void runUpdate();
