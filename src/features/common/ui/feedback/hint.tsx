import type { LucideIcon } from 'lucide-react-native';
import Info from 'lucide-react-native/icons/info';
import type { ReactNode } from 'react';
import {
  StyleSheet,
  useWindowDimensions,
  View,
  type StyleProp,
  type ViewStyle,
} from 'react-native';

import { Icon } from '../icon';
import { Text } from '../text';
import type { ColorToken } from '../theme';
import { TEXT_VARIANTS } from '../typography';

interface HintProps {
  icon?: LucideIcon;
  color?: ColorToken;
  style?: StyleProp<ViewStyle>;
  children: string;
}

/** One line of advice with a leading icon. */
export function Hint({
  icon = Info,
  color = 'textSecondary',
  style,
  children,
}: HintProps): ReactNode {
  const { fontScale } = useWindowDimensions();
  return (
    <View style={[styles.hint, style]}>
      <View style={[styles.icon, { height: TEXT_VARIANTS.detail.lineHeight * fontScale }]}>
        <Icon icon={icon} size={18} color={color} />
      </View>
      <Text variant="detail" color={color}>
        {children}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  hint: { flexDirection: 'row', gap: 8 },
  icon: { justifyContent: 'center' },
});
