import { openDatabaseAsync } from 'expo-sqlite';

import { openDeviceSiteRepository } from '@/data/sqlite/device-site-repository';
import { buildSiteIndex } from '@/domain/sites/site-index';

import { createSqlJsDatabase } from '../../../dev/sql-js-database';
import { loadFixtureDataset } from '../../support/fixture-dataset';
import { CUSTOM_SITE, CUSTOM_TRANSMITTERS } from '../../support/sample-records';

jest.mock('expo-sqlite', () => ({ openDatabaseAsync: jest.fn() }));

beforeEach(() => {
  jest.mocked(openDatabaseAsync).mockImplementation(() => createSqlJsDatabase());
});

test('stores every field of a dataset unchanged', async () => {
  const dataset = loadFixtureDataset();
  const repository = await openDeviceSiteRepository();

  await repository.replaceOfficialDataset(dataset, { favourites: [], favouriteChanges: [] });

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

test('a second repository still writes after the first connection is garbage collected', async () => {
  // As on Android, an open returns the cached connection unless it asks for a new one.
  const firstConnection = await createSqlJsDatabase();
  jest
    .mocked(openDatabaseAsync)
    .mockImplementation(async (_name, options) =>
      options?.useNewConnection ? createSqlJsDatabase() : firstConnection,
    )
    .mockResolvedValueOnce(firstConnection);
  await openDeviceSiteRepository();
  const repository = await openDeviceSiteRepository();
  await firstConnection.closeAsync();

  await repository.saveCustomSite(CUSTOM_SITE, CUSTOM_TRANSMITTERS);

  expect((await repository.loadSiteData()).sites).toEqual([CUSTOM_SITE]);
});

test('closes the connection to an unreadable file', async () => {
  const database = await createSqlJsDatabase(new Uint8Array(4096).fill(1));
  jest.spyOn(database, 'closeAsync');
  jest.mocked(openDatabaseAsync).mockResolvedValueOnce(database);

  await expect(openDeviceSiteRepository()).rejects.toThrow('not a database');

  expect(database.closeAsync).toHaveBeenCalledTimes(1);
});
