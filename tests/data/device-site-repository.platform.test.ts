import { openDatabaseAsync } from 'expo-sqlite';

import { createSqlJsDatabase } from '../../dev/sql-js-database';
import { loadBundledDataset } from '../../src/data/bundled-dataset';
import { openDeviceSiteRepository } from '../../src/data/device-site-repository';
import { buildSiteIndex } from '../../src/domain/site-index';

jest.mock('expo-sqlite', () => ({ openDatabaseAsync: jest.fn() }));

beforeEach(() => {
  jest.mocked(openDatabaseAsync).mockImplementation(() => createSqlJsDatabase());
});

test('stores every field of the bundled dataset unchanged', async () => {
  const dataset = loadBundledDataset();
  const repository = await openDeviceSiteRepository();

  await repository.replaceOfficialDataset(dataset);

  const { sites, transmitters, datasetMeta } = await repository.loadSiteData();
  expect(datasetMeta).toEqual(dataset.meta);
  expect(buildSiteIndex(sites, transmitters).sites).toEqual(
    buildSiteIndex(dataset.sites, dataset.transmitters).sites,
  );
});

test('opens on a retry after the native open rejects', async () => {
  jest.mocked(openDatabaseAsync).mockRejectedValueOnce(new Error('Could not open database'));
  await expect(openDeviceSiteRepository()).rejects.toThrow('Could not open database');

  const repository = await openDeviceSiteRepository();

  expect(await repository.loadSiteData()).toMatchObject({ sites: [], datasetMeta: null });
});

test('closes the connection to an unreadable file', async () => {
  const database = await createSqlJsDatabase(new Uint8Array(4096).fill(1));
  jest.spyOn(database, 'closeAsync');
  jest.mocked(openDatabaseAsync).mockResolvedValueOnce(database);

  await expect(openDeviceSiteRepository()).rejects.toThrow('not a database');

  expect(database.closeAsync).toHaveBeenCalledTimes(1);
});
