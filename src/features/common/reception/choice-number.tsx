import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Text } from '@/features/common/ui/text';
import { useTheme } from '@/features/common/ui/theme';

const DIAMETER = 26;

/** A choice's rank in a circle, the same in lists and on the dial. */
export function ChoiceNumber({ number }: { number: number }): ReactNode {
  const { colors } = useTheme();
  return (
    <View
      style={[
        styles.circle,
        { borderColor: colors.textSecondary, backgroundColor: colors.surface },
      ]}
    >
      <Text variant="labelStrong" maxFontSizeMultiplier={1.2}>
        {number}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  circle: {
    width: DIAMETER,
    height: DIAMETER,
    borderRadius: DIAMETER / 2,
    borderWidth: 1,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
