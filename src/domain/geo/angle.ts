// These functions also run on the UI thread. A worklet is not hoisted, so callees come first.

/** Wraps `angleDeg` into [0, 360). */
export function normaliseAngleDeg(angleDeg: number): number {
  'worklet';
  return ((angleDeg % 360) + 360) % 360;
}

/** The shorter rotation from `fromDeg` to `toDeg`, in [−180, 180). Positive is clockwise. */
export function calculateAngleDifferenceDeg(fromDeg: number, toDeg: number): number {
  'worklet';
  return normaliseAngleDeg(toDeg - fromDeg + 180) - 180;
}
