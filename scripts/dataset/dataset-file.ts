import { mkdir, rename, rm, writeFile } from 'node:fs/promises';
import { dirname } from 'node:path';

import type { Dataset } from '../../src/domain/dataset';

/** One record a line, so that a diff between editions shows the records that changed. */
function serialiseRecords(records: readonly object[]): string {
  return `[\n${records.map((record) => JSON.stringify(record)).join(',\n')}\n]`;
}

function serialiseDataset({ schemaVersion, meta, sites, transmitters }: Dataset): string {
  return `{
"schemaVersion":${schemaVersion},
"meta":${JSON.stringify(meta)},
"sites":${serialiseRecords(sites)},
"transmitters":${serialiseRecords(transmitters)}
}
`;
}

/** Replaces `outputPath` atomically: a failed write leaves the previous file intact. */
export async function writeDatasetFile(outputPath: string, dataset: Dataset): Promise<void> {
  const temporaryPath = `${outputPath}.${process.pid}.tmp`;
  await mkdir(dirname(outputPath), { recursive: true });
  try {
    await writeFile(temporaryPath, serialiseDataset(dataset));
    await rename(temporaryPath, outputPath);
  } finally {
    await rm(temporaryPath, { force: true });
  }
}
