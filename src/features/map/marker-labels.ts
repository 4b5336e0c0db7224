import { formatCount, formatList } from '../../domain/format';
import type { MapMarker } from '../../domain/map-clusters';
import { TYPE_LABELS } from '../sites/type-labels';

export const USER_DOT_LABEL = 'Your location';

/** What a screen reader announces: "Selby pin, Digital TV", "Group of 4 sites". */
export function describeMarker(marker: MapMarker): string {
  if (marker.kind === 'cluster') {
    const noun = marker.source === 'custom' ? 'custom site' : 'site';
    if (marker.siteCount === 1) return `1 more ${noun}`;
    return `Group of ${formatCount(marker.siteCount, noun)}`;
  }
  const { name, source, types } = marker.site;
  const noun = source === 'custom' ? 'custom pin' : 'pin';
  return `${name} ${noun}, ${formatList(types.map((type) => TYPE_LABELS[type]))}`;
}
