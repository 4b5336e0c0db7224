import type { TransmitterType, TypeFilter } from '@/domain/sites/site';
import type { ColorToken } from '@/features/common/ui/theme';

export const TYPE_LABELS: Record<TypeFilter, string> = {
  DTV: 'TV',
  FM: 'FM',
  AM: 'AM',
  DAB: 'DAB+',
  TEMPORARY: 'Temporary',
};

export const TYPE_COLORS: Record<TransmitterType, ColorToken> = {
  DTV: 'tv',
  FM: 'fm',
  AM: 'am',
  DAB: 'digitalRadio',
};
