import type { ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import type { Origin } from '@/domain/geo/origin';
import type { IndexedSite } from '@/domain/sites/site-index';
import { useCompassStatus } from '@/features/common/heading/heading-provider';
import type { AimingProblem } from '@/features/common/heading/use-aiming-problem';
import { OriginNotice } from '@/features/common/location/origin-notice';
import type { SiteListing } from '@/features/common/sites/site-list-sheet';
import { LIGHT_THEME, SCREEN_PADDING } from '@/features/common/ui/theme';

import { FlatPhoneNotice, NoCompassNotice, NothingInRangeNotice } from './explore-notices';
import { LabelLayer } from './label-layer';
import { LabelWarnings } from './label-warnings';
import type { FrameSize } from './layout/frame-metrics';
import { useExploreSites } from './use-explore-sites';

interface OverlayProps {
  frame: FrameSize;
  onSelect: (site: IndexedSite) => void;
  onList: (listing: SiteListing) => void;
  onExplain: (problem: AimingProblem) => void;
}

function renderOnScrim(notice: ReactNode): ReactNode {
  return (
    <ScrollView style={styles.scrim} contentContainerStyle={styles.scrimContent}>
      {notice}
    </ScrollView>
  );
}

function LocatedOverlay({
  frame,
  origin,
  onSelect,
  onList,
  onExplain,
}: OverlayProps & { origin: Origin }): ReactNode {
  const sites = useExploreSites(origin);
  const { availability, isPoseUsable } = useCompassStatus();
  if (sites === null) return null;

  const groupsByDistance = [...sites.groups].sort(
    (first, second) => first.distanceKm - second.distanceKm,
  );
  const nearestSite = groupsByDistance[0]?.site ?? sites.tooCloseSites[0];
  if (!nearestSite) return renderOnScrim(<NothingInRangeNotice origin={origin} />);
  if (availability === 'unavailable')
    return renderOnScrim(<NoCompassNotice {...sites} onList={onList} />);
  if (!isPoseUsable) return renderOnScrim(<FlatPhoneNotice />);
  return (
    <LabelLayer {...frame} groups={sites.groups} onSelect={onSelect} onList={onList}>
      <LabelWarnings
        origin={origin}
        nearestSite={nearestSite}
        tooCloseSites={sites.tooCloseSites}
        onList={onList}
        onExplain={onExplain}
      />
    </LabelLayer>
  );
}

/** The labels over the camera's picture, or the reason why there are none. */
export function ExploreOverlay({
  origin,
  ...props
}: OverlayProps & { origin: Origin | null }): ReactNode {
  if (origin === null) return renderOnScrim(<OriginNotice origin={null} />);
  return <LocatedOverlay {...props} origin={origin} />;
}

const styles = StyleSheet.create({
  scrim: { backgroundColor: LIGHT_THEME.colors.scrim },
  scrimContent: { flexGrow: 1, justifyContent: 'center', padding: SCREEN_PADDING },
});
