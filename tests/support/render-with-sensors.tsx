import { Stack } from 'expo-router';
import { act, renderRouter } from 'expo-router/testing-library';

import { DependenciesProvider } from '@/features/common/dependencies/dependencies-context';
import { LocationProvider } from '@/features/common/location/location-provider';

import { advanceTime, mockAppState } from './app-lifecycle';
import { createSimulatedClock } from '../../dev/simulated-clock';
import { createSimulatedCompassSource } from '../../dev/simulated-compass-source';
import { createSimulatedHeadingSensor } from '../../dev/simulated-heading-sensor';
import { createSimulatedLocationSource } from '../../dev/simulated-location-source';
import { createSimulatorStore } from '../../dev/simulator-store';

export const SYDNEY = { latitude: -33.87, longitude: 151.21 };

/** Renders `Screen` at `/` of a stack that also has `/other`, on a simulated phone in Sydney. */
export async function renderWithSensors(Screen, simulatorState = {}, overrides = {}) {
  const simulator = createSimulatorStore({
    position: SYDNEY,
    locationPermission: 'granted',
    ...simulatorState,
  });
  const clock = createSimulatedClock(simulator);
  const dependencies = {
    clock,
    logError: jest.fn(),
    systemSettings: { openAppSettings: jest.fn() },
    compassSource: createSimulatedCompassSource(simulator),
    HeadingSensor: createSimulatedHeadingSensor(simulator, clock),
    ...overrides,
    locationSource: { ...createSimulatedLocationSource(simulator), ...overrides.locationSource },
  };
  const setAppState = mockAppState();

  function Layout() {
    return (
      <DependenciesProvider dependencies={dependencies}>
        <LocationProvider>
          <Stack />
        </LocationProvider>
      </DependenciesProvider>
    );
  }

  renderRouter({ _layout: Layout, index: Screen, other: () => null });
  await advanceTime(0);
  return {
    dependencies,
    simulator,
    setAppState,
    setSimulatorState: (state) => act(async () => simulator.setState(state)),
  };
}
