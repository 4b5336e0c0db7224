import { router } from 'expo-router';
import { act, screen } from 'expo-router/testing-library';

import { renderHeading } from './render-heading';
import { advanceTime } from '../../../support/app-lifecycle';

describe('heading', () => {
  test.each([0, 45, 90, 100])('is from true north at a pitch of %d°', async (pitchDeg) => {
    const phone = await renderHeading({ pitchDeg });
    expect(phone.getHeadingDeg()).toBeCloseTo(40, 1);
  });

  test('is from magnetic north without a position', async () => {
    const phone = await renderHeading({ locationPermission: 'denied' });
    expect(phone.getHeadingDeg()).toBeCloseTo(40 - 12.8, 0);
  });

  test('rotates +2° from 359° to 1° (compass-react-native#16)', async () => {
    const phone = await renderHeading({ trueHeadingDeg: 359 });
    await phone.setStateAndAdvance({ trueHeadingDeg: 1 });
    expect(phone.getHeadingDeg()).toBeCloseTo(361, 1);
  });

  test('is not rewritten while the phone is still', async () => {
    const phone = await renderHeading();
    phone.onHeadingChange.mockClear();
    for (const trueHeadingDeg of [40.1, 39.9, 40.05])
      await phone.setStateAndAdvance({ trueHeadingDeg });
    expect(phone.onHeadingChange).not.toHaveBeenCalled();
  });

  test('renders no child during 100 samples (expo/expo#4266)', async () => {
    const phone = await renderHeading();
    await advanceTime(500);
    phone.onDialRender.mockClear();
    for (let index = 1; index <= 100; index++)
      await phone.setStateAndAdvance({ trueHeadingDeg: 40 + index }, 16);
    expect(phone.getHeadingDeg()).toBeGreaterThan(130);
    expect(phone.onDialRender).not.toHaveBeenCalled();
  });

  test('holds its value while the phone is face down', async () => {
    const phone = await renderHeading();
    await phone.setStateAndAdvance({ pitchDeg: 180, trueHeadingDeg: 220 });
    expect(phone.getStatus().isPoseUsable).toBe(false);
    expect(phone.getHeadingDeg()).toBeCloseTo(40, 1);
  });
});

describe('compass status', () => {
  test('reports a flat phone as unusable for the camera axis', async () => {
    const phone = await renderHeading({ pitchDeg: 5 }, { axis: 'camera' });
    expect(phone.getStatus()).toMatchObject({ availability: 'available', isPoseUsable: false });
  });

  test('changes from waiting to unavailable after 2 s without a sample', async () => {
    const phone = await renderHeading({ compass: 'absent' });
    expect(phone.getStatus().availability).toBe('waiting');
    await advanceTime(2000);
    expect(phone.getStatus().availability).toBe('unavailable');
  });

  test('turns the dial north-up when the compass is lost', async () => {
    const phone = await renderHeading({ locationPermission: 'denied' });
    await phone.setStateAndAdvance({ compass: 'absent' }, 2500);
    expect(phone.getHeadingDeg()).toBe(0);
  });

  test('becomes unavailable when both sensors fail after reporting', async () => {
    const phone = await renderHeading();
    await phone.setStateAndAdvance({ compass: 'absent' }, 2500);
    expect(phone.getStatus().availability).toBe('unavailable');
  });

  test('recovers from unavailable when a sample arrives', async () => {
    const phone = await renderHeading({ compass: 'absent' });
    await advanceTime(3000);
    await phone.setStateAndAdvance({ compass: 'accurate' });
    expect(phone.getStatus().availability).toBe('available');
  });
});

describe('calibration warning', () => {
  test('appears only after 2 s of poor accuracy', async () => {
    const phone = await renderHeading({ compass: 'uncalibrated' });
    await advanceTime(1500);
    expect(phone.getStatus().needsCalibration).toBe(false);
    await advanceTime(500);
    expect(phone.getStatus().needsCalibration).toBe(true);
  });

  test('ignores an inaccurate first reading', async () => {
    const phone = await renderHeading();
    await advanceTime(3000);
    expect(phone.getStatus().needsCalibration).toBe(false);
  });

  test('clears when accuracy returns', async () => {
    const phone = await renderHeading({ compass: 'uncalibrated' });
    await advanceTime(3000);
    await phone.setStateAndAdvance({ compass: 'accurate' });
    expect(phone.getStatus().needsCalibration).toBe(false);
  });

  test('works when location permission is granted after the screen opens', async () => {
    const phone = await renderHeading({ compass: 'uncalibrated', locationPermission: 'denied' });
    await phone.setStateAndAdvance({ locationPermission: 'granted' }, 2000);
    await advanceTime(2500);
    expect(phone.getStatus().needsCalibration).toBe(true);
  });
});

describe('without a rotation sensor', () => {
  const HeadingSensor = () => null;

  test('the compass watch supplies the forward heading of a flat phone', async () => {
    const phone = await renderHeading({ pitchDeg: 0 }, { HeadingSensor });
    for (const trueHeadingDeg of [50, 60, 70, 80, 90])
      await phone.setStateAndAdvance({ trueHeadingDeg }, 200);
    await advanceTime(500);
    expect(phone.getHeadingDeg()).toBeCloseTo(90, 1);
    expect(phone.getStatus()).toMatchObject({ availability: 'available', requiresFlatPose: true });
  });

  test('the camera axis is unavailable', async () => {
    const phone = await renderHeading({}, { HeadingSensor, axis: 'camera' });
    await advanceTime(2000);
    expect(phone.getStatus().availability).toBe('unavailable');
  });
});

describe.each([
  [
    'the app is in the background',
    (phone) => phone.setAppState('background'),
    (phone) => phone.setAppState('active'),
  ],
  [
    'another screen is focused',
    () => act(() => router.push('/other')),
    () => act(() => router.back()),
  ],
])('while %s', (_, deactivateScreen, activateScreen) => {
  test('both sensors are stopped', async () => {
    const unsubscribe = jest.fn();
    const phone = await renderHeading({}, { compassSource: { watchCompass: () => unsubscribe } });
    await deactivateScreen(phone);
    expect(unsubscribe).toHaveBeenCalledTimes(1);
    expect(screen.UNSAFE_queryByType(phone.dependencies.HeadingSensor)).toBeNull();
  });

  test('a turn is ignored until the screen is active again', async () => {
    const phone = await renderHeading();
    await deactivateScreen(phone);
    await advanceTime(50);
    await phone.setStateAndAdvance({ trueHeadingDeg: 200 });
    expect(phone.getHeadingDeg()).toBeCloseTo(40, 1);
    await activateScreen(phone);
    await advanceTime(300);
    expect(phone.getHeadingDeg()).toBeCloseTo(200, 1);
  });
});
