import type { LocationStore } from './location-store';
import type { SystemSettings } from '../../domain/device';
import type { LocationSource, Position } from '../../domain/location';

export interface LocationActions {
  requestPermission(): Promise<void>;
  /** Prompts, opens the system settings or restarts the watch, as the current state needs. */
  recoverLocation(): Promise<void>;
  /** Prompts if needed, then starts the timeout. Resolves to `null` on timeout or when off. */
  waitForPosition(timeoutMs: number): Promise<Position | null>;
}

function waitForStoredPosition(store: LocationStore, timeoutMs: number): Promise<Position | null> {
  return new Promise((resolve) => {
    const timer = setTimeout(() => resolveWith(null), timeoutMs);
    const unsubscribe = store.subscribe(checkLocation);
    checkLocation();

    function resolveWith(position: Position | null): void {
      clearTimeout(timer);
      unsubscribe();
      resolve(position);
    }

    function checkLocation(): void {
      const { location } = store.getState();
      if (location.status === 'available') resolveWith(location.position);
      if (location.status === 'off') resolveWith(null);
    }
  });
}

export function createLocationActions(
  store: LocationStore,
  source: LocationSource,
  systemSettings: SystemSettings,
): LocationActions {
  const { restartWatch } = store.getState();

  async function requestPermission(): Promise<void> {
    // The restart reads the resulting permission, also when the request rejects.
    await source.requestPermission().catch(() => null);
    await restartWatch();
  }

  async function recoverLocation(): Promise<void> {
    const { location } = store.getState();
    if (location.status !== 'off') return restartWatch();
    switch (location.reason) {
      case 'not-requested':
      case 'denied':
        return requestPermission();
      case 'blocked':
        return systemSettings.openAppSettings();
      case 'services-disabled':
        if (!(await source.openServicesSettings())) await systemSettings.openAppSettings();
    }
  }

  async function waitForPosition(timeoutMs: number): Promise<Position | null> {
    // The system shows no prompt for a permission that is already granted or blocked.
    if (store.getState().location.status !== 'available') await requestPermission();
    return waitForStoredPosition(store, timeoutMs);
  }

  return { requestPermission, recoverLocation, waitForPosition };
}
