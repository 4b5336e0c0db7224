import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { SignalGrade } from '../../domain/tv-signal';
import { Text } from '../ui/text';
import { TOUCH_TARGET, useTheme, type ColorToken } from '../ui/theme';

const BAR_HEIGHTS = [7, 11, 15];

const GRADE_BARS: Record<SignalGrade, { filledCount: number; color: ColorToken }> = {
  Strong: { filledCount: 3, color: 'success' },
  Fair: { filledCount: 2, color: 'warning' },
  Weak: { filledCount: 1, color: 'error' },
  Unlikely: { filledCount: 0, color: 'textSecondary' },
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

export function SignalGradeLabel({ signalGrade }: { signalGrade: SignalGrade }): ReactNode {
  return (
    <View style={styles.label}>
      <SignalBars signalGrade={signalGrade} />
      <Text variant="label">
        {signalGrade}{' '}
        <Text variant="detail" color="textSecondary">
          (estimate)
        </Text>
      </Text>
    </View>
  );
}

interface GradeFooterProps {
  signalGrade: SignalGrade | null;
  /** A link button. */
  children: ReactNode;
}

/** The last row of a card: the grade, then a link. */
export function GradeFooter({ signalGrade, children }: GradeFooterProps): ReactNode {
  return (
    <View style={styles.footer}>
      {signalGrade && <SignalGradeLabel signalGrade={signalGrade} />}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  footer: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    alignContent: 'center',
    justifyContent: 'space-between',
    columnGap: 8,
    minHeight: TOUCH_TARGET,
    paddingHorizontal: 16,
  },
  label: { flexDirection: 'row', flexShrink: 1, alignItems: 'center', gap: 8 },
  bars: { flexDirection: 'row', alignItems: 'flex-end', gap: 2 },
  bar: { width: 4, borderRadius: 1 },
  emptyBar: { opacity: 0.25 },
});
