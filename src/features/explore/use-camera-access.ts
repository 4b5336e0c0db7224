import { useCallback, useEffect, useState } from 'react';

import type { PermissionState } from '../../domain/device';
import { useDependencies } from '../dependencies/dependencies-context';
import { useIsScreenActive } from '../dependencies/use-is-screen-active';

export interface CameraAccess {
  status: PermissionState | 'checking' | 'unavailable';
  /** Prompts if the system allows it. With permission, it restarts an unavailable camera. */
  requestAccess: () => void;
  reportError: () => void;
}

/** Checks again whenever the screen becomes active, such as on return from the system settings. */
export function useCameraAccess(): CameraAccess {
  const { cameraPermission } = useDependencies();
  const isScreenActive = useIsScreenActive();
  const [status, setStatus] = useState<CameraAccess['status']>('checking');
  const reportError = useCallback(() => setStatus('unavailable'), []);

  useEffect(() => {
    if (isScreenActive) cameraPermission.getPermission().then(setStatus, reportError);
  }, [isScreenActive, cameraPermission, reportError]);

  function requestAccess(): void {
    cameraPermission.requestPermission().then(setStatus, reportError);
  }

  return { status, requestAccess, reportError };
}
