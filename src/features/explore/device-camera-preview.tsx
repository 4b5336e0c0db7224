import { CameraView, type CameraMountError } from 'expo-camera';
import type { ReactNode } from 'react';

import type { CameraPreviewProps } from '@/features/common/dependencies/camera-preview-props';

/** iOS reports this as a mount error, but expo-camera has already restarted the camera. */
const RECOVERED_ERROR_MESSAGE = 'Camera session was reset';

export function DeviceCameraPreview({ width, height, onError }: CameraPreviewProps): ReactNode {
  function handleMountError({ message }: CameraMountError): void {
    if (message !== RECOVERED_ERROR_MESSAGE) onError(new Error(message));
  }

  // Android takes its 4:3 frame from `ratio`, and iOS from picture mode's default preset.
  return (
    <CameraView
      facing="back"
      mode="picture"
      ratio="4:3"
      onMountError={handleMountError}
      style={{ width, height }}
    />
  );
}
