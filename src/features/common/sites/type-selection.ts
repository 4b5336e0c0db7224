import type { TypeFilter } from '@/domain/sites/site';

/** An empty `typeFilters` selects every type. */
export function isTvSelected(typeFilters: readonly TypeFilter[] = []): boolean {
  return typeFilters.length === 0 || typeFilters.includes('DTV');
}
