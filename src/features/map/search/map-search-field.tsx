import type { ReactNode } from 'react';

import { createSiteTarget } from '@/domain/sites/site-target';
import { useSiteIndex } from '@/features/common/sites-store/sites-provider';
import { SearchField } from '@/features/common/ui/controls/search-field';

import { findUnambiguousOrigin, searchMap, type MapSearchProps } from './map-search';

interface MapSearchFieldProps extends MapSearchProps {
  value: string;
  onChangeText: (text: string) => void;
}

export function MapSearchField({
  value,
  onChangeText,
  origin,
  typeFilters,
  onSelectSite,
  onSelectOrigin,
}: MapSearchFieldProps): ReactNode {
  const siteIndex = useSiteIndex();

  /** Selects the result that the text identifies. An ambiguous or corrected search keeps its list. */
  function submitSearch(): void {
    const result = searchMap(siteIndex, { query: value, types: typeFilters, origin });
    if (result.isCorrection) return;
    const originOption = findUnambiguousOrigin(result, value);
    const [site, otherSite] = result.sites;
    if (originOption) {
      onSelectOrigin(originOption);
    } else if (site && !otherSite && result.originOptions.length === 0) {
      const match = result.matchBySiteId.get(site.id);
      onSelectSite(site, createSiteTarget(site, typeFilters, match?.transmitter));
    }
  }

  return (
    <SearchField
      label="Search the map"
      placeholder="Town, site or station"
      value={value}
      onChangeText={onChangeText}
      onSubmit={submitSearch}
    />
  );
}
