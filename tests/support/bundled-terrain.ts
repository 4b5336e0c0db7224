import { readFileSync } from 'node:fs';
import path from 'node:path';

import { parseTerrain } from '@/domain/reception/terrain';

export const BUNDLED_TERRAIN_BYTES = readFileSync(
  path.join(__dirname, '../../assets/data/terrain.zip'),
);

export const bundledTerrain = parseTerrain(BUNDLED_TERRAIN_BYTES);
