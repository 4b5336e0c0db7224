import { MAX_POSITION_AGE_MS, type Position } from '@/domain/geo/position';
import type { Unsubscribe } from '@/domain/ports/device';
import type { AppDependencies } from '@/features/common/dependencies/app-dependencies';

import type { LocationStore } from './location-store';

interface PositionWatch {
  /** Starts a watch if none is running, and replaces one that has been silent for a minute. */
  ensureRunning(): void;
  stop(): void;
  discardExpiredPosition(): void;
}

const SILENCE_TIMEOUT_MS = 60_000;

/** Publishes fixes to `store`, and tracks their age. `onError` reports a watch that has ended. */
export function createPositionWatch(
  store: LocationStore,
  { locationSource, clock, logError }: AppDependencies,
  onError: () => void,
): PositionWatch {
  const { publishPosition, expirePosition } = store.getState();
  let unsubscribeWatch: Unsubscribe | null = null;
  let watchStartTimeMs = 0;
  let latestFixTimeMs = 0;

  function getCurrentTimeMs(): number {
    return clock.getCurrentDate().getTime();
  }

  /** Absolute, because the system clock can be set back. */
  function getElapsedMs(timeMs: number): number {
    return Math.abs(getCurrentTimeMs() - timeMs);
  }

  /** Its timestamp is not compared with the system clock, which may be wrong. */
  function receiveNewFix(fix: Position): void {
    latestFixTimeMs = getCurrentTimeMs();
    publishPosition(fix);
  }

  /** It ages from its own timestamp, so receiving it again never extends a position's lifetime. */
  function receiveCachedFix(fix: Position): void {
    const hasNewerFix =
      store.getState().location.status === 'available' && latestFixTimeMs > fix.timestampMs;
    if (hasNewerFix || getElapsedMs(fix.timestampMs) >= MAX_POSITION_AGE_MS) return;
    latestFixTimeMs = fix.timestampMs;
    publishPosition(fix);
  }

  function stop(): void {
    unsubscribeWatch?.();
    unsubscribeWatch = null;
  }

  function restartWatch(): void {
    stop();
    watchStartTimeMs = getCurrentTimeMs();
    let firstTimestampMs: number | undefined;

    const unsubscribe = locationSource.watchPosition(
      (fix) => {
        firstTimestampMs ??= fix.timestampMs;
        if (fix.timestampMs === firstTimestampMs) receiveCachedFix(fix);
        else receiveNewFix(fix);
      },
      () => {
        stop();
        onError();
      },
    );
    unsubscribeWatch = unsubscribe;

    locationSource.getLastKnownPosition(MAX_POSITION_AGE_MS).then(
      (fix) => {
        if (fix && unsubscribeWatch === unsubscribe) receiveCachedFix(fix);
      },
      (error) => logError('Reading the last known position failed', error),
    );
  }

  return {
    stop,
    ensureRunning() {
      const silenceMs = Math.min(getElapsedMs(watchStartTimeMs), getElapsedMs(latestFixTimeMs));
      if (unsubscribeWatch === null || silenceMs >= SILENCE_TIMEOUT_MS) restartWatch();
    },
    discardExpiredPosition() {
      if (getElapsedMs(latestFixTimeMs) >= MAX_POSITION_AGE_MS) expirePosition();
    },
  };
}
