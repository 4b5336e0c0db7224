import { router } from 'expo-router';
import { act, screen } from 'expo-router/testing-library';

import { renderBerwickArrow } from './render-arrow';
import { flushAppUpdates, pressControl } from '../../support/render-app';

async function renderExpandedArrow(simulatorState) {
  const app = await renderBerwickArrow(simulatorState);
  await pressControl('Expand');
  return app;
}

test('a tick appears when the phone turns on target', async () => {
  const { setSimulatorState } = await renderExpandedArrow();
  expect(screen.queryByLabelText('On target')).toBeNull();
  await setSimulatorState({ trueHeadingDeg: 359 });
  expect(screen.getByLabelText('On target')).toBeVisible();
});

test('expanding while on target gives no second pulse', async () => {
  const { simulator } = await renderExpandedArrow({ trueHeadingDeg: 359 });
  expect(simulator.getState().hapticPulseCount).toBe(1);
});

test('system back collapses the arrow and stays on the screen', async () => {
  await renderExpandedArrow();
  act(() => router.back());
  await flushAppUpdates();
  expect(screen.getByText('Turn right 49°')).toBeVisible();
});

test('a new recommendation collapses the arrow, to show its name and mounting', async () => {
  const { setSimulatorState } = await renderExpandedArrow();
  await setSimulatorState({ position: { latitude: -35.28, longitude: 149.13 } });
  expect(screen.getByLabelText('Black Mountain, change site')).toBeVisible();
});
