import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Obstruction } from '@/domain/reception/signal-path';
import type { SignalGrade } from '@/domain/reception/tv-signal';
import { joinDetails } from '@/features/common/text/format';
import { Text } from '@/features/common/ui/text';
import { useTheme, type ColorToken } from '@/features/common/ui/theme';

const BAR_HEIGHTS = [6, 11, 16];

const GRADE_BARS: Record<SignalGrade, { filledCount: number; color: ColorToken }> = {
  Strong: { filledCount: 3, color: 'success' },
  Fair: { filledCount: 2, color: 'warning' },
  Weak: { filledCount: 1, color: 'error' },
  Unlikely: { filledCount: 0, color: 'textSecondary' },
};

const OBSTRUCTION_SUMMARIES: Record<Obstruction, string> = {
  none: 'clear path',
  hills: 'behind hills',
  horizon: 'beyond the horizon',
};

export function SignalBars({ signalGrade }: { signalGrade: SignalGrade }): ReactNode {
  const { colors } = useTheme();
  const { filledCount, color } = GRADE_BARS[signalGrade];
  return (
    <View style={styles.bars}>
      {BAR_HEIGHTS.map((height, index) => (
        <View
          key={height}
          style={[
            styles.bar,
            { height, backgroundColor: colors[color] },
            index >= filledCount && styles.emptyBar,
          ]}
        />
      ))}
    </View>
  );
}

interface SignalGradeLabelProps {
  signalGrade: SignalGrade;
  obstruction?: Obstruction;
}

/** "Strong estimate · clear path" */
export function SignalGradeLabel({ signalGrade, obstruction }: SignalGradeLabelProps): ReactNode {
  return (
    <View style={styles.label}>
      <SignalBars signalGrade={signalGrade} />
      <Text variant="labelStrong">
        {signalGrade}{' '}
        <Text variant="detail" color="textSecondary">
          {joinDetails('estimate', obstruction && OBSTRUCTION_SUMMARIES[obstruction])}
        </Text>
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  label: { flexDirection: 'row', flexShrink: 1, alignItems: 'center', gap: 8 },
  bars: { flexDirection: 'row', alignItems: 'flex-end', gap: 1.5 },
  bar: { width: 4.5, borderRadius: 1.5 },
  emptyBar: { opacity: 0.25 },
});
