import { useState, type ReactNode } from 'react';

import { CO_LOCATION_RADIUS_KM } from '../../domain/co-location';
import type { IndexedSite } from '../../domain/site-index';
import { listSites } from '../../domain/site-list';
import { usePosition } from '../location/location-provider';
import { openSiteDetail } from '../sites/site-routes';
import { SiteRow } from '../sites/site-row';
import { useSiteIndex } from '../sites/sites-provider';
import { Button } from '../ui/button';
import { RowCard } from '../ui/card';
import { Section } from '../ui/section';

const COLLAPSED_ROW_COUNT = 5;

export function NeighbouringMasts({ site }: { site: IndexedSite }): ReactNode {
  const { sites } = listSites(useSiteIndex(), { origin: site, radiusKm: CO_LOCATION_RADIUS_KM });
  const position = usePosition();
  const [isExpanded, setIsExpanded] = useState(false);
  const masts = sites.filter((mast) => mast !== site);
  if (masts.length === 0) return null;
  const visibleMasts = isExpanded ? masts : masts.slice(0, COLLAPSED_ROW_COUNT);
  return (
    <Section title={`Other masts within ${CO_LOCATION_RADIUS_KM} km of this one`}>
      <RowCard>
        {visibleMasts.map((mast) => (
          <SiteRow
            key={mast.id}
            site={mast}
            origin={position}
            onPress={() => openSiteDetail(mast.id)}
          />
        ))}
        {visibleMasts.length < masts.length && (
          <Button
            variant="link"
            label={`All ${masts.length} masts`}
            onPress={() => setIsExpanded(true)}
          />
        )}
      </RowCard>
    </Section>
  );
}
