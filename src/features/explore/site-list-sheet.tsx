import type { ReactNode } from 'react';

import type { IndexedSite } from '../../domain/site-index';
import { usePosition } from '../location/location-provider';
import { openSiteDetail } from '../sites/site-routes';
import { SiteRow } from '../sites/site-row';
import { CardSegment } from '../ui/card';
import { Sheet } from '../ui/sheet';
import { VirtualList } from '../ui/virtual-list';

/** The sites behind a label or count when it was tapped. It does not follow the heading. */
export interface SiteListing {
  title: string;
  sites: readonly IndexedSite[];
}

interface SiteListSheetProps extends SiteListing {
  onClose: () => void;
}

export function SiteListSheet({ title, sites, onClose }: SiteListSheetProps): ReactNode {
  const origin = usePosition();

  function selectSite(siteId: string): void {
    onClose();
    openSiteDetail(siteId);
  }

  return (
    <Sheet title={title} onClose={onClose}>
      <VirtualList
        data={sites}
        renderItem={({ item: site, index }) => (
          <CardSegment isFirst={index === 0} isLast={index === sites.length - 1}>
            <SiteRow site={site} origin={origin} onPress={() => selectSite(site.id)} />
          </CardSegment>
        )}
      />
    </Sheet>
  );
}
