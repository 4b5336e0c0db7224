import { act } from 'expo-router/testing-library';

import { createManualWatch, renderLocation } from './render-location';
import { advanceTime } from '../../support/app-lifecycle';
import { SYDNEY } from '../../support/render-with-sensors';

const HOBART_FIX = { latitude: -42.88, longitude: 147.33, accuracyM: 5, timestampMs: 0 };

describe('access', () => {
  test.each([
    [{ locationPermission: 'undetermined' }, 'not-requested'],
    [{ locationPermission: 'denied' }, 'denied'],
    [{ locationPermission: 'blocked' }, 'blocked'],
    [{ areLocationServicesEnabled: false }, 'services-disabled'],
    [{ areLocationServicesEnabled: false, locationPermission: 'blocked' }, 'services-disabled'],
  ])('%j stays off as %s, with no prompt', async (simulatorState, reason) => {
    const requestPermission = jest.fn();
    const phone = await renderLocation(simulatorState, { requestPermission });
    await advanceTime(10_000);
    expect(phone.getState()).toEqual({ status: 'off', reason });
    expect(requestPermission).not.toHaveBeenCalled();
  });

  test.each([
    ['revoked', 'granted', 'blocked', null],
    ['restored', 'blocked', 'granted', expect.objectContaining(SYDNEY)],
  ])(
    'permission %s in the system settings applies on return',
    async (_, before, after, expected) => {
      const phone = await renderLocation({ locationPermission: before });
      await phone.setAppState('background');
      await phone.setSimulatorState({ locationPermission: after });
      await phone.setAppState('active');
      expect(phone.getPosition()).toEqual(expected);
    },
  );

  test.each([
    [false, 'off'],
    [true, 'available'],
  ])('services set to %s with no app state change apply within 2 s', async (isEnabled, status) => {
    const phone = await renderLocation({ areLocationServicesEnabled: !isEnabled });
    await phone.setSimulatorState({ areLocationServicesEnabled: isEnabled });
    await advanceTime(2000);
    expect(phone.getState().status).toBe(status);
  });

  test('a rejected permission check is a failure', async () => {
    const phone = await renderLocation(
      {},
      { getPermission: () => Promise.reject(new Error('Unavailable')) },
    );
    expect(phone.getState()).toEqual({ status: 'failed' });
  });
});

describe('position watch', () => {
  test('waits for the first fix', async () => {
    const phone = await renderLocation({ position: null });
    expect(phone.getState()).toEqual({ status: 'waiting' });
    await phone.setSimulatorState({ position: SYDNEY });
    expect(phone.getPosition()).toMatchObject(SYDNEY);
  });

  test('renders nothing for a stationary phone until 10 s have passed', async () => {
    const phone = await renderLocation();
    phone.onRender.mockClear();
    await advanceTime(9000);
    expect(phone.onRender).not.toHaveBeenCalled();
    await advanceTime(1000);
    expect(phone.onRender).toHaveBeenCalledTimes(1);
  });

  test('a late cached position does not replace a live fix', async () => {
    let resolveCachedPosition;
    const getLastKnownPosition = () => new Promise((resolve) => (resolveCachedPosition = resolve));
    const phone = await renderLocation({}, { getLastKnownPosition });
    await advanceTime(1000);
    await act(async () => resolveCachedPosition(HOBART_FIX));
    expect(phone.getPosition()).toMatchObject(SYDNEY);
  });

  test('recovers by itself after a rejection (comapeo-mobile#1948)', async () => {
    const watch = createManualWatch();
    const phone = await renderLocation({}, watch.source);
    act(watch.emitError);
    expect(phone.getState()).toEqual({ status: 'failed' });
    await advanceTime(2000);
    expect(watch.source.watchPosition).toHaveBeenCalledTimes(2);
    act(() => watch.emitPosition(HOBART_FIX));
    expect(phone.getPosition()).toEqual(HOBART_FIX);
  });

  test.each([
    ['fails', (watch) => act(watch.emitError)],
    ['is silent for 10 minutes', () => advanceTime(600_000)],
  ])('keeps the position when the watch %s', async (_, interruptWatch) => {
    const watch = createManualWatch();
    const phone = await renderLocation({}, watch.source);
    act(() => watch.emitPosition(HOBART_FIX));
    await interruptWatch(watch);
    expect(phone.getPosition()).toEqual(HOBART_FIX);
  });
});

describe('backgrounding', () => {
  test('stops the watch until the app returns', async () => {
    const watch = createManualWatch();
    const phone = await renderLocation({}, watch.source);
    await phone.setAppState('background');
    await advanceTime(10_000);
    expect(watch.unsubscribe).toHaveBeenCalledTimes(1);
    expect(watch.source.watchPosition).toHaveBeenCalledTimes(1);
    await phone.setAppState('active');
    expect(watch.source.watchPosition).toHaveBeenCalledTimes(2);
  });

  test.each([
    ['keeps the position for a minute', 60_000, 'available'],
    ["discards yesterday's position", 86_400_000, 'waiting'],
  ])('%s', async (_, durationMs, status) => {
    const phone = await renderLocation();
    await phone.setAppState('background');
    await phone.setSimulatorState({ position: null });
    await advanceTime(durationMs);
    await phone.setAppState('active');
    expect(phone.getState().status).toBe(status);
  });
});
