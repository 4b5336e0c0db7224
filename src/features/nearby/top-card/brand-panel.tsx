import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { ActivityIndicator, StyleSheet, View, type ViewProps } from 'react-native';

import { Icon } from '@/features/common/ui/icon';
import { Text } from '@/features/common/ui/text';
import { BRAND_GREEN, BRAND_THEME, ThemeContext } from '@/features/common/ui/theme';

/** The green part of the top card, in either appearance. */
export function BrandPanel({ style, ...props }: ViewProps): ReactNode {
  return (
    <ThemeContext value={BRAND_THEME}>
      <View style={[styles.panel, style]} {...props} />
    </ThemeContext>
  );
}

/** A panel's content until the terrain has loaded, since the terrain can change its answer. */
export function TerrainProgress(): ReactNode {
  return (
    <View style={styles.progress}>
      <ActivityIndicator aria-hidden color={BRAND_THEME.colors.accent} />
      <Text variant="label" color="textSecondary">
        Checking the terrain…
      </Text>
    </View>
  );
}

interface PanelMessageProps {
  icon: LucideIcon;
  title: string;
  message: string;
}

/** A panel's content when there is nothing to recommend. */
export function PanelMessage({ icon, title, message }: PanelMessageProps): ReactNode {
  return (
    <View accessible style={styles.message}>
      <Icon icon={icon} size={36} color="accent" />
      <Text variant="heading" isCentred>
        {title}
      </Text>
      <Text variant="detail" color="textSecondary" isCentred>
        {message}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  panel: {
    justifyContent: 'center',
    gap: 4,
    paddingHorizontal: 16,
    paddingVertical: 14,
    backgroundColor: BRAND_GREEN,
  },
  progress: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 12,
    // The three lines of a `SiteHeadline`.
    minHeight: 64,
  },
  message: { alignItems: 'center', gap: 4 },
});
