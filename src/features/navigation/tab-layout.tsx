import { Tabs } from 'expo-router/js-tabs';
import MapIcon from 'lucide-react-native/icons/map';
import RadioTower from 'lucide-react-native/icons/radio-tower';
import Scan from 'lucide-react-native/icons/scan';
import Settings from 'lucide-react-native/icons/settings';
import Star from 'lucide-react-native/icons/star';
import type { ReactNode } from 'react';
import { Platform, useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Icon } from '@/features/common/ui/icon';
import { TAB_BAR_HEIGHT, useTheme } from '@/features/common/ui/theme';
import { TEXT_VARIANTS } from '@/features/common/ui/typography';

const TABS = [
  { name: 'index', title: 'Nearby', icon: RadioTower },
  { name: 'map', title: 'Map', icon: MapIcon },
  { name: 'explore', title: 'Explore', icon: Scan },
  { name: 'favourites', title: 'Favourites', icon: Star },
  { name: 'settings', title: 'Settings', icon: Settings },
];

/** The navigator's padding inside each tab, which the label may also occupy. */
const TAB_PADDING = 5;
const LABEL_FONT_SIZE = 12;
/** The width of "Favourites" and a gap, as a multiple of the font size. */
const LONGEST_LABEL_WIDTH_EM = 5.1;
/** A label is clipped to its line box, which must leave room for descenders. */
const LABEL_LINE_HEIGHT_EM = 1.4;
const MAX_LABEL_FONT_SCALE = 1.3;

export function TabLayout(): ReactNode {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const { width, fontScale } = useWindowDimensions();
  const labelFontSize = Math.min(
    LABEL_FONT_SIZE * Math.min(fontScale, MAX_LABEL_FONT_SCALE),
    width / TABS.length / LONGEST_LABEL_WIDTH_EM,
  );
  return (
    <Tabs
      screenOptions={{
        headerShown: false,
        tabBarActiveTintColor: colors.accent,
        tabBarInactiveTintColor: colors.textSecondary,
        tabBarStyle: {
          height: TAB_BAR_HEIGHT + insets.bottom,
          backgroundColor: colors.surface,
          borderColor: colors.border,
        },
        tabBarLabelPosition: 'below-icon',
        // The navigator's scaling has no upper limit, and would truncate the labels.
        tabBarAllowFontScaling: false,
        tabBarLabelStyle: {
          fontFamily: TEXT_VARIANTS.caption.fontFamily,
          fontSize: labelFontSize,
          lineHeight: labelFontSize * LABEL_LINE_HEIGHT_EM,
          marginHorizontal: -TAB_PADDING,
          marginBottom: -TAB_PADDING,
          maxWidth: width / TABS.length,
        },
      }}
    >
      {TABS.map(({ name, title, icon }) => (
        <Tabs.Screen
          key={name}
          name={name}
          options={{
            title,
            // The navigator labels tabs only on iOS, where it adds "tab, 2 of 5".
            tabBarAccessibilityLabel: Platform.OS === 'ios' ? undefined : title,
            tabBarIcon: ({ focused }) => (
              <Icon icon={icon} size={24} color={focused ? 'accent' : 'textSecondary'} />
            ),
          }}
        />
      ))}
    </Tabs>
  );
}
