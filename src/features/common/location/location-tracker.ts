import { findLocationOffReason, type LocationOffReason } from '@/domain/geo/position';
import type { Unsubscribe } from '@/domain/ports/device';
import type { AppDependencies } from '@/features/common/dependencies/app-dependencies';

import type { LocationStore } from './location-store';
import { createPositionWatch } from './position-watch';

export interface LocationTracker {
  /** Tracks access and position until the returned function is called. Never prompts. */
  startTracking(): Unsubscribe;
  /** Rechecks permission and services, and replaces the position watch. */
  restartWatch(): Promise<void>;
}

/** Android's quick settings toggle location services with no event and no app state change. */
const POLL_INTERVAL_MS = 2000;

/** Polls permission and services, and runs the position watch while they allow it. */
export function createLocationTracker(
  store: LocationStore,
  dependencies: AppDependencies,
): LocationTracker {
  const { locationSource, logError } = dependencies;
  const { setStatus, setOffReason } = store.getState();
  const watch = createPositionWatch(store, dependencies, reportFailure);
  let isTracking = false;

  /** The next poll retries. A failure replaces neither a position nor an `expiredPosition`. */
  function reportFailure(): void {
    const { location, expiredPosition } = store.getState();
    if (location.status === 'waiting' && expiredPosition === null) setStatus('failed');
  }

  function applyAccess(offReason: LocationOffReason | null): void {
    if (offReason !== null) {
      watch.stop();
      setOffReason(offReason);
      return;
    }
    if (store.getState().location.status === 'off') setStatus('waiting');
    if (isTracking) watch.ensureRunning();
  }

  async function pollLocation(): Promise<void> {
    watch.discardExpiredPosition();
    try {
      const [permission, areServicesEnabled] = await Promise.all([
        locationSource.getPermission(),
        locationSource.areServicesEnabled(),
      ]);
      applyAccess(findLocationOffReason(permission, areServicesEnabled));
    } catch (error) {
      logError('Checking location access failed', error);
      reportFailure();
    }
  }

  return {
    startTracking() {
      isTracking = true;
      void pollLocation();
      const pollTimer = setInterval(pollLocation, POLL_INTERVAL_MS);
      return () => {
        isTracking = false;
        clearInterval(pollTimer);
        watch.stop();
      };
    },

    restartWatch() {
      watch.stop();
      if (store.getState().location.status === 'failed') setStatus('waiting');
      return pollLocation();
    },
  };
}
