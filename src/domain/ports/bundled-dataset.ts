import type { Dataset, DatasetMeta } from '@/domain/dataset/dataset';

export interface BundledDataset {
  meta: DatasetMeta;
  /** Evaluates every row, so call it only to install them. */
  loadDataset(): Dataset;
}
