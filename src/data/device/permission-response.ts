import type { PermissionResponse } from 'expo';

import type { PermissionState } from '@/domain/ports/device';

export function convertPermissionResponse(response: PermissionResponse): PermissionState {
  if (response.granted) return 'granted';
  if (response.status === 'undetermined') return 'undetermined';
  return response.canAskAgain ? 'denied' : 'blocked';
}
