import type { MapStyleElement } from 'react-native-maps';

import { DARK_THEME, type Theme } from '@/features/common/ui/theme';

import { DARK_MAP_COLORS } from '../map-colors';

const { land, water, road, border } = DARK_MAP_COLORS;

/** Android ignores a change of `userInterfaceStyle`, and only an empty style restores the default. */
export const GOOGLE_MAP_STYLES: Record<Theme['colorScheme'], MapStyleElement[]> = {
  light: [],
  dark: [
    { elementType: 'geometry', stylers: [{ color: land }] },
    { elementType: 'labels.icon', stylers: [{ visibility: 'off' }] },
    { elementType: 'labels.text.fill', stylers: [{ color: DARK_THEME.colors.textSecondary }] },
    { elementType: 'labels.text.stroke', stylers: [{ color: land }] },
    { featureType: 'administrative', elementType: 'geometry.stroke', stylers: [{ color: border }] },
    { featureType: 'road', elementType: 'geometry', stylers: [{ color: road }] },
    { featureType: 'water', elementType: 'geometry', stylers: [{ color: water }] },
  ],
};
