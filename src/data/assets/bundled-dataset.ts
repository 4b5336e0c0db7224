import type { Dataset } from '@/domain/dataset/dataset';
import type { BundledDataset } from '@/domain/ports/bundled-dataset';

import meta from '../../../assets/data/dataset-meta.json';

export const bundledDataset: BundledDataset = {
  meta,
  // A test validates the file with `parseDataset`, so a launch does not.
  loadDataset: () => require('../../../assets/data/dataset.json') as Dataset,
};
