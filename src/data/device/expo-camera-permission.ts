import { Camera } from 'expo-camera';

import type { Permission } from '@/domain/ports/device';

import { convertPermissionResponse } from './permission-response';

export const expoCameraPermission: Permission = {
  getPermission: () => Camera.getCameraPermissionsAsync().then(convertPermissionResponse),
  requestPermission: () => Camera.requestCameraPermissionsAsync().then(convertPermissionResponse),
};
