import Compass from 'lucide-react-native/icons/compass';
import Locate from 'lucide-react-native/icons/locate';
import RadioTower from 'lucide-react-native/icons/radio-tower';
import Smartphone from 'lucide-react-native/icons/smartphone';
import { useMemo, type ReactNode } from 'react';

import type { SiteListing } from './site-list-sheet';
import type { SiteGroup } from '../../domain/explore-groups';
import { formatCount } from '../../domain/format';
import { calculateDistanceKm } from '../../domain/geodesy';
import { assessBearingQuality, type Position } from '../../domain/location';
import { EXPLORE_RADII_KM } from '../../domain/preferences';
import type { IndexedSite } from '../../domain/site-index';
import { listSites } from '../../domain/site-list';
import { CalibrationNotice } from '../heading/calibration-notice';
import { useCompassStatus } from '../heading/heading-provider';
import { usePreference } from '../preferences/preferences-provider';
import { describeOffset } from '../sites/site-labels';
import { openArrow } from '../sites/site-routes';
import { useSiteIndex } from '../sites/sites-provider';
import type { Action } from '../ui/button';
import { Icon } from '../ui/icon';
import { Notice } from '../ui/notice';

/** A position is too coarse for Explore when it misplaces a site at this distance. */
const REFERENCE_DISTANCE_KM = 5;

/** The most urgent reason why the labels may be misplaced, if there is one. */
export function AccuracyNotice({ position }: { position: Position }): ReactNode {
  const { needsCalibration } = useCompassStatus();
  if (needsCalibration) return <CalibrationNotice />;
  if (assessBearingQuality(position, REFERENCE_DISTANCE_KM) === 'good') return null;
  return (
    <Notice
      graphic={<Icon icon={Locate} size={28} color="warning" />}
      title="Approximate location"
      message="Labels may be off. Turn on precise location."
    />
  );
}

export function FlatPhoneNotice(): ReactNode {
  return (
    <Notice
      graphic={<Icon icon={Smartphone} size={28} color="accent" />}
      title="Hold the phone upright"
      message="Point the camera at the horizon to see the sites."
    />
  );
}

interface NoCompassNoticeProps {
  groups: readonly SiteGroup[];
  onList: (listing: SiteListing) => void;
}

export function NoCompassNotice({ groups, onList }: NoCompassNoticeProps): ReactNode {
  const sites = groups.flatMap(({ masts }) => masts);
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

export function NothingInRangeNotice({ position }: { position: Position }): ReactNode {
  const siteIndex = useSiteIndex();
  const [types, setTypes] = usePreference('exploreTypes');
  const [radiusKm, setRadiusKm] = usePreference('exploreRadiusKm');
  const [nearest] = useMemo(
    () => listSites(siteIndex, { origin: position, types }).sites,
    [siteIndex, types, position],
  );

  function createAction(site: IndexedSite): Action {
    const distanceKm = calculateDistanceKm(position, site);
    const widerRadiusKm = EXPLORE_RADII_KM.find(
      (candidateKm) => candidateKm > radiusKm && candidateKm >= distanceKm,
    );
    if (widerRadiusKm) {
      return {
        label: `Look within ${widerRadiusKm} km`,
        onPress: () => setRadiusKm(widerRadiusKm),
      };
    }
    const matchedType = site.types.find((type) => types.includes(type));
    return { label: 'Point to site', onPress: () => openArrow(site.id, matchedType) };
  }

  const subject = types.length > 0 ? 'The nearest of the types you chose' : 'The nearest';
  return (
    <Notice
      graphic={<Icon icon={RadioTower} size={28} color="accent" />}
      title={`No sites within ${radiusKm} km`}
      message={
        nearest
          ? `${subject} is ${nearest.name}, ${describeOffset(position, nearest)}.`
          : 'The current data lists none of the types you chose.'
      }
      action={
        nearest ? createAction(nearest) : { label: 'Show all types', onPress: () => setTypes([]) }
      }
    />
  );
}
