import { calculateAngleDifferenceDeg } from '@/domain/geo/angle';

import type { SiteGroup } from './explore-groups';
import { estimateLabelWidth, type LabelFontSizes } from './explore-label';
import { FIELD_OF_VIEW_DEG } from './field-of-view';

/** The least space between two labels, in either direction. */
export const LABEL_GAP = 6;
const MAX_LABEL_WIDTH_RATIO = 0.9;

export interface LabelSpace {
  frameWidth: number;
  rowCount: number;
  fontSizes: LabelFontSizes;
}

/** The part of a row that one label occupies, centred on `bearingDeg`. */
export interface LabelSlot {
  rowIndex: number;
  bearingDeg: number;
  width: number;
}

export interface LabelPlacement {
  group: SiteGroup;
  /** `null` when no row has space. */
  slot: LabelSlot | null;
}

/**
 * Gives each of `groups`, in order, the highest row with space for it. The rows are rings of 360°,
 * so the result holds at every heading.
 */
export function layOutLabels(
  groups: readonly SiteGroup[],
  { frameWidth, rowCount, fontSizes }: LabelSpace,
): LabelPlacement[] {
  const pointsPerDegree = frameWidth / FIELD_OF_VIEW_DEG;
  const rows = Array.from({ length: rowCount }, (): LabelSlot[] => []);

  function hasSpace(row: readonly LabelSlot[], bearingDeg: number, width: number): boolean {
    return row.every((slot) => {
      const separationDeg = Math.abs(calculateAngleDifferenceDeg(slot.bearingDeg, bearingDeg));
      return separationDeg * pointsPerDegree >= (slot.width + width) / 2 + LABEL_GAP;
    });
  }

  return groups.map((group) => {
    const { bearingDeg } = group;
    const width = Math.min(
      estimateLabelWidth(group, fontSizes),
      frameWidth * MAX_LABEL_WIDTH_RATIO,
    );
    const row = rows.find((slots) => hasSpace(slots, bearingDeg, width));
    if (!row) return { group, slot: null };
    const slot = { rowIndex: rows.indexOf(row), bearingDeg, width };
    row.push(slot);
    return { group, slot };
  });
}
