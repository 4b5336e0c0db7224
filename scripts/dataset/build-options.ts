import { extname } from 'node:path';
import { parseArgs } from 'node:util';

import { isIsoDate } from './cell-formats';

const USAGE =
  'Usage: npm run dataset:build -- <workbook.xlsx> [--as-of YYYY-MM-DD] [--output FILE]';

interface BuildOptions {
  workbookPath: string;
  /** YYYY-MM-DD. The default is the current UTC date. */
  asOfDate: string;
  outputPath: string;
}

export function parseBuildOptions(args: string[]): BuildOptions {
  const { values, positionals } = parseArgs({
    args,
    allowPositionals: true,
    options: {
      'as-of': { type: 'string', default: new Date().toISOString().slice(0, 10) },
      output: { type: 'string', default: 'assets/data/dataset.json' },
    },
  });
  const { 'as-of': asOfDate, output: outputPath } = values;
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
  return { workbookPath, asOfDate, outputPath };
}
