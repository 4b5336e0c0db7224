import { TRANSMITTER_TYPES, type Transmitter, type TransmitterType } from '@/domain/sites/site';
import type { SiteIndex } from '@/domain/sites/site-index';

import type { Dataset, DatasetMeta } from './dataset';
import { DatasetUpdateError } from './dataset-update';

const MS_PER_DAY = 86_400_000;
const MAX_CLOCK_ERROR_DAYS = 30;
const DAYS_PER_YEAR = 365;

function getAgeDays({ publishedAt }: DatasetMeta, currentDate: Date): number {
  return (currentDate.getTime() - Date.parse(publishedAt)) / MS_PER_DAY;
}

/** Compares `publishedAt`, then `version`, whose fixed-width dates sort as text. */
export function isNewerDataset(candidate: DatasetMeta, current: DatasetMeta | null): boolean {
  if (current === null) return true;
  const differenceMs = Date.parse(candidate.publishedAt) - Date.parse(current.publishedAt);
  return differenceMs === 0 ? candidate.version > current.version : differenceMs > 0;
}

export function hasStationNames({ transmitters }: Pick<Dataset, 'transmitters'>): boolean {
  return transmitters.some(({ stationName }) => stationName !== undefined);
}

export function isOverOneYearOld(datasetMeta: DatasetMeta, currentDate: Date): boolean {
  return getAgeDays(datasetMeta, currentDate) > DAYS_PER_YEAR;
}

function countTransmitters(transmitters: readonly Transmitter[], type: TransmitterType): number {
  return transmitters.filter((transmitter) => transmitter.type === type).length;
}

function assertHalfRemain(rowKind: string, candidateCount: number, currentCount: number): void {
  if (candidateCount < currentCount / 2) {
    const message = `Dataset has ${candidateCount} ${rowKind}, under half of the current ${currentCount}`;
    throw new DatasetUpdateError('too-few-rows', message);
  }
}

/** Throws a `DatasetUpdateError` if `candidate`, though valid, looks like a publishing error. */
export function assertPlausibleDataset(
  candidate: Dataset,
  currentIndex: SiteIndex,
  currentDate: Date,
): void {
  // A mistyped, future `publishedAt` would make every later edition compare as older.
  if (getAgeDays(candidate.meta, currentDate) < -MAX_CLOCK_ERROR_DAYS) {
    const message = `publishedAt is ${candidate.meta.publishedAt}, but the clock reads ${currentDate.toISOString()}`;
    throw new DatasetUpdateError('postdated', message);
  }
  const currentSites = currentIndex.sites.filter((site) => site.source === 'official');
  assertHalfRemain('sites', candidate.sites.length, currentSites.length);
  const currentTransmitters = currentSites.flatMap((site) => site.transmitters);
  for (const type of TRANSMITTER_TYPES) {
    assertHalfRemain(
      `${type} transmitters`,
      countTransmitters(candidate.transmitters, type),
      countTransmitters(currentTransmitters, type),
    );
  }
}
