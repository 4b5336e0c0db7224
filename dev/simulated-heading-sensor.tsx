import { type ComponentType, useEffect } from 'react';

import { RADIANS_PER_DEGREE } from '@/domain/geo/radians';
import type { Attitude } from '@/domain/heading/attitude';
import type { Clock } from '@/domain/ports/device';
import type { HeadingSensorProps } from '@/features/common/dependencies/heading-sensor-props';

import { createMagneticHeadingReader } from './simulated-magnetometer';
import type { SimulatorStore } from './simulator-store';

/** A rotation sensor reports at a fixed rate, and has no sample on the first frames. */
const SAMPLE_INTERVAL_MS = 30;

/** The attitude of a phone with no roll. `pitchDeg` is 0 when flat and 90 when upright. */
export function createAttitude(magneticHeadingDeg: number, pitchDeg: number): Attitude {
  const east = Math.sin(magneticHeadingDeg * RADIANS_PER_DEGREE);
  const north = Math.cos(magneticHeadingDeg * RADIANS_PER_DEGREE);
  const pitchSine = Math.sin(pitchDeg * RADIANS_PER_DEGREE);
  const pitchCosine = Math.cos(pitchDeg * RADIANS_PER_DEGREE);
  return {
    right: { east: north, north: -east, up: 0 },
    camera: { east: east * pitchSine, north: north * pitchSine, up: -pitchCosine },
  };
}

export function createSimulatedHeadingSensor(
  simulatorStore: SimulatorStore,
  clock: Clock,
): ComponentType<HeadingSensorProps> {
  return function SimulatedHeadingSensor({ attitude }: HeadingSensorProps): null {
    useEffect(() => {
      const readMagneticHeadingDeg = createMagneticHeadingReader(
        simulatorStore,
        clock.getCurrentDate(),
      );

      function emitSample(): void {
        const { compass, pitchDeg } = simulatorStore.getState();
        if (compass === 'absent' || compass === 'stalled') return;
        attitude.set(createAttitude(readMagneticHeadingDeg(), pitchDeg));
      }

      const timer = setInterval(emitSample, SAMPLE_INTERVAL_MS);
      const unsubscribe = simulatorStore.subscribe(emitSample);
      return () => {
        clearInterval(timer);
        unsubscribe();
      };
    }, [attitude]);

    return null;
  };
}
