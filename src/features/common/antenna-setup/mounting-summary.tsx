import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { AntennaSetup } from '@/domain/reception/antenna-setup';
import type { TransmitterType } from '@/domain/sites/site';
import { Text } from '@/features/common/ui/text';
import { useIsTextLarge } from '@/features/common/ui/use-is-text-large';

import { MountingPicture } from './mounting-picture';
import { describeMismatch, describeMounting } from './setup-text';

interface MountingSummaryProps {
  type: TransmitterType;
  setup: AntennaSetup;
}

/** How to mount the antenna, and which of the main channels that mounting does not receive. */
export function MountingSummary({ type, setup }: MountingSummaryProps): ReactNode {
  const isTextLarge = useIsTextLarge();
  const { title, instruction } = describeMounting(type, setup);
  const warnings = setup.mismatchedChannels
    .filter((channel) => setup.mainChannels.includes(channel))
    .map((channel) => describeMismatch(channel, setup))
    .concat(setup.bands.length > 1 ? 'Use a combination antenna' : []);
  return (
    <View style={[styles.summary, !isTextLarge && styles.row]}>
      <MountingPicture type={type} mounting={setup.mounting} />
      <View style={!isTextLarge && styles.rowText}>
        <Text variant="bodyStrong" style={styles.title}>
          {title}
        </Text>
        {[...new Set(warnings)].map((warning) => (
          <Text key={warning} variant="labelStrong" color="warning">
            {warning}
          </Text>
        ))}
        <Text variant="detail" color="textSecondary">
          {instruction}
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  summary: { gap: 12 },
  row: { flexDirection: 'row', alignItems: 'center' },
  rowText: { flex: 1 },
  // Clears the button in the corner of the TV card.
  title: { marginRight: 20 },
});
