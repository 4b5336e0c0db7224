import { gzipSync } from 'node:zlib';

import { downloadText } from '@/data/dataset/download-text';

import { startLoopbackServer } from '../../../dev/dataset-server';
import { FIXTURE_DATASET_JSON } from '../../support/fixture-dataset';

afterEach(() => {
  jest.useRealTimers();
  jest.restoreAllMocks();
});

describe('from a loopback server', () => {
  const BODY = '{"name":"📡"}';
  let server;

  async function downloadFrom(handleRequest, onProgress = jest.fn()) {
    server = await startLoopbackServer(0, handleRequest);
    return downloadText(server.url, onProgress);
  }

  afterEach(() => server.close());

  test('sends one GET without a query string or credentials', async () => {
    const fetchSpy = jest.spyOn(globalThis, 'fetch');

    await downloadFrom((_request, response) => response.end(BODY));

    expect(fetchSpy.mock.calls).toEqual([
      [
        server.url,
        {
          credentials: 'omit',
          headers: { 'Cache-Control': 'no-cache' },
          signal: expect.any(AbortSignal),
        },
      ],
    ]);
  });

  test.each([
    ['plain', (_request, response) => response.end(BODY), Buffer.byteLength(BODY)],
    [
      'gzip',
      (_request, response) => response.setHeader('Content-Encoding', 'gzip').end(gzipSync(BODY)),
      null,
    ],
  ])(
    'reports the progress of a %s body in decoded bytes',
    async (_name, handleRequest, totalBytes) => {
      const onProgress = jest.fn();

      await downloadFrom(handleRequest, onProgress);

      expect(onProgress).toHaveBeenLastCalledWith({
        receivedBytes: Buffer.byteLength(BODY),
        totalBytes,
      });
    },
  );
});

describe('from a stream that ignores the abort signal', () => {
  /** Serves `text` as `chunkBytes` every `intervalMs`, and runs the timers until it settles. */
  async function downloadInChunks(text, { chunkBytes, intervalMs = 0, onProgress = jest.fn() }) {
    jest.useFakeTimers({ doNotFake: ['nextTick', 'queueMicrotask'] });
    const bytes = Buffer.from(text);
    let offset = 0;
    const body = new ReadableStream({
      async pull(controller) {
        await new Promise((resolve) => setTimeout(resolve, intervalMs));
        controller.enqueue(bytes.subarray(offset, offset + chunkBytes));
        offset += chunkBytes;
        if (offset >= bytes.length) controller.close();
      },
    });
    jest.spyOn(globalThis, 'fetch').mockResolvedValue(new Response(body));
    const download = downloadText('http://127.0.0.1/dataset.json', onProgress);
    await Promise.allSettled([download, jest.runAllTimersAsync()]);
    return download;
  }

  test('finishes the gzipped dataset at 128 kbit/s', async () => {
    const durationSeconds = gzipSync(FIXTURE_DATASET_JSON).length / (128_000 / 8);
    expect(durationSeconds).toBeGreaterThan(15);
    const chunkBytes = Math.floor(FIXTURE_DATASET_JSON.length / durationSeconds);

    const text = await downloadInChunks(FIXTURE_DATASET_JSON, { chunkBytes, intervalMs: 1000 });

    expect(text.length).toBe(FIXTURE_DATASET_JSON.length);
  });

  test('finishes in just under 5 minutes, with gaps of just under 15 s', async () => {
    const text = 'x'.repeat(20);

    expect(await downloadInChunks(text, { chunkBytes: 1, intervalMs: 14_999 })).toBe(text);
  });

  test('fails as too-slow after 5 minutes of progress', async () => {
    const download = downloadInChunks('x'.repeat(302), { chunkBytes: 1, intervalMs: 1000 });

    await expect(download).rejects.toMatchObject({ reason: 'too-slow' });
  });

  test('fails as stalled after 15 s without a chunk', async () => {
    const download = downloadInChunks('xx', { chunkBytes: 1, intervalMs: 15_001 });

    await expect(download).rejects.toMatchObject({ reason: 'stalled' });
  });

  test('aborts the request when it fails', async () => {
    await expect(downloadInChunks('xx', { chunkBytes: 1, intervalMs: 15_001 })).rejects.toThrow();

    expect(fetch.mock.calls[0][1].signal.aborted).toBe(true);
  });

  test('reports the first chunk, each further 100 kB and the end of the body', async () => {
    const onProgress = jest.fn();

    await downloadInChunks('x'.repeat(250_000), { chunkBytes: 10_000, onProgress });

    expect(onProgress.mock.calls.map(([{ receivedBytes }]) => receivedBytes)).toEqual([
      10_000, 110_000, 210_000, 250_000,
    ]);
  });

  test('decodes a character that is split between chunks', async () => {
    expect(await downloadInChunks('📡', { chunkBytes: 2 })).toBe('📡');
  });
});
