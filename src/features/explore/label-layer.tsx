import { useState, type ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import type { IndexedSite } from '@/domain/sites/site-index';
import type { SiteListing } from '@/features/common/sites/site-list-sheet';
import { DARK_THEME, ThemeContext, TOUCH_TARGET } from '@/features/common/ui/theme';

import { CompassStrip } from './compass-strip';
import { CountButtons } from './count-buttons';
import type { SiteGroup } from './layout/explore-groups';
import { layOutLabels } from './layout/explore-layout';
import { calculateLabelMetrics, type FrameSize } from './layout/frame-metrics';
import { SiteLabel } from './site-label';
import { useExploreView } from './use-explore-view';

interface LabelLayerProps extends FrameSize {
  groups: readonly SiteGroup[];
  /** Shown below the labels. Its height reduces their row count. */
  children: ReactNode;
  onSelect: (site: IndexedSite) => void;
  onList: (listing: SiteListing) => void;
}

export function LabelLayer({
  width,
  height,
  groups,
  children,
  onSelect,
  onList,
}: LabelLayerProps): ReactNode {
  const { fontScale } = useWindowDimensions();
  const [footerHeight, setFooterHeight] = useState(TOUCH_TARGET);
  const metrics = calculateLabelMetrics({ width, height: height - footerHeight }, fontScale);
  const layout = layOutLabels(groups, metrics);
  const view = useExploreView(layout);
  if (view === null) return null;

  // Dark cards stand out against the sky in either appearance.
  return (
    <ThemeContext value={DARK_THEME}>
      <CompassStrip width={width} height={height} />
      {view.labels.map((label) => (
        <SiteLabel
          key={label.group.site.id}
          {...label}
          metrics={metrics}
          onSelect={onSelect}
          onList={onList}
        />
      ))}
      <View
        onLayout={({ nativeEvent }) => setFooterHeight(nativeEvent.layout.height)}
        style={styles.footer}
      >
        {children}
        <CountButtons
          view={view}
          bestTvSite={groups.find((group) => group.isBestForTv)?.site}
          onList={onList}
        />
      </View>
    </ThemeContext>
  );
}

const styles = StyleSheet.create({
  footer: {
    position: 'absolute',
    left: 8,
    right: 8,
    bottom: 0,
    alignItems: 'center',
    paddingBottom: 4,
  },
});
