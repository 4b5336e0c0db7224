import { MAX_SITE_COUNT, MAX_TRANSMITTER_COUNT } from '@/domain/dataset/dataset';
import { DatasetUpdateError, type ProgressListener } from '@/domain/dataset/dataset-update';

const STALL_TIMEOUT_MS = 15_000;
const MAX_DOWNLOAD_DURATION_MS = 5 * 60_000;
const MAX_BODY_BYTES = 50_000_000;
/** 30 for each row. Without this limit, 50 MB of "{}," would exhaust memory in `JSON.parse`. */
const MAX_VALUE_COUNT = 30 * (MAX_SITE_COUNT + MAX_TRANSMITTER_COUNT);
/** One of these precedes each element of an array and each member of an object. */
const VALUE_PREFIX = /[[{,]/g;
/** A body can arrive in hundreds of chunks, and each progress report causes a render. */
const PROGRESS_STEP_BYTES = 100_000;
const NETWORK_AUTHENTICATION_REQUIRED = 511;

/** Races `step` against a timer: on Android, a body read can stay pending even after an abort. */
function awaitUnlessStalled<Result>(step: Promise<Result>): Promise<Result> {
  let timer: ReturnType<typeof setTimeout>;
  const timeout = new Promise<never>((_resolve, reject) => {
    timer = setTimeout(
      () => reject(new DatasetUpdateError('stalled', `No data for ${STALL_TIMEOUT_MS} ms`)),
      STALL_TIMEOUT_MS,
    );
  });
  return Promise.race([step, timeout]).finally(() => clearTimeout(timer));
}

function assertBodySize(byteCount: number, valueCount: number): void {
  if (byteCount > MAX_BODY_BYTES || valueCount > MAX_VALUE_COUNT) {
    const message = `Response body has ${byteCount} bytes and ${valueCount} JSON values`;
    throw new DatasetUpdateError('too-large', message);
  }
}

/** `Content-Length` counts encoded bytes, whereas the stream yields decoded bytes. */
function getTotalBytes(headers: Headers): number | null {
  return headers.has('Content-Encoding') ? null : Number(headers.get('Content-Length')) || null;
}

async function readBodyText(response: Response, onProgress: ProgressListener): Promise<string> {
  if (response.body === null) return '';
  const deadlineMs = performance.now() + MAX_DOWNLOAD_DURATION_MS;
  const totalBytes = getTotalBytes(response.headers);
  assertBodySize(totalBytes ?? 0, 0);
  const reader = response.body.getReader();
  const decoder = new TextDecoder();
  let receivedBytes = 0;
  let valueCount = 0;
  let nextReportBytes = 1;
  let text = '';
  while (performance.now() <= deadlineMs) {
    const chunk = await awaitUnlessStalled(reader.read());
    if (chunk.done) {
      onProgress({ receivedBytes, totalBytes });
      return text + decoder.decode();
    }
    const chunkText = decoder.decode(chunk.value, { stream: true });
    text += chunkText;
    receivedBytes += chunk.value.byteLength;
    valueCount += chunkText.match(VALUE_PREFIX)?.length ?? 0;
    assertBodySize(receivedBytes, valueCount);
    if (receivedBytes >= nextReportBytes) {
      nextReportBytes = receivedBytes + PROGRESS_STEP_BYTES;
      onProgress({ receivedBytes, totalBytes });
    }
  }
  throw new DatasetUpdateError('too-slow', `Download exceeded ${MAX_DOWNLOAD_DURATION_MS} ms`);
}

/** Makes one GET. Rejects with a `DatasetUpdateError`. */
export async function downloadText(url: string, onProgress: ProgressListener): Promise<string> {
  const controller = new AbortController();
  try {
    // Expo's fetch sends cookies by default and ignores the `cache` option.
    const response = await awaitUnlessStalled(
      fetch(url, {
        credentials: 'omit',
        headers: { 'Cache-Control': 'no-cache' },
        signal: controller.signal,
      }),
    );
    if (response.status !== 200) {
      const reason =
        response.status === NETWORK_AUTHENTICATION_REQUIRED ? 'sign-in-page' : 'http-status';
      throw new DatasetUpdateError(reason, `GET ${url} returned ${response.status}`);
    }
    return await readBodyText(response, onProgress);
  } catch (error) {
    controller.abort();
    if (error instanceof DatasetUpdateError) throw error;
    throw new DatasetUpdateError('network', `GET ${url} failed`, { cause: error });
  }
}
