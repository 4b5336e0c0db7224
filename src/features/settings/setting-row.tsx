import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Text } from '../ui/text';
import { Touchable, type TouchableProps } from '../ui/touchable';

interface SettingRowProps extends Omit<TouchableProps, 'style'> {
  description: string;
  /** A chevron or a switch. It only shows state: the whole row is the control. */
  indicator: ReactNode;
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
        {indicator}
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
