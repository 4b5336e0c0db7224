import { z } from 'zod';

import {
  DATASET_SCHEMA_VERSION,
  parseDataset,
  RowLimitError,
  type Dataset,
} from '@/domain/dataset/dataset';
import { DatasetUpdateError } from '@/domain/dataset/dataset-update';
import type { DatasetClient } from '@/domain/ports/dataset-client';

import { downloadText } from './download-text';

const httpsUrlSchema = z.url({ protocol: /^https$/ });
const versionedDocumentSchema = z.object({ schemaVersion: z.number() });

function parseJson(text: string): unknown {
  try {
    return JSON.parse(text);
  } catch (error) {
    const isHtml = text.trimStart().startsWith('<');
    const reason = isHtml ? 'sign-in-page' : 'malformed-json';
    throw new DatasetUpdateError(reason, 'Response body is not JSON', { cause: error });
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
    const reason = error instanceof RowLimitError ? 'too-large' : 'invalid-dataset';
    throw new DatasetUpdateError(reason, 'Dataset failed validation', { cause: error });
  }
}

export function createHttpDatasetClient({ url }: { url: string }): DatasetClient {
  return {
    downloadDataset: async (onProgress) =>
      validateDataset(parseJson(await downloadText(url, onProgress))),
  };
}

/** Returns null unless `url` is an HTTPS URL. */
export function createConfiguredDatasetClient(url: string | undefined): DatasetClient | null {
  const result = httpsUrlSchema.safeParse(url);
  return result.success ? createHttpDatasetClient({ url: result.data }) : null;
}
