import Check from 'lucide-react-native/icons/check';
import { useEffect, type ReactNode } from 'react';
import { AccessibilityInfo } from 'react-native';
import type { SharedValue } from 'react-native-reanimated';
import { useThrottledCallback } from 'use-debounce';

import type { TurnInstruction } from '../../domain/turn-instruction';
import { useDependencies } from '../dependencies/dependencies-context';
import { useTurnInstruction } from '../heading/use-turn-instruction';
import { Icon } from '../ui/icon';
import { Text } from '../ui/text';

const ANNOUNCEMENT_INTERVAL_MS = 2000;

interface TurnFeedbackProps {
  bearingDeg: number;
  /** An output: the dial reads it to change colour without a render. */
  isOnTarget: SharedValue<boolean>;
  /** Keeps the haptic pulse and the announcements, for expanded mode. */
  isTextHidden?: boolean;
}

function formatInstruction(instruction: TurnInstruction): string {
  if (instruction.direction === 'on-target') return 'On target';
  return `Turn ${instruction.direction} ${instruction.angleDeg}°`;
}

/** The turn text, its haptic pulse and its announcements: all that renders while the user turns. */
export function TurnFeedback({
  bearingDeg,
  isOnTarget,
  isTextHidden = false,
}: TurnFeedbackProps): ReactNode {
  const { haptics } = useDependencies();
  const instruction = useTurnInstruction(bearingDeg);
  const direction = instruction?.direction;
  const text = instruction && formatInstruction(instruction);
  const announceText = useThrottledCallback(
    (announcement: string) => AccessibilityInfo.announceForAccessibility(announcement),
    ANNOUNCEMENT_INTERVAL_MS,
  );

  useEffect(() => {
    if (direction === undefined) return;
    if (direction === 'on-target' && !isOnTarget.get()) haptics.playOnTargetPulse();
    isOnTarget.set(direction === 'on-target');
  }, [direction, haptics, isOnTarget]);

  useEffect(() => {
    if (text !== null) announceText(text);
    // A late "On target" would make the user overshoot.
    if (direction === 'on-target') announceText.flush();
  }, [announceText, direction, text]);

  if (isTextHidden) return null;
  return (
    <>
      {direction === 'on-target' && <Icon icon={Check} size={32} color="success" />}
      <Text variant="largeTitle" color={direction === 'on-target' ? 'success' : 'text'}>
        {text}
      </Text>
    </>
  );
}
