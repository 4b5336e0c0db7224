import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Text } from '../text';

interface ValueRowProps {
  label: string;
  /** `null` shows a dash. */
  value: string | null;
}

/** A label and its value, for a `RowCard`. A long value wraps below the label. */
export function ValueRow({ label, value }: ValueRowProps): ReactNode {
  return (
    <View accessible aria-label={`${label}: ${value ?? 'not listed'}`} style={styles.row}>
      <Text color="textSecondary">{label}</Text>
      <Text variant="label">{value ?? '—'}</Text>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: 16,
    paddingHorizontal: 16,
    paddingVertical: 12,
  },
});
