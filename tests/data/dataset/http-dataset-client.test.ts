import { gzipSync } from 'node:zlib';

import {
  createConfiguredDatasetClient,
  createHttpDatasetClient,
} from '@/data/dataset/http-dataset-client';
import { FAILURE_MESSAGES } from '@/features/settings/update-messages';

import { startLoopbackServer } from '../../../dev/dataset-server';
import { loadFixtureDataset } from '../../support/fixture-dataset';
import { createDatasetSlice, createEdition, NEWER_DATASET } from '../../support/sample-records';
import {
  expectPersisted,
  getStoreSnapshot,
  launchPopulatedStore,
} from '../../support/store-harness';

const VALID_BODY = JSON.stringify(NEWER_DATASET);
const [FIRST_SITE, ...OTHER_SITES] = NEWER_DATASET.sites;
const [FIRST_TRANSMITTER, ...OTHER_TRANSMITTERS] = NEWER_DATASET.transmitters;

const MESSAGE_BY_REASON = {
  network: 'Check your internet connection',
  stalled: 'stopped responding',
  'sign-in-page': 'sign-in page',
  'http-status': 'isn’t available right now',
  'too-large': 'much bigger than it should be',
  'malformed-json': 'incomplete or damaged',
  'unsupported-schema': 'newer version of Cooee',
  'invalid-dataset': 'has errors',
  'too-few-rows': 'missing too many transmitters',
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
const sendGzip = (createBody) => (response) =>
  response.setHeader('Content-Encoding', 'gzip').end(gzipSync(createBody()));
const sendDataset = (fields) => sendBody(JSON.stringify({ ...NEWER_DATASET, ...fields }));

async function expectFailedUpdate(datasetClient, reason) {
  const { store, database } = await launchPopulatedStore({ datasetClient });
  const previousSnapshot = getStoreSnapshot(store);

  const result = await store.getState().updateDataset();

  expect(result).toEqual({ status: 'failed', reason });
  expect(FAILURE_MESSAGES[reason]).toContain(MESSAGE_BY_REASON[reason]);
  expect(store.getState().updateProgress).toBeNull();
  expect(getStoreSnapshot(store)).toEqual(previousSnapshot);
  await expectPersisted(store, database);
}

afterEach(async () => {
  jest.useRealTimers();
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
  ['an empty body', 'malformed-json', sendBody('')],
  ['status 511', 'sign-in-page', sendStatus(511)],
  ['a captive portal page', 'sign-in-page', sendBody('\n<!doctype html><h1>Park Wi-Fi</h1>')],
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
    'too-few-rows',
    sendDataset(createDatasetSlice(0, 4, '2026-12-15')),
  ],
  [
    'an edition without TV',
    'too-few-rows',
    sendDataset(
      createEdition(
        '2026-12-15',
        NEWER_DATASET.sites,
        NEWER_DATASET.transmitters.filter(({ type }) => type !== 'DTV'),
      ),
    ),
  ],
  [
    'an edition with every latitude negated',
    'invalid-dataset',
    sendDataset({
      sites: NEWER_DATASET.sites.map((site) => ({ ...site, latitude: -site.latitude })),
    }),
  ],
  [
    '75,000 empty transmitters',
    'invalid-dataset',
    sendDataset({ transmitters: Array(75_000).fill({}) }),
  ],
  ['75,001 transmitters', 'too-large', sendDataset({ transmitters: Array(75_001).fill({}) })],
  [
    '200,000 empty transmitters',
    'too-large',
    sendDataset({ transmitters: Array(200_000).fill({}) }),
  ],
  ['48 MB of empty objects', 'too-large', sendGzip(() => `[${'{},'.repeat(16_000_000)}{}]`)],
  ['48 MB of zeros', 'too-large', sendGzip(() => `[${'0,'.repeat(24_000_000)}0]`)],
  ['48 MB of nested arrays', 'too-large', sendGzip(() => '['.repeat(48_000_000))],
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

test('a server that never responds fails as stalled and changes nothing', async () => {
  jest.useFakeTimers({ doNotFake: ['nextTick', 'setImmediate'] });
  const client = await startServer(() => jest.advanceTimersByTime(15_000));

  await expectFailedUpdate(client, 'stalled');
});

test('an edition of ten times the rows installs', async () => {
  const { sites, transmitters } = loadFixtureDataset();
  const suffixes = [...'0123456789'];
  const edition = createEdition(
    '2026-12-15',
    suffixes.flatMap((suffix) => sites.map((site) => ({ ...site, id: `${site.id}-${suffix}` }))),
    suffixes.flatMap((suffix) =>
      transmitters.map(({ id, siteId, ...fields }) => ({
        ...fields,
        id: `${id}-${suffix}`,
        siteId: `${siteId}-${suffix}`,
        stationName: 'ABC Radio National',
      })),
    ),
  );
  const { store } = await launchPopulatedStore({
    datasetClient: await startServer(sendDataset(edition)),
  });

  await store.getState().updateDataset();

  expect(store.getState().datasetMeta).toMatchObject({
    siteCount: 20_150,
    transmitterCount: 60_290,
  });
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
