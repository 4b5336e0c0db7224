import { act } from 'expo-router/testing-library';

import { createManualWatch, renderLocation } from './render-location';
import { advanceTime } from '../../../support/app-lifecycle';
import { SYDNEY } from '../../../support/render-with-sensors';

describe('requestPermission', () => {
  test.each([
    ['granted', { status: 'available' }],
    ['denied', { status: 'off', reason: 'denied' }],
  ])('applies the answer %s', async (promptAnswer, expected) => {
    const phone = await renderLocation({ locationPermission: 'undetermined', promptAnswer });
    await act(phone.actions.requestPermission);
    expect(phone.getState()).toMatchObject(expected);
  });
});

describe('recoverLocation', () => {
  test.each(['undetermined', 'denied'])(
    'prompts when permission is %s',
    async (locationPermission) => {
      const phone = await renderLocation({ locationPermission });
      await act(phone.actions.recoverLocation);
      expect(phone.getPosition()).toMatchObject(SYDNEY);
    },
  );

  test.each([{ locationPermission: 'blocked' }, { areLocationServicesEnabled: false }])(
    "opens the app's settings for %j",
    async (simulatorState) => {
      const phone = await renderLocation(simulatorState);
      await act(phone.actions.recoverLocation);
      expect(phone.dependencies.systemSettings.openAppSettings).toHaveBeenCalledTimes(1);
    },
  );

  test('does not open the settings when Android reports blocked but still prompts', async () => {
    const requestPermission = jest.fn();
    const phone = await renderLocation({ locationPermission: 'blocked' }, { requestPermission });
    requestPermission.mockImplementation(async () =>
      phone.simulator.setState({ locationPermission: 'granted' }),
    );
    await act(phone.actions.recoverLocation);
    expect(phone.getPosition()).toMatchObject(SYDNEY);
    expect(phone.dependencies.systemSettings.openAppSettings).not.toHaveBeenCalled();
  });

  test('does not open the settings straight after the user blocks the prompt', async () => {
    const phone = await renderLocation({ locationPermission: 'denied', promptAnswer: 'blocked' });
    await act(phone.actions.recoverLocation);
    expect(phone.dependencies.systemSettings.openAppSettings).not.toHaveBeenCalled();
  });

  test('prefers the location services settings where the platform links to them', async () => {
    const openServicesSettings = jest.fn(async () => true);
    const phone = await renderLocation(
      { areLocationServicesEnabled: false },
      { openServicesSettings },
    );
    await act(phone.actions.recoverLocation);
    expect(openServicesSettings).toHaveBeenCalledTimes(1);
    expect(phone.dependencies.systemSettings.openAppSettings).not.toHaveBeenCalled();
  });

  test('restarts a failed watch', async () => {
    const watch = createManualWatch();
    const phone = await renderLocation({}, watch.source);
    act(watch.emitError);
    await act(phone.actions.recoverLocation);
    expect(phone.getState()).toEqual({ status: 'waiting' });
    expect(watch.source.watchPosition).toHaveBeenCalledTimes(2);
  });
});

describe('waitForPosition', () => {
  async function startWaiting(phone) {
    const onResult = jest.fn();
    await act(async () => void phone.actions.waitForPosition(15_000).then(onResult));
    return onResult;
  }

  test('prompts, then resolves to the first fix', async () => {
    const phone = await renderLocation({ locationPermission: 'undetermined', position: null });
    const onResult = await startWaiting(phone);
    await phone.setSimulatorState({ position: SYDNEY });
    expect(onResult).toHaveBeenCalledWith(expect.objectContaining(SYDNEY));
  });

  test('resolves after the backgrounding that an Android prompt causes', async () => {
    const phone = await renderLocation({ locationPermission: 'undetermined' });
    await phone.setAppState('background');
    const onResult = await startWaiting(phone);
    await phone.setAppState('active');
    expect(onResult).toHaveBeenCalledWith(expect.objectContaining(SYDNEY));
  });

  test('resolves to null immediately when the prompt is refused', async () => {
    const phone = await renderLocation({
      locationPermission: 'undetermined',
      promptAnswer: 'denied',
    });
    expect(await startWaiting(phone)).toHaveBeenCalledWith(null);
  });

  test('resolves to null at the timeout (expo/expo#15478)', async () => {
    const onResult = await startWaiting(await renderLocation({ position: null }));
    await advanceTime(14_999);
    expect(onResult).not.toHaveBeenCalled();
    await advanceTime(1);
    expect(onResult).toHaveBeenCalledWith(null);
  });
});
