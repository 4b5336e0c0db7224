import { gzipSync } from 'node:zlib';

import { createDatasetSlice, NEWER_DATASET } from './sample-records';
import { expectPersisted, getStoreSnapshot, launchPopulatedStore } from './store-harness';
import { startLoopbackServer } from '../../dev/dataset-server';
import {
  createConfiguredDatasetClient,
  createHttpDatasetClient,
} from '../../src/data/http-dataset-client';
import { describeUpdateResult } from '../../src/features/sites/update-messages';

const VALID_BODY = JSON.stringify(NEWER_DATASET);
const [FIRST_SITE, ...OTHER_SITES] = NEWER_DATASET.sites;
const [FIRST_TRANSMITTER, ...OTHER_TRANSMITTERS] = NEWER_DATASET.transmitters;

const MESSAGE_BY_REASON = {
  network: 'Check your internet connection',
  timeout: 'took too long',
  'http-status': 'isn’t available right now',
  'too-large': 'much bigger than it should be',
  'malformed-json': 'sign-in page',
  'unsupported-schema': 'newer version of Cooee',
  'invalid-dataset': 'has errors',
  'too-few-sites': 'missing too many sites',
};

let server;
let requests;

async function startServer(sendResponse) {
  requests = [];
  server = await startLoopbackServer(0, (request, response) => {
    requests.push(request);
    sendResponse(response);
  });
  return createHttpDatasetClient({ url: server.url });
}

const sendStatus = (status) => (response) => response.writeHead(status).end();
const sendBody = (body) => (response) => response.end(body);
const sendDataset = (fields) => sendBody(JSON.stringify({ ...NEWER_DATASET, ...fields }));

async function expectFailedUpdate(datasetClient, reason, onStateChange = jest.fn()) {
  const { store, database } = await launchPopulatedStore({ datasetClient });
  const previousSnapshot = getStoreSnapshot(store);
  store.subscribe(onStateChange);

  const result = await store.getState().updateDataset();

  expect(result).toEqual({ status: 'failed', reason });
  expect(describeUpdateResult(result)).toContain(MESSAGE_BY_REASON[reason]);
  expect(store.getState().updateProgress).toBeNull();
  expect(getStoreSnapshot(store)).toEqual(previousSnapshot);
  await expectPersisted(store, database);
}

afterEach(async () => {
  jest.useRealTimers();
  jest.restoreAllMocks();
  await server?.close();
  server = undefined;
});

test.each([
  ['status 404', 'http-status', sendStatus(404)],
  ['status 500', 'http-status', sendStatus(500)],
  [
    'a disconnect during the body',
    'network',
    (response) => response.write('{', () => response.destroy()),
  ],
  ['truncated JSON', 'malformed-json', sendBody(VALID_BODY.slice(0, -100))],
  ['a captive portal page', 'malformed-json', sendBody('<!doctype html><h1>Park Wi-Fi</h1>')],
  ['JSON that is not a dataset', 'invalid-dataset', sendBody('null')],
  ['an unknown schemaVersion', 'unsupported-schema', sendDataset({ schemaVersion: 2 })],
  [
    'counts that disagree with meta',
    'invalid-dataset',
    sendDataset({ transmitters: OTHER_TRANSMITTERS }),
  ],
  [
    'duplicate ids',
    'invalid-dataset',
    sendDataset({ transmitters: [OTHER_TRANSMITTERS[0], ...OTHER_TRANSMITTERS] }),
  ],
  [
    'a transmitter without its site',
    'invalid-dataset',
    sendDataset({
      transmitters: [{ ...FIRST_TRANSMITTER, siteId: 'absent' }, ...OTHER_TRANSMITTERS],
    }),
  ],
  [
    'a row that claims to be custom',
    'invalid-dataset',
    sendDataset({ sites: [{ ...FIRST_SITE, source: 'custom' }, ...OTHER_SITES] }),
  ],
  ['an empty dataset', 'invalid-dataset', sendDataset(createDatasetSlice(0, 0, '2026-12-15'))],
  [
    'under half of the current sites',
    'too-few-sites',
    sendDataset(createDatasetSlice(0, 4, '2026-12-15')),
  ],
  [
    'an unfinished body over 50 MB',
    'too-large',
    (response) => response.write(Buffer.alloc(50_000_001, ' ')),
  ],
  [
    'a Content-Length over 50 MB',
    'too-large',
    (response) => response.writeHead(200, { 'Content-Length': 50_000_001 }).flushHeaders(),
  ],
])('%s fails as %s and changes nothing', async (_name, reason, sendResponse) => {
  await expectFailedUpdate(await startServer(sendResponse), reason);

  expect(requests).toHaveLength(1);
});

test('a refused connection fails as network and changes nothing', async () => {
  const client = await startServer(sendBody(VALID_BODY));
  await server.close();
  server = undefined;

  await expectFailedUpdate(client, 'network');
});

describe('the 15 s timeout', () => {
  beforeEach(() => {
    jest.useFakeTimers({ doNotFake: ['nextTick', 'setImmediate'] });
  });

  test('ends a hang before the headers and changes nothing', async () => {
    const client = await startServer(() => jest.advanceTimersByTime(15_000));

    await expectFailedUpdate(client, 'timeout');

    expect(requests).toHaveLength(1);
  });

  test('ends a hang during the body, counting the wait for the headers', async () => {
    const client = await startServer((response) => {
      jest.advanceTimersByTime(14_999);
      response.write('{');
    });
    let receivedBytes = 0;

    await expectFailedUpdate(client, 'timeout', ({ updateProgress }) => {
      if (!updateProgress?.receivedBytes) return;
      receivedBytes = updateProgress.receivedBytes;
      jest.advanceTimersByTime(1);
    });

    expect(receivedBytes).toBe(1);
    expect(requests).toHaveLength(1);
  });

  test('ends a body read that ignores the abort signal', async () => {
    const client = await startServer(sendBody(VALID_BODY));
    jest.spyOn(globalThis, 'fetch').mockResolvedValue(new Response(new ReadableStream()));

    const download = client.downloadDataset(jest.fn());
    jest.advanceTimersByTime(15_000);

    await expect(download).rejects.toMatchObject({ reason: 'timeout' });
  });
});

test('sends one GET without a query string or credentials', async () => {
  const client = await startServer(sendBody(VALID_BODY));
  const fetchSpy = jest.spyOn(globalThis, 'fetch');

  await client.downloadDataset(jest.fn());

  expect(requests.map(({ method, url }) => `${method} ${url}`)).toEqual(['GET /dataset.json']);
  expect(fetchSpy.mock.calls[0][1]).toEqual({
    credentials: 'omit',
    headers: { 'Cache-Control': 'no-cache' },
    signal: expect.any(AbortSignal),
  });
});

test.each([
  ['plain', sendBody(VALID_BODY), Buffer.byteLength(VALID_BODY)],
  [
    'gzip',
    (response) => response.setHeader('Content-Encoding', 'gzip').end(gzipSync(VALID_BODY)),
    null,
  ],
])(
  'reports the progress of a %s body in decoded bytes',
  async (_name, sendResponse, totalBytes) => {
    const client = await startServer(sendResponse);
    const onProgress = jest.fn();

    await client.downloadDataset(onProgress);

    const receivedBytes = Buffer.byteLength(VALID_BODY);
    expect(onProgress).toHaveBeenLastCalledWith({ receivedBytes, totalBytes });
  },
);

test('reports the first chunk, each further 100 kB and the end of the body', async () => {
  const chunks = Array.from({ length: 25 }, () => new Uint8Array(10_000));
  const client = await startServer(sendBody(VALID_BODY));
  jest.spyOn(globalThis, 'fetch').mockResolvedValue(new Response(ReadableStream.from(chunks)));
  const onProgress = jest.fn();

  await expect(client.downloadDataset(onProgress)).rejects.toThrow('not JSON');

  expect(onProgress.mock.calls.map(([{ receivedBytes }]) => receivedBytes)).toEqual([
    10_000, 110_000, 210_000, 250_000,
  ]);
});

test('decodes a character that is split between chunks', async () => {
  const dataset = { ...NEWER_DATASET, sites: [{ ...FIRST_SITE, name: '📡' }, ...OTHER_SITES] };
  const body = Buffer.from(JSON.stringify(dataset));
  const splitIndex = body.indexOf('📡') + 2;
  const onProgress = jest.fn();
  const client = await startServer((response) => {
    onProgress.mockImplementationOnce(() => response.end(body.subarray(splitIndex)));
    response.write(body.subarray(0, splitIndex));
  });

  expect(await client.downloadDataset(onProgress)).toEqual(dataset);
});

test.each([undefined, '', 'https://', 'dataset.json', 'http://127.0.0.1/dataset.json'])(
  'the URL %p configures no client',
  (url) => {
    expect(createConfiguredDatasetClient(url)).toBeNull();
  },
);

test('an HTTPS URL configures a client', () => {
  expect(createConfiguredDatasetClient('https://127.0.0.1/dataset.json')).not.toBeNull();
});
