/** A camera preview shows the rear camera's whole 3:4 frame, and runs for as long as it is mounted. */
export interface CameraPreviewProps {
  width: number;
  height: number;
  /** Called when the camera cannot start. */
  onError: (error: Error) => void;
}
