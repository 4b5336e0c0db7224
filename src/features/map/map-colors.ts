import { useTheme } from '@/features/common/ui/theme';

const LIGHT_MAP_COLORS = {
  land: '#EFEBDD',
  water: '#CFE0E6',
  coast: '#A9BDC1',
  border: '#B0B3A8',
  road: '#D9C9A3',
  grid: '#14211D12',
  contour: '#C3C9AA',
  cluster: '#FAF8F1',
};

type MapColors = typeof LIGHT_MAP_COLORS;

export const DARK_MAP_COLORS: MapColors = {
  land: '#26342F',
  water: '#0A171D',
  coast: '#3E5556',
  border: '#5E7068',
  road: '#55523C',
  grid: '#EEF2EC10',
  contour: '#3A4D43',
  cluster: '#1E2A26',
};

export function useMapColors(): MapColors {
  return useTheme().colorScheme === 'dark' ? DARK_MAP_COLORS : LIGHT_MAP_COLORS;
}
