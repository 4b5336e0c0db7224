import { bundledDataset } from '@/data/assets/bundled-dataset';

import { startDatasetServer } from './dataset-server';

const PORT = 8083;

void startDatasetServer(PORT, bundledDataset.loadDataset()).then(({ url }) =>
  console.log(`Serving the dataset at ${url}`),
);
