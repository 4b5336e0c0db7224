import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { isChosenOrigin, type Origin } from '@/domain/geo/origin';
import type { IndexedSite } from '@/domain/sites/site-index';
import { sortSites } from '@/domain/sites/site-list';
import { createSiteTarget } from '@/domain/sites/site-target';
import { HeadingProvider } from '@/features/common/heading/heading-provider';
import { selectTransmitters } from '@/features/common/sites/site-subtitle';
import { isTvSelected } from '@/features/common/sites/type-selection';
import { CARD_RADIUS } from '@/features/common/ui/theme';

import { BestStationPanel } from './best-station-panel';
import { BestTvPanel } from './best-tv-panel';
import { BrandPanel } from './brand-panel';
import { NearestLine } from './nearest-line';
import { openTarget } from './open-target';
import { SiteHeadline } from './site-headline';
import type { NearbyList } from '../use-nearby-list';

interface TopCardProps {
  list: NearbyList;
  origin: Origin;
}

/** The recommendation, or else the first site of `list`, and then the nearest site. */
export function TopCard({ list, origin }: TopCardProps): ReactNode {
  const { query, types, radiusKm } = list.filters;
  const { stationTransmitters, matchBySiteId } = list;
  const [firstSite] = list.sites;
  // Search results are ordered by match rank before distance.
  const [nearestSite] = query === '' ? list.sites : sortSites(list.sites, { origin });
  const nearestCaption = query === '' ? 'Nearest site' : 'Nearest match';
  const isForTv = query === '' && isTvSelected(types);
  const headlineSite = isForTv || stationTransmitters ? undefined : firstSite;
  if (!isForTv && !stationTransmitters && !headlineSite) return null;

  function openSite(site: IndexedSite): void {
    openTarget(origin, createSiteTarget(site, types, matchBySiteId.get(site.id)?.transmitter));
  }

  const card = (
    <View testID="top-card" style={styles.card}>
      {isForTv && <BestTvPanel origin={origin} radiusKm={radiusKm} />}
      {stationTransmitters && (
        <BestStationPanel transmitters={stationTransmitters} origin={origin} radiusKm={radiusKm} />
      )}
      {headlineSite && (
        <BrandPanel>
          <SiteHeadline
            caption={headlineSite === nearestSite ? nearestCaption : 'Best match'}
            site={headlineSite}
            transmitters={selectTransmitters(
              headlineSite,
              types,
              matchBySiteId.get(headlineSite.id),
            )}
            origin={origin}
            radiusKm={radiusKm}
            onPress={() => openSite(headlineSite)}
          />
        </BrandPanel>
      )}
      {nearestSite && nearestSite !== headlineSite && (
        <NearestLine
          caption={nearestCaption}
          site={nearestSite}
          origin={origin}
          onPress={() => openSite(nearestSite)}
        />
      )}
    </View>
  );
  // A chosen origin has no compass arrows, so the compass does not run.
  return isChosenOrigin(origin) ? card : <HeadingProvider axis="forward">{card}</HeadingProvider>;
}

const styles = StyleSheet.create({ card: { borderRadius: CARD_RADIUS, overflow: 'hidden' } });
