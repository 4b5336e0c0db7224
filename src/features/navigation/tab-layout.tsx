import { Tabs, type BottomTabBarProps } from 'expo-router/js-tabs';
import MapIcon from 'lucide-react-native/icons/map';
import RadioTower from 'lucide-react-native/icons/radio-tower';
import Scan from 'lucide-react-native/icons/scan';
import Settings from 'lucide-react-native/icons/settings';
import Star from 'lucide-react-native/icons/star';
import type { ReactNode } from 'react';
import { Platform, StyleSheet, View, type ViewProps } from 'react-native';

import { Icon } from '../ui/icon';
import { Text } from '../ui/text';
import { useTheme } from '../ui/theme';
import { Touchable } from '../ui/touchable';

const TABS = [
  { name: 'index', title: 'Nearby', icon: RadioTower },
  { name: 'map', title: 'Map', icon: MapIcon },
  { name: 'explore', title: 'Explore', icon: Scan },
  { name: 'favourites', title: 'Favourites', icon: Star },
  { name: 'settings', title: 'Settings', icon: Settings },
];

/** iOS ignores the `tablist` and `tab` roles, and Android throws on `tabbar`. */
const TAB_BAR_ROLE = Platform.select<ViewProps>({
  ios: { accessibilityRole: 'tabbar' },
  default: { role: 'tablist' },
});

function TabBar({ state, navigation, insets }: BottomTabBarProps): ReactNode {
  const { colors } = useTheme();

  function selectTab(name: string): void {
    const target = state.routes.find((route) => route.name === name)?.key;
    // `useScrollToTop` listens for this event.
    navigation.emit({ type: 'tabPress', target, canPreventDefault: true });
    navigation.navigate(name);
  }

  const barStyle = {
    paddingBottom: insets.bottom,
    backgroundColor: colors.surface,
    borderColor: colors.border,
  };
  return (
    // The role applies to native children, which view flattening would move out of the bar.
    <View {...TAB_BAR_ROLE} collapsable={false} style={[styles.bar, barStyle]}>
      {TABS.map(({ name, title, icon }) => {
        const isSelected = state.routes[state.index]?.name === name;
        const color = isSelected ? 'accent' : 'textSecondary';
        return (
          <Touchable
            key={name}
            role="tab"
            aria-selected={isSelected}
            label={title}
            accessibilityShowsLargeContentViewer
            accessibilityLargeContentTitle={title}
            onPress={() => selectTab(name)}
            style={styles.tab}
          >
            <Icon icon={icon} size={24} color={color} />
            <Text
              variant="caption"
              color={color}
              numberOfLines={1}
              adjustsFontSizeToFit
              maxFontSizeMultiplier={1.2}
              style={styles.title}
            >
              {title}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

export function TabLayout(): ReactNode {
  return <Tabs tabBar={(props) => <TabBar {...props} />} screenOptions={{ headerShown: false }} />;
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', borderTopWidth: 1 },
  tab: { flex: 1, alignItems: 'center', gap: 2, paddingTop: 8, paddingBottom: 4 },
  // iOS cannot shrink a fixed line height, so one rounding error would fit the text at 4 points.
  title: { fontSize: 12, lineHeight: undefined },
});
