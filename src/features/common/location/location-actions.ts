import type { ChosenOrigin } from '@/domain/geo/origin';
import type { Position } from '@/domain/geo/position';
import type { AppDependencies } from '@/features/common/dependencies/app-dependencies';

import { type LocationStore, selectOffReason } from './location-store';
import type { LocationTracker } from './location-tracker';

export interface LocationActions {
  requestPermission(): Promise<void>;
  /** Prompts, opens the system settings or restarts the watch, as the current state needs. */
  recoverLocation(): Promise<void>;
  /** Prompts if needed, then starts the timeout. Resolves to `null` on timeout or when off. */
  waitForPosition(timeoutMs: number): Promise<Position | null>;
  /** Measures from `chosenOrigin` until the phone arrives there. */
  chooseOrigin(chosenOrigin: ChosenOrigin): void;
  /** Measures from `chosenOrigin` until the next fix. */
  chooseFallbackOrigin(chosenOrigin: ChosenOrigin): void;
  /** Ends the chosen origin. If location is off, requests it and keeps the origin until a fix. */
  choosePhonePosition(): Promise<void>;
}

function waitForStoredPosition(store: LocationStore, timeoutMs: number): Promise<Position | null> {
  return new Promise((resolve) => {
    const timer = setTimeout(() => unsubscribeAndResolve(null), timeoutMs);
    const unsubscribe = store.subscribe(checkLocation);
    checkLocation();

    function unsubscribeAndResolve(position: Position | null): void {
      clearTimeout(timer);
      unsubscribe();
      resolve(position);
    }

    function checkLocation(): void {
      const { location } = store.getState();
      if (location.status === 'available') unsubscribeAndResolve(location.position);
      if (location.status === 'off') unsubscribeAndResolve(null);
    }
  });
}

export function createLocationActions(
  store: LocationStore,
  { restartWatch }: LocationTracker,
  { locationSource, systemSettings, logError }: AppDependencies,
): LocationActions {
  async function requestPermission(): Promise<void> {
    // The restart reads the resulting permission, also when the request rejects.
    await locationSource
      .requestPermission()
      .catch((error) => logError('Requesting location permission failed', error));
    await restartWatch();
  }

  async function recoverLocation(): Promise<void> {
    switch (selectOffReason(store.getState())) {
      case null:
        return restartWatch();
      case 'not-requested':
      case 'denied':
        return requestPermission();
      case 'blocked':
        // Android may still prompt: see `PermissionState`.
        await requestPermission();
        if (selectOffReason(store.getState()) === 'blocked') await systemSettings.openAppSettings();
        return;
      case 'services-disabled':
        if (!(await locationSource.openServicesSettings())) await systemSettings.openAppSettings();
    }
  }

  async function waitForPosition(timeoutMs: number): Promise<Position | null> {
    // The system shows no prompt for a permission that is already granted.
    if (store.getState().location.status !== 'available') await requestPermission();
    return waitForStoredPosition(store, timeoutMs);
  }

  async function choosePhonePosition(): Promise<void> {
    store.setState({ isChosenOriginFallback: true });
    if (store.getState().location.status === 'off') await recoverLocation();
    if (store.getState().location.status !== 'off') store.setState({ chosenOrigin: null });
  }

  return {
    requestPermission,
    recoverLocation,
    waitForPosition,
    chooseOrigin: (chosenOrigin) => store.setState({ chosenOrigin, isChosenOriginFallback: false }),
    chooseFallbackOrigin: (chosenOrigin) =>
      store.setState({ chosenOrigin, isChosenOriginFallback: true }),
    choosePhonePosition,
  };
}
