import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Text } from '@/features/common/ui/text';
import { useTheme, type ColorToken } from '@/features/common/ui/theme';

export function Badge({ label, color }: { label: string; color: ColorToken }): ReactNode {
  const { colors } = useTheme();
  return (
    <Text variant="badge" color={color} style={[styles.badge, { borderColor: colors[color] }]}>
      {label}
    </Text>
  );
}

const styles = StyleSheet.create({
  badge: { paddingHorizontal: 5, borderWidth: 1, borderRadius: 999 },
});
