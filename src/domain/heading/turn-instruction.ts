import { calculateAngleDifferenceDeg } from '@/domain/geo/angle';

export interface SiteBearing {
  siteId: string;
  bearingDeg: number;
}

const ALIGNMENT_ENTRY_DEG = 5;
const ALIGNMENT_EXIT_DEG = 8;

/** The shorter turn from `headingDeg` to `bearingDeg`, in whole degrees. Positive is to the right. */
export function calculateTurnDeg(headingDeg: number, bearingDeg: number): number {
  'worklet';
  return Math.round(calculateAngleDifferenceDeg(headingDeg, bearingDeg));
}

/**
 * The first of `siteBearings` that `headingDeg` is aligned with. Alignment starts within
 * 5°, and for `previousSiteId` it ends beyond 8°.
 */
export function findAlignedBearing(
  headingDeg: number | null,
  siteBearings: readonly SiteBearing[],
  previousSiteId: string | null,
): SiteBearing | null {
  'worklet';
  if (headingDeg === null) return null;
  for (const siteBearing of siteBearings) {
    const { siteId, bearingDeg } = siteBearing;
    const toleranceDeg = siteId === previousSiteId ? ALIGNMENT_EXIT_DEG : ALIGNMENT_ENTRY_DEG;
    if (Math.abs(calculateTurnDeg(headingDeg, bearingDeg)) <= toleranceDeg) return siteBearing;
  }
  return null;
}

/** False once the bearing of the site has moved from `alignment` by more than the hysteresis. */
export function isAlignmentCurrent(
  alignment: SiteBearing,
  siteBearings: readonly SiteBearing[],
): boolean {
  return siteBearings.some(
    ({ siteId, bearingDeg }) =>
      siteId === alignment.siteId &&
      Math.abs(calculateTurnDeg(alignment.bearingDeg, bearingDeg)) <=
        ALIGNMENT_EXIT_DEG - ALIGNMENT_ENTRY_DEG,
  );
}
