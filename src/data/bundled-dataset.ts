import type { Dataset } from '../domain/dataset';

/** A test validates the file with `parseDataset`, so a launch does not. */
export function loadBundledDataset(): Dataset {
  return require('../../assets/data/dataset.json') as Dataset;
}
