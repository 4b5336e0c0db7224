import ChevronDown from 'lucide-react-native/icons/chevron-down';
import Maximize2 from 'lucide-react-native/icons/maximize-2';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSharedValue } from 'react-native-reanimated';

import { Dial } from './dial';
import { ExpandedArrow } from './expanded-arrow';
import { GuidanceHeadline } from './guidance-headline';
import { GuidanceNotices } from './guidance-notices';
import { SetupCard } from './setup-card';
import { useGuidance } from './use-guidance';
import type { TransmitterType } from '../../domain/site';
import type { IndexedSite } from '../../domain/site-index';
import { BearingReadout } from '../sites/bearing-readout';
import { FavouriteButton } from '../sites/favourite-button';
import { openSiteDetail } from '../sites/site-routes';
import { SiteRow } from '../sites/site-row';
import { TYPE_BADGE_LABELS } from '../sites/type-labels';
import { Card } from '../ui/card';
import { StackHeader } from '../ui/headers';
import { Hint } from '../ui/hint';
import { Icon } from '../ui/icon';
import { IconButton } from '../ui/icon-button';
import { ScrollScreen } from '../ui/screen';
import { SegmentedControl } from '../ui/segmented-control';
import { Text } from '../ui/text';
import { Touchable } from '../ui/touchable';
import { useIsTextLarge } from '../ui/use-is-text-large';

/** Keeps the site's name smaller than the turn instruction below it. */
const MAX_TITLE_FONT_SCALE = 1.4;

interface ArrowGuidanceProps {
  site: IndexedSite;
  type: TransmitterType;
  onSelectType: (type: TransmitterType) => void;
  onOpenPicker: () => void;
}

export function ArrowGuidance({
  site,
  type,
  onSelectType,
  onOpenPicker,
}: ArrowGuidanceProps): ReactNode {
  const guidance = useGuidance(site);
  const isOnTarget = useSharedValue(false);
  const [isExpanded, setIsExpanded] = useState(false);
  const isTextLarge = useIsTextLarge();

  if (isExpanded) {
    return (
      <ExpandedArrow
        guidance={guidance}
        isOnTarget={isOnTarget}
        onCollapse={() => setIsExpanded(false)}
      />
    );
  }
  const notices = <GuidanceNotices site={site} type={type} guidance={guidance} />;
  return (
    <ScrollScreen
      header={
        <StackHeader
          action={
            <IconButton
              icon={Maximize2}
              size={22}
              label="Expand"
              onPress={() => setIsExpanded(true)}
            />
          }
        >
          <Touchable
            label={`${site.name}, change site`}
            onPress={onOpenPicker}
            style={styles.pickerButton}
          >
            <Text
              variant="heading"
              numberOfLines={2}
              maxFontSizeMultiplier={MAX_TITLE_FONT_SCALE}
              isCentred
            >
              {site.name}
            </Text>
            <Icon icon={ChevronDown} size={18} />
          </Touchable>
        </StackHeader>
      }
    >
      <View style={styles.instrument}>
        <GuidanceHeadline guidance={guidance} isOnTarget={isOnTarget} />
        <Dial guidance={guidance} isOnTarget={isOnTarget} />
        {/* Large text would push a warning below the readout off the screen. */}
        {isTextLarge && notices}
        <BearingReadout destination={site} />
        <Hint style={styles.steelHint}>Stand a few steps from the mast or van</Hint>
      </View>
      {!isTextLarge && notices}
      {site.types.length > 1 && (
        <SegmentedControl
          label="Antenna type"
          values={site.types}
          selectedValue={type}
          formatValue={(value) => TYPE_BADGE_LABELS[value]}
          onSelect={onSelectType}
        />
      )}
      <SetupCard site={site} type={type} />
      <Card>
        <SiteRow
          site={site}
          origin={null}
          accessory={<FavouriteButton site={site} />}
          onPress={() => openSiteDetail(site.id, type)}
        />
      </Card>
    </ScrollScreen>
  );
}

const styles = StyleSheet.create({
  pickerButton: { flexDirection: 'row', flexShrink: 1, alignItems: 'center', gap: 4 },
  instrument: { gap: 8 },
  steelHint: { justifyContent: 'center' },
});
