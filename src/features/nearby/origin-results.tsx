import type { ReactNode } from 'react';

import type { OriginOption } from '@/domain/search/origin-search';
import { OriginOptionRow } from '@/features/common/localities/origin-option-row';
import { PagedSection } from '@/features/common/search/paged-section';

import type { NearbyList } from './use-nearby-list';

/** Leaves the first sites in view. */
const INITIAL_COUNT_WITH_SITES = 2;
const PAGE_SIZE = 6;

interface OriginResultsProps {
  list: NearbyList;
  onSelect: (option: OriginOption) => void;
}

/** The localities, or the pasted point, that a search found. */
export function OriginResults({ list, onSelect }: OriginResultsProps): ReactNode {
  const { originOptions, sites, isCorrection } = list;
  return (
    <PagedSection
      title={isCorrection ? 'Did you mean this place?' : 'Measure from a place'}
      itemName="place"
      items={originOptions}
      initialCount={sites.length > 0 ? INITIAL_COUNT_WITH_SITES : PAGE_SIZE}
      pageSize={PAGE_SIZE}
      renderItem={(option, index) => (
        <OriginOptionRow key={index} option={option} onSelect={onSelect} />
      )}
    />
  );
}
