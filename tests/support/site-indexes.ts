import { loadBundledDataset } from '../../src/data/bundled-dataset';
import { buildSiteIndex } from '../../src/domain/site-index';

const { sites, transmitters } = loadBundledDataset();

export const bundledSiteIndex = buildSiteIndex(sites, transmitters);
