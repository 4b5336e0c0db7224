import { Camera } from 'expo-camera';

import { expoCameraPermission } from '@/data/device/expo-camera-permission';

jest.mock('expo-camera', () => ({
  Camera: { getCameraPermissionsAsync: jest.fn(), requestCameraPermissionsAsync: jest.fn() },
}));

beforeEach(() => jest.clearAllMocks());

test('reads the permission without a prompt', async () => {
  Camera.getCameraPermissionsAsync.mockResolvedValue({
    status: 'undetermined',
    granted: false,
    canAskAgain: true,
  });
  expect(await expoCameraPermission.getPermission()).toBe('undetermined');
  expect(Camera.requestCameraPermissionsAsync).not.toHaveBeenCalled();
});

test.each([
  ['granted', { status: 'granted', granted: true, canAskAgain: true }],
  ['denied', { status: 'denied', granted: false, canAskAgain: true }],
  ['blocked', { status: 'denied', granted: false, canAskAgain: false }],
])('a prompt can end as %s', async (expectedState, response) => {
  Camera.requestCameraPermissionsAsync.mockResolvedValue(response);
  expect(await expoCameraPermission.requestPermission()).toBe(expectedState);
});
