import { availableParallelism } from 'node:os';

/** Expo CLI arguments for one Metro worker on each core. On two cores the default is one worker. */
export const METRO_WORKER_ARGUMENTS = ['--max-workers', String(availableParallelism())];
