import { createStore, type StoreApi } from 'zustand/vanilla';

import type { Coordinates } from '@/domain/geo/geodesy';
import type { PermissionState } from '@/domain/ports/device';
import type { Preferences } from '@/domain/ports/preferences';

import { LOCALITIES } from './localities';

/** The simulated phone. Every fake in dev/ reads its input from here. */
export interface SimulatorState {
  /** `null` simulates a GPS receiver with no fix. */
  position: Coordinates | null;
  positionAccuracyM: number;
  /** The direction that the user faces, clockwise from true north. */
  trueHeadingDeg: number;
  /** 0 is flat with the screen up; 90 is upright. */
  pitchDeg: number;
  /** `stalled`: both heading sensors stop reporting, with no error. */
  compass: 'accurate' | 'uncalibrated' | 'stalled' | 'absent';
  locationPermission: PermissionState;
  areLocationServicesEnabled: boolean;
  cameraPermission: PermissionState;
  /** False simulates a camera that fails to start. */
  isCameraAvailable: boolean;
  /** The user's answer to the next permission prompt. */
  promptAnswer: 'granted' | 'denied' | 'blocked';
  isOnline: boolean;
  /** Added to the system time. */
  clockOffsetMs: number;

  // The fakes record the app's effects here.
  hapticPulseCount: number;
  isWakeLockHeld: boolean;
  settingsOpenCount: number;
  appearanceOverride: Preferences['appearance'];
}

export type SimulatorStore = StoreApi<SimulatorState>;

const FRESH_INSTALL: SimulatorState = {
  position: LOCALITIES.Berwick,
  positionAccuracyM: 8,
  trueHeadingDeg: 310,
  pitchDeg: 80,
  compass: 'accurate',
  locationPermission: 'undetermined',
  areLocationServicesEnabled: true,
  cameraPermission: 'undetermined',
  isCameraAvailable: true,
  promptAnswer: 'granted',
  isOnline: true,
  clockOffsetMs: 0,
  hapticPulseCount: 0,
  isWakeLockHeld: false,
  settingsOpenCount: 0,
  appearanceOverride: 'system',
};

export function createSimulatorStore(overrides: Partial<SimulatorState> = {}): SimulatorStore {
  return createStore<SimulatorState>(() => ({ ...FRESH_INSTALL, ...overrides }));
}
