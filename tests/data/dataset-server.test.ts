import { startDatasetServer } from '../../dev/dataset-server';
import { loadBundledDataset } from '../../src/data/bundled-dataset';
import { createHttpDatasetClient } from '../../src/data/http-dataset-client';
import { isNewerDataset } from '../../src/domain/dataset-update';

let server;

beforeAll(async () => {
  server = await startDatasetServer(0);
});

afterAll(() => server.close());

test('serves the bundled rows under a newer version', async () => {
  const bundledDataset = loadBundledDataset();

  const dataset = await createHttpDatasetClient({ url: server.url }).downloadDataset(jest.fn());

  expect(isNewerDataset(dataset.meta, bundledDataset.meta)).toBe(true);
  expect({ ...dataset, meta: bundledDataset.meta }).toEqual(bundledDataset);
});

test('accepts the CORS preflight of the browser preview', async () => {
  const response = await fetch(server.url, { method: 'OPTIONS' });

  expect(response.status).toBe(204);
  expect(response.headers.get('Access-Control-Allow-Origin')).toBe('*');
  expect(response.headers.get('Access-Control-Allow-Headers')).toBe('Cache-Control');
});
