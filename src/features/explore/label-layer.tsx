import { useMemo, useState, type ReactNode } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';

import { CompassStrip } from './compass-strip';
import { CountButtons } from './count-buttons';
import { calculateLabelMetrics, type FrameSize } from './frame-metrics';
import { SiteLabel } from './site-label';
import type { SiteListing } from './site-list-sheet';
import { useExploreView } from './use-explore-view';
import type { SiteGroup } from '../../domain/explore-groups';
import { layOutLabels } from '../../domain/explore-layout';
import { DARK_THEME, ThemeContext, TOUCH_TARGET } from '../ui/theme';

interface LabelLayerProps extends FrameSize {
  groups: readonly SiteGroup[];
  /** Shown below the labels, which give up as many rows as it needs. */
  notice: ReactNode;
  onList: (listing: SiteListing) => void;
}

export function LabelLayer({ width, height, groups, notice, onList }: LabelLayerProps): ReactNode {
  const { fontScale } = useWindowDimensions();
  const [footerHeight, setFooterHeight] = useState(TOUCH_TARGET);
  const metrics = useMemo(
    () => calculateLabelMetrics({ width, height: height - footerHeight }, fontScale),
    [width, height, footerHeight, fontScale],
  );
  const layout = useMemo(() => layOutLabels(groups, metrics), [groups, metrics]);
  const view = useExploreView(layout);
  if (view === null) return null;

  // Dark cards stand out against the sky in either appearance.
  return (
    <ThemeContext value={DARK_THEME}>
      <CompassStrip width={width} height={height} />
      {view.labels.map((label) => (
        <SiteLabel key={label.group.site.id} {...label} metrics={metrics} onList={onList} />
      ))}
      <View
        onLayout={({ nativeEvent }) => setFooterHeight(nativeEvent.layout.height)}
        style={styles.footer}
      >
        <ScrollView alwaysBounceVertical={false} style={{ maxHeight: height / 2 }}>
          {notice}
        </ScrollView>
        <CountButtons view={view} onList={onList} />
      </View>
    </ThemeContext>
  );
}

const styles = StyleSheet.create({
  footer: { position: 'absolute', left: 8, right: 8, bottom: 0, gap: 4, paddingBottom: 4 },
});
