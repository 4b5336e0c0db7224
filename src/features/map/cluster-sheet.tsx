import type { ReactNode } from 'react';

import { formatCount } from '../../domain/format';
import type { IndexedSite } from '../../domain/site-index';
import { SiteRow } from '../sites/site-row';
import { RowCard } from '../ui/card';
import { ScrollContent } from '../ui/screen';
import { Sheet } from '../ui/sheet';

interface ClusterSheetProps {
  sites: readonly IndexedSite[];
  onSelectSite: (site: IndexedSite) => void;
  onClose: () => void;
}

/** Lists masts that are too close together for any zoom to separate. */
export function ClusterSheet({ sites, onSelectSite, onClose }: ClusterSheetProps): ReactNode {
  function selectSite(site: IndexedSite): void {
    onClose();
    onSelectSite(site);
  }

  return (
    <Sheet title={`${formatCount(sites.length, 'site')} at this spot`} onClose={onClose}>
      <ScrollContent>
        <RowCard>
          {sites.map((site) => (
            <SiteRow key={site.id} site={site} origin={null} onPress={() => selectSite(site)} />
          ))}
        </RowCard>
      </ScrollContent>
    </Sheet>
  );
}
