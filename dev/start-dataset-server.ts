import { startDatasetServer } from './dataset-server';

const PORT = 8083;

void startDatasetServer(PORT).then(({ url }) => console.log(`Serving the dataset at ${url}`));
