import {
  Easing,
  useAnimatedReaction,
  useSharedValue,
  withTiming,
  type SharedValue,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import type { Bounds } from '../geometry/map-bounds';
import {
  areCamerasClose,
  constrainCamera,
  panCamera,
  type MapCamera,
  type ScreenOffset,
} from '../geometry/map-camera';
import { MARKER_OVERSCAN } from '../geometry/map-viewport';

/** A gesture is reported each time it moves this far, before it exhausts the overscan. */
const REPORT_OFFSET = MARKER_OVERSCAN;
const REPORT_ZOOM_CHANGE = 0.4;
/** Keeps a fast gesture from queueing renders on the JavaScript thread. */
const MIN_REPORT_INTERVAL_MS = 150;

const MOVE_DURATION_MS = 300;
const INERTIA_DURATION_MS = 700;
/** A longer move would pan beyond the drawn layers, so it is not animated. */
const MAX_ANIMATED_OFFSET = 600;
const MAX_ANIMATED_ZOOM_CHANGE = 4;

/** The offline map's camera. The UI thread owns it; React follows through `onChange`. */
export interface CameraController {
  camera: SharedValue<MapCamera>;
  lastReport: SharedValue<{ camera: MapCamera; timeMs: number }>;
  /** True from the start of a pan or pinch until its inertia ends. */
  isGestureActive: SharedValue<boolean>;
  panRegions: readonly Bounds[];
  onChange: (camera: MapCamera) => void;
}

function reportCamera({ lastReport, onChange }: CameraController, camera: MapCamera): void {
  'worklet';
  if (areCamerasClose(lastReport.get().camera, camera, 0, 0)) return;
  lastReport.set({ camera, timeMs: Date.now() });
  scheduleOnRN(onChange, camera);
}

/** Ends the current gesture and reports where the camera is. */
export function endGesture(controller: CameraController): void {
  'worklet';
  controller.isGestureActive.set(false);
  reportCamera(controller, controller.camera.get());
}

function animateCamera(controller: CameraController, target: MapCamera, duration: number): void {
  'worklet';
  controller.camera.set(
    withTiming({ ...target }, { duration, easing: Easing.out(Easing.cubic) }, (isFinished) => {
      if (isFinished) endGesture(controller);
    }),
  );
}

/** Applies one step of a pan or pinch. */
export function updateGesture(controller: CameraController, camera: MapCamera): void {
  'worklet';
  controller.isGestureActive.set(true);
  controller.camera.set(constrainCamera(camera, controller.panRegions));
}

/** Reports `target` at once, so that it is drawn by the time the camera arrives. */
export function moveCamera(controller: CameraController, target: MapCamera): void {
  'worklet';
  controller.isGestureActive.set(false);
  reportCamera(controller, target);
  const camera = controller.camera.get();
  const isNearby = areCamerasClose(camera, target, MAX_ANIMATED_OFFSET, MAX_ANIMATED_ZOOM_CHANGE);
  if (isNearby && !areCamerasClose(camera, target, 0, 0)) {
    animateCamera(controller, target, MOVE_DURATION_MS);
  } else {
    controller.camera.set(target);
  }
}

/** Decelerates from `velocity`, in screen points per second. */
export function startInertia(controller: CameraController, velocity: ScreenOffset): void {
  'worklet';
  // A cubic ease-out starts at three times its mean speed.
  const travelSeconds = INERTIA_DURATION_MS / 1000 / 3;
  const translation = { x: velocity.x * travelSeconds, y: velocity.y * travelSeconds };
  const target = panCamera(controller.camera.get(), translation);
  animateCamera(controller, constrainCamera(target, controller.panRegions), INERTIA_DURATION_MS);
}

export function useCameraController(
  initialCamera: MapCamera,
  panRegions: readonly Bounds[],
  onChange: CameraController['onChange'],
): CameraController {
  const camera = useSharedValue(initialCamera);
  const lastReport = useSharedValue({ camera: initialCamera, timeMs: 0 });
  const isGestureActive = useSharedValue(false);
  const controller = { camera, lastReport, isGestureActive, panRegions, onChange };

  useAnimatedReaction(
    () => camera.get(),
    (currentCamera) => {
      const report = lastReport.get();
      if (
        isGestureActive.get() &&
        Date.now() - report.timeMs >= MIN_REPORT_INTERVAL_MS &&
        !areCamerasClose(report.camera, currentCamera, REPORT_OFFSET, REPORT_ZOOM_CHANGE)
      ) {
        reportCamera(controller, currentCamera);
      }
    },
  );

  return controller;
}
