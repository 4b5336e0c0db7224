import { readdirSync } from 'node:fs';
import { createRequire } from 'node:module';

import type { Scene } from './scene';

const requireModule = createRequire(__filename);

export function loadScenes(): Scene[] {
  return readdirSync(__dirname)
    .filter((fileName) => fileName.endsWith('.scenes.ts'))
    .flatMap((fileName): Scene[] => requireModule(`./${fileName}`).scenes);
}
