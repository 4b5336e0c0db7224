import { buildTerrainFile } from './terrain/terrain-file';

buildTerrainFile(process.argv.slice(2), console.log).catch((error: Error) => {
  console.error(`terrain:build failed: ${error.message}`);
  process.exitCode = 1;
});
