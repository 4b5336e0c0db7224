import { StorageError } from '@/domain/ports/site-repository';
import { showToast } from '@/features/common/ui/feedback/toast';

/** Blames the phone's storage only if `error` is a `StorageError`. */
export function showFavouriteError(error: unknown): void {
  const remedy =
    error instanceof StorageError ? 'Check that your phone has free space.' : 'Please try again.';
  showToast({ tone: 'error', message: `Couldn’t change your favourites. ${remedy}` });
}
