import { useState, type ReactNode } from 'react';

import type { Origin } from '@/domain/geo/origin';
import { CO_LOCATION_RADIUS_KM } from '@/domain/sites/co-location';
import type { TransmitterType } from '@/domain/sites/site';
import type { IndexedSite } from '@/domain/sites/site-index';
import { listSites } from '@/domain/sites/site-list';
import { openSiteDetail } from '@/features/common/routes/routes';
import { SiteRow } from '@/features/common/sites/site-row';
import { useSiteIndex } from '@/features/common/sites-store/sites-provider';
import { Button } from '@/features/common/ui/controls/button';
import { RowCard } from '@/features/common/ui/layout/card';
import { Section } from '@/features/common/ui/layout/section';

const COLLAPSED_ROW_COUNT = 5;

interface NeighbouringSitesProps {
  site: IndexedSite;
  origin: Origin | null;
  /** The user's type, which each neighbour describes and opens with. */
  type: TransmitterType | undefined;
}

export function NeighbouringSites({ site, origin, type }: NeighbouringSitesProps): ReactNode {
  const { sites } = listSites(useSiteIndex(), { origin: site, radiusKm: CO_LOCATION_RADIUS_KM });
  const [isExpanded, setIsExpanded] = useState(false);
  const otherSites = sites.filter((otherSite) => otherSite !== site);
  if (otherSites.length === 0) return null;
  const typeFilters = type && [type];
  const visibleSites = isExpanded ? otherSites : otherSites.slice(0, COLLAPSED_ROW_COUNT);
  return (
    <Section title={`Other sites within ${CO_LOCATION_RADIUS_KM} km of this one`}>
      <RowCard>
        {visibleSites.map((otherSite) => (
          <SiteRow
            key={otherSite.id}
            site={otherSite}
            origin={origin}
            typeFilters={typeFilters}
            onPress={() => openSiteDetail({ siteId: otherSite.id, type })}
          />
        ))}
        {visibleSites.length < otherSites.length && (
          <Button
            variant="link"
            label={`All ${otherSites.length} sites`}
            onPress={() => setIsExpanded(true)}
          />
        )}
      </RowCard>
    </Section>
  );
}
