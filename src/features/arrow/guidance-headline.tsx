import Check from 'lucide-react-native/icons/check';
import { useEffect, type ReactNode } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import { useThrottledCallback } from 'use-debounce';

import { calculateTurnDeg } from '@/domain/heading/turn-instruction';
import { useIsScreenActive } from '@/features/common/dependencies/use-is-screen-active';
import { useTurnDeg } from '@/features/common/heading/use-turn';
import { formatDirection } from '@/features/common/text/format';
import { Icon } from '@/features/common/ui/icon';
import { Text } from '@/features/common/ui/text';
import { TEXT_VARIANTS } from '@/features/common/ui/typography';

import type { Guidance } from './use-guidance';

const ANNOUNCEMENT_INTERVAL_MS = 2000;

function describeTurn({ isOnTarget, isAligned }: Guidance, turnDeg: number | null): string | null {
  if (isOnTarget) return 'On target';
  if (isAligned) return 'Roughly ahead';
  return turnDeg === null ? null : `Turn ${turnDeg < 0 ? 'left' : 'right'} ${Math.abs(turnDeg)}°`;
}

function describeShadowTurn(turnDeg: number): string {
  if (turnDeg === 0) return 'Aim along your shadow';
  return `Aim ${Math.abs(turnDeg)}° ${turnDeg < 0 ? 'left' : 'right'} of your shadow`;
}

/** `null` in `tracking` mode, whose headline follows the heading. */
function getStaticHeadline({
  mode,
  problem,
  bearingDeg,
  fixedHeadingDeg,
}: Guidance): string | null {
  switch (mode) {
    case 'tracking':
      return null;
    case 'shadow':
      return describeShadowTurn(calculateTurnDeg(fixedHeadingDeg ?? 0, bearingDeg));
    case 'no-compass':
      return `Aim ${formatDirection(bearingDeg)}`;
    case 'no-position':
      return 'No direction yet';
    case 'too-close':
      return problem?.kind === 'near-transmitter' ? 'Too close to aim' : 'No direction yet';
    case 'starting-compass':
      return 'Finding north…';
    case 'unusable-pose':
      return 'Hold the phone level';
  }
}

interface GuidanceHeadlineProps {
  guidance: Guidance;
  /** Omits the turn text but still announces it, for expanded mode. */
  isTurnTextHidden?: boolean;
}

/** The only component that renders during a turn. */
function TurnHeadline({ guidance, isTurnTextHidden }: GuidanceHeadlineProps): ReactNode {
  const { bearingDeg, isAligned, isOnTarget } = guidance;
  const text = describeTurn(guidance, useTurnDeg(bearingDeg));
  const isScreenActive = useIsScreenActive();
  const announceText = useThrottledCallback(
    (announcement: string) => AccessibilityInfo.announceForAccessibility(announcement),
    ANNOUNCEMENT_INTERVAL_MS,
  );

  useEffect(() => {
    if (text === null || !isScreenActive) return announceText.cancel();
    announceText(text);
    // A late "On target" would make the user overshoot.
    if (isAligned) announceText.flush();
  }, [announceText, isAligned, isScreenActive, text]);

  if (isTurnTextHidden) return null;
  return (
    <View style={styles.headline}>
      {isOnTarget && <Icon icon={Check} size={32} color="success" />}
      <Text variant="largeTitle" color={isOnTarget ? 'success' : 'text'} isCentred>
        {text}
      </Text>
    </View>
  );
}

export function GuidanceHeadline(props: GuidanceHeadlineProps): ReactNode {
  const staticHeadline = getStaticHeadline(props.guidance);
  if (staticHeadline === null) return <TurnHeadline {...props} />;
  return (
    <View style={styles.headline}>
      <Text variant="title" isCentred>
        {staticHeadline}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  headline: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 8,
    minHeight: TEXT_VARIANTS.largeTitle.lineHeight,
  },
});
