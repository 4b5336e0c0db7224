import { z } from 'zod';

import { POLARISATIONS, TRANSMITTER_TYPES, type Site, type Transmitter } from './site';

export const DATASET_SCHEMA_VERSION = 1;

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

const requiredText = z.string().min(1);
const optionalText = z.string().nullable();
const optionalAmount = z.number().nonnegative().nullable();

const siteSchema: z.ZodType<Site> = z.object({
  id: requiredText,
  source: z.literal('official'),
  name: requiredText,
  officialName: optionalText,
  latitude: z.number().min(-90).max(90),
  longitude: z.number().min(-180).max(180),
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
  hoursOfOperation: optionalText,
  startDate: z.iso.date().nullable(),
  expiryDate: z.iso.date().nullable(),
});

const datasetSchema: z.ZodType<Dataset> = z.object({
  schemaVersion: z.literal(DATASET_SCHEMA_VERSION),
  meta: z.object({
    version: requiredText,
    publishedAt: z.iso.datetime(),
    siteCount: z.int(),
    transmitterCount: z.int(),
  }),
  sites: z.array(siteSchema).min(1),
  transmitters: z.array(transmitterSchema).min(1),
});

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
  const result = datasetSchema.safeParse(rawDataset);
  if (!result.success) {
    throw new Error(z.prettifyError({ issues: result.error.issues.slice(0, 3) }));
  }
  const { meta, sites, transmitters } = result.data;
  assertCount('siteCount', meta.siteCount, sites.length);
  assertCount('transmitterCount', meta.transmitterCount, transmitters.length);
  collectUniqueIds('transmitters', transmitters);
  const siteIds = collectUniqueIds('sites', sites);
  const orphan = transmitters.find((transmitter) => !siteIds.has(transmitter.siteId));
  if (orphan) {
    throw new Error(`Transmitter "${orphan.id}" has the unknown siteId "${orphan.siteId}"`);
  }
  return result.data;
}
