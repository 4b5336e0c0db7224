import type { Dataset, DatasetMeta } from './dataset';

const MAX_CLOCK_ERROR_MS = 30 * 86_400_000;

export type UpdateFailureReason =
  | 'network'
  | 'timeout'
  | 'http-status'
  | 'too-large'
  | 'malformed-json'
  | 'unsupported-schema'
  | 'invalid-dataset'
  | 'too-few-sites'
  | 'storage';

export class DatasetUpdateError extends Error {
  readonly reason: UpdateFailureReason;

  constructor(reason: UpdateFailureReason, message: string, options?: ErrorOptions) {
    super(message, options);
    this.name = 'DatasetUpdateError';
    this.reason = reason;
  }
}

export interface DownloadProgress {
  receivedBytes: number;
  /** Null when the decoded size of the body is unknown. */
  totalBytes: number | null;
}

export interface UpdateProgress extends DownloadProgress {
  phase: 'downloading' | 'saving';
}

export type UpdateResult =
  | { status: 'updated'; datasetMeta: DatasetMeta }
  | { status: 'up-to-date' }
  | { status: 'not-configured' }
  | { status: 'failed'; reason: UpdateFailureReason };

export interface DatasetClient {
  /** Resolves to a validated dataset, or rejects with a `DatasetUpdateError`. */
  downloadDataset(onProgress: (progress: DownloadProgress) => void): Promise<Dataset>;
}

/** Compares `publishedAt`, then `version`, whose fixed-width dates sort as text. */
export function isNewerDataset(candidate: DatasetMeta, current: DatasetMeta | null): boolean {
  if (current === null) return true;
  const differenceMs = Date.parse(candidate.publishedAt) - Date.parse(current.publishedAt);
  return differenceMs === 0 ? candidate.version > current.version : differenceMs > 0;
}

/** A mistyped, future `publishedAt` would make every later edition compare as older. */
export function isPostdated(candidate: DatasetMeta, currentDate: Date): boolean {
  return Date.parse(candidate.publishedAt) > currentDate.getTime() + MAX_CLOCK_ERROR_MS;
}

/** Under half of the current official sites indicates a publishing error. */
export function hasTooFewSites(candidate: DatasetMeta, current: DatasetMeta | null): boolean {
  return current !== null && candidate.siteCount < current.siteCount / 2;
}
