import { memo, useEffect, useId, type ComponentType, type ReactNode } from 'react';
import { View } from 'react-native';
import { useSharedValue } from 'react-native-reanimated';
import Svg, { Defs, LinearGradient, Path, Rect, Stop } from 'react-native-svg';
import { useStore } from 'zustand';

import { RADIANS_PER_DEGREE } from '@/domain/geo/radians';
import type { CameraPreviewProps } from '@/features/common/dependencies/camera-preview-props';
import { BearingAnchor } from '@/features/explore/bearing-anchor';
import { FIELD_OF_VIEW_DEG } from '@/features/explore/layout/field-of-view';

import type { SimulatorStore } from './simulator-store';

// The landscape is drawn in degrees: x is the true bearing, and y runs down from the frame's top.
const LANDSCAPE_HEIGHT_DEG = 80;
/** Tiles overlap, which hides their seams. */
const TILE_WIDTH_DEG = FIELD_OF_VIEW_DEG + 2;
const TILE_BEARINGS_DEG = [0, 60, 120, 180, 240, 300];

/** Furthest first. Each frequency is a whole number of cycles in 360°, so the ends meet. */
const RIDGES = [
  { color: '#5F817B', baselineDeg: 48, frequencies: [7, 12, 19] },
  { color: '#3E5C49', baselineDeg: 56, frequencies: [4, 9, 13] },
  { color: '#2A4233', baselineDeg: 65, frequencies: [3, 5] },
];

function createRidgePath(ridge: (typeof RIDGES)[number], startDeg: number): string {
  const points = Array.from({ length: TILE_WIDTH_DEG + 1 }, (_, offsetDeg) => {
    const bearingDeg = startDeg + offsetDeg;
    const elevationDeg = ridge.frequencies.reduce((sumDeg, frequency, index) => {
      const phaseRad = frequency * bearingDeg * RADIANS_PER_DEGREE + frequency;
      return sumDeg + (1.8 / (index + 1)) * Math.cos(phaseRad);
    }, 0);
    return `${bearingDeg} ${ridge.baselineDeg - elevationDeg}`;
  });
  return `M${points.join('L')}V${LANDSCAPE_HEIGHT_DEG}H${startDeg}Z`;
}

function RidgeTile({ bearingDeg }: { bearingDeg: number }): ReactNode {
  const startDeg = bearingDeg - TILE_WIDTH_DEG / 2;
  return (
    <Svg
      width="100%"
      height="100%"
      viewBox={`${startDeg} 0 ${TILE_WIDTH_DEG} ${LANDSCAPE_HEIGHT_DEG}`}
    >
      {RIDGES.map((ridge) => (
        <Path key={ridge.color} d={createRidgePath(ridge, startDeg)} fill={ridge.color} />
      ))}
    </Svg>
  );
}

function Sky(): ReactNode {
  const gradientId = useId();
  return (
    <Svg width="100%" height="100%">
      <Defs>
        <LinearGradient id={gradientId} x1={0} y1={0} x2={0} y2={1}>
          <Stop offset={0} stopColor="#6596C6" />
          <Stop offset={0.6} stopColor="#DFE7E4" />
        </LinearGradient>
      </Defs>
      <Rect width="100%" height="100%" fill={`url(#${gradientId})`} />
    </Svg>
  );
}

/** A drawn landscape that pans with the simulated heading. */
export function createSimulatedCamera(
  simulatorStore: SimulatorStore,
): ComponentType<CameraPreviewProps> {
  return memo(function SimulatedCamera({ width, height, onError }: CameraPreviewProps): ReactNode {
    const isAvailable = useStore(simulatorStore, (state) => state.isCameraAvailable);
    const headingDeg = useSharedValue(simulatorStore.getState().trueHeadingDeg);
    useEffect(
      () => simulatorStore.subscribe((state) => headingDeg.set(state.trueHeadingDeg)),
      [headingDeg],
    );
    useEffect(() => {
      if (!isAvailable) onError(new Error('isCameraAvailable is false'));
    }, [isAvailable, onError]);

    return (
      <View testID="camera-preview" style={{ width, height }}>
        <Sky />
        {TILE_BEARINGS_DEG.map((bearingDeg) => (
          <BearingAnchor
            key={bearingDeg}
            bearingDeg={bearingDeg}
            headingDeg={headingDeg}
            frameWidth={width}
            width={(width * TILE_WIDTH_DEG) / FIELD_OF_VIEW_DEG}
            style={{ height }}
          >
            <RidgeTile bearingDeg={bearingDeg} />
          </BearingAnchor>
        ))}
      </View>
    );
  });
}
