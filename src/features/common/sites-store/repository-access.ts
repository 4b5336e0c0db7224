import { Mutex } from 'async-mutex';

import type { SiteRepository } from '@/domain/ports/site-repository';

export type RunWithRepository = <Result>(
  task: (repository: SiteRepository) => Promise<Result>,
) => Promise<Result>;

/**
 * Opens the repository on first use, and runs one task at a time. A task is a write with its state
 * change, so no write joins another's transaction, and the state follows the order of commits.
 */
export function createRepositoryAccess(
  openSiteRepository: () => Promise<SiteRepository>,
): RunWithRepository {
  const mutex = new Mutex();
  let repository: SiteRepository | null = null;
  return (task) =>
    mutex.runExclusive(async () => {
      repository ??= await openSiteRepository();
      return task(repository);
    });
}
