import type { ReactNode } from 'react';
import { Text as NativeText, StyleSheet, type TextProps as NativeTextProps } from 'react-native';

import { useTheme, type ColorToken } from './theme';
import { TEXT_VARIANTS, type TextVariant } from './typography';

/** The system text size scales body text past 200%; titles stop here so that words stay whole. */
const MAX_SCALED_FONT_SIZE = 40;

interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  color?: ColorToken;
  isCentred?: boolean;
}

export function Text({
  variant = 'body',
  color = 'text',
  isCentred = false,
  style,
  ...props
}: TextProps): ReactNode {
  const { colors } = useTheme();
  const variantStyle = TEXT_VARIANTS[variant];
  return (
    <NativeText
      maxFontSizeMultiplier={Math.max(1, MAX_SCALED_FONT_SIZE / variantStyle.fontSize)}
      style={[
        styles.text,
        variantStyle,
        { color: colors[color] },
        isCentred && styles.centred,
        style,
      ]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  text: { flexShrink: 1, fontVariant: ['tabular-nums'] },
  centred: { textAlign: 'center' },
});
