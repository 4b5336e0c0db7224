import { createHttpDatasetClient } from '@/data/dataset/http-dataset-client';
import { isNewerDataset } from '@/domain/dataset/edition-rules';

import { startDatasetServer } from '../../../dev/dataset-server';
import { CURRENT_DATASET } from '../../support/sample-records';

let server;

beforeAll(async () => {
  server = await startDatasetServer(0, CURRENT_DATASET);
});

afterAll(() => server.close());

test('serves the same rows under a newer version', async () => {
  const dataset = await createHttpDatasetClient({ url: server.url }).downloadDataset(jest.fn());

  expect(isNewerDataset(dataset.meta, CURRENT_DATASET.meta)).toBe(true);
  expect({ ...dataset, meta: CURRENT_DATASET.meta }).toEqual(CURRENT_DATASET);
});

test('accepts the CORS preflight of the browser preview', async () => {
  const response = await fetch(server.url, { method: 'OPTIONS' });

  expect(response.status).toBe(204);
  expect(response.headers.get('Access-Control-Allow-Origin')).toBe('*');
  expect(response.headers.get('Access-Control-Allow-Headers')).toBe('Cache-Control');
});
