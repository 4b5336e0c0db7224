import { readFile } from 'node:fs/promises';
import { basename, resolve } from 'node:path';
import { parseArgs } from 'node:util';

import { unzipSync } from 'fflate';

import { parseHgtTile } from './hgt-tile';
import { addGridTiles, serialiseTiles, type DeflatedTiles } from './terrain-tiles';
import { writeFileAtomically } from '../atomic-file';

const USAGE = 'Usage: npm run terrain:build -- <zip of .hgt tiles>... [--output FILE]';
const MAX_ASSET_BYTE_COUNT = 10_000_000;
const PROGRESS_INTERVAL_TILE_COUNT = 50;

type LogMessage = (message: string) => void;

function parseBuildOptions(args: string[]): { archivePaths: string[]; outputPath: string } {
  const { values, positionals: archivePaths } = parseArgs({
    args,
    allowPositionals: true,
    options: { output: { type: 'string', default: 'assets/data/terrain.zip' } },
  });
  if (archivePaths.length === 0) throw new Error(`Expected at least 1 archive path\n${USAGE}`);
  if (archivePaths.some((archivePath) => resolve(archivePath) === resolve(values.output))) {
    throw new Error(`--output is "${values.output}", which is also an input\n${USAGE}`);
  }
  return { archivePaths, outputPath: values.output };
}

/** Prefixes `fileName` to the message of any error that `readContent` throws. */
function readNamedFile<Result>(fileName: string, readContent: () => Result): Result {
  try {
    return readContent();
  } catch (error) {
    throw new Error(`${fileName}: ${(error as Error).message}`, { cause: error });
  }
}

/** Omits hidden files, such as the "._S38E145.hgt" metadata that macOS adds to an archive. */
function listHgtFileNames(archive: Uint8Array): string[] {
  const fileNames: string[] = [];
  unzipSync(archive, {
    filter({ name }) {
      if (/^[^.].*\.hgt$/i.test(basename(name))) fileNames.push(name);
      return false;
    },
  });
  if (fileNames.length === 0) throw new Error('the archive has no .hgt files');
  return fileNames;
}

async function addArchiveTiles(
  tiles: DeflatedTiles,
  archivePath: string,
  logMessage: LogMessage,
): Promise<void> {
  const archive = await readFile(archivePath);
  const fileNames = readNamedFile(archivePath, () => listHgtFileNames(archive));
  fileNames.forEach((fileName, index) => {
    readNamedFile(fileName, () => {
      // One file at a time, since each inflates to as much as 26 MB.
      const files = unzipSync(archive, { filter: ({ name }) => name === fileName });
      addGridTiles(tiles, parseHgtTile(fileName, files[fileName] as Uint8Array));
    });
    const completedCount = index + 1;
    if (
      completedCount % PROGRESS_INTERVAL_TILE_COUNT === 0 ||
      completedCount === fileNames.length
    ) {
      logMessage(`${basename(archivePath)}: ${completedCount} of ${fileNames.length} tiles`);
    }
  });
}

/** Runs `npm run terrain:build` with the command-line `args`. */
export async function buildTerrainFile(args: string[], logMessage: LogMessage): Promise<void> {
  const { archivePaths, outputPath } = parseBuildOptions(args);
  const tiles: DeflatedTiles = {};
  for (const archivePath of archivePaths) await addArchiveTiles(tiles, archivePath, logMessage);
  const asset = serialiseTiles(tiles);
  if (asset.length > MAX_ASSET_BYTE_COUNT) {
    throw new Error(`The asset is ${asset.length} bytes, expected at most ${MAX_ASSET_BYTE_COUNT}`);
  }
  await writeFileAtomically(outputPath, asset);
  logMessage(`Wrote ${outputPath}: ${asset.length} bytes`);
}
