import { useState, type ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { isChosenOrigin } from '@/domain/geo/origin';
import { EXPLORE_RADII_KM } from '@/domain/ports/preferences';
import { TYPE_OPTIONS } from '@/domain/sites/site';
import type { IndexedSite } from '@/domain/sites/site-index';
import { createSiteTarget } from '@/domain/sites/site-target';
import { AimingProblemNotice } from '@/features/common/heading/aiming-problem-notice';
import { HeadingProvider } from '@/features/common/heading/heading-provider';
import type { AimingProblem } from '@/features/common/heading/use-aiming-problem';
import { useAimingOrigin } from '@/features/common/location/location-provider';
import { OriginNotice } from '@/features/common/location/origin-notice';
import { usePreference } from '@/features/common/preferences/preferences-provider';
import { openSiteDetail } from '@/features/common/routes/routes';
import { SiteListSheet, type SiteListing } from '@/features/common/sites/site-list-sheet';
import { TypeChips } from '@/features/common/sites/type-chips';
import { ChipRow } from '@/features/common/ui/controls/chip';
import { SegmentedControl } from '@/features/common/ui/controls/segmented-control';
import { Sheet } from '@/features/common/ui/feedback/sheet';
import { Screen, ScrollContent } from '@/features/common/ui/layout/screen';
import { Text } from '@/features/common/ui/text';
import { SCREEN_PADDING } from '@/features/common/ui/theme';
import { useIsTextLarge } from '@/features/common/ui/use-is-text-large';

import { CameraFrame } from './camera-frame';
import { ExploreOverlay } from './explore-overlay';

/** A screen shorter than this multiple of its width gives all its spare height to the camera. */
const MIN_TALL_SCREEN_RATIO = 2.1;

export function ExploreScreen(): ReactNode {
  const origin = useAimingOrigin();
  const [types, setTypes] = usePreference('exploreTypes');
  const [radiusKm, setRadiusKm] = usePreference('exploreRadiusKm');
  const [listing, setListing] = useState<SiteListing | null>(null);
  const [problem, setProblem] = useState<AimingProblem | null>(null);
  const { width, height } = useWindowDimensions();
  const isCompact = useIsTextLarge() || height / width < MIN_TALL_SCREEN_RATIO;

  function openSite(site: IndexedSite): void {
    openSiteDetail(createSiteTarget(site, types));
  }

  return (
    <Screen isTab>
      <ChipRow>
        <TypeChips types={TYPE_OPTIONS} selectedTypes={types} onChange={setTypes} />
      </ChipRow>
      <CameraFrame
        renderOverlay={(frame) => (
          <HeadingProvider axis="camera">
            <ExploreOverlay
              frame={frame}
              origin={origin}
              onSelect={openSite}
              onList={setListing}
              onExplain={setProblem}
            />
          </HeadingProvider>
        )}
      />
      <View style={[styles.footer, isCompact && styles.compactFooter]}>
        <SegmentedControl
          label="Radius"
          values={EXPLORE_RADII_KM}
          selectedValue={radiusKm}
          formatValue={(value) => `${value} km`}
          onSelect={setRadiusKm}
        />
        {isChosenOrigin(origin) && <OriginNotice origin={origin} />}
        {!isCompact && !isChosenOrigin(origin) && (
          <Text variant="detail" color="textSecondary" isCentred>
            Hold the phone upright and turn slowly
          </Text>
        )}
      </View>
      {listing && (
        <SiteListSheet
          {...listing}
          origin={origin}
          typeFilters={types}
          onSelect={openSite}
          onClose={() => setListing(null)}
        />
      )}
      {problem && (
        <Sheet title="Labels may be off" onClose={() => setProblem(null)}>
          <ScrollContent>
            <AimingProblemNotice problem={problem} />
          </ScrollContent>
        </Sheet>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  footer: { gap: 12, paddingHorizontal: SCREEN_PADDING, paddingTop: 4, paddingBottom: 20 },
  compactFooter: { paddingBottom: 4 },
});
