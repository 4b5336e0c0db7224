import type { ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import {
  AccuracyNotice,
  FlatPhoneNotice,
  NoCompassNotice,
  NothingInRangeNotice,
} from './explore-notices';
import type { FrameSize } from './frame-metrics';
import { LabelLayer } from './label-layer';
import type { SiteListing } from './site-list-sheet';
import { useSiteGroups } from './use-site-groups';
import type { Position } from '../../domain/location';
import { useCompassStatus } from '../heading/heading-provider';
import { LocationNotice } from '../location/location-notice';
import { usePosition } from '../location/location-provider';
import { LIGHT_THEME, SCREEN_PADDING } from '../ui/theme';

interface ExploreOverlayProps {
  frame: FrameSize;
  onList: (listing: SiteListing) => void;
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
  position,
  onList,
}: ExploreOverlayProps & { position: Position }): ReactNode {
  const groups = useSiteGroups(position);
  const { availability, isPoseUsable } = useCompassStatus();
  if (groups.length === 0) return renderOnScrim(<NothingInRangeNotice position={position} />);
  if (availability === 'unavailable') {
    return renderOnScrim(<NoCompassNotice groups={groups} onList={onList} />);
  }
  if (!isPoseUsable) return renderOnScrim(<FlatPhoneNotice />);
  return (
    <LabelLayer
      {...frame}
      groups={groups}
      notice={<AccuracyNotice position={position} />}
      onList={onList}
    />
  );
}

/** The labels over the camera's picture, or the reason why there are none. */
export function ExploreOverlay(props: ExploreOverlayProps): ReactNode {
  const position = usePosition();
  if (position === null) return renderOnScrim(<LocationNotice />);
  return <LocatedOverlay {...props} position={position} />;
}

const styles = StyleSheet.create({
  scrim: { backgroundColor: LIGHT_THEME.colors.scrim },
  scrimContent: { flexGrow: 1, justifyContent: 'center', padding: SCREEN_PADDING },
});
