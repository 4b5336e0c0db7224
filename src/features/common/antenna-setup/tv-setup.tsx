import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import { memo, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { shallow } from 'zustand/shallow';

import { createAntennaSetup } from '@/domain/reception/antenna-setup';
import { groupChannelsByRegion } from '@/domain/reception/channel-regions';
import { isInBandLink } from '@/domain/reception/tv-signal';
import type { Transmitter } from '@/domain/sites/site';
import { IN_BAND_LINK_WARNING } from '@/features/common/sites/site-labels';
import { IconButton } from '@/features/common/ui/controls/icon-button';
import { Hint } from '@/features/common/ui/feedback/hint';
import { Text } from '@/features/common/ui/text';

import { ChannelTiles, TvChannelTable } from './channel-list';
import { MountingSummary } from './mounting-summary';
import { describeAlternative, describeRegion } from './setup-text';

interface TvSetupProps {
  siteId: string;
  /** The TV transmitters of the site and of its co-located masts. */
  transmitters: readonly Transmitter[];
  transmitterId?: string;
}

function TvSetupContent({ siteId, transmitters, transmitterId }: TvSetupProps): ReactNode {
  const [isTableShown, setIsTableShown] = useState(false);
  const setup = createAntennaSetup(transmitters, siteId);
  const [firstRegion, ...otherRegions] = groupChannelsByRegion(setup);
  return (
    <>
      <MountingSummary type="DTV" setup={setup} />
      <IconButton
        icon={isTableShown ? ChevronUp : ChevronDown}
        size={18}
        color="textSecondary"
        label="All channels and frequencies"
        aria-expanded={isTableShown}
        onPress={() => setIsTableShown(!isTableShown)}
        style={styles.tableButton}
      />
      {isTableShown ? (
        <TvChannelTable channels={setup.channels} />
      ) : (
        <View style={styles.regions}>
          {firstRegion.regionName !== null && (
            <Text variant="caption" color="textSecondary">
              {firstRegion.regionName} channels
            </Text>
          )}
          <ChannelTiles channels={firstRegion.channels} transmitterId={transmitterId} />
          {otherRegions.map((region) => (
            <Text key={region.regionName} variant="caption" color="textSecondary">
              {describeRegion(region)}
            </Text>
          ))}
        </View>
      )}
      {setup.alternativeChannels.length > 0 && (
        <Hint color="warning">{describeAlternative(setup)}</Hint>
      )}
      {transmitters.every(isInBandLink) && <Hint color="warning">{IN_BAND_LINK_WARNING}</Hint>}
    </>
  );
}

/** Each new origin yields a new `transmitters` array, usually with the same elements. */
export const TvSetup = memo(
  TvSetupContent,
  (previous, next) =>
    previous.siteId === next.siteId &&
    previous.transmitterId === next.transmitterId &&
    shallow(previous.transmitters, next.transmitters),
);

const styles = StyleSheet.create({
  tableButton: { position: 'absolute', top: 0, right: 0 },
  regions: { gap: 4 },
});
