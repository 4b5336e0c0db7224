import type { Permission } from '@/domain/ports/device';

import type { SimulatorStore } from './simulator-store';

export function createSimulatedPermission(
  simulatorStore: SimulatorStore,
  key: 'locationPermission' | 'cameraPermission',
): Permission {
  return {
    async getPermission() {
      return simulatorStore.getState()[key];
    },

    async requestPermission() {
      const { [key]: permission, promptAnswer } = simulatorStore.getState();
      // The system shows no prompt in these two states.
      if (permission === 'granted' || permission === 'blocked') return permission;
      simulatorStore.setState({ [key]: promptAnswer });
      return promptAnswer;
    },
  };
}
