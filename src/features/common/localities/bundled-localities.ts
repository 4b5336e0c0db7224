import { listLocalities, type Locality, type LocalityTable } from '@/domain/search/locality';
import { buildLocalityIndex, type LocalityIndex } from '@/domain/search/locality-search';

let cachedLocalities: Locality[] | undefined;
let cachedIndex: LocalityIndex | undefined;

/** An inline `require` evaluates the asset on the first call, not on import. */
export function loadLocalityTable(): LocalityTable {
  return require('../../../../assets/data/localities.json') as LocalityTable;
}

/** Largest population first. */
export function loadLocalities(): Locality[] {
  cachedLocalities ??= listLocalities(loadLocalityTable());
  return cachedLocalities;
}

export function loadLocalityIndex(): LocalityIndex {
  cachedIndex ??= buildLocalityIndex(loadLocalityTable());
  return cachedIndex;
}
