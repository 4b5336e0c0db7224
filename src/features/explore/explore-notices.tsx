import Compass from 'lucide-react-native/icons/compass';
import RadioTower from 'lucide-react-native/icons/radio-tower';
import SatelliteDish from 'lucide-react-native/icons/satellite-dish';
import Smartphone from 'lucide-react-native/icons/smartphone';
import type { ReactNode } from 'react';

import { calculateDistanceKm, type Coordinates } from '@/domain/geo/geodesy';
import { EXPLORE_RADII_KM } from '@/domain/ports/preferences';
import { TRANSMITTER_TYPES } from '@/domain/sites/site';
import { listSites } from '@/domain/sites/site-list';
import { createSiteTarget } from '@/domain/sites/site-target';
import { usePreference } from '@/features/common/preferences/preferences-provider';
import { listTvAdvice } from '@/features/common/reception/tv-advice';
import { openArrow } from '@/features/common/routes/routes';
import { describeOffset } from '@/features/common/sites/site-labels';
import type { SiteListing } from '@/features/common/sites/site-list-sheet';
import { TYPE_LABELS } from '@/features/common/sites/type-labels';
import { useSiteIndex } from '@/features/common/sites-store/sites-provider';
import { formatCount, formatList } from '@/features/common/text/format';
import { Notice } from '@/features/common/ui/feedback/notice';
import { Icon } from '@/features/common/ui/icon';

import type { ExploreSites } from './layout/explore-groups';

export function FlatPhoneNotice(): ReactNode {
  return (
    <Notice
      graphic={<Icon icon={Smartphone} size={28} color="accent" />}
      title="Hold the phone upright"
      message="Point the camera at the horizon to see the sites."
    />
  );
}

interface NoCompassNoticeProps extends ExploreSites {
  onList: (listing: SiteListing) => void;
}

export function NoCompassNotice({
  groups,
  tooCloseSites,
  onList,
}: NoCompassNoticeProps): ReactNode {
  const sites = [...groups.flatMap(({ masts }) => masts), ...tooCloseSites];
  const siteCount = formatCount(sites.length, 'site');
  return (
    <Notice
      graphic={<Icon icon={Compass} size={28} color="warning" />}
      title="No compass"
      message="This phone can’t tell which way its camera faces. Use each site’s bearing instead."
      action={{
        label: `List ${siteCount}`,
        onPress: () => onList({ title: `${siteCount} in range`, sites }),
      }}
    />
  );
}

/** Explore labels the best TV site at any radius, so every TV site is Unlikely when this shows. */
export function NothingInRangeNotice({ origin }: { origin: Coordinates }): ReactNode {
  const siteIndex = useSiteIndex();
  const [types, setTypes] = usePreference('exploreTypes');
  const [radiusKm, setRadiusKm] = usePreference('exploreRadiusKm');
  const radioTypes = (types.length > 0 ? types : TRANSMITTER_TYPES).filter(
    (type) => type !== 'DTV',
  );
  const [nearestSite] =
    radioTypes.length > 0 ? listSites(siteIndex, { origin, types: radioTypes }).sites : [];
  if (!nearestSite) {
    return (
      <Notice
        graphic={<Icon icon={SatelliteDish} size={28} color="accent" />}
        title="No TV transmitter in range"
        message={['None is likely to reach this spot.', ...listTvAdvice([], origin)].join(' ')}
        action={{ label: 'Show all types', onPress: () => setTypes([]) }}
      />
    );
  }

  const distanceKm = calculateDistanceKm(origin, nearestSite);
  const widerRadiusKm = EXPLORE_RADII_KM.find(
    (candidateKm) => candidateKm > radiusKm && candidateKm >= distanceKm,
  );
  const typeNames = types.length > 0 ? radioTypes.map((type) => TYPE_LABELS[type]) : ['radio'];
  const target = createSiteTarget(nearestSite, radioTypes);
  return (
    <Notice
      graphic={<Icon icon={RadioTower} size={28} color="accent" />}
      title={`No sites within ${radiusKm} km`}
      message={`The nearest ${formatList(typeNames, 'or')} site is ${nearestSite.name}, ${describeOffset(origin, nearestSite)}.`}
      action={
        widerRadiusKm
          ? { label: `Look within ${widerRadiusKm} km`, onPress: () => setRadiusKm(widerRadiusKm) }
          : { label: 'Point to site', onPress: () => openArrow(target) }
      }
    />
  );
}
