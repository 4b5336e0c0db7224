import { type OriginSearchResult, searchOrigins } from '@/domain/search/origin-search';

import { loadLocalityIndex } from './bundled-localities';

const EMPTY_RESULT: OriginSearchResult = { options: [], isCorrection: false };

/** Localities or a pasted point. The first non-empty `query` builds the search index. */
export function useOriginSearch(query: string): OriginSearchResult {
  // React Compiler skips a hook that calls no other hook, unless it has this directive.
  'use memo';
  return query === '' ? EMPTY_RESULT : searchOrigins(loadLocalityIndex(), query);
}
