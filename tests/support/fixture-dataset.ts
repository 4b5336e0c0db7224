import { readFileSync } from 'node:fs';
import path from 'node:path';
import { gunzipSync } from 'node:zlib';

/** The 15 October 2026 edition. Tests pin its ids and counts, which a new bundled edition changes. */
export const FIXTURE_DATASET_JSON = gunzipSync(
  readFileSync(path.join(__dirname, '../fixtures/dataset-2026-10-15.json.gz')),
).toString();

const fixtureDataset = JSON.parse(FIXTURE_DATASET_JSON);

export function loadFixtureDataset() {
  return fixtureDataset;
}
