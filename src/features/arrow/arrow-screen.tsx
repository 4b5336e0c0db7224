import { router, useLocalSearchParams } from 'expo-router';
import Navigation from 'lucide-react-native/icons/navigation';
import { useState, type ReactNode } from 'react';

import { ArrowGuidance } from './arrow-guidance';
import { SitePicker } from './site-picker';
import type { TransmitterType } from '../../domain/site';
import type { IndexedSite } from '../../domain/site-index';
import { listSites } from '../../domain/site-list';
import { HeadingProvider } from '../heading/heading-provider';
import { LocationNotice } from '../location/location-notice';
import { usePosition } from '../location/location-provider';
import { usePreference } from '../preferences/preferences-provider';
import { useSiteIndex } from '../sites/sites-provider';
import { EmptyState } from '../ui/empty-state';
import { StackHeader } from '../ui/headers';
import { ScrollScreen } from '../ui/screen';

interface ArrowTarget {
  site: IndexedSite;
  type: TransmitterType;
}

/** The route's site and type. They default to the nearest site and the type chips of Nearby. */
function useArrowTarget(): ArrowTarget | null {
  const params = useLocalSearchParams<{ siteId?: string; type?: string }>();
  const siteIndex = useSiteIndex();
  const origin = usePosition();
  const [types] = usePreference('listTypes');

  function findNearestSite(): IndexedSite | undefined {
    if (origin === null) return undefined;
    return listSites(siteIndex, { origin, types }).sites[0];
  }

  const site = params.siteId ? siteIndex.siteById.get(params.siteId) : findNearestSite();
  const type =
    site?.types.find((siteType) => siteType === params.type) ??
    site?.types.find((siteType) => types.includes(siteType)) ??
    site?.types[0];
  return site && type ? { site, type } : null;
}

export function ArrowScreen(): ReactNode {
  const target = useArrowTarget();
  const [isPickerOpen, setIsPickerOpen] = useState(false);

  function selectSite(siteId: string, type: TransmitterType | undefined): void {
    router.setParams({ siteId, type });
    setIsPickerOpen(false);
  }

  return (
    <HeadingProvider axis="forward">
      {target ? (
        <ArrowGuidance
          // A new site starts off target, and at the top of the screen.
          key={target.site.id}
          {...target}
          onSelectType={(type) => router.setParams({ type })}
          onOpenPicker={() => setIsPickerOpen(true)}
        />
      ) : (
        <ScrollScreen header={<StackHeader />}>
          <LocationNotice />
          <EmptyState
            icon={Navigation}
            title="No site to point at"
            message="Pick the transmitter that you want to aim at."
            action={{ label: 'Choose a site', onPress: () => setIsPickerOpen(true) }}
          />
        </ScrollScreen>
      )}
      {isPickerOpen && <SitePicker onSelect={selectSite} onClose={() => setIsPickerOpen(false)} />}
    </HeadingProvider>
  );
}
