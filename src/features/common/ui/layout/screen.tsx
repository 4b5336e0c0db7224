import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, View, type ScrollViewProps } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { SCREEN_PADDING, useTheme } from '../theme';

interface ScreenProps {
  /** The tab bar already clears the home indicator. */
  isTab?: boolean;
  children: ReactNode;
}

/** The themed background of a screen, inside the safe area. */
export function Screen({ isTab = false, children }: ScreenProps): ReactNode {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const padding = { paddingTop: insets.top, paddingBottom: isTab ? 0 : insets.bottom };
  return (
    <View testID="screen" style={[styles.screen, padding, { backgroundColor: colors.background }]}>
      {children}
    </View>
  );
}

/** A scrolling column with the standard padding and gap. */
export function ScrollContent({ contentContainerStyle, ...props }: ScrollViewProps): ReactNode {
  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={[styles.content, contentContainerStyle]}
      {...props}
    />
  );
}

interface ScrollScreenProps {
  header: ReactNode;
  /** Stays in view below the content. */
  footer?: ReactNode;
  children: ReactNode;
}

/** A stack screen with a fixed header. Without a footer, its content scrolls under the home indicator. */
export function ScrollScreen({ header, footer, children }: ScrollScreenProps): ReactNode {
  const insets = useSafeAreaInsets();
  const bottom = footer ? 0 : insets.bottom;
  const { colors } = useTheme();
  return (
    <Screen>
      {header}
      <ScrollContent
        style={{ marginBottom: -bottom }}
        contentContainerStyle={{ paddingBottom: bottom + SCREEN_PADDING }}
      >
        {children}
      </ScrollContent>
      {footer && <View style={[styles.footer, { borderColor: colors.border }]}>{footer}</View>}
    </Screen>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  content: { gap: 12, padding: SCREEN_PADDING, paddingTop: 0 },
  footer: { paddingHorizontal: SCREEN_PADDING, paddingVertical: 8, borderTopWidth: 1 },
});
