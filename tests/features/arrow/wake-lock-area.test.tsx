import { router } from 'expo-router';
import { act, fireEvent, screen } from 'expo-router/testing-library';
import { Text } from 'react-native';

import { WakeLockArea } from '@/features/arrow/wake-lock-area';
import { HeadingProvider } from '@/features/common/heading/heading-provider';

import { renderBerwickArrow } from './render-arrow';
import { advanceTime } from '../../support/app-lifecycle';
import { renderWithSensors } from '../../support/render-with-sensors';

function Screen() {
  return (
    <HeadingProvider axis="forward">
      <WakeLockArea>
        <Text>Content</Text>
      </WakeLockArea>
    </HeadingProvider>
  );
}

async function renderWakeLockArea() {
  const wakeLock = { isHeld: false };
  function acquireWakeLock() {
    wakeLock.isHeld = true;
    return () => void (wakeLock.isHeld = false);
  }
  const phone = await renderWithSensors(
    Screen,
    { trueHeadingDeg: 40 },
    { keepAwake: { acquireWakeLock } },
  );
  return { ...phone, wakeLock };
}

test('normal mode holds the wake lock', async () => {
  const { simulator } = await renderBerwickArrow();
  expect(simulator.getState().isWakeLockHeld).toBe(true);
});

test('a touch restarts the timeout', async () => {
  const { wakeLock } = await renderWakeLockArea();
  await advanceTime(5000);
  fireEvent(screen.getByText('Content'), 'touchStart');
  await advanceTime(119_000);
  expect(wakeLock.isHeld).toBe(true);
});

test('a drift of 3° does not restart the timeout', async () => {
  const { wakeLock, setSimulatorState } = await renderWakeLockArea();
  await advanceTime(5000);
  await setSimulatorState({ trueHeadingDeg: 43 });
  await advanceTime(119_000);
  expect(wakeLock.isHeld).toBe(false);
});

test('a turn after the timeout acquires the wake lock again', async () => {
  const { wakeLock, setSimulatorState } = await renderWakeLockArea();
  await advanceTime(121_000);
  await setSimulatorState({ trueHeadingDeg: 60 });
  await advanceTime(500);
  expect(wakeLock.isHeld).toBe(true);
});

test('opening another screen releases the wake lock', async () => {
  const { wakeLock } = await renderWakeLockArea();
  act(() => router.push('/other'));
  expect(wakeLock.isHeld).toBe(false);
});
