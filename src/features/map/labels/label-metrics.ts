import type { LabelKind } from './label-candidates';
import type { ScreenOffset } from '../geometry/map-camera';

/** Lengths are in screen points, and lists in order of preference. */
interface LabelMetrics {
  fontSize: number;
  height: number;
  padding: number;
  /** The permitted distances from the symbol to its label. */
  gaps: number[];
  /** The permitted directions from the symbol to its label. */
  directions: ScreenOffset[];
}

export const MAX_LABEL_WIDTH = 180;
export const MAX_LABEL_GAP = 18;

const SIDES: ScreenOffset[] = [
  { x: 0, y: 1 },
  { x: 0, y: -1 },
  { x: 1, y: 0 },
  { x: -1, y: 0 },
];
const SIDES_AND_CORNERS: ScreenOffset[] = [
  ...SIDES,
  { x: 0.7, y: 1 },
  { x: -0.7, y: 1 },
  { x: 0.7, y: -1 },
  { x: -0.7, y: -1 },
];

export const LABEL_METRICS: Record<LabelKind, LabelMetrics> = {
  origin: { fontSize: 14, height: 20, padding: 5, gaps: [1], directions: SIDES },
  highlight: { fontSize: 14, height: 20, padding: 5, gaps: [1], directions: SIDES },
  city: {
    fontSize: 14,
    height: 16,
    padding: 1,
    gaps: [2, 10, MAX_LABEL_GAP],
    directions: SIDES_AND_CORNERS,
  },
  site: { fontSize: 13, height: 16, padding: 1, gaps: [1], directions: SIDES },
  town: { fontSize: 12, height: 14, padding: 1, gaps: [2], directions: SIDES_AND_CORNERS },
};
