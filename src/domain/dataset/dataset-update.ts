import type { Favourite } from '@/domain/sites/site';

import type { DatasetMeta } from './dataset';

export type UpdateFailureReason =
  | 'network'
  | 'stalled'
  | 'too-slow'
  | 'sign-in-page'
  | 'http-status'
  | 'too-large'
  | 'malformed-json'
  | 'unsupported-schema'
  | 'invalid-dataset'
  | 'postdated'
  | 'too-few-rows'
  | 'cancelled'
  | 'storage'
  | 'unexpected';

export class DatasetUpdateError extends Error {
  readonly reason: UpdateFailureReason;

  constructor(reason: UpdateFailureReason, message: string, options?: ErrorOptions) {
    super(message, options);
    this.name = 'DatasetUpdateError';
    this.reason = reason;
  }
}

interface DownloadProgress {
  receivedBytes: number;
  /** Null when the decoded size of the body is unknown. */
  totalBytes: number | null;
}

export type ProgressListener = (progress: DownloadProgress) => void;

export type UpdateProgress =
  { phase: 'connecting' } | ({ phase: 'downloading' } & DownloadProgress) | { phase: 'saving' };

/** A favourite whose site an update removed or renamed. */
export interface FavouriteChange {
  previousName: string;
  /** Null for a removal. */
  newName: string | null;
  /** Display text that tells the site apart from others named `previousName`. */
  siteDetails: string;
}

export interface FavouriteData {
  /** Sorted by `addedAt`, oldest first. */
  favourites: Favourite[];
  /** The changes that the user has not dismissed, oldest first. */
  favouriteChanges: FavouriteChange[];
}

export type UpdateSuccess =
  | { status: 'updated'; datasetMeta: DatasetMeta; favouriteChanges: FavouriteChange[] }
  | { status: 'up-to-date' };

export type UpdateResult = UpdateSuccess | { status: 'failed'; reason: UpdateFailureReason };
