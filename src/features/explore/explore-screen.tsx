import { useState, type ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { CameraFrame } from './camera-frame';
import { ExploreOverlay } from './explore-overlay';
import { SiteListSheet, type SiteListing } from './site-list-sheet';
import { EXPLORE_RADII_KM } from '../../domain/preferences';
import { TYPE_FILTERS } from '../../domain/site';
import { HeadingProvider } from '../heading/heading-provider';
import { usePreference } from '../preferences/preferences-provider';
import { TypeChips } from '../sites/type-chips';
import { ChipRow } from '../ui/chip';
import { Screen } from '../ui/screen';
import { SegmentedControl } from '../ui/segmented-control';
import { Text } from '../ui/text';
import { SCREEN_PADDING } from '../ui/theme';
import { useIsTextLarge } from '../ui/use-is-text-large';

const EXPLORE_TYPES = TYPE_FILTERS.filter((type) => type !== 'TEMPORARY');
/** A screen shorter than this multiple of its width gives all its spare height to the camera. */
const MIN_TALL_SCREEN_RATIO = 2.1;

export function ExploreScreen(): ReactNode {
  const [types, setTypes] = usePreference('exploreTypes');
  const [radiusKm, setRadiusKm] = usePreference('exploreRadiusKm');
  const [listing, setListing] = useState<SiteListing | null>(null);
  const { width, height } = useWindowDimensions();
  const isCompact = useIsTextLarge() || height / width < MIN_TALL_SCREEN_RATIO;
  return (
    <Screen isTab>
      <ChipRow>
        <TypeChips types={EXPLORE_TYPES} selectedTypes={types} onChange={setTypes} />
      </ChipRow>
      <CameraFrame
        renderOverlay={(frame) => (
          <HeadingProvider axis="camera">
            <ExploreOverlay frame={frame} onList={setListing} />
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
        {!isCompact && (
          <Text variant="detail" color="textSecondary" isCentred>
            Hold the phone upright and turn slowly
          </Text>
        )}
      </View>
      {listing && <SiteListSheet {...listing} onClose={() => setListing(null)} />}
    </Screen>
  );
}

const styles = StyleSheet.create({
  footer: { gap: 12, paddingHorizontal: SCREEN_PADDING, paddingTop: 4, paddingBottom: 20 },
  compactFooter: { paddingBottom: 4 },
});
