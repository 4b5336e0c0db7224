import { extname, resolve } from 'node:path';
import { parseArgs } from 'node:util';

import { isIsoDate } from './cell-formats';

const USAGE =
  'Usage: npm run dataset:build -- <workbook.xlsx> [--service-licences FILE] [--as-of YYYY-MM-DD] [--output FILE]';

const BUNDLED_DATASET_PATH = 'assets/data/dataset.json';
const BUNDLED_META_PATH = 'assets/data/dataset-meta.json';

interface BuildOptions {
  workbookPath: string;
  /** Without it, only the ABC's and SBS's stations and the DAB+ multiplexes are named. */
  serviceLicencesPath: string | undefined;
  /** YYYY-MM-DD. The default is the current UTC date. */
  asOfDate: string;
  outputPath: string;
  /** Where to write a copy of the dataset's `meta`. Only the bundled dataset has one. */
  metaOutputPath: string | undefined;
}

export function parseBuildOptions(args: string[]): BuildOptions {
  const { values, positionals } = parseArgs({
    args,
    allowPositionals: true,
    options: {
      'service-licences': { type: 'string' },
      'as-of': { type: 'string', default: new Date().toISOString().slice(0, 10) },
      output: { type: 'string', default: BUNDLED_DATASET_PATH },
    },
  });
  const { 'service-licences': serviceLicencesPath, 'as-of': asOfDate, output: outputPath } = values;
  const [workbookPath] = positionals;
  if (workbookPath === undefined || positionals.length > 1) {
    throw new Error(`Expected 1 workbook path, received ${positionals.length}\n${USAGE}`);
  }
  if (!isIsoDate(asOfDate)) {
    throw new Error(`--as-of is "${asOfDate}", expected a valid YYYY-MM-DD date\n${USAGE}`);
  }
  if (outputPath === '' || extname(outputPath).toLowerCase() === '.xlsx') {
    throw new Error(`--output is "${outputPath}", expected the path of a JSON file\n${USAGE}`);
  }
  const isBundled = resolve(outputPath) === resolve(BUNDLED_DATASET_PATH);
  const metaOutputPath = isBundled ? BUNDLED_META_PATH : undefined;
  return { workbookPath, serviceLicencesPath, asOfDate, outputPath, metaOutputPath };
}
