import { createContext, use } from 'react';

export const BRAND_GREEN = '#12312A';

const LIGHT_COLORS = {
  background: '#F6F4EE',
  surface: '#FFFFFF',
  border: '#DEDBD0',
  text: '#14211D',
  textSecondary: '#55635D',
  accent: '#B8431A',
  onAccent: '#FFFFFF',
  success: '#17724A',
  warning: '#7A5200',
  error: '#B3261E',
  tv: '#1F5FBF',
  fm: '#17724A',
  am: '#8A5A00',
  digitalRadio: '#7A3DB8',
  custom: '#B8296B',
  scrim: '#0C141280',
};

type Colors = typeof LIGHT_COLORS;
export type ColorToken = keyof Colors;

const DARK_COLORS: Colors = {
  background: '#0C1412',
  surface: '#16211E',
  border: '#283631',
  text: '#EEF2EC',
  textSecondary: '#9FB0A8',
  accent: '#FF8F52',
  onAccent: '#0C1412',
  success: '#58D69A',
  warning: '#F2C14E',
  error: '#FF8A80',
  tv: '#82B4FF',
  fm: '#58D69A',
  am: '#F2C14E',
  digitalRadio: '#CBA3FF',
  custom: '#FF8FBE',
  scrim: '#000000B3',
};

export interface Theme {
  colorScheme: 'light' | 'dark';
  colors: Colors;
}

export const LIGHT_THEME: Theme = { colorScheme: 'light', colors: LIGHT_COLORS };
export const DARK_THEME: Theme = { colorScheme: 'dark', colors: DARK_COLORS };
/** For content on a `BRAND_GREEN` card, in either appearance. */
export const BRAND_THEME: Theme = {
  colorScheme: 'dark',
  colors: { ...DARK_COLORS, surface: BRAND_GREEN, border: '#2B4A42' },
};

export const SCREEN_PADDING = 16;
export const CARD_RADIUS = 18;
export const CONTROL_RADIUS = 14;
export const TOUCH_TARGET = 48;
/** Without the bottom inset. */
export const TAB_BAR_HEIGHT = 56;

export const ThemeContext = createContext(LIGHT_THEME);

export function useTheme(): Theme {
  return use(ThemeContext);
}
