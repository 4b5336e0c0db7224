import { createSimulatedPermission } from './simulated-permission';
import type { SimulatorStore } from './simulator-store';
import type { LocationSource, Position } from '../src/domain/location';

const FIX_INTERVAL_MS = 1000;

/** As on Android, a watch fails to start without permission, and goes silent when access is lost. */
export function createSimulatedLocationSource(simulatorStore: SimulatorStore): LocationSource {
  function hasPermission(): boolean {
    return simulatorStore.getState().locationPermission === 'granted';
  }

  function readPosition(): Position | null {
    const { position, positionAccuracyM, areLocationServicesEnabled } = simulatorStore.getState();
    if (position === null || !areLocationServicesEnabled || !hasPermission()) return null;
    const { latitude, longitude } = position;
    return { latitude, longitude, accuracyM: positionAccuracyM, timestampMs: Date.now() };
  }

  return {
    ...createSimulatedPermission(simulatorStore, 'locationPermission'),
    areServicesEnabled: async () => simulatorStore.getState().areLocationServicesEnabled,
    openServicesSettings: async () => false,
    getLastKnownPosition: async () => readPosition(),

    watchPosition(onPosition, onError) {
      if (!hasPermission()) {
        const errorTimer = setTimeout(onError, 0);
        return () => clearTimeout(errorTimer);
      }

      function emitPosition(): void {
        const position = readPosition();
        if (position !== null) onPosition(position);
      }

      const fixTimer = setInterval(emitPosition, FIX_INTERVAL_MS);
      const unsubscribe = simulatorStore.subscribe((state, previousState) => {
        if (state.position !== previousState.position) emitPosition();
      });
      return () => {
        clearInterval(fixTimer);
        unsubscribe();
      };
    },
  };
}
