import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { listMissingNetworks, listNetworks, TV_NETWORKS } from '@/domain/reception/tv-networks';
import type { Transmitter } from '@/domain/sites/site';
import { formatList } from '@/features/common/text/format';
import { Text } from '@/features/common/ui/text';
import { useTheme } from '@/features/common/ui/theme';

/** Ticks the networks on `transmitters`, and strikes out those that are known to be missing. */
export function NetworkTicks({
  transmitters,
}: {
  transmitters: readonly Transmitter[];
}): ReactNode {
  const { colors } = useTheme();
  const presentNetworks = listNetworks(transmitters);
  const missingNetworks = listMissingNetworks(transmitters);
  return (
    <View
      accessible
      role="img"
      aria-label={`Carries ${formatList(presentNetworks) || 'no known network'}`}
      style={styles.list}
    >
      {TV_NETWORKS.map((network) =>
        presentNetworks.includes(network) ? (
          <View key={network} style={styles.network}>
            <View style={[styles.tick, { borderColor: colors.success }]} />
            <Text variant="detail">{network}</Text>
          </View>
        ) : (
          missingNetworks.includes(network) && (
            <Text key={network} variant="detail" color="textSecondary" style={styles.missing}>
              {network}
            </Text>
          )
        ),
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  list: { flexDirection: 'row', flexWrap: 'wrap', columnGap: 10, rowGap: 4 },
  network: { flexDirection: 'row', alignItems: 'center', gap: 4 },
  // Two sides of a rotated box: one view, where an SVG needs three.
  tick: {
    width: 10,
    height: 6,
    marginBottom: 2,
    borderLeftWidth: 2,
    borderBottomWidth: 2,
    transform: [{ rotate: '-45deg' }],
  },
  missing: { textDecorationLine: 'line-through' },
});
