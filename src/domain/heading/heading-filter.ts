import { calculateAngleDifferenceDeg, normaliseAngleDeg } from '@/domain/geo/angle';
import { RADIANS_PER_DEGREE } from '@/domain/geo/radians';

export interface HeadingFilter {
  samplesDeg: number[];
  /** The mean of `samplesDeg`, which `headingDeg` approaches. */
  meanDeg: number;
  /** Not wrapped: a clockwise turn from 359° continues to 361°. */
  headingDeg: number;
}

const SAMPLE_COUNT = 5;
/** A smaller change of the mean is sensor noise. */
const DEADBAND_DEG = 0.15;
/** The easing covers 98% of a step in four time constants, 100 ms. */
const EASING_TIME_CONSTANT_MS = 25;
const CONVERGENCE_TOLERANCE_DEG = 0.01;

export function calculateCircularMeanDeg(anglesDeg: number[]): number {
  'worklet';
  let sineSum = 0;
  let cosineSum = 0;
  for (const angleDeg of anglesDeg) {
    sineSum += Math.sin(angleDeg * RADIANS_PER_DEGREE);
    cosineSum += Math.cos(angleDeg * RADIANS_PER_DEGREE);
  }
  return normaliseAngleDeg(Math.atan2(sineSum, cosineSum) / RADIANS_PER_DEGREE);
}

/** Adds one frame's sample. A `null` filter starts at `sampleDeg`, without animation. */
export function advanceHeadingFilter(
  filter: HeadingFilter | null,
  sampleDeg: number,
  frameDurationMs: number,
): HeadingFilter {
  'worklet';
  if (filter === null)
    return { samplesDeg: [sampleDeg], meanDeg: sampleDeg, headingDeg: sampleDeg };

  const samplesDeg = filter.samplesDeg.concat(sampleDeg).slice(-SAMPLE_COUNT);
  const changeDeg = calculateAngleDifferenceDeg(
    filter.meanDeg,
    calculateCircularMeanDeg(samplesDeg),
  );
  const meanDeg = Math.abs(changeDeg) < DEADBAND_DEG ? filter.meanDeg : filter.meanDeg + changeDeg;
  const lagDeg =
    (meanDeg - filter.headingDeg) * Math.exp(-frameDurationMs / EASING_TIME_CONSTANT_MS);
  const headingDeg = Math.abs(lagDeg) < CONVERGENCE_TOLERANCE_DEG ? meanDeg : meanDeg - lagDeg;
  return { samplesDeg, meanDeg, headingDeg };
}
