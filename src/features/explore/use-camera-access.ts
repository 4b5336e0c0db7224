import { useCallback, useEffect, useState } from 'react';

import type { PermissionState } from '@/domain/ports/device';
import { useDependencies } from '@/features/common/dependencies/dependencies-context';
import { useIsScreenActive } from '@/features/common/dependencies/use-is-screen-active';

export interface CameraAccess {
  status: PermissionState | 'checking' | 'unavailable';
  /** Prompts if the system allows it. With permission, it restarts an unavailable camera. */
  requestAccess: () => void;
  /** Requests first: Android also reports `blocked` for a prompt that was only dismissed. */
  unblockAccess: () => void;
  reportError: (error: unknown) => void;
}

/** Checks again whenever the screen becomes active, such as on return from the system settings. */
export function useCameraAccess(): CameraAccess {
  const { cameraPermission, systemSettings, logError } = useDependencies();
  const isScreenActive = useIsScreenActive();
  const [status, setStatus] = useState<CameraAccess['status']>('checking');
  const reportError = useCallback(
    (error: unknown) => {
      logError('Camera access failed', error);
      setStatus('unavailable');
    },
    [logError],
  );

  useEffect(() => {
    if (isScreenActive) cameraPermission.getPermission().then(setStatus, reportError);
  }, [isScreenActive, cameraPermission, reportError]);

  function requestAccess(): void {
    cameraPermission.requestPermission().then(setStatus, reportError);
  }

  function unblockAccess(): void {
    cameraPermission
      .requestPermission()
      .then((permission) =>
        permission === 'blocked' ? systemSettings.openAppSettings() : setStatus(permission),
      )
      .catch(reportError);
  }

  return { status, requestAccess, unblockAccess, reportError };
}
