import type { ReactNode } from 'react';

import type { Coordinates } from '@/domain/geo/geodesy';
import type { TypeFilter } from '@/domain/sites/site';
import type { IndexedSite } from '@/domain/sites/site-index';
import { useTvRecommendations } from '@/features/common/reception/use-tv-recommendations';
import { Sheet } from '@/features/common/ui/feedback/sheet';
import { CardSegment } from '@/features/common/ui/layout/card';
import { VirtualList } from '@/features/common/ui/layout/virtual-list';

import { SiteRow } from './site-row';
import { isTvSelected } from './type-selection';

export interface SiteListing {
  title: string;
  sites: readonly IndexedSite[];
}

interface SiteListSheetProps extends SiteListing {
  origin: Coordinates | null;
  typeFilters?: readonly TypeFilter[];
  onSelect: (site: IndexedSite) => void;
  onClose: () => void;
}

/** Marks the best TV site for `origin`, unless `typeFilters` exclude TV. */
export function SiteListSheet({
  title,
  sites,
  origin,
  typeFilters,
  onSelect,
  onClose,
}: SiteListSheetProps): ReactNode {
  const bestTvSite = useTvRecommendations(isTvSelected(typeFilters) ? origin : null)?.[0]?.site;

  function selectSite(site: IndexedSite): void {
    onClose();
    onSelect(site);
  }

  return (
    <Sheet title={title} onClose={onClose}>
      <VirtualList
        data={sites}
        renderItem={({ item: site, index }) => (
          <CardSegment isFirst={index === 0} isLast={index === sites.length - 1}>
            <SiteRow
              site={site}
              origin={origin}
              typeFilters={typeFilters}
              isBestForTv={site.id === bestTvSite?.id}
              onPress={() => selectSite(site)}
            />
          </CardSegment>
        )}
      />
    </Sheet>
  );
}
