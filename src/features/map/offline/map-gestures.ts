import { Gesture, type ComposedGesture } from 'react-native-gesture-handler';
import { cancelAnimation } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import {
  moveCamera,
  endGesture,
  startInertia,
  updateGesture,
  type CameraController,
} from './camera-controller';
import {
  calculateWorldPoint,
  constrainCamera,
  panCamera,
  zoomCamera,
  type ScreenOffset,
} from '../geometry/map-camera';
import type { WorldPoint } from '../geometry/map-projection';
import type { MapSize } from '../geometry/map-viewport';

const MAX_TAP_DISTANCE = 10;
/** It applies from the first touch to the second, so it allows for an imprecise thumb. */
const MAX_DOUBLE_TAP_DISTANCE = 32;
const MAX_DOUBLE_TAP_DELAY_MS = 250;

interface MapGestureOptions {
  controller: CameraController;
  size: MapSize;
  isMotionReduced: boolean;
  onTouchStart: () => void;
  onTap: () => void;
  onLongPress: (point: WorldPoint) => void;
}

function calculateCentreOffset({ width, height }: MapSize, x: number, y: number): ScreenOffset {
  'worklet';
  return { x: x - width / 2, y: y - height / 2 };
}

export function createMapGesture({
  controller,
  size,
  isMotionReduced,
  onTouchStart,
  onTap,
  onLongPress,
}: MapGestureOptions): ComposedGesture {
  const { camera, panRegions } = controller;

  const pan = Gesture.Pan()
    .withTestId('map-pan')
    // Android otherwise follows one finger, not the pinch's focal point.
    .averageTouches(true)
    .onBegin(() => {
      cancelAnimation(camera);
      endGesture(controller);
      scheduleOnRN(onTouchStart);
    })
    .onChange(({ changeX, changeY }) => {
      updateGesture(controller, panCamera(camera.get(), { x: changeX, y: changeY }));
    })
    .onEnd(({ velocityX, velocityY }) => {
      if (isMotionReduced) endGesture(controller);
      else startInertia(controller, { x: velocityX, y: velocityY });
    });

  const pinch = Gesture.Pinch()
    .withTestId('map-pinch')
    .onChange(({ scaleChange, focalX, focalY }) => {
      const focalOffset = calculateCentreOffset(size, focalX, focalY);
      updateGesture(controller, zoomCamera(camera.get(), Math.log2(scaleChange), focalOffset));
    })
    .onEnd(() => endGesture(controller));

  const doubleTap = Gesture.Tap()
    .numberOfTaps(2)
    .maxDelay(MAX_DOUBLE_TAP_DELAY_MS)
    .maxDistance(MAX_DOUBLE_TAP_DISTANCE)
    .onStart(({ x, y }) => {
      const target = zoomCamera(camera.get(), 1, calculateCentreOffset(size, x, y));
      moveCamera(controller, constrainCamera(target, panRegions));
    });

  const tap = Gesture.Tap()
    .maxDistance(MAX_TAP_DISTANCE)
    .onStart(() => scheduleOnRN(onTap));

  const longPress = Gesture.LongPress()
    .withTestId('map-long-press')
    .onStart(({ x, y }) => {
      scheduleOnRN(
        onLongPress,
        calculateWorldPoint(camera.get(), calculateCentreOffset(size, x, y)),
      );
    });

  return Gesture.Race(
    Gesture.Simultaneous(pan, pinch),
    longPress,
    Gesture.Exclusive(doubleTap, tap),
  );
}
