import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import {
  createAntennaSetup,
  findSelectedChannel,
  type Channel,
} from '@/domain/reception/antenna-setup';
import type { TransmitterType } from '@/domain/sites/site';
import { getTransmittersOfType, type IndexedSite } from '@/domain/sites/site-index';
import { LicenceWarning } from '@/features/common/sites/licence-warning';
import { getTransmitterName } from '@/features/common/sites/site-labels';
import { formatCount } from '@/features/common/text/format';
import { Button } from '@/features/common/ui/controls/button';
import { Text } from '@/features/common/ui/text';

import { ChannelTiles } from './channel-list';
import { MountingSummary } from './mounting-summary';
import { formatTuning } from './setup-text';

const MAX_COLLAPSED_TILE_COUNT = 3;

function StationHeading({ channel }: { channel: Channel }): ReactNode {
  return (
    <View accessible>
      <View style={styles.heading}>
        <Text variant="heading">{getTransmitterName(channel.strongestTransmitter)}</Text>
        <Text variant="title" color="accent">
          {formatTuning(channel.strongestTransmitter)}
        </Text>
      </View>
      <LicenceWarning transmitters={channel.transmitters} />
    </View>
  );
}

export interface RadioSetupProps {
  site: IndexedSite;
  type: TransmitterType;
  /** The station or channel to highlight. */
  transmitterId?: string;
  /** Makes the stations selectable. */
  onSelectStation?: (transmitterId: string) => void;
}

/** The selected station or the first few, and then the mounting for them. */
export function RadioSetup({
  site,
  type,
  transmitterId,
  onSelectStation,
}: RadioSetupProps): ReactNode {
  const [isExpanded, setIsExpanded] = useState(false);
  const siteSetup = createAntennaSetup(getTransmittersOfType(site, type));
  const { channels } = siteSetup;
  const selectedChannel = findSelectedChannel(channels, transmitterId);
  const collapsedChannels = selectedChannel ? [] : channels.slice(0, MAX_COLLAPSED_TILE_COUNT);
  const tileChannels = isExpanded ? channels : collapsedChannels;
  const hiddenCount = channels.length - (selectedChannel ? 1 : collapsedChannels.length);
  const expandLabel = formatCount(hiddenCount, type === 'DAB' ? 'more block' : 'more station');

  function selectStation(selectedTransmitterId: string): void {
    setIsExpanded(false);
    onSelectStation?.(selectedTransmitterId);
  }

  return (
    <>
      {selectedChannel && <StationHeading channel={selectedChannel} />}
      {tileChannels.length > 0 && (
        <ChannelTiles
          channels={tileChannels}
          transmitterId={transmitterId}
          onSelect={onSelectStation && selectStation}
        />
      )}
      <MountingSummary
        type={type}
        setup={selectedChannel ? createAntennaSetup(selectedChannel.transmitters) : siteSetup}
      />
      {hiddenCount > 0 && (
        <Button
          variant="link"
          label={isExpanded ? 'Show fewer' : expandLabel}
          aria-expanded={isExpanded}
          onPress={() => setIsExpanded(!isExpanded)}
          style={styles.expandButton}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  heading: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    justifyContent: 'space-between',
    columnGap: 12,
  },
  // The touch target overlaps the card's gap and padding.
  expandButton: { marginTop: -8, marginBottom: -12 },
});
