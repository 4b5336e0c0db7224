import { useCallback, useEffect, useRef, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useAnimatedReaction, useSharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { useDependencies } from '@/features/common/dependencies/dependencies-context';
import { useIsScreenActive } from '@/features/common/dependencies/use-is-screen-active';
import { useThrottledHeadingDeg } from '@/features/common/heading/heading-provider';

const IDLE_TIMEOUT_MS = 2 * 60_000;
/** A smaller change of heading may be the drift of a phone that is lying still. */
const MIN_TURN_DEG = 5;

function useTurnListener(onTurn: () => void): void {
  const throttledHeadingDeg = useThrottledHeadingDeg();
  const referenceHeadingDeg = useSharedValue<number | null>(null);
  useAnimatedReaction(
    () => throttledHeadingDeg.get(),
    (headingDeg) => {
      const referenceDeg = referenceHeadingDeg.get();
      if (headingDeg === null) return;
      if (referenceDeg !== null && Math.abs(headingDeg - referenceDeg) < MIN_TURN_DEG) return;
      referenceHeadingDeg.set(headingDeg);
      if (referenceDeg !== null) scheduleOnRN(onTurn);
    },
  );
}

/** Keeps the screen on for 2 minutes after it mounts, is touched, or the phone turns. */
export function WakeLockArea({ children }: { children: ReactNode }): ReactNode {
  const { keepAwake } = useDependencies();
  const isScreenActive = useIsScreenActive();
  const [isIdle, setIsIdle] = useState(false);
  const idleTimer = useRef<ReturnType<typeof setTimeout>>(undefined);

  // Stable, so that the animated reaction does not restart.
  const restartIdleTimer = useCallback(() => {
    clearTimeout(idleTimer.current);
    idleTimer.current = setTimeout(() => setIsIdle(true), IDLE_TIMEOUT_MS);
    setIsIdle(false);
  }, []);
  useTurnListener(restartIdleTimer);

  useEffect(() => {
    if (!isScreenActive) return;
    idleTimer.current = setTimeout(() => setIsIdle(true), IDLE_TIMEOUT_MS);
    return () => {
      clearTimeout(idleTimer.current);
      setIsIdle(false);
    };
  }, [isScreenActive]);

  useEffect(() => {
    if (isScreenActive && !isIdle) return keepAwake.acquireWakeLock();
  }, [isIdle, isScreenActive, keepAwake]);

  return (
    <View onTouchStart={restartIdleTimer} style={styles.area}>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({ area: { flex: 1 } });
