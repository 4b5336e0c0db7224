import type { ReactNode } from 'react';
import { StyleSheet, type TextStyle } from 'react-native';

import { Text } from '@/features/common/ui/text';
import { useTheme, type ColorToken } from '@/features/common/ui/theme';
import type { TextVariant } from '@/features/common/ui/typography';

import type { LabelKind } from './label-candidates';
import { LABEL_METRICS } from './label-metrics';

const LABEL_STYLES: Record<
  LabelKind,
  { variant: TextVariant; color: ColorToken; fill?: ColorToken }
> = {
  origin: { variant: 'labelStrong', color: 'onAccent', fill: 'accent' },
  highlight: { variant: 'labelStrong', color: 'text', fill: 'surface' },
  city: { variant: 'labelStrong', color: 'textSecondary' },
  site: { variant: 'labelStrong', color: 'text' },
  town: { variant: 'caption', color: 'textSecondary' },
};

export function LabelText({ kind, text }: { kind: LabelKind; text: string }): ReactNode {
  const { colors } = useTheme();
  const { variant, color, fill } = LABEL_STYLES[kind];
  return (
    <Text
      variant={variant}
      color={color}
      isCentred
      numberOfLines={1}
      allowFontScaling={false}
      style={[styles[kind], fill && [styles.filled, { backgroundColor: colors[fill] }]]}
    >
      {text}
    </Text>
  );
}

function createFontStyle(kind: LabelKind): TextStyle {
  return { fontSize: LABEL_METRICS[kind].fontSize, lineHeight: LABEL_METRICS[kind].height };
}

const styles = StyleSheet.create({
  origin: createFontStyle('origin'),
  highlight: createFontStyle('highlight'),
  city: createFontStyle('city'),
  site: createFontStyle('site'),
  town: createFontStyle('town'),
  filled: { borderRadius: 8, overflow: 'hidden' },
});
