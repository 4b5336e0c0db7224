import { z } from 'zod';

import { DATASET_SCHEMA_VERSION, parseDataset, type Dataset } from '../domain/dataset';
import {
  DatasetUpdateError,
  type DatasetClient,
  type DownloadProgress,
} from '../domain/dataset-update';

const DEFAULT_TIMEOUT_MS = 15_000;
const MAX_BODY_BYTES = 50_000_000;
/** A body can arrive in hundreds of chunks, and each progress report renders within the timeout. */
const PROGRESS_STEP_BYTES = 100_000;

const httpsUrlSchema = z.url({ protocol: /^https$/ });
const versionedDocumentSchema = z.object({ schemaVersion: z.number() });

type ProgressListener = (progress: DownloadProgress) => void;

function assertBodySize(byteCount: number): void {
  if (byteCount > MAX_BODY_BYTES) {
    throw new DatasetUpdateError('too-large', `Response body exceeds ${MAX_BODY_BYTES} bytes`);
  }
}

/** `Content-Length` counts encoded bytes, whereas the stream yields decoded bytes. */
function getTotalBytes(headers: Headers): number | null {
  return headers.has('Content-Encoding') ? null : Number(headers.get('Content-Length')) || null;
}

async function readBodyText(response: Response, onProgress: ProgressListener): Promise<string> {
  if (response.body === null) return '';
  const totalBytes = getTotalBytes(response.headers);
  assertBodySize(totalBytes ?? 0);
  const reader = response.body.getReader();
  const decoder = new TextDecoder();
  let receivedBytes = 0;
  let nextReportBytes = 1;
  let text = '';
  for (let chunk = await reader.read(); !chunk.done; chunk = await reader.read()) {
    receivedBytes += chunk.value.byteLength;
    assertBodySize(receivedBytes);
    text += decoder.decode(chunk.value, { stream: true });
    if (receivedBytes >= nextReportBytes) {
      nextReportBytes = receivedBytes + PROGRESS_STEP_BYTES;
      onProgress({ receivedBytes, totalBytes });
    }
  }
  onProgress({ receivedBytes, totalBytes });
  return text + decoder.decode();
}

async function fetchText(
  url: string,
  signal: AbortSignal,
  onProgress: ProgressListener,
): Promise<string> {
  try {
    // Expo's fetch sends cookies by default and ignores the `cache` option.
    const response = await fetch(url, {
      credentials: 'omit',
      headers: { 'Cache-Control': 'no-cache' },
      signal,
    });
    if (response.status !== 200) {
      throw new DatasetUpdateError('http-status', `GET ${url} returned ${response.status}`);
    }
    return await readBodyText(response, onProgress);
  } catch (error) {
    if (error instanceof DatasetUpdateError) throw error;
    throw new DatasetUpdateError('network', `GET ${url} failed`, { cause: error });
  }
}

/** Races `task` against a timer: on Android, a body read can stay pending after a disconnect. */
async function runWithTimeout(
  timeoutMs: number,
  task: (signal: AbortSignal) => Promise<string>,
): Promise<string> {
  const controller = new AbortController();
  let timer: ReturnType<typeof setTimeout> | undefined;
  const timeout = new Promise<never>((_resolve, reject) => {
    timer = setTimeout(
      () => reject(new DatasetUpdateError('timeout', `Download exceeded ${timeoutMs} ms`)),
      timeoutMs,
    );
  });
  try {
    return await Promise.race([task(controller.signal), timeout]);
  } catch (error) {
    controller.abort();
    throw error;
  } finally {
    clearTimeout(timer);
  }
}

function parseJson(text: string): unknown {
  try {
    return JSON.parse(text);
  } catch (error) {
    throw new DatasetUpdateError('malformed-json', 'Response body is not JSON', { cause: error });
  }
}

function validateDataset(rawDataset: unknown): Dataset {
  const schemaVersion = versionedDocumentSchema.safeParse(rawDataset).data?.schemaVersion;
  if (schemaVersion !== undefined && schemaVersion > DATASET_SCHEMA_VERSION) {
    throw new DatasetUpdateError('unsupported-schema', `Unknown schemaVersion ${schemaVersion}`);
  }
  try {
    return parseDataset(rawDataset);
  } catch (error) {
    throw new DatasetUpdateError('invalid-dataset', 'Dataset failed validation', { cause: error });
  }
}

export function createHttpDatasetClient(options: {
  url: string;
  /** Covers the whole download, from connecting to the last byte. */
  timeoutMs?: number;
}): DatasetClient {
  const { url, timeoutMs = DEFAULT_TIMEOUT_MS } = options;
  return {
    async downloadDataset(onProgress) {
      const text = await runWithTimeout(timeoutMs, (signal) => fetchText(url, signal, onProgress));
      return validateDataset(parseJson(text));
    },
  };
}

/** Returns null unless `url` is an HTTPS URL. */
export function createConfiguredDatasetClient(url: string | undefined): DatasetClient | null {
  const result = httpsUrlSchema.safeParse(url);
  return result.success ? createHttpDatasetClient({ url: result.data }) : null;
}
