import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Touchable } from '@/features/common/ui/controls/touchable';
import { Icon } from '@/features/common/ui/icon';
import { Card } from '@/features/common/ui/layout/card';
import { Text } from '@/features/common/ui/text';
import { CARD_RADIUS, useTheme, type ColorToken } from '@/features/common/ui/theme';

/** Three buttons must fit across the narrowest frame. */
const MAX_FONT_SCALE = 1.4;

interface PillButtonProps {
  text: string;
  /** What a screen reader announces, if not `text`. */
  label?: string;
  /** Colours the text, icons and border. */
  color?: ColorToken;
  leadingIcon?: LucideIcon;
  trailingIcon?: LucideIcon;
  onPress: () => void;
}

/** A small button over the camera's picture. */
export function PillButton({
  text,
  label,
  color,
  leadingIcon,
  trailingIcon,
  onPress,
}: PillButtonProps): ReactNode {
  const { colors } = useTheme();
  return (
    <Touchable label={label ?? text} onPress={onPress}>
      <Card style={[styles.pill, color && { borderColor: colors[color] }]}>
        {leadingIcon && <Icon icon={leadingIcon} size={18} color={color} />}
        <Text variant="labelStrong" color={color} maxFontSizeMultiplier={MAX_FONT_SCALE}>
          {text}
        </Text>
        {trailingIcon && <Icon icon={trailingIcon} size={18} color={color} />}
      </Card>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 4,
    minHeight: 36,
    minWidth: 56,
    paddingHorizontal: 8,
    borderRadius: CARD_RADIUS,
  },
});
