import type { Clock } from '@/domain/ports/device';

import type { SimulatorStore } from './simulator-store';

export function createSimulatedClock(simulatorStore: SimulatorStore): Clock {
  return { getCurrentDate: () => new Date(Date.now() + simulatorStore.getState().clockOffsetMs) };
}
