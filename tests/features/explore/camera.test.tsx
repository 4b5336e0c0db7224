import { screen } from 'expo-router/testing-library';
import { View } from 'react-native';

import { renderExplore } from './render-explore';
import { pressControl, flushAppUpdates } from '../../support/render-app';
import { openTab } from '../../support/tab-bar';

describe('permission', () => {
  test('opening the tab shows no system prompt', async () => {
    const { simulator } = await renderExplore({
      simulatorState: { cameraPermission: 'undetermined' },
    });
    expect(screen.getByText('See sites around you')).toBeVisible();
    expect(simulator.getState().cameraPermission).toBe('undetermined');
  });

  test.each(['undetermined', 'denied'])(
    '"Turn on camera" starts the camera when %s',
    async (cameraPermission) => {
      await renderExplore({ simulatorState: { cameraPermission } });
      await pressControl('Turn on camera');
      expect(screen.getByTestId('camera-preview')).toBeVisible();
    },
  );

  test.each(['denied', 'blocked'])(
    'the system settings are offered when %s',
    async (cameraPermission) => {
      const { simulator } = await renderExplore({ simulatorState: { cameraPermission } });
      await pressControl('Open settings');
      expect(simulator.getState().settingsOpenCount).toBe(1);
    },
  );

  test('a prompt that Android reports as blocked after a dismissal is shown again', async () => {
    const cameraPermission = {
      getPermission: async () => 'blocked',
      requestPermission: async () => 'granted',
    };
    const { simulator } = await renderExplore({ dependencies: { cameraPermission } });
    await pressControl('Open settings');
    expect(screen.getByTestId('camera-preview')).toBeVisible();
    expect(simulator.getState().settingsOpenCount).toBe(0);
  });

  test('a permission granted in the system settings applies on return', async () => {
    const app = await renderExplore({ simulatorState: { cameraPermission: 'blocked' } });
    await app.setAppState('background');
    await app.setSimulatorState({ cameraPermission: 'granted' });
    await app.setAppState('active');
    await flushAppUpdates();
    expect(screen.getByTestId('camera-preview')).toBeVisible();
  });

  test('a failed permission check shows the camera as unavailable', async () => {
    const cameraPermission = { getPermission: () => Promise.reject(new Error('No activity')) };
    await renderExplore({ dependencies: { cameraPermission } });
    expect(screen.getByText('Camera unavailable')).toBeVisible();
  });
});

test('a camera that fails to start is logged', async () => {
  const { logError } = await renderExplore({ simulatorState: { isCameraAvailable: false } });
  expect(logError).toHaveBeenCalledWith('Camera access failed', expect.any(Error));
});

test('"Try again" restarts an unavailable camera', async () => {
  const app = await renderExplore({ simulatorState: { isCameraAvailable: false } });
  await app.setSimulatorState({ isCameraAvailable: true });
  await pressControl('Try again');
  expect(screen.getByTestId('camera-preview')).toBeVisible();
});

describe('the camera and the heading sensor', () => {
  const dependencies = { HeadingSensor: () => <View testID="heading-sensor" /> };
  const getMountedDevices = () =>
    screen.queryAllByTestId(/^(camera-preview|heading-sensor)$/, { includeHiddenElements: true });

  test('stop in the background', async () => {
    const { setAppState } = await renderExplore({ dependencies });
    await setAppState('background');
    expect(getMountedDevices()).toHaveLength(0);
  });

  test('stop when the tab loses focus', async () => {
    await renderExplore({ dependencies });
    await openTab('Settings');
    expect(getMountedDevices()).toHaveLength(0);
  });

  test('restart when the tab regains focus', async () => {
    await renderExplore({ dependencies });
    await openTab('Settings');
    await openTab('Explore');
    expect(getMountedDevices()).toHaveLength(2);
  });
});
