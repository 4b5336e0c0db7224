import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Card } from '../layout/card';
import { Text } from '../text';
import { CONTROL_RADIUS, useTheme } from '../theme';
import { Touchable } from './touchable';

interface SegmentedControlProps<Value> {
  label: string;
  values: readonly Value[];
  selectedValue: Value;
  formatValue: (value: Value) => string;
  onSelect: (value: Value) => void;
}

export function SegmentedControl<Value extends string | number>({
  label,
  values,
  selectedValue,
  formatValue,
  onSelect,
}: SegmentedControlProps<Value>): ReactNode {
  const { colors } = useTheme();
  return (
    <Card role="radiogroup" aria-label={label} style={styles.group}>
      {values.map((value) => {
        const isSelected = value === selectedValue;
        return (
          <Touchable
            key={value}
            role="radio"
            aria-checked={isSelected}
            label={formatValue(value)}
            onPress={() => onSelect(value)}
            style={styles.segment}
          >
            <View style={[styles.indicator, isSelected && { backgroundColor: colors.text }]}>
              <Text variant="labelStrong" color={isSelected ? 'background' : 'text'} isCentred>
                {formatValue(value)}
              </Text>
            </View>
          </Touchable>
        );
      })}
    </Card>
  );
}

const styles = StyleSheet.create({
  group: { flexDirection: 'row', flexWrap: 'wrap' },
  segment: { flexGrow: 1, padding: 4 },
  indicator: {
    minHeight: 40,
    justifyContent: 'center',
    paddingHorizontal: 8,
    borderRadius: CONTROL_RADIUS,
    overflow: 'hidden',
  },
});
