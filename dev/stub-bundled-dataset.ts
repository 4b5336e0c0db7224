import type { Dataset } from '@/domain/dataset/dataset';
import type { BundledDataset } from '@/domain/ports/bundled-dataset';

export function stubBundledDataset(dataset: Dataset): BundledDataset {
  return { meta: dataset.meta, loadDataset: () => dataset };
}
