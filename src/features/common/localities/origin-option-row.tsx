import MapPin from 'lucide-react-native/icons/map-pin';
import type { ReactNode } from 'react';

import { findNearestLocality } from '@/domain/search/locality';
import type { OriginOption } from '@/domain/search/origin-search';

import { loadLocalityTable } from './bundled-localities';
import { OriginRow } from './origin-row';

/** "VIC 3140", or "Point near Bright" for pasted coordinates. */
function describeOption(option: OriginOption): string {
  if (option.state) return [option.state, option.postcode].filter(Boolean).join(' ');
  const locality = findNearestLocality(loadLocalityTable(), option);
  return locality ? `Point near ${locality.name}` : 'Point on the map';
}

interface OriginOptionRowProps {
  option: OriginOption;
  onSelect: (option: OriginOption) => void;
}

export function OriginOptionRow({ option, onSelect }: OriginOptionRowProps): ReactNode {
  return (
    <OriginRow
      icon={MapPin}
      title={option.name}
      detail={describeOption(option)}
      onPress={() => onSelect(option)}
    />
  );
}
