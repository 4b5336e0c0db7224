import { Dimensions } from 'react-native';

import { getMaxFontScale, TEXT_VARIANTS } from '@/features/common/ui/typography';

/** A browser has no system text size, so a style sheet scales each text variant as a phone would. */
export function simulateTextSize(fontScale: number): void {
  Dimensions.get('window').fontScale = fontScale;
  const styleSheet = new CSSStyleSheet();
  for (const { fontSize, lineHeight } of Object.values(TEXT_VARIANTS)) {
    const scale = Math.min(fontScale, getMaxFontScale(fontSize));
    styleSheet.insertRule(`[style*="font-size: ${fontSize}px"] {
      font-size: ${fontSize * scale}px !important;
      line-height: ${lineHeight * scale}px !important;
    }`);
  }
  document.adoptedStyleSheets.push(styleSheet);
}
