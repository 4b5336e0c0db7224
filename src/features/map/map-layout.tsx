import type { ReactNode } from 'react';
import { Keyboard, StyleSheet, View, type ViewProps } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { SCREEN_PADDING, useTheme } from '@/features/common/ui/theme';

import { HeaderScrim } from './controls/header-scrim';
import { FOOTER_HEIGHT, MIN_VISIBLE_MAP_HEIGHT } from './geometry/pin-area';

interface MapLayoutProps {
  searchField: ReactNode;
  typeChips: ReactNode;
  /** When present, it covers the map and replaces `header` and `footer`. */
  searchResults: ReactNode;
  header: ReactNode;
  footer: ReactNode;
  onLayout: ViewProps['onLayout'];
  /** The map. */
  children: ReactNode;
}

export function MapLayout({
  searchField,
  typeChips,
  searchResults,
  header,
  footer,
  onLayout,
  children,
}: MapLayoutProps): ReactNode {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const isSearching = Boolean(searchResults);
  return (
    <View testID="screen" onLayout={onLayout} style={styles.screen}>
      <View
        style={[
          styles.overlay,
          { paddingTop: insets.top + 8 },
          isSearching ? { backgroundColor: colors.background } : styles.transparent,
        ]}
      >
        <View style={styles.padded}>{searchField}</View>
        <View style={styles.typeChips}>{typeChips}</View>
        {isSearching ? (
          searchResults
        ) : (
          <>
            <View style={styles.padded}>{header}</View>
            <View style={[styles.padded, styles.footer]}>{footer}</View>
          </>
        )}
      </View>
      {/* Last, so that a screen reader reaches the controls before the markers. */}
      <View
        aria-hidden={isSearching}
        collapsable={false}
        onTouchStart={Keyboard.dismiss}
        style={StyleSheet.absoluteFill}
      >
        {children}
        <HeaderScrim />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  overlay: { flex: 1, zIndex: 1 },
  transparent: { pointerEvents: 'box-none' },
  padded: { paddingHorizontal: SCREEN_PADDING, pointerEvents: 'box-none' },
  // On Android, Gesture Handler passes a touch on a view with no background to the map below it.
  typeChips: { minHeight: 8, paddingVertical: 2, backgroundColor: '#00000001' },
  footer: {
    flex: 1,
    justifyContent: 'flex-end',
    gap: 8,
    paddingTop: MIN_VISIBLE_MAP_HEIGHT,
    paddingBottom: FOOTER_HEIGHT,
  },
});
