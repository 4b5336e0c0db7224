import { Camera } from 'expo-camera';

import { convertPermissionResponse } from './permission-response';
import type { Permission } from '../domain/device';

export const expoCameraPermission: Permission = {
  getPermission: () => Camera.getCameraPermissionsAsync().then(convertPermissionResponse),
  requestPermission: () => Camera.requestCameraPermissionsAsync().then(convertPermissionResponse),
};
