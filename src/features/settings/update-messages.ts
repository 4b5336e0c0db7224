import type {
  UpdateFailureReason,
  UpdateProgress,
  UpdateSuccess,
} from '@/domain/dataset/dataset-update';
import { summariseFavouriteChanges } from '@/features/common/sites-store/favourite-changes';
import { formatDate } from '@/features/common/text/format';

const BYTES_PER_MEGABYTE = 1_000_000;

export const FAILURE_MESSAGES: Record<UpdateFailureReason, string> = {
  network: 'Couldn’t download the update. Check your internet connection and try again.',
  stalled: 'The download stopped responding. Try again with better coverage or on Wi-Fi.',
  'too-slow': 'The download took too long. Try again with better coverage or on Wi-Fi.',
  'sign-in-page':
    'This network sent a sign-in page instead of the update. Sign in with your browser, then try again.',
  'http-status': 'The update isn’t available right now. Try again later.',
  'too-large': 'The download was much bigger than it should be, so it was stopped.',
  'malformed-json': 'The update arrived incomplete or damaged. Try again later.',
  'unsupported-schema': 'This update needs a newer version of Cooee. Update the app first.',
  'invalid-dataset': 'The update has errors in it. Try again later.',
  postdated: 'The update is dated later than your phone’s clock. Check your phone’s date and time.',
  'too-few-rows': 'The update is missing too many transmitters. Try again later.',
  cancelled: 'The update was interrupted. Try again.',
  storage: 'Couldn’t save the update. Check that your phone has free space and try again.',
  unexpected: 'Something went wrong during the update. Try again.',
};

function formatMegabytes(byteCount: number): string {
  return `${(byteCount / BYTES_PER_MEGABYTE).toFixed(1)} MB`;
}

export function describeUpdateProgress(progress: UpdateProgress): string {
  if (progress.phase === 'connecting') return 'Connecting…';
  if (progress.phase === 'saving') return 'Saving…';
  const { receivedBytes, totalBytes } = progress;
  const received = `Downloaded ${formatMegabytes(receivedBytes)}`;
  return totalBytes === null ? received : `${received} of ${formatMegabytes(totalBytes)}`;
}

export function describeUpdateSuccess(result: UpdateSuccess): string {
  if (result.status === 'up-to-date') return 'You already have the latest edition.';
  const { datasetMeta, favouriteChanges } = result;
  const edition = `You now have the ${formatDate(datasetMeta.publishedAt)} edition.`;
  if (favouriteChanges.length === 0) return edition;
  return `${edition} It ${summariseFavouriteChanges(favouriteChanges)}. See Favourites for details.`;
}
