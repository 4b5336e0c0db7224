import { Stack } from 'expo-router';
import { act, renderRouter } from 'expo-router/testing-library';

import { advanceTime, mockAppState } from './app-lifecycle';
import { createSimulatedCompassSource } from '../../dev/simulated-compass-source';
import { createSimulatedHeadingSensor } from '../../dev/simulated-heading-sensor';
import { createSimulatedLocationSource } from '../../dev/simulated-location-source';
import { createSimulatorStore } from '../../dev/simulator-store';
import { DependenciesProvider } from '../../src/features/dependencies/dependencies-context';
import { LocationProvider } from '../../src/features/location/location-provider';

export const SYDNEY = { latitude: -33.87, longitude: 151.21 };

/** Renders `Screen` at `/` of a stack that also has `/other`, on a simulated phone in Sydney. */
export async function renderWithSensors(Screen, simulatorState = {}, overrides = {}) {
  const simulator = createSimulatorStore({
    position: SYDNEY,
    locationPermission: 'granted',
    ...simulatorState,
  });
  const clock = { getCurrentDate: () => new Date() };
  const dependencies = {
    clock,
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
    setAppState,
    setSimulatorState: (state) => act(async () => simulator.setState(state)),
  };
}
