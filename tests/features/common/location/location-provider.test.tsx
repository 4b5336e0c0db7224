import { router } from 'expo-router';
import { act } from 'expo-router/testing-library';

import { createManualWatch, renderLocation } from './render-location';
import { LOCALITIES } from '../../../../dev/localities';
import { advanceTime } from '../../../support/app-lifecycle';
import { SYDNEY } from '../../../support/render-with-sensors';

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

describe('rendering', () => {
  test.each([
    ['a stationary phone', {}],
    ['a phone without a fix', { position: null }],
    ['a phone without permission', { locationPermission: 'denied' }],
  ])('%s renders nothing for 2 minutes', async (_, simulatorState) => {
    const phone = await renderLocation(simulatorState);
    phone.onRender.mockClear();
    await advanceTime(120_000);
    expect(phone.onRender).not.toHaveBeenCalled();
  });

  async function moveWhileHidden() {
    const phone = await renderLocation();
    await act(async () => router.push('/other'));
    phone.onRender.mockClear();
    await phone.setSimulatorState({ position: LOCALITIES.Hobart });
    return phone;
  }

  test('a hidden screen does not render for a fix', async () => {
    expect((await moveWhileHidden()).onRender).not.toHaveBeenCalled();
  });

  test('a screen that regains focus has the latest position', async () => {
    const phone = await moveWhileHidden();
    await act(async () => router.back());
    expect(phone.getPosition()).toMatchObject(LOCALITIES.Hobart);
  });
});

describe('backgrounding', () => {
  async function renderInBackground() {
    const watch = createManualWatch();
    const phone = await renderLocation({}, watch.source);
    await phone.setAppState('background');
    await advanceTime(120_000);
    return { phone, watch };
  }

  test('stops the watch', async () => {
    const { watch } = await renderInBackground();
    expect(watch.unsubscribe).toHaveBeenCalledTimes(watch.source.watchPosition.mock.calls.length);
  });

  test('starts a new watch on return', async () => {
    const { phone, watch } = await renderInBackground();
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
