import type {
  UpdateFailureReason,
  UpdateProgress,
  UpdateResult,
} from '../../domain/dataset-update';
import { formatDate, formatList } from '../../domain/format';

const BYTES_PER_MEGABYTE = 1_000_000;

const FAILURE_MESSAGES: Record<UpdateFailureReason, string> = {
  network: 'Couldn’t download the update. Check your internet connection and try again.',
  timeout: 'The download took too long. Try again with better coverage or on Wi-Fi.',
  'http-status': 'The update isn’t available right now. Try again later.',
  'too-large': 'The download was much bigger than it should be, so it was stopped.',
  'malformed-json':
    'The download couldn’t be read. If this Wi-Fi has a sign-in page, sign in and try again.',
  'unsupported-schema': 'This update needs a newer version of Cooee. Update the app first.',
  'invalid-dataset': 'The update has errors in it. Try again later.',
  'too-few-sites': 'The update is missing too many sites. Try again later.',
  storage: 'Couldn’t save the update. Check that your phone has free space and try again.',
};

function formatMegabytes(byteCount: number): string {
  return `${(byteCount / BYTES_PER_MEGABYTE).toFixed(1)} MB`;
}

export function describeUpdateProgress({
  phase,
  receivedBytes,
  totalBytes,
}: UpdateProgress): string {
  if (phase === 'saving') return 'Saving…';
  if (receivedBytes === 0) return 'Connecting…';
  const received = `Downloaded ${formatMegabytes(receivedBytes)}`;
  return totalBytes === null ? received : `${received} of ${formatMegabytes(totalBytes)}`;
}

export function describeUpdateResult(result: UpdateResult): string {
  switch (result.status) {
    case 'updated':
      return `Transmitter data updated to the ${formatDate(result.datasetMeta.publishedAt)} edition.`;
    case 'up-to-date':
      return 'Your transmitter data is up to date.';
    case 'not-configured':
      return 'This version of Cooee can’t download data. New transmitter data comes with app updates.';
    case 'failed':
      return `${FAILURE_MESSAGES[result.reason]} Your data hasn’t changed.`;
  }
}

/** `names` has at least one element. */
export function describeRemovedFavourites(names: readonly string[]): string {
  if (names.length === 1) {
    return `1 favourite was removed because its site is no longer listed: ${names[0]}.`;
  }
  return `${names.length} favourites were removed because their sites are no longer listed: ${formatList(names)}.`;
}
