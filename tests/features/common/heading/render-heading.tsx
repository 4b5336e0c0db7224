import { act } from 'expo-router/testing-library';
import { useAnimatedReaction } from 'react-native-reanimated';
import { createStore, useStore } from 'zustand';

import {
  HeadingProvider,
  useCompassStatus,
  useHeadingDeg,
} from '@/features/common/heading/heading-provider';
import { useTurnDeg } from '@/features/common/heading/use-turn';

import { advanceTime } from '../../../support/app-lifecycle';
import { renderWithSensors } from '../../../support/render-with-sensors';

/** Renders consumers of every heading hook, and waits for the sensors to start. */
export async function renderHeading(simulatorState = {}, { axis = 'forward', ...overrides } = {}) {
  const onDialRender = jest.fn();
  const onHeadingChange = jest.fn();
  const onTurnRender = jest.fn();
  const targetBearingStore = createStore(() => 90);

  function Dial() {
    const headingDeg = useHeadingDeg();
    onDialRender(useCompassStatus());
    useAnimatedReaction(
      () => headingDeg.get(),
      (value) => onHeadingChange(value),
    );
    return null;
  }

  function TurnText() {
    onTurnRender(useTurnDeg(useStore(targetBearingStore)));
    return null;
  }

  function Screen() {
    return (
      <HeadingProvider axis={axis}>
        <Dial />
        <TurnText />
      </HeadingProvider>
    );
  }

  const phone = await renderWithSensors(
    Screen,
    { trueHeadingDeg: 40, ...simulatorState },
    overrides,
  );
  await advanceTime(300);
  return {
    ...phone,
    onDialRender,
    onHeadingChange,
    onTurnRender,
    getHeadingDeg: () => onHeadingChange.mock.lastCall[0],
    getStatus: () => onDialRender.mock.lastCall[0],
    getTurnDeg: () => onTurnRender.mock.lastCall[0],
    setTargetBearing: (bearingDeg) => act(() => targetBearingStore.setState(bearingDeg)),
    async setStateAndAdvance(state, durationMs = 500) {
      await phone.setSimulatorState(state);
      await advanceTime(durationMs);
    },
  };
}
