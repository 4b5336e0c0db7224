import { useTheme } from '../ui/theme';

const LIGHT_MAP_COLORS = {
  land: '#EFEBDD',
  water: '#CFE0E6',
  coast: '#A9BDC1',
  border: '#B0B3A8',
  road: '#D9C9A3',
  grid: '#14211D12',
};

type MapColors = typeof LIGHT_MAP_COLORS;

export const DARK_MAP_COLORS: MapColors = {
  land: '#1E2A26',
  water: '#0A171D',
  coast: '#34494C',
  border: '#52635C',
  road: '#494735',
  grid: '#EEF2EC10',
};

export function useMapColors(): MapColors {
  return useTheme().colorScheme === 'dark' ? DARK_MAP_COLORS : LIGHT_MAP_COLORS;
}
