import { useMemo } from 'react';
import {
  Easing,
  useAnimatedReaction,
  useSharedValue,
  withTiming,
  type SharedValue,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import {
  areCamerasClose,
  panCamera,
  type MapCamera,
  type ScreenOffset,
} from '../../domain/map-camera';
import { OVERSCAN } from '../../domain/map-viewport';

/** A gesture is reported each time it moves this far, before it exhausts the overscan. */
const REPORT_OFFSET = OVERSCAN * 0.75;
const REPORT_ZOOM_CHANGE = 0.4;
/** Keeps a fast gesture from queueing renders on the JavaScript thread. */
const MIN_REPORT_INTERVAL_MS = 150;

const MOVE_DURATION_MS = 300;
const INERTIA_DURATION_MS = 700;
/** A longer move would cross ground that is not drawn, so it is not animated. */
const MAX_ANIMATED_OFFSET = 600;
const MAX_ANIMATED_ZOOM_CHANGE = 4;

/** The offline map's camera. The UI thread owns it; React follows through `onChange`. */
export interface LiveCamera {
  camera: SharedValue<MapCamera>;
  lastReport: SharedValue<{ camera: MapCamera; timeMs: number }>;
  /** True from the start of a pan or pinch until its inertia ends. */
  isGestureActive: SharedValue<boolean>;
  onChange: (camera: MapCamera) => void;
}

function reportCamera({ lastReport, onChange }: LiveCamera, camera: MapCamera): void {
  'worklet';
  if (areCamerasClose(lastReport.get().camera, camera, 0, 0)) return;
  lastReport.set({ camera, timeMs: Date.now() });
  scheduleOnRN(onChange, camera);
}

/** Ends the current gesture and reports where the camera is. */
export function settleCamera(live: LiveCamera): void {
  'worklet';
  live.isGestureActive.set(false);
  reportCamera(live, live.camera.get());
}

function animateCamera(live: LiveCamera, target: MapCamera, duration: number): void {
  'worklet';
  live.camera.set(
    withTiming({ ...target }, { duration, easing: Easing.out(Easing.cubic) }, (isFinished) => {
      if (isFinished) settleCamera(live);
    }),
  );
}

/** Reports `target` at once, so that it is drawn by the time the camera arrives. */
export function moveLiveCamera(live: LiveCamera, target: MapCamera): void {
  'worklet';
  live.isGestureActive.set(false);
  reportCamera(live, target);
  if (areCamerasClose(live.camera.get(), target, MAX_ANIMATED_OFFSET, MAX_ANIMATED_ZOOM_CHANGE)) {
    animateCamera(live, target, MOVE_DURATION_MS);
  } else {
    live.camera.set(target);
  }
}

/** Decelerates from `velocity`, in screen points per second. */
export function startInertia(live: LiveCamera, velocity: ScreenOffset): void {
  'worklet';
  // A cubic ease-out starts at three times its mean speed.
  const travelSeconds = INERTIA_DURATION_MS / 1000 / 3;
  const translation = { x: velocity.x * travelSeconds, y: velocity.y * travelSeconds };
  animateCamera(live, panCamera(live.camera.get(), translation), INERTIA_DURATION_MS);
}

export function useLiveCamera(
  initialCamera: MapCamera,
  onChange: LiveCamera['onChange'],
): LiveCamera {
  const camera = useSharedValue(initialCamera);
  const lastReport = useSharedValue({ camera: initialCamera, timeMs: 0 });
  const isGestureActive = useSharedValue(false);
  const live = useMemo(
    () => ({ camera, lastReport, isGestureActive, onChange }),
    [camera, lastReport, isGestureActive, onChange],
  );

  useAnimatedReaction(
    () => camera.get(),
    (currentCamera) => {
      const report = lastReport.get();
      if (
        isGestureActive.get() &&
        Date.now() - report.timeMs >= MIN_REPORT_INTERVAL_MS &&
        !areCamerasClose(report.camera, currentCamera, REPORT_OFFSET, REPORT_ZOOM_CHANGE)
      ) {
        reportCamera(live, currentCamera);
      }
    },
  );

  return live;
}
