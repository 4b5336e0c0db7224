import { z } from 'zod';

import { POLARISATIONS, TRANSMITTER_TYPES, type Site, type Transmitter } from '@/domain/sites/site';

export const DATASET_SCHEMA_VERSION = 1;
/** About twelve times the size of the October 2026 edition. */
export const MAX_SITE_COUNT = 25_000;
export const MAX_TRANSMITTER_COUNT = 75_000;
const MAX_TEXT_LENGTH = 1000;

export class RowLimitError extends Error {
  override readonly name = 'RowLimitError';
}

export interface DatasetMeta {
  /** `<edition date>.<as-of date without hyphens>`, such as "2026-10-15.20270107". */
  version: string;
  /** The regulator's edition date, as an ISO timestamp at midnight UTC. */
  publishedAt: string;
  siteCount: number;
  transmitterCount: number;
}

export interface Dataset {
  schemaVersion: typeof DATASET_SCHEMA_VERSION;
  meta: DatasetMeta;
  sites: Site[];
  transmitters: Transmitter[];
}

const requiredText = z.string().min(1).max(MAX_TEXT_LENGTH);
const optionalText = z.string().max(MAX_TEXT_LENGTH).nullable();
const optionalAmount = z.number().nonnegative().nullable();

const siteSchema: z.ZodType<Site> = z.object({
  id: requiredText,
  source: z.literal('official'),
  name: requiredText,
  officialName: optionalText,
  // Australia and its external territories, from Heard Island to Norfolk Island.
  latitude: z.number().min(-56).max(-8),
  longitude: z.number().min(72).max(169),
  licenceArea: optionalText,
  state: optionalText,
  createdAt: z.iso.datetime(),
  updatedAt: z.iso.datetime(),
});

const transmitterSchema: z.ZodType<Transmitter> = z.object({
  id: requiredText,
  siteId: requiredText,
  type: z.enum(TRANSMITTER_TYPES),
  temporary: z.boolean(),
  callSign: optionalText,
  frequencyValue: z.number().positive(),
  frequencyUnit: z.enum(['kHz', 'MHz']),
  channel: optionalText,
  powerWatts: optionalAmount,
  antennaHeightM: optionalAmount,
  pattern: z.enum(['omni', 'directional']).nullable(),
  azimuthDeg: z.number().min(0).max(360).nullable(),
  polarisation: z.enum(POLARISATIONS).nullable(),
  licenceArea: optionalText,
  status: z.enum(['operating', 'licensed', 'cancelled', 'expired']).nullable(),
  licenceNumber: optionalText,
  notes: optionalText,
  areaServed: optionalText,
  licencePurpose: optionalText,
  tvNetwork: optionalText,
  stationName: requiredText.optional(),
  hoursOfOperation: optionalText,
  startDate: z.iso.date().nullable(),
  expiryDate: z.iso.date().nullable(),
});

/** `parseRows` validates the elements. */
const rowsSchema = z.custom<unknown[]>(
  (value) => Array.isArray(value) && value.length > 0,
  'Expected a non-empty array',
);

const envelopeSchema = z.object({
  schemaVersion: z.literal(DATASET_SCHEMA_VERSION),
  meta: z.object({
    version: requiredText,
    publishedAt: z.iso.datetime(),
    siteCount: z.int(),
    transmitterCount: z.int(),
  }),
  sites: rowsSchema,
  transmitters: rowsSchema,
});

function parseValue<Value>(schema: z.ZodType<Value>, value: unknown, path: PropertyKey[]): Value {
  const result = schema.safeParse(value);
  if (result.success) return result.data;
  const issues = result.error.issues
    .slice(0, 3)
    .map((issue) => ({ ...issue, path: [...path, ...issue.path] }));
  throw new Error(z.prettifyError({ issues }));
}

/** Stops at the first invalid row. `z.array` collects every issue, which can exhaust memory. */
function parseRows<Row>(
  field: string,
  rows: unknown[],
  schema: z.ZodType<Row>,
  maxRowCount: number,
): Row[] {
  if (rows.length > maxRowCount) {
    throw new RowLimitError(`${field} has ${rows.length} rows, but the limit is ${maxRowCount}`);
  }
  return rows.map((row, index) => parseValue(schema, row, [field, index]));
}

function assertCount(field: string, expectedCount: number, actualCount: number): void {
  if (expectedCount !== actualCount) {
    throw new Error(`meta.${field} is ${expectedCount}, but the dataset has ${actualCount}`);
  }
}

function collectUniqueIds(field: string, records: readonly { id: string }[]): Set<string> {
  const ids = new Set<string>();
  for (const { id } of records) {
    if (ids.has(id)) throw new Error(`${field} has the duplicate id "${id}"`);
    ids.add(id);
  }
  return ids;
}

/** Validates the shape and the referential integrity of `rawDataset`, or throws. */
export function parseDataset(rawDataset: unknown): Dataset {
  const envelope = parseValue(envelopeSchema, rawDataset, []);
  const { schemaVersion, meta } = envelope;
  const sites = parseRows('sites', envelope.sites, siteSchema, MAX_SITE_COUNT);
  const transmitters = parseRows(
    'transmitters',
    envelope.transmitters,
    transmitterSchema,
    MAX_TRANSMITTER_COUNT,
  );
  assertCount('siteCount', meta.siteCount, sites.length);
  assertCount('transmitterCount', meta.transmitterCount, transmitters.length);
  collectUniqueIds('transmitters', transmitters);
  const siteIds = collectUniqueIds('sites', sites);
  const orphan = transmitters.find((transmitter) => !siteIds.has(transmitter.siteId));
  if (orphan) {
    throw new Error(`Transmitter "${orphan.id}" has the unknown siteId "${orphan.siteId}"`);
  }
  return { schemaVersion, meta, sites, transmitters };
}
