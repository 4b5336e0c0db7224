import type { Dataset } from '@/domain/dataset/dataset';
import type { ProgressListener } from '@/domain/dataset/dataset-update';

export interface DatasetClient {
  /** Resolves to a validated dataset, or rejects with a `DatasetUpdateError`. */
  downloadDataset(onProgress: ProgressListener): Promise<Dataset>;
}
