import { createStore, type StoreApi } from 'zustand/vanilla';

import type { Clock, Unsubscribe } from '../../domain/device';
import {
  findLocationOffReason,
  type LocationOffReason,
  type LocationSource,
  type LocationState,
  MAX_POSITION_AGE_MS,
  type Position,
  shouldUpdatePosition,
} from '../../domain/location';

interface LocationStoreState {
  location: LocationState;
  /** Follows access and position until the returned function is called. Never prompts. */
  startTracking(): Unsubscribe;
  /** Rechecks permission and services, and replaces the position watch. */
  restartWatch(): Promise<void>;
}

export type LocationStore = StoreApi<LocationStoreState>;

/** Android's quick settings toggle location services with no event and no app state change. */
const ACCESS_POLL_INTERVAL_MS = 2000;

export function createLocationStore(source: LocationSource, clock: Clock): LocationStore {
  const store = createStore<LocationStoreState>(() => ({
    location: { status: 'waiting' },
    startTracking,
    restartWatch,
  }));
  let isTracking = false;
  let unsubscribeWatch: Unsubscribe | null = null;
  let fixReceivedAtMs = 0;

  function getLocation(): LocationState {
    return store.getState().location;
  }

  function setStatus(status: 'waiting' | 'failed'): void {
    if (getLocation().status !== status) store.setState({ location: { status } });
  }

  function setOffReason(reason: LocationOffReason): void {
    const location = getLocation();
    if (location.status === 'off' && location.reason === reason) return;
    store.setState({ location: { status: 'off', reason } });
  }

  function receivePosition(position: Position): void {
    fixReceivedAtMs = clock.getCurrentDate().getTime();
    const location = getLocation();
    if (location.status !== 'available' || shouldUpdatePosition(location.position, position)) {
      store.setState({ location: { status: 'available', position } });
    }
  }

  /** A running watch keeps its position: a stationary phone may receive no new fix. */
  function discardStalePosition(): void {
    if (unsubscribeWatch !== null || getLocation().status !== 'available') return;
    const ageMs = clock.getCurrentDate().getTime() - fixReceivedAtMs;
    if (Math.abs(ageMs) > MAX_POSITION_AGE_MS) setStatus('waiting');
  }

  /** A recent position remains valid while the next poll retries. */
  function reportFailure(): void {
    if (getLocation().status === 'waiting') setStatus('failed');
  }

  function stopWatch(): void {
    unsubscribeWatch?.();
    unsubscribeWatch = null;
  }

  async function startWatch(): Promise<void> {
    const unsubscribe = source.watchPosition(receivePosition, () => {
      stopWatch();
      reportFailure();
    });
    unsubscribeWatch = unsubscribe;

    const position = await source.getLastKnownPosition(MAX_POSITION_AGE_MS).catch(() => null);
    const isWatchCurrent = unsubscribeWatch === unsubscribe;
    if (position && isWatchCurrent && getLocation().status !== 'available')
      receivePosition(position);
  }

  async function checkAccess(): Promise<void> {
    discardStalePosition();
    let offReason: LocationOffReason | null;
    try {
      const [permission, areServicesEnabled] = await Promise.all([
        source.getPermission(),
        source.areServicesEnabled(),
      ]);
      offReason = findLocationOffReason(permission, areServicesEnabled);
    } catch {
      reportFailure();
      return;
    }

    if (offReason !== null) {
      stopWatch();
      setOffReason(offReason);
      return;
    }
    if (getLocation().status === 'off') setStatus('waiting');
    if (isTracking && unsubscribeWatch === null) void startWatch();
  }

  function startTracking(): Unsubscribe {
    isTracking = true;
    void checkAccess();
    const pollTimer = setInterval(checkAccess, ACCESS_POLL_INTERVAL_MS);
    return () => {
      isTracking = false;
      clearInterval(pollTimer);
      stopWatch();
    };
  }

  function restartWatch(): Promise<void> {
    stopWatch();
    if (getLocation().status === 'failed') setStatus('waiting');
    return checkAccess();
  }

  return store;
}
