import { TRANSMITTER_TYPES, type TransmitterType } from '@/domain/sites/site';
import { formatDistance } from '@/features/common/text/format';
import { estimateTextWidth } from '@/features/common/text/text-width';

import type { SiteGroup } from './explore-groups';

/** In points, after the system text size is applied. */
export interface LabelFontSizes {
  title: number;
  distance: number;
  badge: number;
}

/** From a label's outer edge to its text. */
export const LABEL_INSET = 10;
export const LABEL_ITEM_GAP = 4;
export const CUSTOM_SITE_TAG = 'Custom';

/** A badge's padding and border, on both sides. */
const BADGE_INSETS = 12;
const BADGE_TEXT_WIDTHS_EM: Record<TransmitterType, number> = {
  DTV: 1.3,
  FM: 1.4,
  AM: 1.5,
  DAB: 2.6,
};

/** "+2" for a label that two other masts share; `null` for a single mast. */
export function formatSharedCount({ masts }: SiteGroup): string | null {
  return masts.length > 1 ? `+${masts.length - 1}` : null;
}

/** The types of all the masts, in primary order. */
export function listGroupTypes({ masts }: SiteGroup): TransmitterType[] {
  return TRANSMITTER_TYPES.filter((type) => masts.some((mast) => mast.types.includes(type)));
}

/** The width to reserve for a label. One that needs more truncates its text, and never grows. */
export function estimateLabelWidth(group: SiteGroup, fontSizes: LabelFontSizes): number {
  let titleWidth = estimateTextWidth(group.site.name, fontSizes.title);
  const sharedCount = formatSharedCount(group);
  if (sharedCount) titleWidth += LABEL_ITEM_GAP + estimateTextWidth(sharedCount, fontSizes.title);

  let detailWidth = estimateTextWidth(formatDistance(group.distanceKm), fontSizes.distance);
  for (const type of listGroupTypes(group)) {
    detailWidth += LABEL_ITEM_GAP + BADGE_INSETS + BADGE_TEXT_WIDTHS_EM[type] * fontSizes.badge;
  }
  if (group.site.source === 'custom') {
    detailWidth += LABEL_ITEM_GAP + estimateTextWidth(CUSTOM_SITE_TAG, fontSizes.badge);
  }
  return Math.ceil(Math.max(titleWidth, detailWidth)) + 2 * LABEL_INSET;
}
