import { TYPE_LABELS } from '@/features/common/sites/type-labels';
import { formatCount, formatList } from '@/features/common/text/format';

import type { MapMarker } from './map-markers';

export const USER_DOT_LABEL = 'Your location';

/** What a screen reader announces: "Selby pin, TV", "Group of 4 sites". */
export function describeMarker(marker: MapMarker): string {
  if (marker.kind === 'user') return USER_DOT_LABEL;
  if (marker.kind === 'origin') return `Chosen place: ${marker.name}`;
  if (marker.kind === 'cluster') {
    const noun = marker.source === 'custom' ? 'custom site' : 'site';
    if (marker.siteCount === 1) return `1 more ${noun}`;
    return `Group of ${formatCount(marker.siteCount, noun)}`;
  }
  const { name, source, types } = marker.site;
  const noun = source === 'custom' ? 'custom pin' : 'pin';
  const description = `${name} ${noun}, ${formatList(types.map((type) => TYPE_LABELS[type]))}`;
  return marker.highlight === 'best-tv' ? `${description}, best TV site` : description;
}
