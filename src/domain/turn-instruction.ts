import { calculateAngleDifferenceDeg } from './angle';

export type TurnInstruction =
  { direction: 'left' | 'right'; angleDeg: number } | { direction: 'on-target' };

const ON_TARGET_ENTRY_DEG = 5;
const ON_TARGET_EXIT_DEG = 8;

/**
 * The shorter turn to `targetBearingDeg`, in whole degrees. On target starts within 5° and ends
 * beyond 8°. Returns `previous` itself when the instruction is unchanged.
 */
export function calculateTurnInstruction(
  headingDeg: number,
  targetBearingDeg: number,
  previous: TurnInstruction | null,
): TurnInstruction {
  const turnDeg = calculateAngleDifferenceDeg(headingDeg, targetBearingDeg);
  const angleDeg = Math.round(Math.abs(turnDeg));
  if (previous?.direction === 'on-target' && angleDeg <= ON_TARGET_EXIT_DEG) return previous;
  if (angleDeg <= ON_TARGET_ENTRY_DEG) return { direction: 'on-target' };

  const direction = turnDeg < 0 ? 'left' : 'right';
  const isUnchanged = previous?.direction === direction && previous.angleDeg === angleDeg;
  return isUnchanged ? previous : { direction, angleDeg };
}
