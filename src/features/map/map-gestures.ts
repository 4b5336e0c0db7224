import { Gesture, type ComposedGesture } from 'react-native-gesture-handler';
import { cancelAnimation } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { moveLiveCamera, settleCamera, startInertia, type LiveCamera } from './live-camera';
import {
  calculateWorldPoint,
  panCamera,
  zoomCamera,
  type ScreenOffset,
} from '../../domain/map-camera';
import type { WorldPoint } from '../../domain/map-projection';
import type { MapSize } from '../../domain/map-viewport';

const MAX_TAP_DISTANCE = 10;
/** It applies from the first touch to the second, so it allows for an imprecise thumb. */
const MAX_DOUBLE_TAP_DISTANCE = 32;
const MAX_DOUBLE_TAP_DELAY_MS = 250;

interface MapGestureOptions {
  live: LiveCamera;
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
  live,
  size,
  isMotionReduced,
  onTouchStart,
  onTap,
  onLongPress,
}: MapGestureOptions): ComposedGesture {
  const { camera, isGestureActive } = live;

  const pan = Gesture.Pan()
    .withTestId('map-pan')
    // Android otherwise follows one finger, not the pinch's focal point.
    .averageTouches(true)
    .onBegin(() => {
      cancelAnimation(camera);
      settleCamera(live);
      scheduleOnRN(onTouchStart);
    })
    .onChange(({ changeX, changeY }) => {
      isGestureActive.set(true);
      camera.set(panCamera(camera.get(), { x: changeX, y: changeY }));
    })
    .onEnd(({ velocityX, velocityY }) => {
      if (isMotionReduced) settleCamera(live);
      else startInertia(live, { x: velocityX, y: velocityY });
    });

  const pinch = Gesture.Pinch()
    .withTestId('map-pinch')
    .onChange(({ scaleChange, focalX, focalY }) => {
      const focalOffset = calculateCentreOffset(size, focalX, focalY);
      isGestureActive.set(true);
      camera.set(zoomCamera(camera.get(), Math.log2(scaleChange), focalOffset));
    })
    .onEnd(() => settleCamera(live));

  const doubleTap = Gesture.Tap()
    .numberOfTaps(2)
    .maxDelay(MAX_DOUBLE_TAP_DELAY_MS)
    .maxDistance(MAX_DOUBLE_TAP_DISTANCE)
    .onStart(({ x, y }) => {
      moveLiveCamera(live, zoomCamera(camera.get(), 1, calculateCentreOffset(size, x, y)));
    });

  const tap = Gesture.Tap()
    .maxDistance(MAX_TAP_DISTANCE)
    .onStart(() => scheduleOnRN(onTap));

  const longPress = Gesture.LongPress().onStart(({ x, y }) => {
    scheduleOnRN(onLongPress, calculateWorldPoint(camera.get(), calculateCentreOffset(size, x, y)));
  });

  return Gesture.Race(
    Gesture.Simultaneous(pan, pinch),
    longPress,
    Gesture.Exclusive(doubleTap, tap),
  );
}
