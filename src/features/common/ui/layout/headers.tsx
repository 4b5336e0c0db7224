import { router } from 'expo-router';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { IconButton } from '../controls/icon-button';
import { Text } from '../text';
import { SCREEN_PADDING, TOUCH_TARGET } from '../theme';

const HEADER_PADDING = 4;
/** In points, unless large text wraps the title. */
export const STACK_HEADER_HEIGHT = TOUCH_TARGET + 2 * HEADER_PADDING;

interface TabHeaderProps {
  title: string;
  action?: ReactNode;
}

export function TabHeader({ title, action }: TabHeaderProps): ReactNode {
  return (
    <View style={[styles.header, styles.tabHeader]}>
      <Text role="heading" variant="largeTitle" style={styles.tabTitle}>
        {title}
      </Text>
      {action}
    </View>
  );
}

interface StackHeaderProps {
  title?: string;
  /** A control in the title's position. */
  children?: ReactNode;
  action?: ReactNode;
}

export function StackHeader({ title, children, action }: StackHeaderProps): ReactNode {
  return (
    <View style={styles.header}>
      <IconButton icon={ChevronLeft} label="Back" onPress={() => router.back()} />
      {title !== undefined && (
        <Text role="heading" variant="heading" numberOfLines={1}>
          {title}
        </Text>
      )}
      {children}
      <View style={styles.action}>{action}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    padding: HEADER_PADDING,
  },
  tabHeader: { minHeight: 64, paddingTop: 12, paddingLeft: SCREEN_PADDING },
  tabTitle: { flexShrink: 0, marginRight: 'auto', paddingRight: 8 },
  action: { minWidth: TOUCH_TARGET },
});
