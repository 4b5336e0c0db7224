import type { Position } from '@/domain/geo/position';
import type { LocationSource } from '@/domain/ports/location-source';

import { createSimulatedClock } from './simulated-clock';
import { createSimulatedPermission } from './simulated-permission';
import type { SimulatorStore } from './simulator-store';

const FIX_INTERVAL_MS = 1000;
const FIX_INPUTS = ['position', 'positionAccuracyM', 'clockOffsetMs'] as const;

/** As on Android, a watch fails to start without permission, and stops reporting when access is lost. */
export function createSimulatedLocationSource(simulatorStore: SimulatorStore): LocationSource {
  const clock = createSimulatedClock(simulatorStore);

  function hasPermission(): boolean {
    return simulatorStore.getState().locationPermission === 'granted';
  }

  function readPosition(): Position | null {
    const { position, positionAccuracyM, areLocationServicesEnabled } = simulatorStore.getState();
    if (position === null || !areLocationServicesEnabled || !hasPermission()) return null;
    const { latitude, longitude } = position;
    const timestampMs = clock.getCurrentDate().getTime();
    return { latitude, longitude, accuracyM: positionAccuracyM, timestampMs };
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
        if (FIX_INPUTS.some((key) => state[key] !== previousState[key])) emitPosition();
      });
      return () => {
        clearInterval(fixTimer);
        unsubscribe();
      };
    },
  };
}
