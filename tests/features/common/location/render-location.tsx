import {
  useAimingOrigin,
  useLocationActions,
  useLocationState,
  useOrigin,
  usePosition,
} from '@/features/common/location/location-provider';

import { renderWithSensors } from '../../../support/render-with-sensors';

/** Renders a consumer of every location hook. `locationSource` overrides the simulated methods. */
export async function renderLocation(simulatorState = {}, locationSource = {}) {
  const onRender = jest.fn();

  function Screen() {
    onRender({
      state: useLocationState(),
      position: usePosition(),
      origin: useOrigin(),
      aimingOrigin: useAimingOrigin(),
      actions: useLocationActions(),
    });
    return null;
  }

  const phone = await renderWithSensors(Screen, simulatorState, { locationSource });
  return {
    ...phone,
    onRender,
    actions: onRender.mock.lastCall[0].actions,
    getState: () => onRender.mock.lastCall[0].state,
    getPosition: () => onRender.mock.lastCall[0].position,
    getOrigin: () => onRender.mock.lastCall[0].origin,
    getAimingOrigin: () => onRender.mock.lastCall[0].aimingOrigin,
  };
}

/** A source with no cached position, whose watch the test drives. */
export function createManualWatch() {
  const unsubscribe = jest.fn();
  const watchPosition = jest.fn(() => unsubscribe);
  return {
    source: { watchPosition, getLastKnownPosition: async () => null },
    unsubscribe,
    emitError: () => watchPosition.mock.lastCall[1](),
  };
}
