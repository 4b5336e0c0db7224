import type { ReactNode, Ref } from 'react';
import { FlatList, StyleSheet, type FlatListProps } from 'react-native';

import { SCREEN_PADDING } from '../theme';

/** Fills the tallest phone, so that a sheet opens at its final height. */
const INITIAL_ROW_COUNT = 14;
/** In viewport heights. The figures of every mounted row render again on each GPS fix. */
const WINDOW_SIZE = 2.5;

interface VirtualListProps<Item> extends FlatListProps<Item> {
  ref?: Ref<FlatList<Item>>;
}

/**
 * A long list with the standard padding. It is not a FlashList, whose version 2 can throw when its
 * data shrinks, as it does on every search (https://github.com/Shopify/flash-list/issues/2291).
 */
export function VirtualList<Item>({
  contentContainerStyle,
  ...props
}: VirtualListProps<Item>): ReactNode {
  return (
    <FlatList
      initialNumToRender={INITIAL_ROW_COUNT}
      windowSize={WINDOW_SIZE}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={[styles.content, contentContainerStyle]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: SCREEN_PADDING, paddingBottom: SCREEN_PADDING },
});
