import { act } from 'expo-router/testing-library';
import Animated, { useAnimatedReaction, useAnimatedStyle } from 'react-native-reanimated';
import { createStore, useStore } from 'zustand';

import {
  HeadingProvider,
  useCompassStatus,
  useHeadingDeg,
} from '../../../src/features/heading/heading-provider';
import { useTurnInstruction } from '../../../src/features/heading/use-turn-instruction';
import { advanceTime } from '../../support/app-lifecycle';
import { renderWithSensors } from '../../support/render-with-sensors';

/** Renders consumers of every heading hook, and waits for the sensors to start. */
export async function renderHeading(simulatorState = {}, { axis = 'forward', ...overrides } = {}) {
  const onDialRender = jest.fn();
  const onHeadingChange = jest.fn();
  const onInstructionRender = jest.fn();
  const targetBearingStore = createStore(() => 90);

  function Dial() {
    const headingDeg = useHeadingDeg();
    onDialRender(useCompassStatus());
    useAnimatedReaction(
      () => headingDeg.get(),
      (value) => onHeadingChange(value),
    );
    const style = useAnimatedStyle(() => ({
      transform: [{ rotate: `${Math.round(-headingDeg.get())}deg` }],
    }));
    return <Animated.View testID="dial" style={style} />;
  }

  function TurnText() {
    onInstructionRender(useTurnInstruction(useStore(targetBearingStore)));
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
    onInstructionRender,
    getHeadingDeg: () => onHeadingChange.mock.lastCall[0],
    getStatus: () => onDialRender.mock.lastCall[0],
    getInstruction: () => onInstructionRender.mock.lastCall[0],
    setTargetBearing: (bearingDeg) => act(() => targetBearingStore.setState(bearingDeg)),
    async holdState(state, durationMs = 500) {
      await phone.setSimulatorState(state);
      await advanceTime(durationMs);
    },
  };
}
