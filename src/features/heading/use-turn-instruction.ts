import { useCallback, useState } from 'react';
import { useAnimatedReaction } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { useThrottledHeadingDeg } from './heading-provider';
import { calculateTurnInstruction, type TurnInstruction } from '../../domain/turn-instruction';

/**
 * The turn to `targetBearingDeg`, or `null` with no usable heading. The calling component renders
 * up to 10 times a second during a turn, so keep it small.
 */
export function useTurnInstruction(targetBearingDeg: number): TurnInstruction | null {
  const throttledHeadingDeg = useThrottledHeadingDeg();
  const [instruction, setInstruction] = useState<TurnInstruction | null>(null);

  const updateInstruction = useCallback(
    (headingDeg: number | null) => {
      setInstruction((previous) =>
        headingDeg === null
          ? null
          : calculateTurnInstruction(headingDeg, targetBearingDeg, previous),
      );
    },
    [targetBearingDeg],
  );

  // The reaction also runs when `updateInstruction` changes, so a new target needs no movement.
  useAnimatedReaction(
    () => throttledHeadingDeg.get(),
    (headingDeg) => scheduleOnRN(updateInstruction, headingDeg),
  );

  return instruction;
}
