import { calculateAngleDifferenceDeg } from '@/domain/geo/angle';
import type { IndexedSite } from '@/domain/sites/site-index';

import type { SiteGroup } from './explore-groups';
import type { LabelPlacement, LabelSlot } from './explore-layout';
import { FIELD_OF_VIEW_DEG } from './field-of-view';

const FRAME_EDGE_DEG = FIELD_OF_VIEW_DEG / 2;
/** Labels are mounted this far beyond each edge, so that they are ready before they slide in. */
const OVERSCAN_DEG = 30;

export interface MountedLabel {
  group: SiteGroup;
  slot: LabelSlot;
  /** Whether the label's stem is inside the frame. */
  isInView: boolean;
}

/** Each site is in exactly one of the three lists, or on a label that is in view. */
export interface ExploreView {
  /** Top row first, so that a stem passes behind the labels below it. */
  labels: MountedLabel[];
  /** In view, but with no space for a label. */
  overflowSites: IndexedSite[];
  leftSites: IndexedSite[];
  rightSites: IndexedSite[];
}

interface GroupVisibility {
  side: 'left' | 'ahead' | 'right';
  turnDeg: number;
  isMounted: boolean;
}

function getVisibility({ bearingDeg }: SiteGroup, headingDeg: number): GroupVisibility {
  const offsetDeg = calculateAngleDifferenceDeg(headingDeg, bearingDeg);
  const turnDeg = Math.abs(offsetDeg);
  const turnSide = offsetDeg < 0 ? 'left' : 'right';
  return {
    side: turnDeg <= FRAME_EDGE_DEG ? 'ahead' : turnSide,
    turnDeg,
    isMounted: turnDeg <= FRAME_EDGE_DEG + OVERSCAN_DEG,
  };
}

/** What to label and what to count at `headingDeg`. Each list starts with the smallest turn. */
export function selectView(layout: readonly LabelPlacement[], headingDeg: number): ExploreView {
  const view: ExploreView = { labels: [], overflowSites: [], leftSites: [], rightSites: [] };
  const placements = layout
    .map(({ group, slot }) => ({ group, slot, visibility: getVisibility(group, headingDeg) }))
    .sort((first, second) => first.visibility.turnDeg - second.visibility.turnDeg);
  for (const { group, slot, visibility } of placements) {
    const { side, isMounted } = visibility;
    if (slot && isMounted) view.labels.push({ group, slot, isInView: side === 'ahead' });
    if (side === 'left') view.leftSites.push(...group.masts);
    else if (side === 'right') view.rightSites.push(...group.masts);
    else if (!slot) view.overflowSites.push(...group.masts);
  }
  view.labels.sort(
    ({ slot: first }, { slot: second }) =>
      first.rowIndex - second.rowIndex || first.bearingDeg - second.bearingDeg,
  );
  return view;
}

/** Whether `selectView` labels and counts the same sites at both headings. */
export function isSameView(
  layout: readonly LabelPlacement[],
  firstHeadingDeg: number,
  secondHeadingDeg: number,
): boolean {
  return layout.every(({ group, slot }) => {
    const first = getVisibility(group, firstHeadingDeg);
    const second = getVisibility(group, secondHeadingDeg);
    return first.side === second.side && (!slot || first.isMounted === second.isMounted);
  });
}
