import type { Dataset } from '@/domain/dataset/dataset';

/** One record a line, so that a diff between editions shows the records that changed. */
function serialiseRecords(records: readonly object[]): string {
  return `[\n${records.map((record) => JSON.stringify(record)).join(',\n')}\n]`;
}

export function serialiseDataset({ schemaVersion, meta, sites, transmitters }: Dataset): string {
  return `{
"schemaVersion":${schemaVersion},
"meta":${JSON.stringify(meta)},
"sites":${serialiseRecords(sites)},
"transmitters":${serialiseRecords(transmitters)}
}
`;
}
