import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { Icon } from '../icon';
import { Text } from '../text';
import { SCREEN_PADDING, useTheme } from '../theme';
import { Touchable, type TouchableProps } from './touchable';

interface ChipProps extends TouchableProps {
  /** Makes the chip a checkbox. Omit it for a chip that opens a menu. */
  isSelected?: boolean;
  trailingIcon?: LucideIcon;
}

export function Chip({ isSelected, trailingIcon, ...props }: ChipProps): ReactNode {
  const { colors } = useTheme();
  const textColor = isSelected ? 'background' : 'text';
  const pillColors = isSelected
    ? { backgroundColor: colors.text, borderColor: colors.text }
    : { backgroundColor: colors.surface, borderColor: colors.border };
  return (
    <Touchable
      role={isSelected === undefined ? 'button' : 'checkbox'}
      aria-checked={isSelected}
      {...props}
    >
      <View style={[styles.pill, pillColors]}>
        <Text variant="label" color={textColor}>
          {props.label}
        </Text>
        {trailingIcon && <Icon icon={trailingIcon} size={16} color={textColor} />}
      </View>
    </Touchable>
  );
}

/** A horizontally scrolling row of chips that spans the screen's full width. */
export function ChipRow({ children }: { children: ReactNode }): ReactNode {
  return (
    <ScrollView
      horizontal
      keyboardShouldPersistTaps="handled"
      showsHorizontalScrollIndicator={false}
      style={styles.row}
      contentContainerStyle={styles.rowContent}
    >
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 4,
    minHeight: 36,
    paddingHorizontal: 12,
    paddingVertical: 4,
    borderWidth: 1,
    borderRadius: 999,
  },
  row: { flexGrow: 0, flexShrink: 0 },
  rowContent: { gap: 8, paddingHorizontal: SCREEN_PADDING },
});
