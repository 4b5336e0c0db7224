import { buildSiteIndex } from '@/domain/sites/site-index';

import { loadFixtureDataset } from './fixture-dataset';

const { sites, transmitters } = loadFixtureDataset();

export const fixtureSiteIndex = buildSiteIndex(sites, transmitters);
