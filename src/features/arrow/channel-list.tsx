import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { chooseMounting, type Channel } from '../../domain/antenna-setup';
import { formatFrequency, joinDetails } from '../../domain/format';
import { getTvBand } from '../../domain/tv-signal';
import { LicenceWarning } from '../sites/licence-warning';
import { formatChannel, getTransmitterName, MOUNTING_LABELS } from '../sites/site-labels';
import { Text } from '../ui/text';
import { useTheme } from '../ui/theme';
import { useIsTextLarge } from '../ui/use-is-text-large';

function ChannelTile({ channel }: { channel: Channel }): ReactNode {
  const { colors } = useTheme();
  const transmitter = channel.strongestTransmitter;
  const channelLabel = formatChannel(transmitter);
  const isTv = transmitter.type === 'DTV';
  return (
    <View accessible style={[styles.tile, { backgroundColor: colors.background }]}>
      <Text variant="labelStrong">
        {(!isTv && channelLabel) || getTransmitterName(transmitter)}
      </Text>
      <Text variant="detail" color="textSecondary">
        {(isTv && channelLabel) || formatFrequency(transmitter)}
      </Text>
      <LicenceWarning transmitters={channel.transmitters} />
    </View>
  );
}

export function ChannelTiles({ channels }: { channels: readonly Channel[] }): ReactNode {
  return (
    <View style={styles.tiles}>
      {channels.map((channel) => (
        <ChannelTile key={channel.strongestTransmitter.id} channel={channel} />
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
    alignItems: 'center',
    paddingHorizontal: 4,
    paddingVertical: 8,
    borderRadius: 12,
  },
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
