import { createStore, type StoreApi } from 'zustand/vanilla';

import type { PermissionState } from '../src/domain/device';
import type { Coordinates } from '../src/domain/geodesy';

/** The simulated phone. Every fake in dev/ reads its input from here. */
export interface SimulatorState {
  /** `null` simulates a GPS receiver with no fix. */
  position: Coordinates | null;
  positionAccuracyM: number;
  /** The direction that the user faces, clockwise from true north. */
  trueHeadingDeg: number;
  /** 0 is flat with the screen up; 90 is upright. */
  pitchDeg: number;
  compass: 'accurate' | 'uncalibrated' | 'absent';
  locationPermission: PermissionState;
  areLocationServicesEnabled: boolean;
  cameraPermission: PermissionState;
  /** The user's answer to the next permission prompt. */
  promptAnswer: 'granted' | 'denied' | 'blocked';
  isOnline: boolean;
}

export type SimulatorStore = StoreApi<SimulatorState>;

const BERWICK: Coordinates = { latitude: -38.033, longitude: 145.35 };

const FRESH_INSTALL: SimulatorState = {
  position: BERWICK,
  positionAccuracyM: 8,
  trueHeadingDeg: 310,
  pitchDeg: 80,
  compass: 'accurate',
  locationPermission: 'undetermined',
  areLocationServicesEnabled: true,
  cameraPermission: 'undetermined',
  promptAnswer: 'granted',
  isOnline: true,
};

export function createSimulatorStore(overrides: Partial<SimulatorState> = {}): SimulatorStore {
  return createStore<SimulatorState>(() => ({ ...FRESH_INSTALL, ...overrides }));
}
