import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { chooseMounting, hasTransmitter, type Channel } from '@/domain/reception/antenna-setup';
import { getTvBand } from '@/domain/reception/tv-signal';
import { LicenceWarning, useLicenceWarning } from '@/features/common/sites/licence-warning';
import {
  formatChannel,
  getTransmitterName,
  MOUNTING_LABELS,
} from '@/features/common/sites/site-labels';
import { formatFrequency, joinDetails } from '@/features/common/text/format';
import { Touchable } from '@/features/common/ui/controls/touchable';
import { Text } from '@/features/common/ui/text';
import { useTheme } from '@/features/common/ui/theme';
import { useIsTextLarge } from '@/features/common/ui/use-is-text-large';

import { formatTuning } from './setup-text';

interface ChannelTileProps {
  channel: Channel;
  isSelected: boolean;
  onSelect?: (transmitterId: string) => void;
}

function ChannelTile({ channel, isSelected, onSelect }: ChannelTileProps): ReactNode {
  const { colors } = useTheme();
  const transmitter = channel.strongestTransmitter;
  const name = getTransmitterName(transmitter);
  const tuning = formatTuning(transmitter);
  const label = joinDetails(name, tuning, useLicenceWarning(channel.transmitters));
  const isTextLarge = useIsTextLarge();
  const style = [
    styles.tile,
    transmitter.type !== 'DTV' && (isTextLarge ? styles.fullWidthTile : styles.stationTile),
    {
      backgroundColor: colors.background,
      borderColor: isSelected ? colors.accent : colors.background,
    },
  ];
  const content = (
    <>
      <Text variant="labelStrong" isCentred>
        {name}
      </Text>
      <Text variant="detail" color="textSecondary">
        {tuning}
      </Text>
      <LicenceWarning transmitters={channel.transmitters} />
    </>
  );
  return onSelect ? (
    <Touchable
      label={label}
      aria-selected={isSelected}
      onPress={() => onSelect(transmitter.id)}
      style={style}
    >
      {content}
    </Touchable>
  ) : (
    <View accessible aria-label={label} aria-selected={isSelected} style={style}>
      {content}
    </View>
  );
}

interface ChannelTilesProps extends Pick<ChannelTileProps, 'onSelect'> {
  channels: readonly Channel[];
  /** The tile with this transmitter is outlined. */
  transmitterId?: string;
}

export function ChannelTiles({ channels, transmitterId, onSelect }: ChannelTilesProps): ReactNode {
  return (
    <View style={styles.tiles}>
      {channels.map((channel) => (
        <ChannelTile
          key={channel.strongestTransmitter.id}
          channel={channel}
          isSelected={hasTransmitter(channel, transmitterId)}
          onSelect={onSelect}
        />
      ))}
    </View>
  );
}

/** One row for each TV channel, with everything that manual tuning needs. */
export function TvChannelTable({ channels }: { channels: readonly Channel[] }): ReactNode {
  const { colors } = useTheme();
  const isTextLarge = useIsTextLarge();
  return (
    <View style={styles.table}>
      {channels.map((channel) => {
        const transmitter = channel.strongestTransmitter;
        return (
          <View
            accessible
            key={transmitter.id}
            style={[
              styles.row,
              !isTextLarge && styles.inlineRow,
              { backgroundColor: colors.background },
            ]}
          >
            <View style={!isTextLarge && styles.rowName}>
              <Text variant="labelStrong">{getTransmitterName(transmitter)}</Text>
              <Text variant="detail" color="textSecondary">
                {joinDetails(MOUNTING_LABELS[chooseMounting([channel])], getTvBand(transmitter))}
              </Text>
              <LicenceWarning transmitters={channel.transmitters} />
            </View>
            <View style={!isTextLarge && styles.rowTuning}>
              <Text variant="labelStrong">{formatChannel(transmitter)}</Text>
              <Text variant="detail" color="textSecondary">
                {formatFrequency(transmitter)}
              </Text>
            </View>
          </View>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  tiles: { flexDirection: 'row', flexWrap: 'wrap', gap: 4 },
  tile: {
    flexGrow: 1,
    minWidth: '18%',
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: 2,
    paddingVertical: 4,
    borderWidth: 2,
    borderRadius: 12,
  },
  stationTile: { flexBasis: '30%' },
  fullWidthTile: { flexBasis: '100%' },
  table: { gap: 4 },
  row: {
    gap: 8,
    paddingHorizontal: 12,
    paddingVertical: 8,
    borderRadius: 12,
  },
  inlineRow: { flexDirection: 'row' },
  rowName: { flex: 1 },
  rowTuning: { flexShrink: 1, alignItems: 'flex-end' },
});
