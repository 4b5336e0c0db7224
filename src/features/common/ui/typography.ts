import { Barlow_400Regular } from '@expo-google-fonts/barlow/400Regular';
import { Barlow_500Medium } from '@expo-google-fonts/barlow/500Medium';
import { Barlow_600SemiBold } from '@expo-google-fonts/barlow/600SemiBold';
import { Barlow_700Bold } from '@expo-google-fonts/barlow/700Bold';

export const FONT_ASSETS = {
  Barlow_400Regular,
  Barlow_500Medium,
  Barlow_600SemiBold,
  Barlow_700Bold,
};

interface TextVariantStyle {
  /** Android ignores `fontWeight` for a font loaded at run time, so each weight is a family. */
  fontFamily: keyof typeof FONT_ASSETS;
  fontSize: number;
  lineHeight: number;
}

export const TEXT_VARIANTS = {
  display: { fontFamily: 'Barlow_700Bold', fontSize: 56, lineHeight: 68 },
  largeTitle: { fontFamily: 'Barlow_700Bold', fontSize: 34, lineHeight: 42 },
  title: { fontFamily: 'Barlow_600SemiBold', fontSize: 24, lineHeight: 30 },
  heading: { fontFamily: 'Barlow_600SemiBold', fontSize: 20, lineHeight: 26 },
  bodyStrong: { fontFamily: 'Barlow_600SemiBold', fontSize: 17, lineHeight: 22 },
  body: { fontFamily: 'Barlow_400Regular', fontSize: 16, lineHeight: 22 },
  labelStrong: { fontFamily: 'Barlow_600SemiBold', fontSize: 15, lineHeight: 20 },
  label: { fontFamily: 'Barlow_500Medium', fontSize: 15, lineHeight: 20 },
  detail: { fontFamily: 'Barlow_400Regular', fontSize: 14, lineHeight: 18 },
  caption: { fontFamily: 'Barlow_500Medium', fontSize: 13, lineHeight: 16 },
  badge: { fontFamily: 'Barlow_700Bold', fontSize: 11, lineHeight: 14 },
} satisfies Record<string, TextVariantStyle>;

export type TextVariant = keyof typeof TEXT_VARIANTS;

const MAX_SCALED_FONT_SIZE = 40;

/** Body text follows the system text size past 200%. Titles stop sooner, so words stay whole. */
export function getMaxFontScale(fontSize: number): number {
  return Math.max(1, MAX_SCALED_FONT_SIZE / fontSize);
}
