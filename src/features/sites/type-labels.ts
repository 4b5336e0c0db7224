import type { TransmitterType, TypeFilter } from '../../domain/site';
import type { ColorToken } from '../ui/theme';

export const TYPE_LABELS: Record<TypeFilter, string> = {
  DTV: 'Digital TV',
  FM: 'FM',
  AM: 'AM',
  DAB: 'Digital Radio',
  TEMPORARY: 'Temporary',
};

export const TYPE_BADGE_LABELS: Record<TransmitterType, string> = {
  DTV: 'TV',
  FM: 'FM',
  AM: 'AM',
  DAB: 'DAB+',
};

export const TYPE_COLORS: Record<TransmitterType, ColorToken> = {
  DTV: 'tv',
  FM: 'fm',
  AM: 'am',
  DAB: 'digitalRadio',
};
