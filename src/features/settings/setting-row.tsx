import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Touchable, type TouchableProps } from '@/features/common/ui/controls/touchable';
import { Icon } from '@/features/common/ui/icon';
import { Text } from '@/features/common/ui/text';

interface SettingRowProps extends Omit<TouchableProps, 'style'> {
  description: string;
  /** Replaces the chevron. It only shows state: the whole row is the control. */
  indicator?: ReactNode;
}

export function SettingRow({ description, indicator, ...props }: SettingRowProps): ReactNode {
  return (
    <Touchable accessibilityHint={description} style={styles.row} {...props}>
      <View style={styles.text}>
        <Text variant="bodyStrong">{props.label}</Text>
        <Text variant="detail" color="textSecondary">
          {description}
        </Text>
      </View>
      <View aria-hidden style={styles.indicator}>
        {indicator ?? <Icon icon={ChevronRight} size={20} color="textSecondary" />}
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    paddingHorizontal: 16,
    paddingVertical: 12,
  },
  text: { flex: 1 },
  indicator: { pointerEvents: 'none' },
});
